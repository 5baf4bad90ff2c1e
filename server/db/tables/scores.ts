export interface ScoreTables {
  /** The queued reports that have been applied, so that a replay changes nothing. */
  scoreReceipts: {
    matchId: string;
    userId: string;
    reportId: string;
  };
}
