import type { Season } from "../../../core/contracts/stats";
import type { Counts } from "../../../core/stats/counts";

export interface StatsTables {
  /** Those that the operator has defined. Calendar years need no row. */
  seasons: Season;
  /** What each tournament has added to the two tables below. All three follow from the matches. */
  eventTallies: Counts & {
    tournamentId: string;
    playerId: string;
    faction: string;
    seasonId: string;
  };
  playerTallies: Counts & { seasonId: string; playerId: string };
  factionTallies: Counts & { seasonId: string; faction: string };
  /** One row, at which the writers of season totals queue. */
  tallyLock: { taken: number };
}
