import assert from "node:assert/strict";
import { test } from "node:test";
import { api } from "../../../core/contracts/api";
import { assertRefused } from "../../testing/client";
import { type TestEvent, byId, eventWithPlayers } from "../../testing/events";
import { generateNextRound, playHistory, publishNextRound, takeBack } from "../../testing/rounds";
import { useServer } from "../../testing/useServer";

const standingsOf = ({ organizer, tournament }: TestEvent) =>
  organizer.call(api.getStandings, byId(tournament.id));

test("anyone reads the standings of a public event, with tie-breaks and movement", async (t) => {
  const server = await useServer(t);
  const event = await eventWithPlayers(server, [..."ABCDEF"]);
  await playHistory(event);
  const { items, round } = await server.visitor.call(api.getStandings, byId(event.tournament.id));
  assert.equal(items.map(({ displayName }) => displayName).join(""), "AECDBF");
  assert.deepEqual(items[2], {
    ...{ playerId: event.player("C").id, displayName: "C", faction: null, dropped: false },
    ...{ rank: 3, movement: -1, points: 3, wins: 1, draws: 0, losses: 1 },
    ...{ strengthOfSchedule: 9, vpDifference: 5, averageVp: 65 },
    ...{ opponentWinRate: 0.75, totalVp: 130, battlePoints: 21 },
  });
  assert.deepEqual(round, { number: 2, open: false, matchCount: 3, confirmedCount: 3 });
});

test("only confirmed results of published rounds count, until they are taken back", async (t) => {
  const event = await eventWithPlayers(await useServer(t), 3);
  const points = async () => (await standingsOf(event)).items.map((row) => row.points);

  await generateNextRound(event);
  assert.deepEqual(await points(), [0, 0, 0]);
  assert.equal((await standingsOf(event)).round, null);

  const round = await publishNextRound(event);
  const match = round.matches[0]!;
  const score = { ...byId(match.id), body: { vpA: 72, vpB: 60 } };
  await event.player(match.playerAId).call(api.scoreMatch, score);
  assert.deepEqual(await points(), [3, 0, 0]);
  await event.player(match.playerBId).call(api.scoreMatch, score);
  assert.deepEqual(await points(), [3, 3, 0]);
  assert.equal((await standingsOf(event)).round?.open, true);

  await takeBack(event, round);
  assert.deepEqual(await points(), [0, 0, 0]);
});

test("a new name, a drop and new scoring show at the next read", async (t) => {
  const event = await eventWithPlayers(await useServer(t), [..."ABCDEF"]);
  await playHistory(event);
  const leader = async () => (await standingsOf(event)).items[0];
  assert.equal((await leader())?.displayName, "A");

  const player = event.player("A");
  await player.call(api.updateMe, { body: { displayName: "Ada" } });
  assert.equal((await leader())?.displayName, "Ada");
  await player.call(api.dropPlayer, byId(player.registrationId));
  assert.equal((await leader())?.dropped, true);
  const body = { scoring: { win: 10, draw: 5, loss: 1, byeVp: 60 } };
  await event.organizer.call(api.editTournament, { ...byId(event.tournament.id), body });
  assert.equal((await leader())?.points, 20);
});

test("followers hear whether one result changed, or more than they can work out", async (t) => {
  const server = await useServer(t);
  const event = await eventWithPlayers(server, 2);
  const socket = await server.visitor.openSocket();
  await socket.subscribe({ tournamentId: event.tournament.id });

  const match = (await publishNextRound(event)).matches[0]!;
  assert.equal((await socket.next("standingsUpdated")).playerIds, undefined);
  await event.organizer.call(api.scoreMatch, { ...byId(match.id), body: { vpA: 1, vpB: 0 } });
  const { playerIds } = await socket.next("standingsUpdated");
  assert.deepEqual(playerIds, [match.playerAId, match.playerBId]);
});

test("a private event's standings and printouts are hidden from outsiders", async (t) => {
  const server = await useServer(t);
  const event = await eventWithPlayers(server, ["A", "B"]);
  const request = byId(event.tournament.id);
  const printout = { ...request, query: { kind: "standings", format: "csv" } } as const;
  await standingsOf(event);
  await event.organizer.call(api.editTournament, { ...request, body: { access: "invite" } });

  for (const outsider of [server.visitor, await server.signUp()]) {
    await assertRefused(outsider.call(api.getStandings, request), "notFound");
    await assertRefused(outsider.call(api.getLedger, request), "notFound");
    await assertRefused(outsider.call(api.getPrintout, printout), "notFound");
  }
  assert.match((await event.player("A").call(api.getPrintout, printout)).content, /"B"/);
});
