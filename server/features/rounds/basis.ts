import { hash } from "node:crypto";
import type { Basis, Contender } from "../../../core/contracts/drafts";
import type { RoundSummary } from "../../../core/contracts/rounds";
import { SIDES, otherSide } from "../../../core/matches/sides";
import { inPairingOrder } from "../../../core/rounds/order";
import { playersAt } from "../../../core/rounds/seating";
import { computeStandings, outcomeOf, playerOn } from "../../../core/standings";
import type { Db } from "../../db/database";
import type { TournamentRecord } from "../../db/tables/tournaments";
import { loadRoundMatches } from "../matches/queries";
import { loadEntrants } from "../registrations/queries";
import { selectResults } from "../standings/queries";

/** A round's own lot. A player's lasting lot is secret, so nobody can work this one out ahead. */
const lotIn = (roundId: string, lot: number) =>
  hash("sha256", `${roundId} ${lot}`, "buffer").readUIntBE(0, 6);

/** Whoever has a table in a published round stays in it, also when the marks are cleared. */
async function findAttendanceRule(db: Db, { id, state }: RoundSummary) {
  const round = await db
    .selectFrom("rounds")
    .select("presentOnly")
    .where("id", "=", id)
    .executeTakeFirst();
  const presentOnly = round?.presentOnly === 1;
  const matches = presentOnly && state !== "draft" ? await loadRoundMatches(db, id) : [];
  return { presentOnly, seated: new Set(matches.flatMap(playersAt)) };
}

/** What a round is paired on: the active players in pairing order, as they stood before it. */
export async function loadBasis(
  db: Db,
  tournament: TournamentRecord,
  round: RoundSummary,
): Promise<Basis> {
  const { id, ranking, pairingOrder, rotateTables, roundCount } = tournament;
  const results = await selectResults(db, id)
    .select("matches.table")
    .where("rounds.number", "<", round.number)
    .orderBy("rounds.number")
    .execute();
  const roster = await loadEntrants(db, id);
  const games = new Map(roster.map(({ playerId }) => [playerId, [] as Contender["games"]]));
  for (const result of results) {
    for (const side of SIDES) {
      games.get(playerOn(result, side) ?? "")?.push({
        round: result.roundNumber,
        opponentId: playerOn(result, otherSide(side)),
        table: result.table,
        outcome: outcomeOf(result, side),
      });
    }
  }

  const { presentOnly, seated } = await findAttendanceRule(db, round);
  const players = computeStandings(roster, results, tournament)
    .filter(({ dropped }) => !dropped)
    .filter(({ checkedIn, playerId }) => !presentOnly || checkedIn || seated.has(playerId))
    .map((standing): Contender => {
      const [points = 0, ...tieBreaks] = ranking.map((measure) => standing[measure]);
      const own = games.get(standing.playerId) ?? [];
      return {
        id: standing.playerId,
        rank: standing.rank,
        points,
        tieBreaks,
        faction: standing.faction,
        nationality: standing.nationality,
        club: round.number === 1 ? standing.club : undefined,
        missedRounds: (own[0]?.round ?? round.number) - 1,
        games: own,
      };
    });
  const lots = new Map(roster.map(({ playerId, lot }) => [playerId, lot]));
  return {
    players: inPairingOrder(players, pairingOrder, (each) => lotIn(round.id, lots.get(each) ?? 0)),
    rules: tournament.pairingRules,
    ranking,
    pairingOrder,
    rotateTables,
    presentOnly,
    laterRounds: Math.max(roundCount - round.number, 0),
  };
}
