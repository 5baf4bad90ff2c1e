import { untyped } from "../db/copy";
import type { Db } from "../db/database";

/** Every row of every table, in a form that compares across engines. What a restore renews is left out. */
export async function dumpOf(db: Db, tables?: string[]) {
  const dump: Record<string, string[]> = {};
  for (const name of tables ?? (await db.introspection.getTables()).map(({ name }) => name)) {
    const rows = await untyped(db).selectFrom(name).selectAll().execute();
    dump[name] = rows
      .map(({ version, epoch, fileId, ...row }) => JSON.stringify(row, Object.keys(row).sort()))
      .sort();
  }
  return dump;
}
