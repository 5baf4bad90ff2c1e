import assert from "node:assert/strict";
import { type TestContext, test } from "node:test";
import { api } from "../../../core/contracts/api";
import type { RequestOf } from "../../../core/contracts/endpoint";
import { assertRefused } from "../../testing/client";
import { byId, eventWithPlayers } from "../../testing/events";
import { finishRound, publishSeating, tablesOf } from "../../testing/rounds";
import { useServer } from "../../testing/useServer";

/** Round 1 is open: A–B, C–D and E–F, and G has the bye if they play. */
async function openRound(t: TestContext, names = "ABCDEF") {
  const event = await eventWithPlayers(await useServer(t), [...names]);
  const { organizer, player } = event;
  const round = await publishSeating(event, [
    ["A", "B"],
    ["C", "D"],
    ["E", "F"],
  ]);
  return {
    ...event,
    round,
    drop: (name: string) => organizer.call(api.dropPlayer, byId(player(name).registrationId)),
    repair: (body: RequestOf<typeof api.repairRound>["body"] = {}) =>
      organizer.call(api.repairRound, { ...byId(round.id), body }),
    newsOf: async (name: string) =>
      (await player(name).call(api.listNotifications, { query: {} })).items.map(
        ({ title }) => title,
      ),
  };
}

const sorted = (tables: string[]) => tables.map((table) => table.split("–").sort().join("–"));

test("two who lost their opponents meet at a freed table, and only they are told", async (t) => {
  const { organizer, round, drop, repair, newsOf } = await openRound(t);
  await drop("A");
  await drop("F");
  const untouched = await newsOf("C");
  const preview = await organizer.call(api.previewRepair, { ...byId(round.id), query: {} });
  assert.deepEqual(
    preview.dissolved.map(({ table }) => table),
    [1, 3],
  );
  assert.deepEqual(tablesOf(await organizer.call(api.getRound, byId(round.id))), tablesOf(round));

  const repaired = await repair({ shown: preview.tables });
  assert.deepEqual(sorted(tablesOf(repaired)), ["B–E", "C–D"]);
  assert.deepEqual(repaired.matches[1], round.matches[1]);
  assert.deepEqual(await newsOf("B"), ["Round 1: table 1 against E"]);
  assert.deepEqual(await newsOf("C"), untouched);
  assert.deepEqual(await repair(), repaired, "a second repair finds nothing to do");
});

test("the player with the bye takes the empty seat, and loses the bye's win", async (t) => {
  const { organizer, tournament, drop, repair } = await openRound(t, "ABCDEFG");
  const points = async () =>
    (await organizer.call(api.getStandings, byId(tournament.id))).items[0]?.points;
  assert.equal(await points(), 3);
  await drop("C");
  assert.deepEqual(sorted(tablesOf(await repair())), ["A–B", "D–G", "E–F"]);
  assert.equal(await points(), 0);
});

test("a report keeps its table, and a preview that no longer holds is refused", async (t) => {
  const event = await openRound(t);
  const { organizer, round, player, drop, repair } = event;
  const { id } = round.matches[0]!;
  await player("A").call(api.scoreMatch, { ...byId(id), body: { vpA: 70, vpB: 60 } });
  await drop("B");
  await assertRefused(repair({ matchIds: [id] }), "conflict", /Table 1/);
  await drop("C");
  const { tables } = await organizer.call(api.previewRepair, { ...byId(round.id), query: {} });
  await drop("E");
  await assertRefused(repair({ shown: tables }), "stale");
  assert.deepEqual(sorted(tablesOf(await repair())), ["A–B", "D–F"]);
  await finishRound(event, round);
  await assertRefused(repair(), "conflict", /closed/);
});

test("two players exchange seats once, however often it is asked", async (t) => {
  const { organizer, round, player, repair } = await openRound(t);
  const exchange: [string, string] = [player("F").id, player("A").id];
  const query = { exchange: exchange.join() };
  const { tables: shown } = await organizer.call(api.previewRepair, { ...byId(round.id), query });
  for (let tap = 0; tap < 2; tap++) {
    assert.deepEqual(tablesOf(await repair({ exchange, shown })), ["F–B", "C–D", "E–A"]);
  }
  await assertRefused(repair({ exchange: [player("C").id, player("D").id] }), "invalid");
});
