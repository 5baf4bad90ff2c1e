import { LRUCache } from "lru-cache";
import type { Ledger } from "../../core/contracts/standings";
import { computeStandings, toEntries } from "../../core/standings";
import type { Db } from "../db/database";
import { loadField } from "../registrations/queries";
import type { TournamentRecord } from "../tournaments/access";

/** The matches that count: confirmed, in a published or closed round. */
export const selectResults = (db: Db, tournamentId: string) =>
  db
    .selectFrom("matches")
    .innerJoin("rounds", "rounds.id", "matches.roundId")
    .select(["rounds.number as roundNumber", "playerAId", "playerBId", "vpA", "vpB", "forfeit"])
    .where("matches.tournamentId", "=", tournamentId)
    .where("matches.state", "=", "confirmed")
    .where("rounds.state", "!=", "draft");

export const loadResults = (db: Db, tournamentId: string) =>
  selectResults(db, tournamentId).select("matches.version").execute();

/** The whole field in pairing order, dropped players included. */
export const loadStandings = async (db: Db, { id, scoring }: TournamentRecord) =>
  computeStandings(await loadField(db, id), await loadResults(db, id), scoring);

export const findLatestRound = (db: Db, tournamentId: string) =>
  db
    .selectFrom("rounds")
    .select((eb) => [
      "id",
      "number",
      "state",
      eb
        .selectFrom("matches")
        .select(eb.fn.countAll<number>().as("count"))
        .whereRef("roundId", "=", "rounds.id")
        .as("matchCount"),
    ])
    .where("tournamentId", "=", tournamentId)
    .where("state", "!=", "draft")
    .orderBy("number", "desc")
    .limit(1)
    .executeTakeFirst();

async function loadPlay(db: Db, tournamentId: string) {
  const latest = await findLatestRound(db, tournamentId);
  const round = latest && {
    number: latest.number,
    open: latest.state === "published",
    matchCount: latest.matchCount ?? 0,
  };
  return { round: round ?? null, results: await loadResults(db, tournamentId) };
}

/** A whole hall asks at once when a round starts. Every write gives the tournament a new version. */
const recentPlay = new LRUCache<string, Awaited<ReturnType<typeof loadPlay>>>({ max: 32 });

/** For reads alone: inside a transaction, the version does not yet stand for what is stored. */
export async function loadLedger(db: Db, tournament: TournamentRecord): Promise<Ledger> {
  const { id, version, scoring } = tournament;
  const key = `${id}@${version}`;
  const play = recentPlay.get(key) ?? (await loadPlay(db, id));
  recentPlay.set(key, play);
  // Names belong to accounts and change without the tournament, so they are never kept.
  const players = await loadField(db, id);
  return { scoring, round: play.round, players, results: toEntries(players, play.results) };
}
