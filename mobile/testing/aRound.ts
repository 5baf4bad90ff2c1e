import type { Match } from "../../core/contracts/matches";
import type { Round } from "../../core/contracts/rounds";

/** The open first round of the event that `aMatch` belongs to. */
export const aRound = (matches: Match[], changes: Partial<Round> = {}): Round => ({
  id: "round-1",
  tournamentId: "event-1",
  number: 1,
  state: "published",
  clock: null,
  layout: null,
  startsAt: null,
  version: 1,
  matches,
  ...changes,
});
