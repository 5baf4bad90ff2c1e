import { api } from "../core/contracts/api";
import { byId, eventWithPlayers } from "../server/testing/events";
import { submitNewList } from "../server/testing/lists";
import { playGames } from "../server/testing/rounds";
import type { TestServer } from "../server/testing/testServer";
import { button, expect, field, test, text } from "./support";

/** Ada, with Orks, beats Bo twice and draws once, in the season of 2091. */
async function finishedEvent(server: TestServer) {
  const event = await eventWithPlayers(server, ["Ada", "Bo"], { startAt: "2091-06-01T09:00:00Z" });
  await submitNewList(event.player("Ada"), { faction: "Orks" });
  const first = await playGames(event, [["Ada", "Bo", 90, 40]]);
  await playGames(event, [["Ada", "Bo", 70, 60]]);
  await playGames(event, [["Ada", "Bo", 50, 50]]);
  return { ...event, firstMatch: first.matches[0]! };
}

test("stats show a season's leaders, players and factions, and follow a correction", async ({
  server,
  device,
}) => {
  const event = await finishedEvent(server);
  const visitor = await device(null, "/stats");
  await expect(button(visitor, /^Rank 1, Ada, 7 points, won 2, lost 0, drew 1/)).toBeVisible();
  await visitor.getByLabel("Season").selectOption({ label: String(new Date().getUTCFullYear()) });
  await expect(text(visitor, "Nobody is ranked yet")).toBeVisible();

  const page = await device(event.player("Ada"), "/stats");
  const show = (name: string) => page.getByRole("tab", { name }).click();
  await show("Faction");
  await expect(field(page, /^Orks, 3 games, win rate 67%/)).toBeVisible();
  await show("Player");
  await expect(field(page, "Average VP, 70.0")).toBeVisible();

  await show("Lists");
  const correction = { ...byId(event.firstMatch.id), body: { vpA: 30, vpB: 40 } };
  await event.organizer.call(api.overrideResult, correction);
  await show("Stats");
  await expect(field(page, "Win rate, 33%")).toBeVisible();
});

test("the profile shows games, factions and placings", async ({ server, device }) => {
  const event = await finishedEvent(server);
  const page = await device(event.player("Ada"), "/profile");
  await expect(field(page, "W-L-D, 2-0-1")).toBeVisible();
  await expect(field(page, /^Orks, 3 games/)).toBeVisible();
  await button(page, /^Winter Open, rank 1 of 2/).click();
  await expect(page).toHaveURL(new RegExp(event.tournament.id));

  const visitor = await device(null, "/profile");
  await expect(button(visitor, "Sign in")).toBeVisible();
  await button(visitor, "Settings").click();
  await expect(visitor).toHaveURL(/settings/);
});
