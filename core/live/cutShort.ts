import type { Match } from "../contracts/matches";
import type { RoundSummary } from "../contracts/rounds";

/** Marks a round, or one of its games, that a cancellation left unfinished. */
export const isCutShort = (subject: RoundSummary | Match) => "cutShort" in subject;

/** A round of a cancelled event as it is shown: its clock gone, and no game still in play. */
export function asCutShort<Round extends RoundSummary & { matches?: Match[] }>(
  round: Round,
): Round {
  if (round.state !== "published") return round;
  const matches = round.matches?.map((match) =>
    match.state === "confirmed" ? match : { ...match, startedAt: null, cutShort: true },
  );
  return { ...round, ...(matches && { matches }), clock: null, cutShort: true };
}
