import type { Match } from "../contracts/matches";

/** Ana against Bo, not yet started. */
export const aMatch = (changes: Partial<Match> = {}): Match => ({
  id: "match-1",
  tournamentId: "event-1",
  roundId: "round-1",
  roundNumber: 1,
  table: 7,
  playerAId: "ana",
  playerBId: "bo",
  nameA: "Ana",
  nameB: "Bo",
  factionA: "Necrons",
  factionB: "Orks",
  state: "waiting",
  vpA: null,
  vpB: null,
  reportA: null,
  reportB: null,
  mismatch: false,
  forfeit: null,
  startedAt: null,
  finishedAt: null,
  version: 0,
  ...changes,
});
