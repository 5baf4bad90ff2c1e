import assert from "node:assert/strict";
import { test } from "node:test";
import { api } from "../../../core/contracts/api";
import { assertRefused } from "../../testing/client";
import { byId, eventWithPlayers } from "../../testing/events";
import { submitNewList } from "../../testing/lists";
import { matchAtTableOne } from "../../testing/matches";
import { finishRound, playGames, playRound, publishSeating } from "../../testing/rounds";
import { useServer } from "../../testing/useServer";
import { eventAmong, readLeaderboard } from "./testing/seasons";

test("the leaderboard scores 3, 1, 0 and takes players from their third game", async (t) => {
  const server = await useServer(t);
  const scoring = { win: 100, draw: 50, loss: 10, byeVp: 60 };
  const event = await eventWithPlayers(server, ["A", "B"], { scoring });
  await playGames(event, [["A", "B", 80, 40]]);
  await playGames(event, [["A", "B", 50, 50]]);
  assert.deepEqual(await readLeaderboard(server.visitor), []);
  assert.equal((await event.player("A").call(api.getStats, { query: {} })).player?.rank, null);

  await playGames(event, [["B", "A", 10, 20]]);
  const leaders = await readLeaderboard(server.visitor);
  assert.deepEqual(
    leaders.map(({ rank, displayName, points }) => [rank, displayName, points]),
    [
      [1, "A", 7],
      [2, "B", 1],
    ],
  );
  assert.deepEqual((await event.player("A").call(api.getStats, { query: {} })).player, {
    ...{ rank: 1, games: 3, wins: 2, draws: 1, losses: 0 },
    ...{ points: 7, winRate: 2 / 3, averageVp: 50 },
  });
  assert.equal((await server.visitor.call(api.getStats, { query: {} })).player, null);
});

test("byes and forfeits count for the player, and not for the faction", async (t) => {
  const event = await eventWithPlayers(await useServer(t), ["A", "B", "C"]);
  const ada = event.player("A");
  await submitNewList(ada, { faction: "Orks" });
  await playGames(event, [["A", "B", 30, 70]]);
  await playGames(event, [["B", "C", 50, 50]]);
  const round = await publishSeating(event, [["A", "C"]]);
  const forfeit = { ...byId(round.matches[0]!.id), body: { forfeit: "b" } } as const;
  await event.organizer.call(api.forfeitMatch, forfeit);
  await finishRound(event, round);

  const { player, factions } = await ada.call(api.getStats, { query: {} });
  assert.deepEqual([player?.wins, player?.losses, player?.averageVp], [2, 1, 50]);
  assert.deepEqual(
    factions.map(({ faction, games, losses }) => [faction, games, losses]),
    [["Orks", 1, 1]],
  );
});

test("a deleted player leaves the leaderboard, and their opponent keeps the games", async (t) => {
  const server = await useServer(t);
  const event = await eventWithPlayers(server, ["A", "B"]);
  for (let round = 0; round < 3; round++) await playGames(event, [["A", "B", 80, 40]]);
  await event.player("A").call(api.deleteMe);
  const leaders = await readLeaderboard(server.visitor);
  assert.deepEqual(
    leaders.map(({ rank, displayName, losses }) => [rank, displayName, losses]),
    [[1, "B", 3]],
  );
});

test("a career holds the last five tournaments and the most played factions", async (t) => {
  const server = await useServer(t);
  const [organizer, ada, bob] = [
    await server.signUp(),
    await server.signUp("Ada"),
    await server.signUp("Bob"),
  ];
  for (const month of [3, 1, 6, 2, 5, 4]) {
    const settings = { name: `Month ${month}`, startAt: `2031-0${month}-10T09:00:00Z` };
    const event = await eventAmong(organizer, [ada, bob], { ...settings, roundCount: 1 });
    await submitNewList(event.players[0]!, { faction: month > 4 ? "Necrons" : "Orks" });
    await playGames(event, [["Ada", "Bob", month === 6 ? 0 : 90, 50]]);
  }
  await eventAmong(organizer, [ada, bob], { name: "Not begun", startAt: "2031-09-10T09:00:00Z" });
  const cancelled = await eventAmong(organizer, [ada, bob], { startAt: "2031-08-10T09:00:00Z" });
  await playRound(cancelled);
  await organizer.call(api.cancelTournament, byId(cancelled.tournament.id));

  const { overall, factions, tournaments } = await ada.call(api.getCareer);
  assert.deepEqual([overall.games, overall.wins, overall.averageVp], [6, 5, 75]);
  assert.deepEqual(
    factions.map(({ faction, games }) => `${faction} ${games}`),
    ["Orks 4", "Necrons 2"],
  );
  assert.deepEqual(
    tournaments.map(({ name, rank }) => `${name}: ${rank}`),
    ["Month 6: 2", "Month 5: 1", "Month 4: 1", "Month 3: 1", "Month 2: 1"],
  );
  await assertRefused(server.visitor.call(api.getCareer), "unauthorized");
});

test("an unknown season and a made-up cursor are refused", async (t) => {
  const { visitor } = await useServer(t);
  await assertRefused(visitor.call(api.getStats, { query: { seasonId: "spring" } }), "notFound");
  for (const cursor of ["nonsense", "x~y", "99999999999:1~y"]) {
    await assertRefused(visitor.call(api.getLeaderboard, { query: { cursor } }), "invalid");
  }
});

test("a list that comes after Start, or after the result, still gives that game its faction", async (t) => {
  const { ana, bo, match, organizer, score } = await matchAtTableOne(await useServer(t));
  await ana.call(api.startMatch, byId(match.id));
  await submitNewList(ana, { faction: "Orks" });
  await submitNewList(ana, { faction: "Tyranids" });
  await score(organizer, 70, 30);
  await submitNewList(bo, { faction: "Necrons" });
  const { factions } = await ana.call(api.getStats, { query: {} });
  assert.deepEqual(factions.map(({ faction, games }) => [faction, games]).sort(), [
    ["Necrons", 1],
    ["Orks", 1],
  ]);
});
