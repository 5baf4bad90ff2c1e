import fc from "fast-check";
import assert from "node:assert/strict";
import { test } from "node:test";
import type { Match } from "../contracts/matches";
import { aMatch } from "../testing/aMatch";
import { SIDES, type Side, isSameScore, scoreOf } from "./sides";
import { nextStep } from "./step";
import { afterFinish, afterForfeit, afterReport, afterRuling, afterStart } from "./transitions";

const NOW = "2027-03-01T10:00:00.000Z";
const LATER = "2027-03-01T13:00:00.000Z";

const report = (match: Match, side: Side, vpA: number, vpB: number) =>
  afterReport(match, side, { vpA, vpB }, LATER);
const steps = (match: Match) => SIDES.map((side) => nextStep(match, side));

test("a match goes from waiting to confirmed, and each player knows their next step", () => {
  const started = afterStart(aMatch(), NOW);
  const finished = afterFinish(started, LATER);
  const reported = report(finished, "b", 60, 72);
  const confirmed = report(reported, "a", 60, 72);
  assert.deepEqual([aMatch(), started, finished, reported, confirmed].map(steps), [
    ["start", "start"],
    ["play", "play"],
    ["report", "report"],
    ["confirm", "await"],
    ["done", "done"],
  ]);
  assert.deepEqual([confirmed.startedAt, confirmed.finishedAt], [NOW, LATER]);
  assert.deepEqual(scoreOf(confirmed), { vpA: 60, vpB: 72 });
});

test("a score needs no Start, and a late Start changes nothing", () => {
  const reported = report(aMatch(), "a", 0, 0);
  assert.deepEqual([reported.state, reported.startedAt], ["reported", null]);
  assert.equal(afterStart(reported, LATER), reported);
});

test("reports that differ show no score until either player changes theirs", () => {
  const differing = report(report(aMatch(), "a", 72, 60), "b", 60, 72);
  assert.deepEqual([differing.mismatch, scoreOf(differing)], [true, null]);
  assert.deepEqual(steps(differing), ["disagree", "disagree"]);
  for (const agreed of [report(differing, "a", 60, 72), report(differing, "b", 72, 60)]) {
    assert.deepEqual([agreed.state, agreed.mismatch], ["confirmed", false]);
  }
});

test("confirming numbers that the opponent has since changed confirms nothing", () => {
  const changed = report(report(aMatch(), "a", 72, 60), "a", 100, 0);
  assert.equal(report(changed, "b", 72, 60).mismatch, true);
});

test("a forfeit gives byeVp to whoever stayed, and a later score replaces it", () => {
  const forfeits = (["a", "b", "both"] as const).map((who) => afterForfeit(aMatch(), who, 60, NOW));
  assert.deepEqual(forfeits.map(scoreOf), [
    { vpA: 0, vpB: 60 },
    { vpA: 60, vpB: 0 },
    { vpA: 0, vpB: 0 },
  ]);
  const forfeited = afterForfeit(aMatch(), "b", 60, NOW);
  assert.throws(() => report(forfeited, "a", 60, 0), { code: "alreadyConfirmed" });
  assert.equal(afterRuling(forfeited, { vpA: 60, vpB: 0 }, NOW).forfeit, null);
});

test("a bye takes no score and no forfeit", () => {
  const bye = aMatch({ playerBId: null, nameB: null, state: "confirmed", vpA: 60 });
  assert.throws(() => report(bye, "a", 100, 0), /bye/);
  assert.throws(() => afterRuling(bye, { vpA: 100, vpB: 0 }, NOW), /bye/);
  assert.throws(() => afterForfeit(bye, "a", 60, NOW), /bye/);
});

test("whatever the players tap, only agreement confirms, and a repeat changes nothing", () => {
  const vp = fc.constantFrom(0, 50);
  const tap = fc.oneof(
    fc.constantFrom(afterStart, afterFinish).map((rule) => (match: Match) => rule(match, NOW)),
    fc
      .tuple(fc.constantFrom(...SIDES), vp, vp)
      .map((entry) => (match: Match) => report(match, ...entry)),
  );
  fc.assert(
    fc.property(fc.array(tap, { maxLength: 12 }), (taps) => {
      let match = aMatch();
      for (const apply of taps) {
        match = apply(match);
        assert.equal(apply(match), match);
        const agreed = isSameScore(match.reportA, match.reportB);
        assert.equal(match.state === "confirmed", agreed);
        assert.equal(match.mismatch, !agreed && !!match.reportA && !!match.reportB);
        if (agreed) return assert.deepEqual(scoreOf(match), match.reportA);
      }
    }),
    { seed: 40, numRuns: 300 },
  );
});
