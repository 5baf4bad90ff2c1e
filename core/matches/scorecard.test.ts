import assert from "node:assert/strict";
import { test } from "node:test";
import { type CellEntry, cellEntrySchema } from "../contracts/scorecards";
import { afterEntry, blankSheet, withTotals } from "./scorecard";

const entry = (cell: CellEntry["cell"], vp: number | null, was: number | null = null) =>
  ({ side: "a", cell, vp, was }) as const;

test("a blank card holds Battle Ready alone, in no battle round", () => {
  const { vpA, vpB, battleRound } = withTotals(blankSheet);
  assert.deepEqual([vpA, vpB, battleRound], [10, 10, 0]);
});

test("primary and secondary each count up to 45", () => {
  const a = { primary1: 15, primary2: 15, primaryEnd: 20, secondary1: 7, battleReady: 0 };
  const b = { secondary1: 15, secondary2: 15, secondary3: 15, secondary4: 1, battleReady: 10 };
  const { vpA, vpB } = withTotals({ a, b });
  assert.deepEqual([vpA, vpB], [52, 55]);
});

test("the battle round is the highest with an entry on either side, a 0 included", () => {
  const sheet = { a: { primary1: 5, primaryEnd: 9 }, b: { secondary3: 0 } };
  assert.equal(withTotals(sheet).battleRound, 3);
  const emptied = afterEntry(sheet, { ...entry("secondary3", null, 0), side: "b" });
  assert.equal(withTotals(emptied).battleRound, 1);
});

test("an entry replaces only the value that it names, and a repeat changes nothing", () => {
  const five = afterEntry(blankSheet, entry("primary2", 5));
  assert.equal(afterEntry(five, entry("primary2", 5)), five);
  assert.equal(afterEntry(five, entry("primary2", 10, 5)).a.primary2, 10);
  assert.throws(() => afterEntry(five, entry("primary2", 10)), {
    code: "stale",
    message: /holds 5/,
  });
  assert.throws(() => afterEntry(five, entry("primary3", 10, 0)), { code: "stale" });
});

test("each cell takes only its own values", () => {
  const accepts = (...given: Parameters<typeof entry>) =>
    cellEntrySchema.safeParse(entry(...given)).success;
  assert.ok(accepts("primary1", 15) && accepts("primaryEnd", 45) && accepts("battleReady", 0));
  for (const vp of [16, -1, 2.5]) assert.equal(accepts("secondary5", vp), false);
  for (const vp of [5, null]) assert.equal(accepts("battleReady", vp), false);
  assert.equal(accepts("primaryEnd", 46), false);
});
