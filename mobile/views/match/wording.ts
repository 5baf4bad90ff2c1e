import type { Match, Result, Score } from "../../../core/contracts/matches";
import { type Side, scoreOf, seatOf } from "../../../core/matches/sides";
import { t } from "../../i18n";

type Names = Pick<Match, "nameA" | "nameB">;

/** Each number beside its player's name, so that nobody has to guess the order. */
export const describeScore = ({ nameA, nameB }: Names, score: Score) =>
  t("match.score", { nameA, nameB: nameB ?? "", ...score });

/** A score, or who forfeits. */
export function describeEntry(names: Names, entry: Result) {
  if (!("forfeit" in entry)) return describeScore(names, entry);
  if (entry.forfeit === "both") return t("match.outcome.bothForfeit");
  const name = entry.forfeit === "a" ? names.nameA : (names.nameB ?? "");
  return t("match.settle.forfeits", { name });
}

export const describePlace = ({ roundNumber, table }: Pick<Match, "roundNumber" | "table">) =>
  t("match.place", { round: roundNumber, table });

/** Who wins with this score, as told to the player on side `viewer`. */
export function describeOutcome(match: Match, { vpA, vpB }: Score, viewer: Side | null) {
  if (vpA === vpB) return t("match.outcome.draw");
  const winner = vpA > vpB ? "a" : "b";
  const facts = { name: seatOf(match, winner).name, lead: Math.abs(vpA - vpB) };
  return t(winner === viewer ? "match.outcome.youWin" : "match.outcome.wins", facts);
}

/** How a confirmed match ended. */
export function describeResult(match: Match, viewer: Side | null) {
  if (match.playerBId === null) return t("match.outcome.bye", { vp: match.vpA ?? 0 });
  if (match.forfeit === "both") return t("match.outcome.bothForfeit");
  if (match.forfeit) {
    return t("match.outcome.forfeit", {
      name: seatOf(match, match.forfeit === "a" ? "b" : "a").name,
    });
  }
  const score = scoreOf(match);
  return score ? describeOutcome(match, score, viewer) : "";
}
