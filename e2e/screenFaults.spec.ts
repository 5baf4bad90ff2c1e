import { api } from "../core/contracts/api";
import { screenPaths } from "../core/screenPaths";
import { byId, eventWithPlayers, publishEvent } from "../server/testing/events";
import { snapshotOf } from "../server/testing/lists";
import { matchAtTableOne } from "../server/testing/matches";
import { publishSeating } from "../server/testing/rounds";
import { builtCommand, startServerProcess } from "../server/testing/serverProcess";
import {
  button,
  doubleTap,
  expect,
  field,
  goTo,
  signOut,
  tab,
  test,
  text,
  titled,
  wifi,
} from "./support";
import { addUnitTo, eventWithSubmittedList } from "./support/lists";

test("the demo's Events tab shows its rows after a sign-in and a sign-out", async ({ device }) => {
  const demo = await startServerProcess({}, [...builtCommand, "demo"]);
  try {
    const page = await device(null, "/", { site: { url: demo.url, codeFor: () => "" } });
    const rows = page.getByRole("button").filter({ hasText: /of \d+$/ });
    await expect(rows.first()).toBeVisible();
    await goTo(page, "/sign-in");
    await button(page, "Sign in as an organizer").click();
    await page.waitForURL("/profile");
    await expect(page.getByText("Running now")).toBeAttached();
    await goTo(page, "/");
    await expect(rows.first()).toBeVisible();
    await signOut(page);
    await expect(rows.first()).toBeVisible();
  } finally {
    await demo.stop();
  }
});

test("Mine shows an only event again after a withdrawal and a new entry", async ({
  server,
  device,
}) => {
  const { tournament, player } = await eventWithPlayers(server, ["Ada"]);
  const page = await device(player("Ada"), screenPaths.event(tournament.id));
  await button(page, "Withdraw").click();
  await page.getByRole("dialog").getByRole("button", { name: "Withdraw" }).click();
  await expect(page.getByText("No tournaments yet")).toBeAttached();
  await button(page, "Join").click();
  await expect(button(page, "Withdraw")).toBeVisible();
  await button(page, "Back").click();
  await expect(tab(page, "Mine")).toHaveAttribute("aria-selected", "true");
  await expect(titled(page, tournament.name)).toBeVisible();
});

test("a long list behind another screen draws no more rows than it showed", async ({
  server,
  device,
}) => {
  const { organizer, tournament } = await eventWithPlayers(server, 0, { playerLimit: 128 });
  const add = (names: string[]) =>
    organizer.call(api.addWalkIns, {
      ...byId(tournament.id),
      body: { walkIns: names.map((displayName) => ({ displayName })) },
    });
  await add(Array.from({ length: 100 }, (_, n) => `Guest ${n}`));
  const page = await device(organizer, screenPaths.event(tournament.id));
  const drawn = page.getByText(/^Guest \d+$/);
  await expect(drawn.first()).toBeVisible();
  await goTo(page, screenPaths.eventPage(tournament.id, "log"));
  await add(["Latecomer"]);
  await expect(page.getByText("101 of 128 players").first()).toBeAttached();
  expect(await drawn.count()).toBeLessThan(40);
});

test("a time is stored as typed, on the day that the device's own clocks change", async ({
  server,
  device,
}) => {
  const organizer = await server.signUp("Olivia");
  const { id } = await publishEvent(organizer, { timeZone: "Australia/Sydney" });
  const page = await device(organizer, screenPaths.eventPage(id, "edit"));
  await field(page, "Start").fill("2094-03-28T09:00");
  await button(page, "Save").click();
  await expect(button(page, "Save")).toBeHidden();
  const { startAt } = await organizer.call(api.getTournament, byId(id));
  expect(startAt).toBe("2094-03-27T22:00:00.000Z");
});

test("a deadline moves with the start only if it stood there, not if typing passes it", async ({
  server,
  device,
}) => {
  const organizer = await server.signUp("Olivia");
  const startAt = "2094-02-20T09:00:00.000Z";
  const registrationDeadline = "2094-02-02T09:00:00.000Z";
  const settings = { timeZone: "UTC", startAt, listDeadline: startAt, registrationDeadline };
  const { id } = await publishEvent(organizer, settings);
  const page = await device(organizer, screenPaths.eventPage(id, "edit"));
  for (const day of ["02", "27"]) await field(page, "Start").fill(`2094-02-${day}T09:00`);
  await expect(field(page, "List deadline")).toHaveValue("2094-02-27T09:00");
  await expect(field(page, "Registration deadline")).toHaveValue("2094-02-02T09:00");
});

test("a double tap on Pause leaves the clock paused", async ({ server, device }) => {
  const { organizer, tournament } = await matchAtTableOne(server);
  const page = await device(organizer, screenPaths.eventPage(tournament.id, "control"));
  await button(page, "Start clock").click();
  await page.getByRole("dialog").getByRole("button", { name: "Start clock" }).click();
  await doubleTap(button(page, "Pause clock"));
  // Resume is there to be tapped only if the second tap missed it.
  await button(page, "Resume clock").click();
  await expect(button(page, "Pause clock")).toBeVisible();
});

test("offline, a double tap on Resubmit leaves the list on its way", async ({ server, device }) => {
  const { ada, list } = await eventWithSubmittedList(server);
  const page = await device(ada, screenPaths.lists);
  await expect(text(page, "Winter Open · Awaiting review")).toBeVisible();
  wifi(page).cut();
  await addUnitTo(page, list.name);
  await doubleTap(button(page, "Resubmit"));
  await expect(text(page, "Submission pending for Winter Open").last()).toBeVisible();
  wifi(page).heal();
  await expect.poll(async () => (await snapshotOf(ada)).submission?.units).toHaveLength(4);
});

test("a double tap on Send score opens nothing that lay under the sheet", async ({
  server,
  device,
}) => {
  const event = await eventWithPlayers(server, 16);
  const names = event.players.map(({ name }) => name);
  const [a = "", b = ""] = names;
  await publishSeating(
    event,
    names.flatMap((name, n) => (n % 2 ? [] : [[name, names[n + 1]!] as [string, string]])),
  );
  const page = await device(event.player(a), screenPaths.eventPage(event.tournament.id, "live"));
  await button(page, "Report score").click();
  await field(page, `VP for ${a}`).fill("72");
  await field(page, `VP for ${b}`).fill("60");
  await doubleTap(button(page, "Send score"));
  await expect(button(page, "Change my report")).toBeVisible();
  await expect(page.getByRole("dialog")).toBeHidden();
});
