import { api } from "../core/contracts/api";
import { byId, eventWithPlayers, publishEvent } from "../server/testing/events";
import { button, doubleTap, expect, goTo, test, text } from "./support";

test("a double tap on Save neither makes two tournaments nor publishes one", async ({
  server,
  device,
}) => {
  const olivia = await server.signUp("Olivia");
  const page = await device(olivia, "/events/new");
  await page.getByLabel("Name", { exact: true }).fill("Club Night");
  await doubleTap(button(page, "Save"));
  await expect(button(page, "Publish")).toBeEnabled();
  const { items } = await olivia.call(api.listTournaments, { query: { scope: "organizing" } });
  expect(items.map(({ state }) => state)).toEqual(["draft"]);
});

test("the editor keeps typed text through the browser's Back and a reload", async ({
  server,
  device,
}) => {
  const page = await device(await server.signUp("Olivia"));
  const field = (label: string) => page.getByLabel(label, { exact: true });
  await expect(text(page, "No tournaments yet")).toBeVisible();
  await button(page, "Create").click();
  await field("Name").fill("Club Night");
  await field("Ticket price").fill("12.5");

  await page.goBack();
  await page.reload();
  await goTo(page, "/events/new");
  await expect(field("Name")).toHaveValue("Club Night");
  await expect(field("Ticket price")).toHaveValue("12.5");

  await button(page, "Back").click();
  await button(page, "Discard").click();
  await button(page, "Create").click();
  await expect(field("Name")).toHaveValue("");
});

test("a sheet doesn't stay over the next screen", async ({ server, device }) => {
  const { organizer, tournament } = await eventWithPlayers(server, 2);
  const page = await device(organizer, `/events/${tournament.id}`);
  await button(page, "Pair round 1").click();
  await expect(button(page, "Generate pairings")).toBeVisible();
  await page.goBack();
  await button(page, "Share").click();
  await expect(page.getByRole("dialog")).toBeVisible();

  await page.goForward();
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await button(page, "Generate pairings").click();
  await expect(text(page, "No rule broken")).toBeVisible();
});

test("the list stays where it is when a sheet has moved the tapped row", async ({
  server,
  device,
}) => {
  const { organizer, tournament } = await eventWithPlayers(server, 0);
  const walkIns = Array.from({ length: 60 }, (_, index) => ({
    displayName: `Guest ${10 + index}`,
  }));
  await organizer.call(api.addWalkIns, { ...byId(tournament.id), body: { walkIns } });
  const page = await device(organizer, `/events/${tournament.id}/roster`);
  await button(page, /^Guest 10/).click();
  await button(page, "Drop player").click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await expect(text(page, "Playing: 59 of 256")).toBeInViewport();

  await button(page, "Add a walk-in").click();
  await expect(page.getByLabel("Name", { exact: true })).toBeFocused();
  await page.keyboard.press("Escape");
  await expect(button(page, "Add a walk-in")).toBeFocused();
});

test("a double tap on Approve admits one player", async ({ server, device }) => {
  const olivia = await server.signUp("Olivia");
  const { id } = await publishEvent(olivia, { access: "request" });
  for (const name of ["Ann", "Bob"]) await (await server.signUp(name)).call(api.join, byId(id));
  const page = await device(olivia, `/events/${id}/requests`);
  const approve = button(page, /^Approve/);
  await doubleTap(approve.first());
  await expect(text(page, "1 of 256 players")).toBeVisible();
  await expect(approve).toBeEnabled();
});
