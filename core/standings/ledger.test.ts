import assert from "node:assert/strict";
import { test } from "node:test";
import type { Ledger } from "../contracts/standings";
import { gamesOf, standingsOf, withResult } from "./ledger";
import { bye, game, historyH, ledgerOf, rosterOf } from "./testing";

const inRound = (number: number) => ({ number, open: true, matchCount: 3 });
const afterH = ledgerOf(rosterOf("ABCDEF"), historyH, inRound(2));

const movements = (ledger: Ledger) =>
  Object.fromEntries(standingsOf(ledger).items.map((row) => [row.playerId, row.movement]));

test("movement is measured from the end of the round before", () => {
  // After round 1 the order was A, C, E, F, D, B.
  assert.deepEqual(movements(afterH), { A: 0, E: 1, C: -1, D: 1, B: 1, F: -2 });
});

test("nobody moves in round 1, nor does a late entry in their first round", () => {
  const first = ledgerOf(rosterOf("ABCDEF"), historyH.slice(0, 3), inRound(1));
  assert.deepEqual(new Set(Object.values(movements(first))), new Set([0]));
  const late = ledgerOf(rosterOf("ABCDEFG"), [...historyH, bye("G", 3)], inRound(3));
  assert.equal(movements(late).G, 0);
  assert.equal(movements(late).B, -1);
  assert.equal(standingsOf(late).round?.confirmedCount, 0, "a bye is no result to wait for");
});

test("results entered one by one give the standings of a fresh ledger", () => {
  const empty = ledgerOf(rosterOf("ABCDEF"), [], inRound(2));
  const entered = [...historyH, ...historyH].reverse().reduce(withResult, empty);
  assert.deepEqual(gamesOf(entered, "C"), gamesOf(afterH, "C"));
  assert.deepEqual(movements(entered), movements(afterH));
  assert.equal(entered.results.length, 6);
});

test("a correction replaces its result, and a late copy of the old one changes nothing", () => {
  const corrected = withResult(afterH, { ...game("A", "B", 40, 80), version: 2 });
  const order = standingsOf(corrected).items.map(({ playerId }) => playerId);
  assert.equal(order.join(""), "EBCADF");
  assert.equal(withResult(corrected, game("A", "B", 80, 40)), corrected);
});

test("a game against someone who has left the event still counts for their opponent", () => {
  const [winner] = standingsOf(ledgerOf(rosterOf("B"), [game("A", "B", 10, 70)], inRound(1))).items;
  assert.deepEqual([winner?.points, winner?.vpDifference], [3, 60]);
});

test("a player's games read from their own side", () => {
  const ledger = withResult(afterH, bye("B", 3));
  assert.deepEqual(
    gamesOf(ledger, "B").map((each) => [each.opponentId, each.outcome, each.vp, each.opponentVp]),
    [
      ["A", "loss", 40, 80],
      ["E", "loss", 50, 65],
      [null, "win", 60, 0],
    ],
  );
});
