import type { Page } from "@playwright/test";
import { api } from "../core/contracts/api";
import { screenPaths } from "../core/screenPaths";
import { type TestEvent, byId, eventWithPlayers } from "../server/testing/events";
import { submitNewList } from "../server/testing/lists";
import { playHistory, playRound, publishSeating, tablesOf } from "../server/testing/rounds";
import { button, closeSheets, expect, field, test, text, wifi } from "./support";

const LAPTOP = { viewport: { width: 1280, height: 800 }, isMobile: false, hasTouch: false };

const control = ({ tournament }: TestEvent) => screenPaths.eventPage(tournament.id, "control");

async function latestRound({ organizer, tournament }: TestEvent) {
  const { items } = await organizer.call(api.listRounds, byId(tournament.id));
  return organizer.call(api.getRound, byId(items.at(-1)?.id ?? "none"));
}

async function publish(page: Page, round: number) {
  await button(page, `Publish round ${round}`).click();
  await expect(button(page, new RegExp(`^Close round ${round}`))).toBeVisible();
}

test("five players get two matches and a bye, which is a win", async ({ server, device }) => {
  const event = await eventWithPlayers(server, 5);
  const page = await device(event.organizer, control(event));
  await button(page, "Generate pairings").click();
  await expect(button(page, /^Why table \d\?$/)).toHaveCount(2);
  await expect(button(page, "Why this bye?")).toHaveCount(1);
  await publish(page, 1);

  const bye = (await latestRound(event)).matches.find(({ playerBId }) => !playerBId);
  const visitor = await device(null, `${screenPaths.event(event.tournament.id)}?tab=standings`);
  await expect(
    button(visitor, new RegExp(`^Rank 1, ${bye?.nameA}, 3 points, won 1`)),
  ).toBeVisible();
});

test("no pair of round 1 meets again in round 2", async ({ server, device }) => {
  const event = await eventWithPlayers(server, 4);
  // Two draws rank each player right beside their first opponent.
  const first = await playRound(event, ({ table }) => ({ vpA: 20 * table, vpB: 20 * table }));
  const page = await device(event.organizer, control(event));
  await button(page, "Generate pairings").click();
  await expect(text(page, "No rule broken")).toBeVisible();
  await publish(page, 2);

  const pairs = [first, await latestRound(event)].flatMap(({ matches }) =>
    matches.map(({ nameA, nameB }) => [nameA, nameB].sort().join()),
  );
  expect(new Set(pairs).size).toBe(4);
});

test("with the faction rule off, a mirror match is not flagged", async ({ server, device }) => {
  const event = await eventWithPlayers(server, 2, {
    pairingRules: [
      { rule: "repeat", enabled: true },
      { rule: "faction", enabled: true },
      { rule: "nationality", enabled: false },
    ],
  });
  for (const player of event.players) await submitNewList(player, { faction: "Orks" });
  const page = await device(event.organizer, control(event));
  await button(page, "Generate pairings").click();
  await expect(text(page, "1 same-faction table")).toBeVisible();
  await button(page, "Same faction. Why table 1?").click();
  await expect(text(page, "Both play Orks.")).toBeVisible();
  await button(page, "Close").click();

  await button(page, "Rules").click();
  await page.getByRole("switch", { name: "Same faction" }).click();
  await button(page, "Save rules").click();
  await expect(text(page, "The pairing rules have changed.")).toBeVisible();
  await expect(button(page, "Publish round 1")).toBeDisabled();
  await button(page, "Pair again").click();
  await expect(text(page, "No rule broken")).toBeVisible();
  await expect(text(page, "Same faction")).toHaveCount(0);
  await publish(page, 1);
});

test("a rule is dragged to the top, and another is moved by its arrow", async ({
  server,
  device,
}) => {
  const event = await eventWithPlayers(server, 2);
  const page = await device(event.organizer, control(event));
  await button(page, "Rules").click();
  await page.getByTestId("drag-nationality").dragTo(page.getByTestId("drag-repeat"));
  await expect(button(page, "Move Same nation up")).toBeDisabled();
  await button(page, "Move Repeat games down").click();
  await button(page, "Save rules").click();
  await expect(page.getByRole("dialog")).toHaveCount(0);

  const saved = await event.organizer.call(api.getTournament, byId(event.tournament.id));
  expect(saved.pairingRules.map(({ rule }) => rule)).toEqual(["nationality", "faction", "repeat"]);
});

test("a swap is costed, undone, made again, and published as shown", async ({ server, device }) => {
  const event = await eventWithPlayers(server, [..."ABCDEF"]);
  await playHistory(event);
  const page = await device(event.organizer, control(event));
  const swap = async (one: string, other: string) => {
    await button(page, one).click();
    await button(page, other).click();
  };
  await button(page, "Generate pairings").click();

  await swap("F", "D");
  await expect(text(page, "Penalty 10,000; the best is 0")).toBeVisible();
  await button(page, /^Repeat game.* Why table 2\?$/).click();
  await expect(text(page, "They met in round 1.")).toBeVisible();
  await button(page, "Close").click();
  await button(page, "Undo").click();
  await expect(text(page, "No rule broken")).toBeVisible();

  await swap("A", "F");
  await expect(button(page, "Publish round 3")).toBeEnabled();
  await page.reload();
  // The saved copy shows first, and may be from before this swap.
  await expect(text(page, "Penalty 20,000; the best is 0")).toBeVisible();
  await publish(page, 3);
  expect(tablesOf(await latestRound(event))).toEqual(["F–E", "C–A", "D–B"]);
});

test("a double tap on Generate or Publish takes one step", async ({ server, device }) => {
  const event = await eventWithPlayers(server, 8);
  const page = await device(event.organizer, control(event));
  await button(page, "Generate pairings").dblclick();
  await button(page, "Publish round 1").waitFor();
  await page.reload();
  await button(page, "Publish round 1").dblclick();
  await expect(button(page, "Close round 1")).toBeVisible();
  const log = await event.organizer.call(api.listLog, { ...byId(event.tournament.id), query: {} });
  expect(log.items.map(({ action }) => action)).toEqual(["roundPublished", "pairingsGenerated"]);
});

test("offline, pairing says so and changes nothing", async ({ server, device }) => {
  const event = await eventWithPlayers(server, 4);
  const page = await device(event.organizer, control(event));
  await expect(button(page, "Generate pairings")).toBeVisible();
  wifi(page).cut();
  await button(page, "Generate pairings").click();
  await expect(text(page, "You're offline.")).toBeVisible();
  expect((await event.organizer.call(api.listRounds, byId(event.tournament.id))).items).toEqual([]);
});

test("paper slips are typed without a pause, and the last round ends on the podium", async ({
  server,
  device,
}) => {
  const event = await eventWithPlayers(server, [..."ABCDEF"], { roundCount: 1 });
  await publishSeating(event, [
    ["A", "B"],
    ["C", "D"],
    ["E", "F"],
  ]);
  const page = await device(event.organizer, control(event), LAPTOP);
  await expect(text(page, "Tables 1, 2 and 3 have no confirmed result yet.")).toBeVisible();
  for (const name of ["Start and layout", "Save slip", /^Table 3,/])
    await expect(button(page, name)).toBeInViewport({ ratio: 1 });
  await page.getByLabel("Table", { exact: true }).focus();
  await page.keyboard.type("3\n0\n100\n");
  for (const key of "1 Tab 7 2 Tab 6 0 Enter".split(" ")) await page.keyboard.press(key);
  await expect(text(page, "Table 2 has no confirmed result yet.")).toBeVisible();

  await page.keyboard.type("1\n55\n55\n2\n55\n55\n");
  await expect(text(page, /^Table 1 is confirmed as A 72, B 60/)).toBeVisible();
  await button(page, "Close round 1 and finish").click();
  await button(page, "Finish tournament").click();
  await expect(text(page, "Tournament complete")).toBeVisible();
  await expect(button(page, /^Rank 1, F, 3 points/)).toBeVisible();
  const { matches } = await latestRound(event);
  expect(matches.map(({ vpA, vpB }) => `${vpA}–${vpB}`)).toEqual(["72–60", "55–55", "0–100"]);
});

test("turning a tablet loses nothing that is typed in Round control", async ({
  server,
  device,
}) => {
  const event = await eventWithPlayers(server, [..."AB"]);
  await publishSeating(event, [["A", "B"]]);
  const page = await device(event.organizer, control(event), LAPTOP);
  async function turn() {
    const { width, height } = page.viewportSize()!;
    await page.setViewportSize({ width: height, height: width });
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await field(page, "Table").fill("7");
  await button(page, "Announce").click();
  const announcement = page.getByRole("dialog").getByRole("textbox");
  await announcement.fill("Lunch");
  await turn();
  await expect(announcement).toHaveValue("Lunch");
  await closeSheets(page);

  await button(page, /^Table 1,/).click();
  await field(page, "VP for A").fill("72");
  await turn();
  await expect(field(page, "VP for A")).toHaveValue("72");
  await closeSheets(page);
  await expect(field(page, "Table")).toHaveValue("7");
  await button(page, "Announce").click();
  await expect(announcement).toHaveValue("Lunch");
});

test("pasted walk-ins are paired, and a round taken back stays in the log", async ({
  server,
  device,
}) => {
  const event = await eventWithPlayers(server, 0);
  const page = await device(event.organizer, control(event));
  await button(page, "Add players").click();
  await button(page, "Paste names").click();
  await page.getByLabel("Players, one a line").fill("Name\tArmy\nAnn Weber\torks\nBo Smith\tTau\n");
  await button(page, "Add 2 players").click();
  await expect(text(page, "Playing: 2 of 256")).toBeVisible();
  await page.goBack();

  await button(page, "Generate pairings").click();
  await publish(page, 1);
  const [match] = (await latestRound(event)).matches;
  await event.organizer.call(api.scoreMatch, { ...byId(match!.id), body: { vpA: 91, vpB: 19 } });
  await button(page, "More").click();
  await button(page, /^Take back round 1/).click();
  await button(page, "Take it back").click();
  await expect(button(page, "Generate pairings")).toBeVisible();
  await button(page, "Log").click();
  await expect(button(page, /^Round 1 taken back.*91.*19/)).toBeVisible();
});
