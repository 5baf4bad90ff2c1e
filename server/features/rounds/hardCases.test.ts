import assert from "node:assert/strict";
import { type TestContext, test } from "node:test";
import { api } from "../../../core/contracts/api";
import type { PairingRules } from "../../../core/contracts/tournaments";
import { assessPairing } from "../../../core/pairing";
import { toPairingInput } from "../../../core/rounds/pairingInput";
import { assertRefused } from "../../testing/client";
import { type TestEvent, byId, eventWithPlayers } from "../../testing/events";
import { submitNewList } from "../../testing/lists";
import {
  bare,
  finishRound,
  generateNextRound,
  playGames,
  playHistory,
  playRound,
  previewOf,
  publishNextRound,
  publishSeating,
  tablesOf,
  takeBack,
} from "../../testing/rounds";
import { useServer } from "../../testing/useServer";

const factionFirst: PairingRules = [
  { rule: "faction", enabled: true },
  { rule: "repeat", enabled: true },
  { rule: "nationality", enabled: false },
];

async function afterHistory(t: TestContext) {
  const server = await useServer(t);
  const event = await eventWithPlayers(server, [..."ABCDEF"]);
  return { ...event, server, rounds: await playHistory(event) };
}

async function violationsOf(event: TestEvent, roundId: string) {
  const { basis, best } = await previewOf(event, roundId);
  return assessPairing(toPairingInput(basis), best).tables.map(({ violations }) => violations);
}

const stateOf = async ({ organizer, tournament }: TestEvent) =>
  (await organizer.call(api.getTournament, byId(tournament.id))).state;

test("two players who have met are both paired down", async (t) => {
  const event = await afterHistory(t);
  assert.deepEqual(tablesOf(await generateNextRound(event)), ["A–E", "C–F", "D–B"]);
});

test("a drop survives a restart, and the lowest player gets the bye", async (t) => {
  const event = await afterHistory(t);
  await event.player("C").call(api.dropPlayer, byId(event.player("C").registrationId));
  await event.server.stop();
  await event.server.resume();
  assert.deepEqual(tablesOf(await generateNextRound(event)), ["A–E", "D–B", "F"]);
});

test("unavoidable repeats are flagged, and the event goes on", async (t) => {
  const event = await eventWithPlayers(await useServer(t), 4, { roundCount: 4 });
  for (const expected of [[], [], [], ["repeat"]]) {
    const { id } = await generateNextRound(event);
    assert.deepEqual(await violationsOf(event, id), [expected, expected]);
    await playRound(event);
  }
  assert.equal(await stateOf(event), "completed");
});

for (const [count, roundCount, each] of [
  [5, 5, 1],
  [3, 6, 2],
] as const) {
  test(`${count} players in ${roundCount} rounds have ${each} bye each`, async (t) => {
    const event = await eventWithPlayers(await useServer(t), count, { roundCount });
    const byes: string[] = [];
    for (let round = 0; round < roundCount; round++) {
      const { matches } = await playRound(event);
      byes.push(...matches.filter((match) => !match.playerBId).map((match) => match.playerAId));
    }
    for (const { id } of event.players) assert.equal(byes.filter((bye) => bye === id).length, each);
  });
}

test("two players without a list are not of the same faction", async (t) => {
  const event = await eventWithPlayers(await useServer(t), 2, { pairingRules: factionFirst });
  const { id, matches } = await generateNextRound(event);
  assert.equal(matches.length, 1);
  assert.deepEqual(await violationsOf(event, id), [[]]);
});

test("with one player left, generating is refused and the event can end", async (t) => {
  const event = await eventWithPlayers(await useServer(t), 4);
  await playRound(event);
  for (const { registrationId } of event.players.slice(1)) {
    await event.organizer.call(api.dropPlayer, byId(registrationId));
  }
  await assertRefused(generateNextRound(event), "conflict", /two players, and only one/);

  const ended = await event.organizer.call(api.endEarly, byId(event.tournament.id));
  assert.equal(ended.state, "completed");
  assert.equal((await event.organizer.call(api.listRounds, byId(ended.id))).items.length, 1);
});

test("a correction moves the standings and leaves a published round", async (t) => {
  const event = await afterHistory(t);
  const third = await publishNextRound(event);
  const match = event.rounds[0].matches.find(({ nameA }) => nameA === "A");
  assert.ok(match);
  await event.organizer.call(api.scoreMatch, { ...byId(match.id), body: { vpA: 40, vpB: 80 } });

  const { items } = await event.organizer.call(api.getStandings, byId(event.tournament.id));
  assert.equal(items.map(({ displayName }) => displayName).join(""), "EBCADF");
  assert.deepEqual(await event.organizer.call(api.getRound, byId(third.id)), third);
});

test("after round 1 is taken back, joining and generating work again", async (t) => {
  const server = await useServer(t);
  const event = await eventWithPlayers(server, 3);
  const latecomer = await server.signUp("Late");
  const round = await publishNextRound(event);
  await assertRefused(latecomer.call(api.join, byId(event.tournament.id)), "deadline");

  await takeBack(event, round);
  assert.equal(await stateOf(event), "published");
  await latecomer.call(api.join, byId(event.tournament.id));
  const again = await generateNextRound(event);
  assert.equal(again.number, 1);
  assert.equal(again.matches.filter(({ playerBId }) => playerBId).length, 2);
  const { items } = await latecomer.call(api.getStandings, byId(event.tournament.id));
  assert.ok(items.every(({ points }) => points === 0));
});

test("the preview names the rule that splits the unbeaten players", async (t) => {
  const event = await eventWithPlayers(await useServer(t), [..."ABCD"], {
    pairingRules: factionFirst,
  });
  await submitNewList(event.player("A"), { faction: "Orks" });
  await submitNewList(event.player("C"), { faction: "Orks" });
  await playGames(event, [
    ["A", "B", 80, 40],
    ["C", "D", 70, 50],
  ]);
  const round = await generateNextRound(event);
  assert.deepEqual(tablesOf(round), ["A–D", "C–B"]);
  assert.deepEqual((await previewOf(event, round.id)).rulesSplittingLeaders, ["faction"]);
});

test("two taps on any step of a round act once", async (t) => {
  const event = await eventWithPlayers(await useServer(t), 12);
  const { organizer, tournament, players } = event;
  async function twice<Reply>(tap: () => Promise<Reply>) {
    const [first, second] = await Promise.all([tap(), tap()]);
    assert.deepEqual(first, second);
    return first;
  }

  const { id } = await twice(() => organizer.call(api.createRound, byId(tournament.id)));
  const first = await twice(() => organizer.call(api.generateRound, bare(id)));
  const { version } = await twice(() =>
    organizer.call(api.generateRound, { ...byId(id), body: { replaces: first.version } }),
  );
  const swaps: [string, string][] = [[players[0]!.id, players[1]!.id]];
  await twice(() => organizer.call(api.setSwaps, { ...byId(id), body: { swaps, version } }));
  const round = await twice(() => organizer.call(api.publishRound, bare(id)));
  for (const match of round.matches) {
    await organizer.call(api.scoreMatch, { ...byId(match.id), body: { vpA: 1, vpB: 0 } });
  }
  await twice(() => organizer.call(api.closeRound, byId(id)));
  const second = await publishNextRound(event);
  await twice(() => takeBack(event, second));

  const log = await organizer.call(api.listLog, { ...byId(tournament.id), query: {} });
  assert.deepEqual(
    log.items.map(({ action }) => action).filter((action) => action !== "resultEntered"),
    [
      "roundTakenBack",
      "roundPublished",
      "pairingsGenerated",
      "roundClosed",
      "roundPublished",
      "playersSwapped",
      "pairingsGenerated",
      "pairingsGenerated",
    ],
  );
  assert.equal((await organizer.call(api.listRounds, byId(tournament.id))).items.length, 1);
});

test("a fixed table holds every round, and the lower of two wins", async (t) => {
  const event = await eventWithPlayers(await useServer(t), [..."ABCDEFGH"], { roundCount: 4 });
  const fix = (name: string, table: number) =>
    event.organizer.call(api.fixTable, {
      ...byId(event.player(name).registrationId),
      body: { table },
    });
  await fix("H", 1);
  await fix("G", 3);
  const tableOf = (name: string, tables: string[]) =>
    tables.findIndex((table) => table.includes(name)) + 1;

  const first = await publishSeating(event, [
    ["A", "B"],
    ["C", "D"],
    ["E", "F"],
    ["G", "H"],
  ]);
  assert.deepEqual(tablesOf(first), ["G–H", "A–B", "C–D", "E–F"]);
  await finishRound(event, first);
  for (let round = 2; round <= 4; round++) {
    const tables = tablesOf(await playRound(event));
    assert.deepEqual([tableOf("H", tables), tableOf("G", tables)], [1, 3]);
  }
});
