import type { User } from "../../../core/contracts/accounts";
import type { Round, RoundSummary } from "../../../core/contracts/rounds";
import type { Db, Row } from "../../db/database";
import { loadRoundMatches } from "../matches/queries";
import { findVisibleTournament, isOrganizer, noSuchPart } from "../tournaments/access";

export const toRoundSummary = (row: Row<"rounds">): RoundSummary => ({
  ...row,
  clock:
    row.clockRemainingMs === null
      ? null
      : { remainingMs: row.clockRemainingMs, runningSince: row.clockRunningSince },
});

/** Checks no right. */
export async function findRound(db: Db, id: string) {
  const row = await db.selectFrom("rounds").selectAll().where("id", "=", id).executeTakeFirst();
  if (!row) throw noSuchPart("rounds");
  return toRoundSummary(row);
}

export async function findVisibleRound(db: Db, id: string, user: User | null) {
  const round = await findRound(db, id);
  const tournament = await findVisibleTournament(db, round.tournamentId, user);
  if (round.state === "draft" && !isOrganizer(tournament, user)) throw noSuchPart("rounds");
  return { round, tournament };
}

export async function loadRounds(db: Db, tournamentId: string) {
  const rows = await db
    .selectFrom("rounds")
    .selectAll()
    .where("tournamentId", "=", tournamentId)
    .orderBy("number")
    .execute();
  return rows.map(toRoundSummary);
}

export const withMatches = async (db: Db, round: RoundSummary): Promise<Round> => ({
  ...round,
  matches: await loadRoundMatches(db, round.id),
});
