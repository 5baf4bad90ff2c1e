import type { Instant, JsonText } from "./columns";

export interface ScoreTables {
  /** The queued reports that have been applied, so that a replay changes nothing. */
  scoreReceipts: {
    matchId: string;
    userId: string;
    reportId: string;
  };
  scorecards: {
    matchId: string;
    cells: JsonText;
    version: number;
  };
  /** A table has one call at a time, which is deleted when it has been dealt with. */
  judgeCalls: {
    matchId: string;
    calledAt: Instant;
    /** Who is on the way. */
    judgeId: string | null;
  };
  announcements: {
    tournamentId: string;
    text: string;
  };
}
