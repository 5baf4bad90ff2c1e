import type { Contender } from "../../../core/contracts/drafts";
import type { Match, Score } from "../../../core/contracts/matches";
import { missionOf } from "../../../core/matches/missions";
import type { Db } from "../../db/database";
import { prepared } from "../../db/prepared";
import { noSuchPart } from "../access/subjects";

const selectMatches = (db: Db) =>
  db
    .selectFrom("matches")
    .innerJoin("rounds", "rounds.id", "matches.roundId")
    .innerJoin("users as a", "a.id", "matches.playerAId")
    .leftJoin("users as b", "b.id", "matches.playerBId")
    .leftJoin("registrations as seatA", (join) =>
      join
        .onRef("seatA.tournamentId", "=", "matches.tournamentId")
        .onRef("seatA.userId", "=", "a.id"),
    )
    .leftJoin("registrations as seatB", (join) =>
      join
        .onRef("seatB.tournamentId", "=", "matches.tournamentId")
        .onRef("seatB.userId", "=", "b.id"),
    )
    .selectAll("matches")
    .select(["seatA.disposition as declaredA", "seatB.disposition as declaredB"])
    .select(["rounds.number as roundNumber", "a.displayName as nameA", "b.displayName as nameB"]);

type MatchRow = Awaited<ReturnType<ReturnType<typeof selectMatches>["execute"]>>[number];

const readReport = (text: string | null) => (text ? (JSON.parse(text) as Score) : null);

/** Field by field, since copying a row of this width with `...` takes ten times as long. */
function toMatch(row: MatchRow): Match {
  const [a, b] = [row.dispositionA ?? row.declaredA, row.dispositionB ?? row.declaredB];
  const reportA = readReport(row.reportA);
  const reportB = readReport(row.reportB);
  return {
    id: row.id,
    tournamentId: row.tournamentId,
    roundId: row.roundId,
    roundNumber: row.roundNumber,
    table: row.table,
    playerAId: row.playerAId,
    playerBId: row.playerBId,
    nameA: row.nameA,
    nameB: row.nameB,
    factionA: row.factionA,
    factionB: row.factionB,
    missionA: missionOf(a, b),
    missionB: missionOf(b, a),
    extraMinutes: row.extraMinutes,
    state: row.state,
    vpA: row.vpA,
    vpB: row.vpB,
    reportA,
    reportB,
    // Two reports that agree confirm the match, so two on an open match differ.
    mismatch: row.state !== "confirmed" && reportA !== null && reportB !== null,
    forfeit: row.forfeit,
    startedAt: row.startedAt,
    finishedAt: row.finishedAt,
    version: row.version,
  };
}

const selectMatch = prepared((db, id: string) =>
  selectMatches(db).select("rounds.state as roundState").where("matches.id", "=", id),
);

/** Checks no right. */
export async function findMatchInRound(db: Db, id: string) {
  const [row] = await selectMatch(db, id);
  if (!row) throw noSuchPart("matches");
  return { match: toMatch(row), roundState: row.roundState };
}

/** Checks no right. */
export const findMatch = async (db: Db, id: string) => (await findMatchInRound(db, id)).match;

export async function loadRoundMatches(db: Db, roundId: string) {
  const rows = await selectMatches(db).where("roundId", "=", roundId).orderBy("table").execute();
  return rows.map(toMatch);
}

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

/** These players' matches in the round that is being played. */
export async function loadOpenRoundMatchesOf(db: Db, tournamentId: string, playerIds: string[]) {
  if (playerIds.length === 0) return [];
  const rows = await selectMatches(db)
    .where("rounds.tournamentId", "=", tournamentId)
    .where("rounds.state", "=", "published")
    .where((eb) => eb("playerAId", "in", playerIds).or("playerBId", "in", playerIds))
    .execute();
  return rows.map(toMatch);
}
