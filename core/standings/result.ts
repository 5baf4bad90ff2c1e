import { BATTLE_POINTS, type BattleScale } from "../contracts/formats";
import type { Match } from "../contracts/matches";
import type { Scoring } from "../contracts/tournaments";
import { type Side, otherSide, vpOf } from "../matches/sides";

/** A confirmed match. */
export type Result = Pick<Match, "playerAId" | "playerBId" | "vpA" | "vpB" | "forfeit">;

export type Outcome = "win" | "draw" | "loss";

export const countedAs = { win: "wins", draw: "draws", loss: "losses" } as const;

export const playerOn = (result: Result, side: Side) =>
  side === "a" ? result.playerAId : result.playerBId;

/** Byes and forfeits are decided without a game. */
export const wasPlayed = (result: Result) => result.playerBId !== null && result.forfeit === null;

export function outcomeOf(result: Result, side: Side): Outcome {
  if (result.playerBId === null) return side === "a" ? "win" : "loss";
  if (result.forfeit) return result.forfeit === otherSide(side) ? "win" : "loss";
  const lead = vpOf(result, side) - vpOf(result, otherSide(side));
  return lead === 0 ? "draw" : lead > 0 ? "win" : "loss";
}

/** A win without a game is worth the scoring's `byeVp` as it is now, whatever was stored. */
export function countedVp(result: Result, side: Side, { byeVp }: Scoring) {
  if (wasPlayed(result)) return vpOf(result, side);
  return outcomeOf(result, side) === "win" ? byeVp : 0;
}

export function battlePointsOf(result: Result, side: Side, { drawWithin, step, bye }: BattleScale) {
  if (!wasPlayed(result)) return outcomeOf(result, side) === "win" ? bye : 0;
  const lead = vpOf(result, side) - vpOf(result, otherSide(side));
  const half = BATTLE_POINTS / 2;
  const steps = Math.ceil(Math.max(Math.abs(lead) - drawWithin, 0) / step);
  return half + Math.sign(lead) * Math.min(steps, half);
}
