import { sql } from "kysely";
import { chmodSync, copyFileSync, existsSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { OperatorError } from "../operatorError";
import { copyTables, isSqlite, tablesOf, untyped } from "./copy";
import type { Db } from "./database";
import { appliedMigrations, migrate } from "./migrate";
import { openSqlite } from "./sqlite";
import type { Store } from "./store";

/** Devices keep whichever copy of these has the highest version. */
const versionedTables = ["tournaments", "rounds", "matches"] as const;

async function highestVersion(db: Db, table: string) {
  const { highest } = await untyped(db)
    .selectFrom(table)
    .select(sql<number | null>`max(version)`.as("highest"))
    .executeTakeFirstOrThrow();
  return highest ?? 0;
}

/**
 * Puts every version above any that a device can hold, so that restored data wins there too. The
 * versions on a lost disk are unknown, but they stay below the seconds counted since 2026.
 */
async function versionAfterRestore(target: Db, source: Db) {
  let version = Math.floor((Date.now() - Date.UTC(2026, 0)) / 1000);
  for (const table of versionedTables) {
    for (const db of [target, source]) version = Math.max(version, await highestVersion(db, table));
  }
  return version + 1;
}

/** Replaces all of a store's data with a SQLite database's, in one transaction. */
export async function replaceData({ db, bus }: Pick<Store, "db" | "bus">, sqlite: Db) {
  const tables = await tablesOf(sqlite);
  const release = await db.transaction().execute(async (target) => {
    if (!isSqlite(db)) {
      await sql`lock table ${sql.join(tables.map(sql.table))} in exclusive mode`.execute(target);
    }
    const version = await versionAfterRestore(target, sqlite);
    await copyTables(sqlite, target, tables);
    for (const table of versionedTables) await target.updateTable(table).set({ version }).execute();
    return bus.stage(target, [{ kind: "resync" }]);
  });
  release();
}

async function openIntact(file: string) {
  let db: Db | undefined;
  try {
    db = openSqlite(file);
    const { rows } = await sql<{ quick_check: string }>`pragma quick_check`.execute(db);
    if (rows[0]?.quick_check === "ok" && (await appliedMigrations(db)).length > 0) return db;
  } catch (error) {
    if (error instanceof OperatorError) throw error;
  }
  await db?.destroy();
  throw new OperatorError("This file is not a Tournament Manager backup, or it is damaged.");
}

/** Opens a checked and upgraded copy of a backup. The file itself is never written. */
export async function withBackup(file: string, use: (backup: Db) => Promise<void>) {
  if (!existsSync(file)) throw new OperatorError(`${file} doesn't exist.`);
  const scratch = mkdtempSync(join(tmpdir(), "tournament-restore-"));
  try {
    const copy = join(scratch, "backup.sqlite");
    copyFileSync(file, copy);
    chmodSync(copy, 0o600);
    // The database of a server that was killed has its latest writes in this second file.
    if (existsSync(`${file}-wal`)) copyFileSync(`${file}-wal`, `${copy}-wal`);
    const backup = await openIntact(copy);
    try {
      await migrate(backup);
      await use(backup);
    } finally {
      await backup.destroy();
    }
  } finally {
    rmSync(scratch, { recursive: true, force: true });
  }
}
