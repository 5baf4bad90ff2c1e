import { Refusal } from "../../../core/contracts/errors";
import type { Season } from "../../../core/contracts/stats";
import { dateFormat } from "../../../core/events/timeZones";
import { calendarYear, seasonOn } from "../../../core/stats/seasons";
import type { Db } from "../../db/database";

// Swedish dates are written as YYYY-MM-DD.
const dayIn = (timeZone: string, instant: string) =>
  dateFormat("sv", { timeZone }).format(new Date(instant));

/** A tournament belongs to the season in which it starts, by its own calendar. */
export const seasonOfEvent = (event: { startAt: string; timeZone: string }, defined: Season[]) =>
  seasonOn(dayIn(event.timeZone, event.startAt), defined);

/** Those that the operator has defined, the earliest first. */
export const listSeasons = (db: Db) =>
  db.selectFrom("seasons").selectAll().orderBy("startDate").execute();

export const seasonIdAt = async (db: Db, startAt: string, timeZone: string) =>
  seasonOfEvent({ startAt, timeZone }, await listSeasons(db)).id;

const latestFirst = (one: Season, other: Season) => other.startDate.localeCompare(one.startDate);

/** The seasons to choose from, and the one that was asked for or else is the likeliest. */
export async function chooseSeason(db: Db, now: Date, wantedId?: string) {
  const defined = await listSeasons(db);
  const byId = (id: string) =>
    /^\d{4}$/.test(id) ? calendarYear(id) : defined.find((season) => season.id === id);
  const current = seasonOn(now.toISOString().slice(0, 10), defined);
  const rows = await db.selectFrom("factionTallies").select("seasonId").distinct().execute();
  const played = rows.flatMap(({ seasonId }) => byId(seasonId) ?? []).sort(latestFirst);

  const likeliest = played.find(({ id }) => id === current.id) ?? played[0] ?? current;
  const season = wantedId === undefined ? likeliest : byId(wantedId);
  if (!season) throw new Refusal("notFound", "This season doesn't exist.", "seasonId");
  const unique = new Map([season, current, ...played, ...defined].map((each) => [each.id, each]));
  return { season, seasons: [...unique.values()].sort(latestFirst) };
}
