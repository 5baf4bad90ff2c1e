import { NO_FACTION, withRates } from "../../../core/stats/counts";
import type { Db } from "../../db/database";

/** Players may type a faction of their own, so the list needs an end. */
const MOST_FACTIONS = 100;

export async function loadFactions(db: Db, seasonId: string) {
  const rows = await db
    .selectFrom("factionTallies")
    .selectAll()
    .where("seasonId", "=", seasonId)
    .where("faction", "!=", NO_FACTION)
    .orderBy("games", "desc")
    .orderBy("faction")
    .limit(MOST_FACTIONS)
    .execute();
  return rows.map(withRates);
}
