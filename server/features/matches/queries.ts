import type { User } from "../../../core/contracts/accounts";
import type { Match, Score } from "../../../core/contracts/matches";
import type { Db } from "../../db/database";
import { findVisibleTournament, isOrganizer, noSuchPart } from "../tournaments/access";

const selectMatches = (db: Db) =>
  db
    .selectFrom("matches")
    .innerJoin("rounds", "rounds.id", "matches.roundId")
    .innerJoin("users as a", "a.id", "matches.playerAId")
    .leftJoin("users as b", "b.id", "matches.playerBId")
    .selectAll("matches")
    .select(["rounds.number as roundNumber", "a.displayName as nameA", "b.displayName as nameB"]);

type MatchRow = Awaited<ReturnType<ReturnType<typeof selectMatches>["execute"]>>[number];

const readReport = (text: string | null) => (text ? (JSON.parse(text) as Score) : null);

function toMatch(row: MatchRow): Match {
  const reportA = readReport(row.reportA);
  const reportB = readReport(row.reportB);
  // Two reports that agree confirm the match, so two on an open match differ.
  const mismatch = row.state !== "confirmed" && reportA !== null && reportB !== null;
  return { ...row, reportA, reportB, mismatch };
}

/** Checks no right. */
export async function findMatchInRound(db: Db, id: string) {
  const row = await selectMatches(db)
    .select("rounds.state as roundState")
    .where("matches.id", "=", id)
    .executeTakeFirst();
  if (!row) throw noSuchPart("matches");
  const { roundState, ...match } = row;
  return { match: toMatch(match), roundState };
}

/** Checks no right. */
export const findMatch = async (db: Db, id: string) => (await findMatchInRound(db, id)).match;

export async function findVisibleMatch(db: Db, id: string, user: User | null) {
  const { match, roundState } = await findMatchInRound(db, id);
  const tournament = await findVisibleTournament(db, match.tournamentId, user);
  if (roundState === "draft" && !isOrganizer(tournament, user)) throw noSuchPart("matches");
  return match;
}

export async function loadRoundMatches(db: Db, roundId: string) {
  const rows = await selectMatches(db).where("roundId", "=", roundId).orderBy("table").execute();
  return rows.map(toMatch);
}
