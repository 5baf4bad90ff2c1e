import type { TournamentInput } from "../../core/contracts/tournaments";
import { nameKey } from "../../core/lists/names";
import type { Db } from "../db/database";
import { seasonIdAt } from "../stats/seasons";

/** Text as searches compare it: without case, accents or punctuation. */
export const searchWords = (text: string) => text.split(/\s+/).map(nameKey).filter(Boolean);

/** A tournament's settings as they are stored, with the columns that follow from them. */
export const toSettingColumns = async (db: Db, input: TournamentInput) => ({
  ...input,
  seasonId: await seasonIdAt(db, input.startAt, input.timeZone),
  scoring: JSON.stringify(input.scoring),
  pairingRules: JSON.stringify(input.pairingRules),
  searchKey: searchWords(`${input.name} ${input.venue ?? ""}`).join(" "),
});
