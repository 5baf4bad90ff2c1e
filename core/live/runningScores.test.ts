import assert from "node:assert/strict";
import { test } from "node:test";
import { MINUTE_MS, extendClock, pauseClock, startClock } from "../rounds/clock";
import { aMatch } from "../testing/aMatch";
import {
  asRunningScores,
  dueBattleRound,
  isBehind,
  mergeRunningScores,
  runningScoreOf,
} from "./runningScores";

const at = (minutes: number) => new Date(minutes * MINUTE_MS).toISOString();
const running = (battleRound: number, version = 1) => ({ battleRound, vpA: 30, vpB: 20, version });

test("after 20 minutes to set up, each battle round has a fifth of the time", () => {
  const clock = startClock(null, 180, at(0));
  const due = [0, 19.9, 20, 51.9, 52, 84, 116, 147.9, 148, 180, 300].map((minutes) =>
    dueBattleRound(clock, minutes * MINUTE_MS),
  );
  assert.deepEqual(due, [0, 0, 1, 1, 2, 3, 4, 4, 5, 5, 5]);
  assert.equal(dueBattleRound(null, 0), 0);
});

test("a pause and added time slow the pace, and a round of 20 minutes has none", () => {
  const clock = startClock(null, 180, at(0));
  assert.equal(dueBattleRound(pauseClock(clock, at(52)), 170 * MINUTE_MS), 2);
  assert.equal(dueBattleRound(extendClock(clock, 40, at(52)), 52 * MINUTE_MS), 1);
  assert.equal(dueBattleRound(startClock(null, 20, at(0)), 19 * MINUTE_MS), 0);
});

test("only a table that keeps a scorecard or has not started can be behind", () => {
  const inPlay = aMatch({ state: "inPlay" });
  assert.equal(isBehind(aMatch(), null, 0), false);
  assert.equal(isBehind(aMatch(), null, 1), true);
  assert.equal(isBehind(inPlay, null, 5), false);
  assert.equal(isBehind(inPlay, running(2), 2), false);
  assert.equal(isBehind(inPlay, running(2), 3), true);
  assert.equal(isBehind(aMatch({ state: "reported" }), running(2), 5), false);
});

test("a table's latest running score stays, whichever comes last", () => {
  const [first, second] = [1, 2].map((version) =>
    asRunningScores([{ matchId: "match-1", ...running(version, version) }]),
  );
  for (const merged of [mergeRunningScores(first!, second!), mergeRunningScores(second!, first!)]) {
    assert.deepEqual(runningScoreOf(merged, "match-1"), running(2, 2));
  }
});
