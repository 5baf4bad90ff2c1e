import { api } from "../core/contracts/api";
import { eventWithPlayers } from "../server/testing/events";
import { WRITES, button, expect, field, test, text, wifi } from "./support";

test("a duplicate keeps the description with its links, and is made once though a reply is lost", async ({
  server,
  device,
}) => {
  const description = "Pack: https://example.com/pack.pdf. Write to to@example.com.";
  const { organizer, tournament } = await eventWithPlayers(server, 2, { description });
  const page = await device(organizer, `/events/${tournament.id}`);
  await button(page, "Duplicate").click();
  await field(page, "Name").fill("Spring Open");
  wifi(page).loseReplies({ only: WRITES, times: 2 });
  await button(page, "Save").click();
  await expect(text(page, "No answer came from the server.")).toBeVisible();
  await button(page, "Save").click();
  await expect(text(page, "0 of 256 players")).toBeVisible();

  await button(page, "Details").click();
  const details = page.getByRole("dialog");
  await expect(details.getByRole("link")).toHaveAttribute("href", "https://example.com/pack.pdf");
  await expect(details.getByRole("link")).toHaveAttribute("target", "_blank");
  await expect(details).toContainText(/Venue\s*To be announced/);
  const { items } = await organizer.call(api.listTournaments, { query: { scope: "organizing" } });
  expect(items.map(({ name, state }) => `${name} ${state}`)).toEqual([
    "Spring Open draft",
    "Winter Open published",
  ]);
});
