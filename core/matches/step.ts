import type { Match } from "../contracts/matches";
import { type Side, otherSide, seatOf } from "./sides";

export type Step = "start" | "play" | "report" | "confirm" | "await" | "disagree" | "done";

/** What the match needs next from the player on this side. */
export function nextStep(match: Match, side: Side): Step {
  if (match.state === "waiting") return "start";
  if (match.state === "inPlay") return "play";
  if (match.state === "confirmed") return "done";
  if (match.mismatch) return "disagree";
  if (seatOf(match, side).report) return "await";
  return seatOf(match, otherSide(side)).report ? "confirm" : "report";
}
