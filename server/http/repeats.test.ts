import assert from "node:assert/strict";
import { test } from "node:test";
import { api } from "../../core/contracts/api";
import { assertRefused } from "../testing/client";
import { byId, eventWithPlayers } from "../testing/events";
import { matchAtTableOne } from "../testing/matches";
import { useServer } from "../testing/useServer";

const piece = { shape: "rect", x: 1, y: 1, width: 4, depth: 4 } as const;

test("a write with a key acts once, however often and however fast it is repeated", async (t) => {
  const { organizer, tournament } = await eventWithPlayers(await useServer(t), 2);
  const count = async () =>
    (await organizer.call(api.listTerrain, byId(tournament.id))).items.length;
  const add = (key: string) =>
    organizer.callWithKey(key, api.addTerrainPiece, { ...byId(tournament.id), body: piece });
  const before = await count();

  const [first, ...twins] = await Promise.all([add("one"), add("one"), add("one"), add("one")]);
  assert.equal(first.status, 200);
  for (const repeat of [...twins, await add("one")]) assert.deepEqual(repeat, first);
  assert.equal(await count(), before + 1);
  await add("two");
  assert.equal(await count(), before + 2);
});

test("a repeat is answered like its original, after several steps or with no reply", async (t) => {
  const { organizer, tournament } = await eventWithPlayers(await useServer(t), 4);
  const pair = () =>
    organizer.callWithKey("pair", api.pairNextRound, { ...byId(tournament.id), body: {} });
  const paired = await pair();
  assert.deepEqual(await pair(), paired);

  const params = { id: tournament.id, roundId: JSON.parse(paired.text).round.id as string };
  const discard = () => organizer.callWithKey("discard", api.takeBackRound, { params });
  assert.deepEqual([(await discard()).status, (await discard()).status], [204, 204]);
});

test("a key belongs to one account and one call, and a refusal doesn't use it up", async (t) => {
  const { organizer, ana, round, match } = await matchAtTableOne(await useServer(t));
  const extend = (minutes: number) =>
    organizer.callWithKey("key", api.extendClock, { ...byId(round.id), body: { minutes } });
  assert.equal((await extend(5)).status, 409);
  await organizer.call(api.startClock, { ...byId(round.id), body: {} });
  assert.equal((await extend(5)).status, 200);
  assert.match((await extend(10)).text, /used for a different call/);
  assert.match((await ana.callWithKey("key", api.startMatch, byId(match.id))).text, /inPlay/);
  assert.equal(
    (await ana.callWithKey("k".repeat(256), api.startMatch, byId(match.id))).status,
    400,
  );
});

test("an edit never replaces a value that its sender didn't see", async (t) => {
  const { organizer, tournament } = await eventWithPlayers(await useServer(t), 2);
  const rename = (name: string, was: string) =>
    organizer.call(api.editTournament, {
      ...byId(tournament.id),
      body: { name, was: { name: was } },
    });
  await rename("Spring Open", tournament.name);
  assert.equal((await rename("Spring Open", tournament.name)).name, "Spring Open");
  await assertRefused(rename("Autumn Open", tournament.name), "stale");

  const added = await organizer.call(api.addTerrainPiece, { ...byId(tournament.id), body: piece });
  const move = (x: number) =>
    organizer.call(api.updateTerrainPiece, {
      params: { id: tournament.id, pieceId: added.id },
      body: { ...piece, x, was: added },
    });
  await move(5);
  await assertRefused(move(9), "stale");
  await assertRefused(move(59), "invalid");
});

test("a score never replaces one that its sender didn't see", async (t) => {
  const { organizer, ana, bo, match, score, reload } = await matchAtTableOne(await useServer(t));
  const onMatch = byId(match.id);
  const first = { vpA: 80, vpB: 20 };
  const seen = { reports: [first], results: [] };
  await score(ana, 20, 80);
  await assertRefused(ana.call(api.scoreMatch, { ...onMatch, body: { ...first, seen } }), "stale");
  const override = () =>
    organizer.call(api.overrideResult, { ...onMatch, body: { ...first, seen } });
  await assertRefused(override(), "stale");

  await bo.call(api.scoreMatch, { ...onMatch, body: { vpA: 20, vpB: 80, seen } });
  await assertRefused(override(), "alreadyConfirmed");
  const forfeit = (results: (typeof first)[]) =>
    organizer.call(api.forfeitMatch, {
      ...onMatch,
      body: { forfeit: "a", seen: { reports: [], results } },
    });
  await assertRefused(forfeit([first]), "alreadyConfirmed");
  assert.equal((await reload()).vpB, 80);
  assert.equal((await forfeit([{ vpA: 20, vpB: 80 }])).forfeit, "a");
  assert.equal((await forfeit([])).forfeit, "a");
});
