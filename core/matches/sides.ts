import type { Match, Result, Score } from "../contracts/matches";

export type Side = "a" | "b";

export const SIDES = ["a", "b"] as const;

export const otherSide = (side: Side): Side => (side === "a" ? "b" : "a");

/** Null for anyone who isn't playing in the match. */
export function sideOf(match: Pick<Match, "playerAId" | "playerBId">, userId?: string | null) {
  if (!userId) return null;
  if (userId === match.playerAId) return "a";
  return userId === match.playerBId ? "b" : null;
}

/** One player's half of a match. Side B of a bye has no id and an empty name. */
export const seatOf = (match: Match, side: Side) =>
  side === "a"
    ? {
        playerId: match.playerAId,
        name: match.nameA,
        faction: match.factionA,
        mission: match.missionA,
        report: match.reportA,
      }
    : {
        playerId: match.playerBId,
        name: match.nameB ?? "",
        faction: match.factionB,
        mission: match.missionB,
        report: match.reportB,
      };

export const vpOf = (score: Pick<Match, "vpA" | "vpB">, side: Side) =>
  (side === "a" ? score.vpA : score.vpB) ?? 0;

/** The confirmed score, or else the only report. */
export const scoreOf = ({ vpA, vpB }: Pick<Match, "vpA" | "vpB">): Score | null =>
  vpA === null || vpB === null ? null : { vpA, vpB };

export const isSameScore = (one: Score | null, other: Score | null) =>
  one !== null && one.vpA === other?.vpA && one.vpB === other.vpB;

export const scoreIn = (result: Result | null | undefined) =>
  result && !("forfeit" in result) ? result : undefined;
