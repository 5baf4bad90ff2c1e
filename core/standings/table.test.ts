import fc from "fast-check";
import assert from "node:assert/strict";
import { test } from "node:test";
import { defaultScoring } from "../contracts/tournaments";
import type { Result } from "./result";
import { computeStandings } from "./table";
import { bye, game, historyH, rosterOf, standardRules } from "./testing";

const table = (names: string, results: Result[], scoring = defaultScoring) =>
  computeStandings(rosterOf(names), results, { ...standardRules, scoring });

const ranks = (names: string, results: Result[]) =>
  table(names, results).map(({ rank, playerId }) => `${rank}${playerId}`);

function figures(player: string, names: string, results: Result[], scoring = defaultScoring) {
  const row = table(names, results, scoring).find(({ playerId }) => playerId === player);
  return [row?.points, row?.strengthOfSchedule, row?.vpDifference, row?.averageVp];
}

const everyOrder = <Item>(items: Item[]): Item[][] =>
  items.length === 0
    ? [[]]
    : items.flatMap((item) =>
        everyOrder(items.filter((other) => other !== item)).map((rest) => [item, ...rest]),
      );

test("the table comes out the same in all 720 orders of entry", () => {
  const orders = everyOrder(historyH);
  assert.equal(orders.length, 720);
  for (const results of orders) {
    assert.deepEqual(
      table("ABCDEF", results).map((row) => [
        ...[row.rank, row.playerId],
        ...[row.points, row.strengthOfSchedule, row.vpDifference],
      ]),
      [
        [1, "A", 6, 3, 55],
        [2, "E", 6, 0, 20],
        [3, "C", 3, 9, 5],
        [4, "D", 3, 3, 20],
        [5, "B", 0, 12, -55],
        [6, "F", 0, 9, -45],
      ],
    );
  }
});

test("players level on all four measures share a rank, in the order that they came in", () => {
  const results = [game("A", "D", 90, 10), game("B", "E", 70, 60), game("C", "F", 70, 60)];
  assert.deepEqual(ranks("ABCDEF", results), ["1A", "2B", "2C", "4E", "4F", "6D"]);
  assert.deepEqual(ranks("FEDCBA", results), ["1A", "2C", "2B", "4F", "4E", "6D"]);
});

test("average VP decides when the other three measures are level", () => {
  const results = [game("A", "C", 50, 40), game("B", "D", 90, 80)];
  assert.deepEqual(ranks("ABCD", results), ["1B", "2A", "3D", "4C"]);
});

test("a bye is a win at byeVp, and adds nothing to schedule or VP difference", () => {
  assert.deepEqual(figures("A", "ABC", [bye("A")]), [3, 0, 0, 60]);
  const scoring = { win: 10, draw: 5, loss: 1, byeVp: 75 };
  const results = [bye("A"), game("A", "B", 45, 50)];
  assert.deepEqual(figures("A", "ABC", results, scoring), [11, 10, -5, 60]);
});

test("a forfeit is a win at byeVp and a loss at 0, or two losses, with no VP difference", () => {
  const forfeited: Result = { ...game("A", "B", 0, 60), forfeit: "a" };
  assert.deepEqual(figures("A", "AB", [forfeited]), [0, 3, 0, 0]);
  assert.deepEqual(figures("B", "AB", [forfeited]), [3, 0, 0, 60]);
  const neither = table("AB", [{ ...game("A", "B", 0, 0), forfeit: "both" }]);
  assert.deepEqual(
    neither.map(({ points, losses, draws }) => [points, losses, draws]),
    [
      [0, 1, 0],
      [0, 1, 0],
    ],
  );
});

test("an opponent met twice adds their points twice, and 0–0 is a draw", () => {
  const results = [game("A", "B", 0, 0), game("B", "A", 80, 20)];
  assert.deepEqual(figures("A", "AB", results), [1, 8, -60, 10]);
});

test("any set of games agrees with a count made player by player", () => {
  const names = [..."ABCDEFG"];
  const vp = fc.constantFrom(0, 40, 41, 100);
  const anyGame = fc
    .tuple(fc.shuffledSubarray(names, { minLength: 2, maxLength: 2 }), vp, vp)
    .map(([[a = "", b = ""], vpA, vpB]) => game(a, b, vpA, vpB));

  const agrees = (results: Result[]) => {
    const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);
    const played = (name: string) =>
      results.flatMap(({ playerAId, playerBId, vpA, vpB }) => {
        if (name === playerAId) return { foe: playerBId!, own: vpA!, theirs: vpB! };
        return name === playerBId ? { foe: playerAId, own: vpB!, theirs: vpA! } : [];
      });
    const points = (name: string) =>
      sum(played(name).map(({ own, theirs }) => (own > theirs ? 3 : Number(own === theirs))));
    const measured = (name: string) => [
      points(name),
      sum(played(name).map(({ foe }) => points(foe))),
      sum(played(name).map(({ own, theirs }) => own - theirs)),
      sum(played(name).map(({ own }) => own)) / Math.max(1, played(name).length),
    ];
    const leads = (one: number[], other: number[]) =>
      (one.map((value, index) => value - other[index]!).find(Boolean) ?? 0) > 0;

    for (const { playerId, rank } of table(names.join(""), results)) {
      const own = measured(playerId);
      assert.deepEqual(figures(playerId, names.join(""), results), own);
      assert.equal(rank, 1 + names.filter((name) => leads(measured(name), own)).length);
    }
  };
  fc.assert(fc.property(fc.array(anyGame, { maxLength: 16 }), agrees), { seed: 40, numRuns: 150 });
});
