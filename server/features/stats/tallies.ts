import { sql } from "kysely";
import { type Counts, counters, countsOf, negated, sumBy } from "../../../core/stats/counts";
import type { Db, Row } from "../../db/database";
import { prepared } from "../../db/prepared";
import type { TournamentRecord } from "../../db/tables/tournaments";
import { selectResults } from "../standings/queries";

// Season totals change in the transaction that changes a result, so reading them costs little and
// they are never behind. A tournament is counted afresh, and the totals take the difference.

type EventTally = Row<"eventTallies">;

const keysOf = {
  eventTallies: ["tournamentId", "playerId", "faction", "seasonId"],
  playerTallies: ["seasonId", "playerId"],
  factionTallies: ["seasonId", "faction"],
} satisfies Record<string, (keyof EventTally)[]>;
type TallyTable = keyof typeof keysOf;

const seasonTables = ["playerTallies", "factionTallies"] as const;

/** Keeps a statement within the databases' limits on parameters. */
const ROWS_PER_STATEMENT = 500;

const sumsOfCounters = counters.map((counter) => sql<number>`sum(${sql.ref(counter)})`.as(counter));

/**
 * Events share players and factions, so on PostgreSQL their writers could each hold a row that the
 * other needs. They queue here instead. Take every tournament's lock before this one.
 */
const lockTallies = prepared((db) => db.updateTable("tallyLock").set({ taken: 1 }));

function adderTo(table: TallyTable) {
  const added = Object.fromEntries(
    counters.map((counter) => [
      counter,
      sql<number>`${sql.ref(`${table}.${counter}`)} + ${sql.ref(`excluded.${counter}`)}`,
    ]),
  );
  return prepared((db, rows: Counts[]) =>
    db
      .insertInto(table)
      .values(rows as EventTally[])
      .onConflict((conflict) => conflict.columns(keysOf[table]).doUpdateSet(added)),
  );
}

const adders = {
  eventTallies: adderTo("eventTallies"),
  playerTallies: adderTo("playerTallies"),
  factionTallies: adderTo("factionTallies"),
};

async function addTo(db: Db, table: TallyTable, changes: EventTally[]) {
  const keys = keysOf[table];
  const rows = sumBy(changes, keys);
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    await adders[table](db, rows.slice(start, start + ROWS_PER_STATEMENT));
  }
  for (const row of rows.filter(({ games }) => games < 0)) {
    await db
      .deleteFrom(table)
      .where((eb) => eb.and(keys.map((key) => eb(key, "=", row[key]))))
      .where("games", "=", 0)
      .execute();
  }
}

const loadGamesOf = prepared((db, tournamentId: string, playerIds?: string[]) => {
  const all = selectResults(db, tournamentId).select(["factionA", "factionB"]);
  if (!playerIds) return all;
  // With `or`, SQLite would read every match of the event.
  return all.where("playerAId", "in", playerIds).union(all.where("playerBId", "in", playerIds));
});

async function countAfresh(db: Db, tournament: TournamentRecord, playerIds?: string[]) {
  const { id: tournamentId, seasonId, state, scoring } = tournament;
  if (state !== "running" && state !== "completed") return [];
  return (await loadGamesOf(db, tournamentId, playerIds))
    .flatMap((result) => countsOf(result, scoring))
    .filter(({ playerId }) => !playerIds || playerIds.includes(playerId))
    .map((counts): EventTally => Object.assign(counts, { tournamentId, seasonId }));
}

const loadCounted = prepared((db, tournamentId: string, playerIds?: string[]) => {
  const all = db.selectFrom("eventTallies").selectAll().where("tournamentId", "=", tournamentId);
  return playerIds ? all.where("playerId", "in", playerIds) : all;
});

/** Brings the stats in line with a locked tournament's results: these players', or everyone's. */
export async function updateTallies(db: Db, tournament: TournamentRecord, playerIds?: string[]) {
  if (playerIds?.length === 0) return;
  const fresh = await countAfresh(db, tournament, playerIds);
  const counted = await loadCounted(db, tournament.id, playerIds);
  const changes = sumBy([...fresh, ...counted.map(negated)], keysOf.eventTallies);
  if (changes.length === 0) return;
  await addTo(db, "eventTallies", changes);
  await lockTallies(db);
  for (const table of seasonTables) await addTo(db, table, changes);
}

/** Adds up these seasons anew, after many tournaments have moved between them. */
export async function rebuildSeasons(db: Db, seasonIds: string[]) {
  if (seasonIds.length === 0) return;
  await lockTallies(db);
  for (const table of seasonTables) {
    const keys = keysOf[table];
    const totals = db
      .selectFrom("eventTallies")
      .select([...keys, ...sumsOfCounters])
      .where("seasonId", "in", seasonIds)
      .groupBy(keys);
    await db.deleteFrom(table).where("seasonId", "in", seasonIds).execute();
    const columns = sql.join([...keys, ...counters].map((column) => sql.ref(column)));
    await sql`insert into ${sql.table(table)} (${columns}) select * from ${totals} as totals`.execute(
      db,
    );
  }
}
