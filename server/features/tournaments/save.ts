import type { Updateable } from "kysely";
import type { LogAction } from "../../../core/contracts/log";
import type { TournamentInput } from "../../../core/contracts/tournaments";
import { searchWords } from "../../../core/search";
import type { Db, Tables } from "../../db/database";
import { flag } from "../../db/tables/columns";
import { type EventChange, record } from "../../happenings";
import { toTournamentRecord } from "../access/records";
import { seasonIdAt } from "../stats/seasons";

/** A tournament's settings as they are stored, with the columns that follow from them. */
export const toSettingColumns = async (db: Db, input: TournamentInput) => ({
  ...input,
  seasonId: await seasonIdAt(db, input.startAt, input.timeZone),
  scoring: JSON.stringify(input.scoring),
  pairingRules: JSON.stringify(input.pairingRules),
  ranking: JSON.stringify(input.ranking),
  battleScale: JSON.stringify(input.battleScale),
  rotateTables: flag(input.rotateTables),
  searchKey: searchWords(`${input.name} ${input.venue ?? ""}`).join(" "),
});

/** Returns the change with the tournament as it is now. */
export async function saveTournament(
  change: EventChange,
  columns: Updateable<Tables["tournaments"]>,
  action?: LogAction,
) {
  const { work, tournament: before } = change;
  const after = toTournamentRecord(
    await work.db
      .updateTable("tournaments")
      .set(columns)
      .where("id", "=", before.id)
      .returningAll()
      .executeTakeFirstOrThrow(),
  );
  record(change, { type: "tournament", before, after }, action);
  return { ...change, tournament: after };
}
