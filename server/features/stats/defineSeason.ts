import { randomUUID } from "node:crypto";
import { Refusal } from "../../../core/contracts/errors";
import { type SeasonInput, seasonInputSchema } from "../../../core/contracts/stats";
import { overlap } from "../../../core/stats/seasons";
import type { Db } from "../../db/database";
import { listSeasons, seasonOfEvent } from "./seasons";
import { rebuildSeasons } from "./tallies";

/** Moves each tournament, with its results, to the season it now falls in. Returns how many moved. */
async function reassignTournaments(db: Db) {
  const defined = await listSeasons(db);
  const columns = ["id", "startAt", "timeZone", "seasonId"] as const;
  const tournaments = await db.selectFrom("tournaments").select(columns).execute();
  const misplaced = tournaments.filter((each) => seasonOfEvent(each, defined).id !== each.seasonId);

  const touched = new Set<string>();
  for (const id of misplaced.map((each) => each.id).sort()) {
    // The first update takes the tournament's lock, and returns it as it is by then.
    const change = db.updateTable("tournaments").where("id", "=", id);
    const locked = await change
      .set((eb) => ({ version: eb("version", "+", 1) }))
      .returning(columns)
      .executeTakeFirst();
    if (!locked) continue;
    const seasonId = seasonOfEvent(locked, defined).id;
    await change.set({ seasonId }).execute();
    await db.updateTable("eventTallies").set({ seasonId }).where("tournamentId", "=", id).execute();
    touched.add(locked.seasonId).add(seasonId);
  }
  await rebuildSeasons(db, [...touched]);
  return misplaced.length;
}

const hasName = (name: string) => (season: { name: string }) =>
  season.name.toLowerCase() === name.trim().toLowerCase();

/** Adds a season, or gives the one of this name new dates. Both dates are days of the season. */
export async function defineSeason(database: Db, input: SeasonInput) {
  const { data: wanted, error } = seasonInputSchema.safeParse(input);
  if (error) {
    const [issue] = error.issues;
    throw new Refusal("invalid", issue?.message ?? error.message, issue?.path.join("."));
  }
  return database.transaction().execute(async (db) => {
    const defined = await listSeasons(db);
    const season = { id: defined.find(hasName(wanted.name))?.id ?? randomUUID(), ...wanted };
    const clash = defined.find((other) => other.id !== season.id && overlap(other, season));
    if (clash) {
      const { name, startDate, endDate } = clash;
      throw new Refusal("conflict", `These dates overlap ${name}, ${startDate} to ${endDate}.`);
    }
    await db
      .insertInto("seasons")
      .values(season)
      .onConflict((conflict) => conflict.column("id").doUpdateSet(wanted))
      .execute();
    return { season, moved: await reassignTournaments(db) };
  });
}

/** Its tournaments go back to their calendar years. */
export const removeSeason = (database: Db, name: string) =>
  database.transaction().execute(async (db) => {
    const season = (await listSeasons(db)).find(hasName(name));
    if (!season) throw new Refusal("notFound", `No season named ${name} has been defined.`);
    await db.deleteFrom("seasons").where("id", "=", season.id).execute();
    return { season, moved: await reassignTournaments(db) };
  });
