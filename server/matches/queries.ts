import type { Match, Score } from "../../core/contracts/matches";
import type { Db } from "../db/database";
import { noSuchPart } from "../tournaments/access";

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
export async function findMatch(db: Db, id: string) {
  const row = await selectMatches(db).where("matches.id", "=", id).executeTakeFirst();
  if (!row) throw noSuchPart("matches");
  return toMatch(row);
}

export async function loadRoundMatches(db: Db, roundId: string) {
  const rows = await selectMatches(db).where("roundId", "=", roundId).orderBy("table").execute();
  return rows.map(toMatch);
}
