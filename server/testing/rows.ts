import { sql } from "kysely";
import { untyped } from "../db/copy";
import type { Db } from "../db/database";

export type Rows = [table: string, rows: Record<string, unknown>[]][];

/** Most tables of a test are empty, and one query finds that out faster than one for each. */
async function filledAmong(db: Db, tables: string[]) {
  const probes = tables.map((table) => `exists (select 1 from "${table}") as "${table}"`);
  const { rows } = await sql.raw<Record<string, unknown>>(`select ${probes}`).execute(db);
  return tables.filter((table) => rows[0]?.[table]);
}

export async function readRows(db: Db, tables: string[]) {
  const filled = await filledAmong(db, tables);
  const rowsOf = (table: string) => untyped(db).selectFrom(table).selectAll().execute();
  const all: Rows = [];
  for (const table of tables) all.push([table, filled.includes(table) ? await rowsOf(table) : []]);
  return all;
}

/** Each table has to come after those that it refers to. */
export const replaceRows = (db: Db, all: Rows) =>
  db.transaction().execute(async (transaction) => {
    const tables = all.map(([table]) => table).toReversed();
    for (const table of await filledAmong(transaction, tables)) {
      await untyped(transaction).deleteFrom(table).execute();
    }
    for (const [table, rows] of all) {
      if (rows.length > 0) await untyped(transaction).insertInto(table).values(rows).execute();
    }
  });
