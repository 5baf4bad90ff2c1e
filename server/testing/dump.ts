import type { Db } from "../db/database";
import { readRows } from "./rows";

/** Every row of every table, in a form that compares across engines. What a restore renews is left out. */
export async function dumpOf(db: Db, tables?: string[]) {
  const dump: Record<string, string[]> = {};
  const names = tables ?? (await db.introspection.getTables()).map(({ name }) => name);
  for (const [name, rows] of await readRows(db, names)) {
    dump[name] = rows
      .map(({ version, epoch, fileId, ...row }) => JSON.stringify(row, Object.keys(row).sort()))
      .sort();
  }
  return dump;
}
