import type { Career, Placing } from "../../../core/contracts/stats";
import { NO_FACTION, noCounts, sumBy, withRates } from "../../../core/stats/counts";
import type { Db } from "../../db/database";
import { toTournamentRecord } from "../access/records";
import { isOnRoster } from "../registrations/queries";
import { loadStandings } from "../standings/queries";
import { oneReadAtATime } from "./oneReadAtATime";

const SHOWN = 5;

async function loadPlacings(db: Db, userId: string) {
  const rows = await db
    .selectFrom("registrations")
    .innerJoin("tournaments", "tournaments.id", "tournamentId")
    .selectAll("tournaments")
    .where("userId", "=", userId)
    .where(isOnRoster)
    .where("state", "in", ["running", "completed"])
    .orderBy("startAt", "desc")
    .orderBy("tournaments.createdAt", "desc")
    .limit(SHOWN)
    .execute();
  const placings: Placing[] = [];
  for (const tournament of rows.map(toTournamentRecord)) {
    const { id: tournamentId, name, startAt, timeZone, format, state } = tournament;
    const standings = await oneReadAtATime(() => loadStandings(db, tournament));
    const own = standings.find(({ playerId }) => playerId === userId);
    const event = { tournamentId, name, startAt, timeZone, format, final: state === "completed" };
    if (own) placings.push({ ...own, ...event, playerCount: standings.length });
  }
  return placings;
}

export async function loadCareer(db: Db, userId: string): Promise<Career> {
  const tallies = await db
    .selectFrom("eventTallies")
    .selectAll()
    .where("playerId", "=", userId)
    .execute();
  const [overall = noCounts] = sumBy(tallies, ["playerId"]);
  const factions = sumBy(tallies, ["faction"])
    .filter(({ faction }) => faction !== NO_FACTION)
    .sort((one, other) => other.games - one.games || one.faction.localeCompare(other.faction));
  return {
    overall: withRates(overall),
    factions: factions.slice(0, SHOWN).map(withRates),
    tournaments: await loadPlacings(db, userId),
  };
}
