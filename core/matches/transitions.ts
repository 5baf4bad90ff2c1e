import { Refusal } from "../contracts/errors";
import type { Forfeit, Match, Score } from "../contracts/matches";
import { type Side, isSameScore, otherSide, scoreOf, seatOf } from "./sides";

// Each rule returns the match that it was given when there is nothing to change, so that a
// repeated or late tap is harmless.

export const isOver = ({ state }: Pick<Match, "state">) =>
  state === "reported" || state === "confirmed";

/** One player has reported, and the other has said nothing. */
export const isUnopposed = (match: Match) => match.state === "reported" && scoreOf(match) !== null;

export const afterStart = (match: Match, now: string): Match =>
  match.state === "waiting" ? { ...match, state: "inPlay", startedAt: now } : match;

export const afterFinish = (match: Match, now: string): Match =>
  isOver(match) ? match : { ...match, state: "reported", finishedAt: now };

export function assertHasOpponent(match: Match) {
  if (match.playerBId === null) throw new Refusal("conflict", "A bye has no score to enter.");
}

function confirmed(match: Match, score: Score, forfeit: Forfeit | null, now: string): Match {
  assertHasOpponent(match);
  const stands =
    match.state === "confirmed" && match.forfeit === forfeit && isSameScore(scoreOf(match), score);
  if (stands) return match;
  const { vpA, vpB } = score;
  return { ...afterFinish(match, now), state: "confirmed", vpA, vpB, forfeit, mismatch: false };
}

/** Refuses a score that would replace a different confirmed result. */
export function assertNotOverruled(match: Match, score: Score) {
  assertHasOpponent(match);
  if (match.state !== "confirmed") return;
  if (match.forfeit === null && isSameScore(scoreOf(match), score)) return;
  throw new Refusal(
    "alreadyConfirmed",
    "A different result is already confirmed. Only the organizer can correct it.",
  );
}

/** A player's report replaces their earlier one, and confirms the match if both now agree. */
export function afterReport(match: Match, side: Side, { vpA, vpB }: Score, now: string): Match {
  const score = { vpA, vpB };
  assertNotOverruled(match, score);
  if (match.state === "confirmed" || isSameScore(seatOf(match, side).report, score)) return match;

  const reported = { ...afterFinish(match, now), [side === "a" ? "reportA" : "reportB"]: score };
  const opposing = seatOf(match, otherSide(side)).report;
  if (!opposing) return { ...reported, ...score };
  if (isSameScore(opposing, score)) return confirmed(reported, score, null, now);
  return { ...reported, vpA: null, vpB: null, mismatch: true };
}

/** The organizer's word, whatever was reported or confirmed before. */
export const afterRuling = (match: Match, score: Score, now: string) =>
  confirmed(match, score, null, now);

export const afterForfeit = (match: Match, forfeit: Forfeit, byeVp: number, now: string) =>
  confirmed(
    match,
    { vpA: forfeit === "b" ? byeVp : 0, vpB: forfeit === "a" ? byeVp : 0 },
    forfeit,
    now,
  );
