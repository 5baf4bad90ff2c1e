import assert from "node:assert/strict";
import { test } from "node:test";
import { api } from "../../../core/contracts/api";
import { assertRefused } from "../../testing/client";
import { type TestEvent, byId, eventWithPlayers } from "../../testing/events";
import { submitNewList } from "../../testing/lists";
import {
  bare,
  finishRound,
  generateNextRound,
  playRound,
  publishNextRound,
  publishSeating,
  tablesOf,
  takeBack,
} from "../../testing/rounds";
import { useServer } from "../../testing/useServer";

const stateOf = async ({ organizer, tournament }: TestEvent) =>
  (await organizer.call(api.getTournament, byId(tournament.id))).state;

test("a round starts as an empty draft, and can't be published or closed like that", async (t) => {
  const { organizer, tournament } = await eventWithPlayers(await useServer(t), 2);
  const round = await organizer.call(api.createRound, byId(tournament.id));
  assert.deepEqual([round.number, round.state, round.matches], [1, "draft", []]);
  await assertRefused(organizer.call(api.publishRound, bare(round.id)), "conflict", /Generate/);
  await assertRefused(organizer.call(api.closeRound, byId(round.id)), "conflict", /Publish/);
});

test("round 1 is drawn afresh when it is generated again", async (t) => {
  const event = await eventWithPlayers(await useServer(t), 20);
  const first = await generateNextRound(event);
  const body = { replaces: first.version };
  const second = await event.organizer.call(api.generateRound, { ...byId(first.id), body });
  assert.notDeepEqual(tablesOf(second), tablesOf(first));
});

test("the bye is a confirmed win at the tournament's bye VP", async (t) => {
  const scoring = { win: 3, draw: 1, loss: 0, byeVp: 45 };
  const event = await eventWithPlayers(await useServer(t), 5, { scoring });
  const { matches } = await generateNextRound(event);
  assert.deepEqual(
    matches.map(({ table, state, vpA }) => [table, state, vpA]),
    [
      [1, "waiting", null],
      [2, "waiting", null],
      [3, "confirmed", 45],
    ],
  );
});

test("publishing tells each player their table, and keeps the factions as played", async (t) => {
  const event = await eventWithPlayers(await useServer(t), ["Ann", "Bo", "Cy"]);
  const socket = await event.player("Bo").openSocket();
  await socket.subscribe({ account: true });
  await submitNewList(event.player("Ann"), { faction: "Orks" });
  const round = await publishSeating(event, [["Ann", "Bo"]]);
  await finishRound(event, round);
  await submitNewList(event.player("Ann"), { faction: "Necrons" });

  const { notification } = await socket.next("notification");
  assert.equal(notification.title, "Round 1: table 1 against Ann");
  assert.equal(notification.path, `/matches/${round.matches[0]?.id}`);
  const { matches } = await event.organizer.call(api.getRound, byId(round.id));
  assert.equal(matches[0]?.factionA, "Orks");
  assert.equal(await stateOf(event), "running");
});

test("an open round blocks the next one, and closing it names the tables", async (t) => {
  const event = await eventWithPlayers(await useServer(t), 6, { roundCount: 1 });
  const { organizer } = event;
  const round = await publishNextRound(event);
  await assertRefused(generateNextRound(event), "conflict", /Round 1 is still open/);
  await assertRefused(organizer.call(api.generateRound, bare(round.id)), "conflict", /published/);
  await organizer.call(api.scoreMatch, { ...byId(round.matches[1]!.id), body: { vpA: 1, vpB: 2 } });
  await assertRefused(
    organizer.call(api.closeRound, byId(round.id)),
    "conflict",
    /Tables 1 and 3 /,
  );

  await finishRound(event, round);
  assert.equal(await stateOf(event), "completed");
  await assertRefused(generateNextRound(event), "conflict", /over/);
});

test("only the latest round is taken back, with the draft after it", async (t) => {
  const event = await eventWithPlayers(await useServer(t), 4);
  const first = await playRound(event);
  const second = await playRound(event, () => ({ vpA: 99, vpB: 11 }));
  await generateNextRound(event);
  await assertRefused(takeBack(event, first), "conflict", /latest/);

  await takeBack(event, second);
  const { organizer, tournament } = event;
  const { items: rounds } = await organizer.call(api.listRounds, byId(tournament.id));
  assert.deepEqual(
    rounds.map(({ id }) => id),
    [first.id],
  );
  const { items } = await organizer.call(api.listLog, { ...byId(tournament.id), query: {} });
  assert.equal(items[0]?.action, "roundTakenBack");
  assert.deepEqual(
    items[0].before.matches?.map(({ vpA }) => vpA),
    [99, 99],
  );
});

test("taking back the last round reopens a completed tournament", async (t) => {
  const event = await eventWithPlayers(await useServer(t), 2, { roundCount: 2 });
  await playRound(event);
  await takeBack(event, await playRound(event));
  assert.equal(await stateOf(event), "running");
  assert.equal((await generateNextRound(event)).number, 2);
});

test("a tournament ends early only between rounds, and can play on", async (t) => {
  const event = await eventWithPlayers(await useServer(t), 4, { roundCount: 2 });
  const id = byId(event.tournament.id);
  await assertRefused(event.organizer.call(api.endEarly, id), "conflict", /No round/);
  const round = await publishNextRound(event);
  await assertRefused(event.organizer.call(api.endEarly, id), "conflict", /Close round 1/);
  await finishRound(event, round);

  assert.equal((await event.organizer.call(api.endEarly, id)).state, "completed");
  assert.equal((await event.organizer.call(api.resumeTournament, id)).state, "running");
  await playRound(event);
  await assertRefused(event.organizer.call(api.resumeTournament, id), "conflict", /Every round/);
});

test("only the organizer runs rounds and reads the log", async (t) => {
  const server = await useServer(t);
  const event = await eventWithPlayers(server, 2);
  const { id, pairingRules } = event.tournament;
  const round = await publishNextRound(event);
  const calls = [
    [api.createRound, byId(id)],
    [api.generateRound, byId(round.id)],
    [api.getPreview, byId(round.id)],
    [api.setSwaps, { ...byId(round.id), body: { swaps: [], version: 1 } }],
    [api.publishRound, byId(round.id)],
    [api.closeRound, byId(round.id)],
    [api.takeBackRound, { params: { id, roundId: round.id } }],
    [api.setPairingRules, { ...byId(id), body: { pairingRules } }],
    [api.endEarly, byId(id)],
    [api.resumeTournament, byId(id)],
    [api.listLog, byId(id)],
  ] as const;
  for (const [endpoint, request] of calls) {
    assert.equal((await event.players[0]!.send(endpoint, request)).status, 403, endpoint.path);
    assert.equal((await server.visitor.send(endpoint, request)).status, 401, endpoint.path);
  }

  const elsewhere = await eventWithPlayers(server, 0);
  await takeBack(elsewhere, round);
  assert.equal((await server.visitor.call(api.getRound, byId(round.id))).state, "published");
});
