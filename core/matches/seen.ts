import { Refusal } from "../contracts/errors";
import type { Match, Result, Score, Seen } from "../contracts/matches";
import { SIDES, type Side, isSameScore, scoreOf, seatOf } from "./sides";

/** What stands at a table, once it is confirmed. */
export function resultOf(match: Match): Result | null {
  if (match.state !== "confirmed") return null;
  return match.forfeit ? { forfeit: match.forfeit } : scoreOf(match);
}

export const isSameResult = (one: Result, other: Result) =>
  "forfeit" in one || "forfeit" in other
    ? "forfeit" in one && "forfeit" in other && one.forfeit === other.forfeit
    : isSameScore(one, other);

const reportsOf = (match: Match, sides: readonly Side[]) =>
  sides.map((side) => seatOf(match, side).report).filter((report): report is Score => !!report);

/** What somebody who looks at this match knows of its scores. */
export function seenIn(match: Match): Seen {
  const result = resultOf(match);
  return { reports: reportsOf(match, SIDES), results: result ? [result] : [] };
}

/**
 * Refuses an entry that would replace a different score which its sender hadn't seen. A player's
 * entry replaces only their own report; with no `side` it is a ruling, which replaces everything.
 */
export function assertReplacesOnlySeen(
  match: Match,
  side: Side | null,
  entry: Result,
  seen: Seen | undefined,
) {
  if (!seen) return;
  const isAmong = (known: Result[]) => (held: Result) =>
    [entry, ...known].some((each) => isSameResult(each, held));
  const result = resultOf(match);
  if (result) {
    if (isAmong(seen.results)(result)) return;
    throw new Refusal("alreadyConfirmed", "A different result was confirmed in the meantime.");
  }
  if (reportsOf(match, side ? [side] : SIDES).every(isAmong(seen.reports))) return;
  throw new Refusal(
    "stale",
    side
      ? "You have reported other numbers from another device."
      : "A player has reported other numbers in the meantime.",
  );
}
