import type { TournamentInput } from "../../../core/contracts/tournaments";
import { searchWords } from "../../../core/search";
import type { Db } from "../../db/database";
import { seasonIdAt } from "../stats/seasons";

/** A tournament's settings as they are stored, with the columns that follow from them. */
export const toSettingColumns = async (db: Db, input: TournamentInput) => ({
  ...input,
  seasonId: await seasonIdAt(db, input.startAt, input.timeZone),
  scoring: JSON.stringify(input.scoring),
  pairingRules: JSON.stringify(input.pairingRules),
  searchKey: searchWords(`${input.name} ${input.venue ?? ""}`).join(" "),
});
