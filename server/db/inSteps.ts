import { type AnyColumn, type SqlBool, sql } from "kysely";
import { setTimeout as pause } from "node:timers/promises";
import type { Db, Tables } from "./database";

// SQLite holds up every call while it runs a statement, so work on a whole table goes in steps.

export const ROWS_PER_STEP = 250;
const REST_MS = 5;

/** Lets calls in between two steps. Throws once the signal is aborted. */
export const rest = (signal?: AbortSignal) => pause(REST_MS, undefined, { signal });

/**
 * Cuts a table along an indexed text column, and yields the condition for each stretch, with a rest
 * before the next. Rows with the same value stay together, however many they are.
 */
export async function* stretchesOf(
  db: Db,
  table: keyof Tables,
  column: AnyColumn<Tables, keyof Tables>,
  signal?: AbortSignal,
) {
  const key = sql.ref(column);
  for (let after = ""; ; await rest(signal)) {
    const { rows } = await sql<{ last: string }>`
      select ${key} as last from ${sql.table(table)} where ${key} > ${after}
      order by ${key} limit 1 offset ${ROWS_PER_STEP - 1}`.execute(db);
    const last = rows[0]?.last;
    if (last === undefined) {
      yield sql<SqlBool>`${key} > ${after}`;
      return;
    }
    yield sql<SqlBool>`${key} > ${after} and ${key} <= ${last}`;
    after = last;
  }
}
