import { sql } from "kysely";
import { existsSync, mkdirSync, writeFileSync } from "node:fs";
import { dirname } from "node:path";
import { OperatorError } from "../operatorError";
import { copyTables, tablesOf } from "./copy";
import type { Db } from "./database";
import { writeWhole } from "./files";
import { type Migrations, appliedMigrations, migrate, migrations } from "./migrate";
import { assertIntact, isSqlite, openSqlite } from "./sqlite";

async function copyFromPostgres(db: Db, copy: Db, known: Migrations, migration: string) {
  await migrate(copy, known, migration);
  const tables = await tablesOf(copy);
  await db
    .transaction()
    .setIsolationLevel("repeatable read")
    .execute((snapshot) =>
      copy.transaction().execute((target) => copyTables(snapshot, target, tables)),
    );
}

/** Writes one moment of either engine to a checked SQLite file, while others go on writing. */
export async function backUp(db: Db, file: string, known = migrations) {
  if (existsSync(file)) throw new OperatorError(`${file} exists. Choose another name.`);
  const migration = (await appliedMigrations(db, known)).at(-1);
  if (!migration) throw new OperatorError("The database is empty: there is nothing to back up.");

  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  await writeWhole(file, async (scratch) => {
    writeFileSync(scratch, "", { mode: 0o600 });
    if (isSqlite(db)) await sql`vacuum into ${scratch}`.execute(db);
    const copy = openSqlite(scratch);
    try {
      if (!isSqlite(db)) await copyFromPostgres(db, copy, known, migration);
      if ((await tablesOf(copy)).includes("installation")) {
        await copy.updateTable("installation").set({ fileId: null }).execute();
      }
      await assertIntact(copy);
      // One file, which other programs can also read from a read-only disk.
      await sql`pragma journal_mode = delete`.execute(copy);
    } finally {
      await copy.destroy();
    }
  });
}
