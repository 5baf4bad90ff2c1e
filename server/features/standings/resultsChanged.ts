import type { Work } from "../../work";
import { updateTallies } from "../stats/tallies";
import type { TournamentRecord } from "../tournaments/access";

/**
 * Call after any write that can move the standings: a result, a round published, closed or taken
 * back, a change of scoring or state. `playerIds` narrows it to the players whose games changed;
 * the caller then also broadcasts `resultConfirmed` or `playersChanged`, which phones act on.
 */
export async function resultsChanged(
  work: Work,
  tournament: TournamentRecord,
  playerIds?: string[],
) {
  await updateTallies(work.db, tournament, playerIds);
  work.broadcast(tournament.id, { type: "standingsUpdated", playerIds });
}
