import { existsSync, mkdirSync, statSync } from "node:fs";
import { OperatorError } from "../operatorError";
import type { Db } from "./database";
import { databaseFault, isDamage } from "./faults";
import { backupFolderIn, newestBackupAmong, sqliteFileIn, writeWhole } from "./files";
import { type Migrations, appliedMigrations, migrate } from "./migrate";
import { type Supervisor, assertIntact, openSqlite } from "./sqlite";

export function restoreAdvice(folder: string) {
  const newest = newestBackupAmong(backupFolderIn(folder));
  const [which, file] = newest
    ? ["the newest backup", `"${newest}"`]
    : ["a backup kept elsewhere (there is none in this folder)", "FILE"];
  return [
    `Go back to ${which} with:`,
    `  tournament-manager restore ${file}`,
    `In a checkout: npm start -- restore ${file}`,
  ].join("\n");
}

export class DamagedDatabase extends OperatorError {
  constructor(folder: string, state = "is damaged") {
    super(`The database ${sqliteFileIn(folder)} ${state}.\n${restoreAdvice(folder)}`);
  }
}

/** A file of ours is never seen without its tables, so one that lacks them has lost them. */
async function create(folder: string, known: Migrations) {
  const file = sqliteFileIn(folder);
  if (existsSync(`${file}-wal`) || newestBackupAmong(backupFolderIn(folder))) {
    throw new DamagedDatabase(folder, "is missing. To start afresh, empty its folder");
  }
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  await writeWhole(file, async (scratch) => {
    const db = openSqlite(scratch);
    await migrate(db, known).finally(() => db.destroy());
  });
}

interface Checks {
  /** Reads the whole file, which takes seconds a gigabyte. */
  everyPage: boolean;
  supervisor?: Supervisor;
}

/** Opens a file that holds our tables. Anything else throws an error that `isDamage`. */
export async function openChecked(file: string, known: Migrations, checks: Checks) {
  // SQLite would take an empty file for a new database, and delete the `-wal` beside it.
  if (statSync(file).size === 0) throw databaseFault("SQLITE_NOTADB", "The file is empty.");
  const db = openSqlite(file, checks.supervisor);
  try {
    if (checks.everyPage) await assertIntact(db);
    if ((await appliedMigrations(db, known)).length > 0) return db;
    throw databaseFault("SQLITE_NOTADB", "The file has no tables.");
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

/** The database of a data folder, which is made if the folder never had one. */
export async function openInFolder(folder: string, known: Migrations, checks: Checks): Promise<Db> {
  if (!existsSync(sqliteFileIn(folder))) await create(folder, known);
  return openChecked(sqliteFileIn(folder), known, checks).catch((error: unknown) => {
    throw isDamage(error) ? new DamagedDatabase(folder) : error;
  });
}
