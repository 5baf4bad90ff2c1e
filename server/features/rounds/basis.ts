import type { Basis, Contender } from "../../../core/contracts/drafts";
import type { Db } from "../../db/database";
import { loadStandings } from "../standings/queries";
import type { TournamentRecord } from "../tournaments/access";

/** Each player's opponents so far, with null for a bye. A forfeit counts as a meeting. */
export async function loadGames(db: Db, tournamentId: string) {
  const matches = await db
    .selectFrom("matches")
    .innerJoin("rounds", "rounds.id", "matches.roundId")
    .select(["rounds.number as round", "playerAId", "playerBId"])
    .where("matches.tournamentId", "=", tournamentId)
    .where("rounds.state", "!=", "draft")
    .orderBy("rounds.number")
    .execute();
  const games = new Map<string, Contender["games"]>();
  const add = (playerId: string, round: number, opponentId: string | null) =>
    games.set(playerId, [...(games.get(playerId) ?? []), { round, opponentId }]);
  for (const { round, playerAId, playerBId } of matches) {
    add(playerAId, round, playerBId);
    if (playerBId) add(playerBId, round, playerAId);
  }
  return games;
}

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
