import { type Kysely, sql } from "kysely";
import type { Db } from "./database";
import { isSqlite } from "./sqlite";

type AnyRow = Record<string, unknown>;

/** Both engines take about 32,000 values in one statement. */
const ROWS_PER_INSERT = 500;
/** A row can hold a list of 200 KB, so these two bound the memory of a copy. */
const TEXT_PER_INSERT = 1_000_000;
const ROWS_PER_FETCH = 50;

export const untyped = (db: Db) => db as unknown as Kysely<Record<string, AnyRow>>;

/** In the order of their creation, which puts every table after those that it refers to. */
export async function tablesOf(sqlite: Db) {
  const { rows } = await sql<{ name: string }>`
    select name from sqlite_master
    where type = 'table' and name not like 'sqlite%' and name not like 'kysely%'
    order by rowid`.execute(sqlite);
  return rows.map(({ name }) => name);
}

/** On PostgreSQL, `source` must be a transaction. */
async function* rowsOf(source: Db, table: string) {
  const all = untyped(source).selectFrom(table).selectAll();
  if (isSqlite(source)) return yield* all.stream();
  await sql`declare copied no scroll cursor for ${all}`.execute(source);
  for (;;) {
    const { rows } = await sql<AnyRow>`fetch ${sql.lit(ROWS_PER_FETCH)} from copied`.execute(
      source,
    );
    yield* rows;
    if (rows.length < ROWS_PER_FETCH) break;
  }
  await sql`close copied`.execute(source);
}

async function* inBatches(rows: AsyncIterable<AnyRow>) {
  let batch: AnyRow[] = [];
  let text = 0;
  for await (const row of rows) {
    batch.push(row);
    for (const value of Object.values(row)) text += typeof value === "string" ? value.length : 0;
    if (batch.length < ROWS_PER_INSERT && text < TEXT_PER_INSERT) continue;
    yield batch;
    [batch, text] = [[], 0];
  }
  if (batch.length > 0) yield batch;
}

/** Replaces the target's rows, those that a migration put there too. Both are at one migration. */
export async function copyTables(source: Db, target: Db, tables: string[]) {
  for (const table of tables.toReversed()) await untyped(target).deleteFrom(table).execute();
  for (const table of tables) {
    for await (const batch of inBatches(rowsOf(source, table))) {
      await untyped(target).insertInto(table).values(batch).execute();
    }
  }
}
