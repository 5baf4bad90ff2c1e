import type { Match } from "../contracts/matches";

/** A confirmed match. */
export interface Result extends Pick<Match, "playerAId" | "playerBId" | "forfeit"> {
  vpA: number | null;
  vpB: number | null;
}

export type Side = "a" | "b";
export type Outcome = "win" | "draw" | "loss";

/** Byes and forfeits are decided without a game. */
export const wasPlayed = (result: Result) => result.playerBId !== null && result.forfeit === null;

export const vpOf = (result: Result, side: Side) => (side === "a" ? result.vpA : result.vpB) ?? 0;

export const otherSide = (side: Side): Side => (side === "a" ? "b" : "a");

export function outcomeOf(result: Result, side: Side): Outcome {
  if (result.playerBId === null) return "win";
  if (result.forfeit) return result.forfeit === otherSide(side) ? "win" : "loss";
  const lead = vpOf(result, side) - vpOf(result, otherSide(side));
  return lead === 0 ? "draw" : lead > 0 ? "win" : "loss";
}
