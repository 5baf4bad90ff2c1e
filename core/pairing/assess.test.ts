import assert from "node:assert/strict";
import { test } from "node:test";
import { assessPairing, pairPlayers } from ".";
import { RULES, enabled, tangledPool } from "./testing/events";
import { afterTwoRounds, seating } from "./testing/players";
import { seededDraw } from "./testing/random";

const rules = enabled(...RULES);

test("the engine's own pairing is assessed as the engine reported it", () => {
  for (let seed = 0; seed < 50; seed++) {
    const input = tangledPool(2 + seed, seededDraw(seed));
    const pairing = pairPlayers(input);
    assert.deepEqual(assessPairing(input, pairing), { ...pairing, byeFollowsRules: true });
  }
});

test("a hand-made seating keeps its order, and is flagged and costed", () => {
  const players = afterTwoRounds({ A: { faction: "Orks" }, B: { faction: "Orks" } });
  assert.deepEqual(assessPairing({ players, rules }, seating("DE BA CF")), {
    tables: [
      { a: "D", b: "E", violations: [], groupGap: 1 },
      { a: "B", b: "A", violations: ["repeat", "faction"], groupGap: 2 },
      { a: "C", b: "F", violations: [], groupGap: 1 },
    ],
    bye: null,
    penalty: 10_100,
    movement: 6,
    byeFollowsRules: true,
  });
});

test("a swapped bye is noticed, and its player leaves the score groups", () => {
  const players = afterTwoRounds().filter(({ id }) => id !== "C");
  const { byeFollowsRules, movement } = assessPairing({ players, rules }, seating("AF EB", "D"));
  assert.deepEqual([byeFollowsRules, movement], [false, 2]);
});

test("a seating with a stranger is refused by name", () => {
  const input = { players: afterTwoRounds(), rules };
  assert.throws(() => assessPairing(input, seating("AE CF DZ")), /Z is not in the pool/);
});
