import assert from "node:assert/strict";
import { test } from "node:test";
import { api } from "../../../core/contracts/api";
import type { Swap } from "../../../core/contracts/drafts";
import type { Round } from "../../../core/contracts/rounds";
import { RULES, enabled } from "../../../core/pairing/testing/events";
import { assertRefused } from "../../testing/client";
import { type TestEvent, byId, eventWithPlayers } from "../../testing/events";
import { submitNewList } from "../../testing/lists";
import {
  bare,
  generateNextRound,
  playHistory,
  previewOf,
  publishNextRound,
  tablesOf,
  takeBack,
} from "../../testing/rounds";
import { useServer } from "../../testing/useServer";

const setSwaps = (
  event: TestEvent,
  { id, version }: Pick<Round, "id" | "version">,
  ...names: Swap[]
) => {
  const swaps = names.map(([one, other]): Swap => [event.player(one).id, event.player(other).id]);
  return event.organizer.call(api.setSwaps, { ...byId(id), body: { swaps, version } });
};

test("a draft reaches nobody but the organizer", async (t) => {
  const server = await useServer(t);
  const event = await eventWithPlayers(server, [..."ABC"]);
  const id = byId(event.tournament.id);
  const player = event.player("A");
  const [own, others] = [await event.organizer.openSocket(), await player.openSocket()];
  for (const socket of [own, others]) await socket.subscribe({ tournamentId: event.tournament.id });
  await others.subscribe({ account: true });

  const draft = await generateNextRound(event);
  await setSwaps(event, draft, ["A", "B"]);
  const { matches } = await event.organizer.call(api.getRound, byId(draft.id));
  for (const reader of [player, server.visitor]) {
    assert.deepEqual((await reader.call(api.listRounds, id)).items, []);
    await assertRefused(reader.call(api.getRound, byId(draft.id)), "notFound");
    await assertRefused(reader.call(api.getMatch, byId(matches[0]!.id)), "notFound");
    assert.ok((await reader.call(api.getStandings, id)).items.every(({ points }) => points === 0));
  }
  await assertRefused(player.call(api.getPreview, byId(draft.id)), "notFound");
  assert.equal((await others.subscribe({ roundId: draft.id })).type, "error");
  await takeBack(event, draft);

  await own.next("roundChanged");
  await own.next("roundTakenBack");
  assert.deepEqual(await others.drain(), []);
});

type Change = (event: TestEvent, firstRound: Round) => Promise<unknown>;

const spoilers: [what: string, change: Change, reason: RegExp][] = [
  [
    "a drop",
    ({ player }) => player("C").call(api.dropPlayer, byId(player("C").registrationId)),
    /roster has changed: C dropped/,
  ],
  [
    "a walk-in",
    ({ organizer, tournament }) =>
      organizer.call(api.addWalkIns, {
        ...byId(tournament.id),
        body: { walkIns: [{ displayName: "G" }] },
      }),
    /roster has changed: G joined/,
  ],
  [
    "a correction by one VP",
    ({ organizer }, { matches }) =>
      organizer.call(api.scoreMatch, { ...byId(matches[0]!.id), body: { vpA: 81, vpB: 40 } }),
    /standings have changed/,
  ],
  [
    "a change of rules",
    ({ organizer, tournament }) =>
      organizer.call(api.setPairingRules, {
        ...byId(tournament.id),
        body: { pairingRules: enabled("nationality", "faction", "repeat") },
      }),
    /rules have changed/,
  ],
  ["a new faction", ({ player }) => submitNewList(player("B")), /faction of B/],
  [
    "a new nationality",
    ({ player }) => player("B").call(api.updateMe, { body: { nationality: "FR" } }),
    /nationality of B/,
  ],
];

for (const [what, change, reason] of spoilers) {
  test(`after ${what}, a draft is refused with the reason until it is generated again`, async (t) => {
    const event = await eventWithPlayers(await useServer(t), [..."ABCDEF"], {
      pairingRules: enabled(...RULES),
    });
    const [firstRound] = await playHistory(event);
    const { id } = await generateNextRound(event);
    await change(event, firstRound);

    assert.match((await previewOf(event, id)).staleReason ?? "", reason);
    await assertRefused(event.organizer.call(api.publishRound, bare(id)), "stale", reason);
    assert.equal((await publishNextRound(event)).state, "published");
  });
}

test("a list that no rule looks at leaves the draft good, and is the faction played", async (t) => {
  const event = await eventWithPlayers(await useServer(t), 2);
  const draft = await generateNextRound(event);
  await submitNewList(event.player(draft.matches[0]!.playerBId), { faction: "Orks" });
  const { matches } = await event.organizer.call(api.publishRound, bare(draft.id));
  assert.deepEqual([matches[0]?.factionA, matches[0]?.factionB], [null, "Orks"]);
});

test("a swap moves the bye's win too, and an undo puts both back", async (t) => {
  const event = await eventWithPlayers(await useServer(t), 3);
  const draft = await generateNextRound(event);
  const [game, bye] = draft.matches;
  const { version } = await setSwaps(event, draft, [game!.playerAId, bye!.playerAId]);
  const swapped = await event.organizer.call(api.getRound, byId(draft.id));
  assert.deepEqual(
    swapped.matches.map(({ playerAId, state }) => [playerAId, state]),
    [
      [bye?.playerAId, "waiting"],
      [game?.playerAId, "confirmed"],
    ],
  );

  await setSwaps(event, { id: draft.id, version });
  assert.deepEqual(
    tablesOf(await event.organizer.call(api.getRound, byId(draft.id))),
    tablesOf(draft),
  );
});

test("a device that missed a change can neither swap nor publish", async (t) => {
  const event = await eventWithPlayers(await useServer(t), [..."ABCD"]);
  const draft = await generateNextRound(event);
  await setSwaps(event, draft, ["A", "B"]);
  await assertRefused(setSwaps(event, draft, ["A", "C"]), "stale", /another device/);
  const body = { version: draft.version };
  await assertRefused(event.organizer.call(api.publishRound, { ...byId(draft.id), body }), "stale");
});

test("a swap takes two different players of the round", async (t) => {
  const event = await eventWithPlayers(await useServer(t), [..."AB"]);
  const { id, version } = await generateNextRound(event);
  await assertRefused(setSwaps(event, { id, version }, ["A", "A"]), "invalid");
  const swaps: Swap[] = [[event.player("A").id, event.organizer.id]];
  await assertRefused(
    event.organizer.call(api.setSwaps, { ...byId(id), body: { swaps, version } }),
    "invalid",
  );
});

test("fixing a table renumbers a draft and keeps its swaps", async (t) => {
  const event = await eventWithPlayers(await useServer(t), [..."ABCDEF"]);
  await playHistory(event);
  const draft = await generateNextRound(event);
  await setSwaps(event, draft, ["F", "B"]);
  const body = { table: 1 };
  await event.organizer.call(api.fixTable, { ...byId(event.player("F").registrationId), body });
  const round = await event.organizer.call(api.publishRound, bare(draft.id));
  assert.deepEqual(tablesOf(round), ["D–F", "A–E", "C–B"]);
});

test("one call pairs the next round, and a second tap leaves it as it is", async (t) => {
  const event = await eventWithPlayers(await useServer(t), [..."ABCDE"]);
  const pair = (replaces?: number) =>
    event.organizer.call(api.pairNextRound, { ...byId(event.tournament.id), body: { replaces } });

  const [first, second] = await Promise.all([pair(), pair()]);
  assert.deepEqual(second, first);
  assert.deepEqual(first.preview, await previewOf(event, first.round.id));
  const again = await pair(first.round.version);
  assert.equal(again.round.id, first.round.id);
  assert.ok(again.round.version > first.round.version);
});

test("a refused pairing leaves no draft behind", async (t) => {
  const { organizer, tournament } = await eventWithPlayers(await useServer(t), 1);
  await assertRefused(organizer.call(api.pairNextRound, bare(tournament.id)), "conflict");
  assert.deepEqual((await organizer.call(api.listRounds, byId(tournament.id))).items, []);
});
