import { api } from "../../../core/contracts/api";
import type { Ledger } from "../../../core/contracts/standings";
import { computeStandings, standingsOf, toEntries } from "../../../core/standings";
import type { Context } from "../../context";
import type { Db } from "../../db/database";
import type { TournamentRecord } from "../../db/tables/tournaments";
import { loadEntrants } from "../registrations/queries";

/** The matches that count: confirmed, in a published or closed round. */
export const selectResults = (db: Db, tournamentId: string) =>
  db
    .selectFrom("matches")
    .innerJoin("rounds", "rounds.id", "matches.roundId")
    .select(["rounds.number as roundNumber", "playerAId", "playerBId", "vpA", "vpB", "forfeit"])
    .where("matches.tournamentId", "=", tournamentId)
    .where("matches.state", "=", "confirmed")
    .where("rounds.state", "!=", "draft");

const loadResults = (db: Db, tournamentId: string) =>
  selectResults(db, tournamentId).select("matches.version").execute();

/** The whole roster best first, dropped players included. */
export const loadStandings = async (db: Db, tournament: TournamentRecord) =>
  computeStandings(
    await loadEntrants(db, tournament.id),
    await loadResults(db, tournament.id),
    tournament,
  );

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
        .where("playerBId", "is not", null)
        .as("matchCount"),
    ])
    .where("tournamentId", "=", tournamentId)
    .where("state", "!=", "draft")
    .orderBy("number", "desc")
    .limit(1)
    .executeTakeFirst();

export async function loadLedger(db: Db, tournament: TournamentRecord): Promise<Ledger> {
  const { id, scoring, ranking, battleScale } = tournament;
  const latest = await findLatestRound(db, id);
  const round = latest && {
    number: latest.number,
    open: latest.state === "published",
    matchCount: latest.matchCount ?? 0,
  };
  const results = await loadResults(db, id);
  const players = await loadEntrants(db, id);
  return {
    scoring,
    ranking,
    battleScale,
    round: round ?? null,
    players,
    results: toEntries(players, results),
  };
}

/** Worked out once for each version of the tournament, so not for use inside a transaction. */
export const readStandings = ({ db, shared }: Context, tournament: TournamentRecord) =>
  shared.get(api.getStandings, tournament.id, tournament, async () =>
    standingsOf(await loadLedger(db, tournament)),
  );
