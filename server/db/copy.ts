import { type Kysely, SqliteAdapter, sql } from "kysely";
import type { Db } from "./database";

type AnyTables = Record<string, Record<string, unknown>>;

/** Both engines take about 32,000 values in one statement. */
const ROWS_PER_INSERT = 500;

export const isSqlite = (db: Db) => db.getExecutor().adapter instanceof SqliteAdapter;

export const untyped = (db: Db) => db as unknown as Kysely<AnyTables>;

/** In the order of their creation, which puts every table after those that it refers to. */
export async function tablesOf(sqlite: Db) {
  const { rows } = await sql<{ name: string }>`
    select name from sqlite_master
    where type = 'table' and name not like 'sqlite%' and name not like 'kysely%'
    order by rowid`.execute(sqlite);
  return rows.map(({ name }) => name);
}

/** Replaces the target's rows, those that a migration put there too. Both are at one migration. */
export async function copyTables(source: Db, target: Db, tables: string[]) {
  for (const table of tables.toReversed()) await untyped(target).deleteFrom(table).execute();
  for (const table of tables) {
    const rows = await untyped(source).selectFrom(table).selectAll().execute();
    for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
      await untyped(target)
        .insertInto(table)
        .values(rows.slice(start, start + ROWS_PER_INSERT))
        .execute();
    }
  }
}
