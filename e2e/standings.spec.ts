import type { Page } from "@playwright/test";
import { parse } from "csv-parse/sync";
import { readFile } from "node:fs/promises";
import { api } from "../core/contracts/api";
import { type TestEvent, byId, eventWithPlayers } from "../server/testing/events";
import {
  playGames,
  playHistory,
  playRound,
  publishSeating,
  takeBack,
} from "../server/testing/rounds";
import { button, expect, goTo, test, text } from "./support";

const pathOf = ({ tournament }: TestEvent) => `/events/${tournament.id}`;
const showStandings = (page: Page) => page.getByRole("tab", { name: "Standings" }).click();

test("standings move on a second device, and say why", async ({ server, device }) => {
  const event = await eventWithPlayers(server, [..."ABCDEF"]);
  await playHistory(event);
  const round = await publishSeating(event, [
    ["A", "E"],
    ["C", "F"],
    ["D", "B"],
  ]);
  const page = await device(null, pathOf(event));
  await showStandings(page);
  await expect(button(page, /^Rank 1, A, 6 points/)).toBeVisible();
  await expect(text(page, "Provisional")).toBeVisible();

  await button(page, /^Rank 3, C/).click();
  await expect(text(page, "Level on points; schedule 9 against 3.")).toBeVisible();
  await button(page, "Close").click();

  const score = { ...byId(round.matches[0]!.id), body: { vpA: 60, vpB: 72 } };
  await event.player("A").call(api.scoreMatch, score);
  await event.player("E").call(api.scoreMatch, score);
  await expect(button(page, /^Rank 1, E, 9 points.*up 1 place/)).toBeVisible();
  await expect(text(page, "Round 3: 1 of 3 results in")).toBeVisible();

  await event.player("E").call(api.updateMe, { body: { displayName: "Eve" } });
  await event.organizer.call(api.dropPlayer, byId(event.player("B").registrationId));
  await expect(button(page, /^Rank 1, Eve/)).toBeVisible();
  await expect(button(page, /^Rank \d, B,.*Dropped/)).toBeVisible();

  await takeBack(event, round);
  await expect(text(page, "After round 2")).toBeVisible();
  await expect(button(page, /^Rank 1, A, 6 points/)).toBeVisible();
});

test("in a large event, your own row is at hand and others can be found", async ({
  server,
  device,
}) => {
  const event = await eventWithPlayers(server, ["Zoë"]);
  const walkIns = Array.from({ length: 59 }, (_, index) => ({
    displayName: `Guest ${index + 1}`,
    faction: index === 0 ? "T’au Empire" : null,
    nationality: null,
  }));
  await event.organizer.call(api.addWalkIns, { ...byId(event.tournament.id), body: { walkIns } });
  const vpOf = (name: string | null) => (name === "Zoë" ? 0 : 50);
  await playRound(event, ({ nameA, nameB }) => ({ vpA: vpOf(nameA), vpB: vpOf(nameB) }));

  const page = await device(event.player("Zoë"), pathOf(event));
  await showStandings(page);
  const own = button(page, /^Rank 60, Zoë/);
  await expect(own).toBeInViewport();

  await page.getByRole("searchbox").fill("tau");
  await expect(button(page, /^Rank/)).toHaveCount(1);
  await expect(button(page, /Guest 1,/)).toBeVisible();
  await button(page, "Clear").click();

  await button(page, "Scroll to my place").click();
  await expect(button(page, "Scroll to my place")).toBeHidden();
  await expect(own).toBeInViewport();
});

test("a private event's standings and pairings print and export, with names as text", async ({
  server,
  device,
}) => {
  const [formula, markup] = ["=1+1", "<i>Bo</i>"];
  const event = await eventWithPlayers(server, [formula, markup]);
  await playGames(event, [[formula, markup, 72, 60]]);
  const body = { access: "invite" } as const;
  await event.organizer.call(api.editTournament, { ...byId(event.tournament.id), body });
  const page = await device(event.organizer, pathOf(event));
  await showStandings(page);

  const downloading = page.waitForEvent("download");
  await button(page, "Export CSV").click();
  await button(page, /^Standings As they are/).click();
  const download = await downloading;
  expect(download.suggestedFilename()).toBe("winter-open-standings-after-round-1.csv");
  const rows = parse(await readFile(await download.path()), { bom: true });
  expect(rows.map((row) => row[1])).toEqual(["Player", `'${formula}`, markup]);

  await publishSeating(event, [[formula, markup]]);
  await goTo(page, `${pathOf(event)}/control`);
  // A headless browser has no print dialog, but tells the page when it would print.
  const printing = page.evaluate(
    `new Promise((go) => addEventListener("beforeprint", () => go()))`,
  );
  await button(page, "Print").click();
  await button(page, /^Pairings by table/).click();
  await printing;
  await expect(page.locator("#printout")).toBeHidden();
  await page.emulateMedia({ media: "print" });
  await expect(page.locator("bdi:visible")).toHaveText([event.tournament.name, formula, markup]);
  await expect(page.getByRole("button")).toHaveCount(0);
});
