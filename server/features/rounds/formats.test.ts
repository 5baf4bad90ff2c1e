import assert from "node:assert/strict";
import { type TestContext, test } from "node:test";
import { api } from "../../../core/contracts/api";
import type { RequestOf } from "../../../core/contracts/endpoint";
import { presets } from "../../../core/contracts/formats";
import type { TournamentChange } from "../../../core/contracts/tournaments";
import { assertRefused } from "../../testing/client";
import { byId, eventWithPlayers } from "../../testing/events";
import {
  bare,
  generateNextRound,
  playGames,
  playRound,
  publishNextRound,
  tablesOf,
} from "../../testing/rounds";
import { useServer } from "../../testing/useServer";

type WalkIns = RequestOf<typeof api.addWalkIns>["body"]["walkIns"];

async function eventOf(t: TestContext, names: string, settings: TournamentChange = {}) {
  const event = await eventWithPlayers(await useServer(t), 0, settings);
  const at = byId(event.tournament.id);
  const add = (walkIns: WalkIns) =>
    event.organizer.call(api.addWalkIns, { ...at, body: { walkIns } });
  const { items } = await add([...names].map((displayName) => ({ displayName })));
  const edit = (body: TournamentChange) =>
    event.organizer.call(api.editTournament, { ...at, body });
  return { ...event, at, add, edit, seats: items };
}

const pairsOf = (tables: string[]) => tables.map((each) => each.split("–").sort().join("")).sort();

test("win path keeps those who lost late from those who lost early, and its lot holds", async (t) => {
  const event = await eventOf(t, "ABCDEFGH", presets.winPath);
  await playGames(event, [
    ["A", "B", 90, 10],
    ["C", "D", 80, 20],
    ["E", "F", 70, 30],
    ["G", "H", 60, 40],
  ]);
  await playGames(event, [
    ["A", "C", 90, 10],
    ["E", "G", 60, 50],
    ["B", "D", 90, 10],
    ["F", "H", 50, 40],
  ]);
  const draft = await generateNextRound(event);
  assert.deepEqual(
    tablesOf(draft).map((each) => pairsOf([each]).join()),
    ["AE", "BF", "CG", "DH"],
  );
  const again = { ...byId(draft.id), body: { replaces: draft.version } };
  assert.deepEqual(tablesOf(await event.organizer.call(api.generateRound, again)), tablesOf(draft));

  await event.edit(presets.twentyNil);
  await assertRefused(event.organizer.call(api.publishRound, bare(draft.id)), "stale", /format/);
  await assertRefused(event.edit({ ranking: ["totalVp", "points"] }), "invalid", /first/);
});

test("clubmates are apart in round 1, however the club is spelled", async (t) => {
  const event = await eventOf(t, "ABCDEF");
  const clubs = ["Grey Owls", "grey owls", "GREY-OWLS", "Gréy Owls", "Grey  Owls", "greyowls"];
  await event.add(clubs.map((club, index) => ({ displayName: `Owl ${index}`, club })));
  for (const table of tablesOf(await generateNextRound(event))) {
    assert.equal(table.match(/Owl/g)?.length, 1, table);
  }
});

test("a latecomer gets no bye, and nobody returns to a table", async (t) => {
  const event = await eventOf(t, "ABCDEFGH", { rotateTables: true });
  const first = await playRound(event);
  await event.add([{ displayName: "Late" }]);
  const second = await publishNextRound(event);
  assert.notEqual(tablesOf(second).at(-1), "Late");
  for (const { table, playerAId, playerBId } of first.matches) {
    const now = second.matches.find((match) => match.table === table);
    assert.ok(![now?.playerAId, now?.playerBId].some((id) => id === playerAId || id === playerBId));
  }
});

test("a round shows today's bye VP and a walk-in's new faction, and doesn't wait for the bye", async (t) => {
  const event = await eventOf(t, "ABCDE");
  const { organizer, tournament, seats } = event;
  const { id, matches } = await publishNextRound(event);
  await organizer.call(api.forfeitMatch, { ...byId(matches[0]!.id), body: { forfeit: "a" } });
  await event.edit({ scoring: { ...tournament.scoring, byeVp: 45 } });
  const { playerAId, nameA: displayName } = matches[1]!;
  const seat = seats.find(({ userId }) => userId === playerAId)!;
  await organizer.call(api.editWalkIn, {
    ...byId(seat.id),
    body: { displayName, faction: "Space Marines (Astartes)" },
  });

  const [forfeit, waiting, bye] = (await organizer.call(api.getRound, byId(id))).matches;
  assert.deepEqual([forfeit?.vpB, waiting?.factionA, bye?.vpA], [45, "Space Marines", 45]);
  const { round } = await organizer.call(api.getStandings, event.at);
  assert.deepEqual([round?.confirmedCount, round?.matchCount], [1, 2]);
});

test("a finished event plays one more round, and keeps its results", async (t) => {
  const event = await eventOf(t, "ABCD", { roundCount: 1 });
  await playRound(event);
  assert.equal((await event.edit({ roundCount: 2 })).state, "running");
  await playRound(event);
  const { items } = await event.organizer.call(api.getStandings, event.at);
  assert.equal(items[0]?.points, 6);
  assert.equal((await event.edit({ roundCount: 2 })).state, "completed");
});
