import { Refusal } from "../../../core/contracts/errors";
import type { BattleScale, Measure } from "../../../core/contracts/formats";
import type { PairingRules, Scoring } from "../../../core/contracts/tournaments";
import type { Db, Row } from "../../db/database";
import { prepared } from "../../db/prepared";
import type { TournamentRecord } from "../../db/tables/tournaments";
import type { Work } from "../../work";

export const toTournamentRecord = (row: Row<"tournaments">): TournamentRecord => ({
  ...row,
  scoring: JSON.parse(row.scoring) as Scoring,
  pairingRules: JSON.parse(row.pairingRules) as PairingRules,
  ranking: JSON.parse(row.ranking) as Measure[],
  battleScale: JSON.parse(row.battleScale) as BattleScale,
  rotateTables: row.rotateTables === 1,
});

/** What is hidden is answered like what is missing. */
export const noSuchTournament = () =>
  new Refusal("notFound", "This tournament doesn't exist, or is private.");

/** Checks no right. */
export const findTournament = async (db: Db, id: string) =>
  toTournamentRecord(
    await db
      .selectFrom("tournaments")
      .selectAll()
      .where("id", "=", id)
      .executeTakeFirstOrThrow(noSuchTournament),
  );

const raiseVersion = prepared((db, id: string, by: number) =>
  db
    .updateTable("tournaments")
    .set((eb) => ({ version: eb("version", "+", by) }))
    .where("id", "=", id)
    .returningAll(),
);

/**
 * Makes every other writer of this tournament wait for the transaction. Call it before reading
 * anything that the change depends on; take several in the order of their ids. It voids the
 * shared replies, unless the change lies `aside` from all that they hold.
 */
export async function lockTournament({ db }: Work, id: string, { aside = false } = {}) {
  const [row] = await raiseVersion(db, id, aside ? 0 : 1);
  if (!row) throw noSuchTournament();
  return toTournamentRecord(row);
}
