import { sql } from "kysely";
import { randomUUID } from "node:crypto";
import { chmodSync, existsSync, mkdirSync, renameSync, rmSync } from "node:fs";
import { dirname, join } from "node:path";
import { OperatorError } from "../operatorError";
import { copyTables, isSqlite, tablesOf } from "./copy";
import type { Db } from "./database";
import { type Migrations, appliedMigrations, migrate, migrations } from "./migrate";
import { openSqlite } from "./sqlite";

export function backupFileIn(folder: string, reason: string) {
  const time = new Date().toISOString().replace(/[:.]/g, "-");
  return join(folder, "backups", `${time}-${reason}.sqlite`);
}

async function copyFromPostgres(db: Db, file: string, known: Migrations, migration: string) {
  const copy = openSqlite(file);
  try {
    await migrate(copy, known, migration);
    const tables = await tablesOf(copy);
    await db
      .transaction()
      .setIsolationLevel("repeatable read")
      .execute((snapshot) =>
        copy.transaction().execute((target) => copyTables(snapshot, target, tables)),
      );
  } finally {
    await copy.destroy();
  }
}

/** Writes one moment of either engine to a SQLite file, while others go on writing. */
export async function backUp(db: Db, file: string, known = migrations) {
  if (existsSync(file)) throw new OperatorError(`${file} exists. Choose another name.`);
  const migration = (await appliedMigrations(db, known)).at(-1);
  if (!migration) throw new OperatorError("The database is empty: there is nothing to back up.");

  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  // Only a whole backup ever has the name that was asked for.
  const partial = `${file}.${randomUUID()}.partial`;
  try {
    if (isSqlite(db)) await sql`vacuum into ${partial}`.execute(db);
    else await copyFromPostgres(db, partial, known, migration);
    chmodSync(partial, 0o600);
    renameSync(partial, file);
  } finally {
    rmSync(partial, { force: true });
  }
}
