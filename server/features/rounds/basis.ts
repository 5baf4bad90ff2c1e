import type { Basis } from "../../../core/contracts/drafts";
import type { Db } from "../../db/database";
import type { TournamentRecord } from "../../db/tables/tournaments";
import { loadGames } from "../matches/queries";
import { loadStandings } from "../standings/queries";

/** What the next round would be paired on at this moment, with the players in standings order. */
export async function loadBasis(db: Db, tournament: TournamentRecord): Promise<Basis> {
  const standings = await loadStandings(db, tournament);
  const games = await loadGames(db, tournament.id);
  const players = standings
    .filter(({ dropped }) => !dropped)
    .map(({ playerId, rank, points, faction, nationality, ...standing }) => ({
      id: playerId,
      rank,
      points,
      tieBreaks: [standing.strengthOfSchedule, standing.vpDifference, standing.averageVp],
      faction,
      nationality,
      games: games.get(playerId) ?? [],
    }));
  return { players, rules: tournament.pairingRules };
}
