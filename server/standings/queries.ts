import { computeStandings } from "../../core/standings";
import type { Db } from "../db/database";
import { loadField } from "../registrations/queries";
import type { TournamentRecord } from "../tournaments/access";

/** The matches that count: confirmed, in a published or closed round. */
export const loadResults = (db: Db, tournamentId: string) =>
  db
    .selectFrom("matches")
    .innerJoin("rounds", "rounds.id", "matches.roundId")
    .select(["rounds.number as roundNumber", "playerAId", "playerBId", "vpA", "vpB", "forfeit"])
    .where("matches.tournamentId", "=", tournamentId)
    .where("matches.state", "=", "confirmed")
    .where("rounds.state", "!=", "draft")
    .execute();

/** The whole field in pairing order, dropped players included. */
export const loadStandings = async (db: Db, { id, scoring }: TournamentRecord) =>
  computeStandings(await loadField(db, id), await loadResults(db, id), scoring);
