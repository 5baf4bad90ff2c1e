import Database from "better-sqlite3";
import { sql } from "kysely";
import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setTimeout as pause } from "node:timers/promises";
import type { LiveBus } from "../live/bus";
import { OperatorError } from "../operatorError";
import { copyTables, tablesOf } from "./copy";
import type { Db } from "./database";
import { isDamage } from "./faults";
import { copyPrivately, withScratchFile } from "./files";
import { migrate, migrations } from "./migrate";
import { emptyWriteAheadLog, isSqlite, openSqlite } from "./sqlite";
import { openChecked } from "./sqliteFile";

/** Devices keep whichever copy of these has the highest version. */
const versionedTables = ["tournaments", "rounds", "matches"] as const;
/** For what a running server writes between our look at its versions and the restore. */
const VERSION_MARGIN = 1000;
const LOCK_TRIES = 500;

export async function highestVersionIn(db: Db) {
  let highest = 0;
  for (const table of versionedTables) {
    const { version } = await db
      .selectFrom(table)
      .select(({ fn }) => fn.max<number | null>("version").as("version"))
      .executeTakeFirstOrThrow();
    highest = Math.max(highest, version ?? 0);
  }
  return highest;
}

/**
 * Makes the data of `db` outrank any that a device can hold, and tells the open apps. The versions
 * on a lost disk are unknown, but they stay below the seconds counted since 2026.
 */
export async function markRestored(db: Db, bus: LiveBus, highestReplaced: number) {
  const seconds = Math.floor((Date.now() - Date.UTC(2026, 0)) / 1000);
  const version = Math.max(seconds, highestReplaced, await highestVersionIn(db)) + VERSION_MARGIN;
  for (const table of versionedTables) await db.updateTable(table).set({ version }).execute();
  await db.updateTable("installation").set({ epoch: randomUUID() }).execute();
  await db.deleteFrom("relayedEnvelopes").execute();
  return bus.stage(db, [{ kind: "resync" }]);
}

/** Replaces all of a database's rows with a SQLite database's, in one transaction. */
export async function replaceData({ db, bus }: { db: Db; bus: LiveBus }, sqlite: Db) {
  const tables = await tablesOf(sqlite);
  const release = await db.transaction().execute(async (target) => {
    if (!isSqlite(db)) {
      await sql`lock table ${sql.join(tables.map(sql.table))} in exclusive mode`.execute(target);
    }
    const highest = await highestVersionIn(target);
    await copyTables(sqlite, target, tables);
    return markRestored(target, bus, highest);
  });
  release();
}

/**
 * Replaces every page of a SQLite file in one transaction. Unlike a new file in its place, this is
 * seen by a server that has it open; unlike `replaceData`, it never reads the damaged pages.
 */
export async function replacePages(file: string, sourceFile: string) {
  const source = new Database(sourceFile);
  try {
    // The driver reports a locked target as a copy of no pages.
    for (let tries = 1; (await source.backup(file)).totalPages === 0; tries++) {
      if (tries === LOCK_TRIES) throw new OperatorError(`Another program keeps ${file} locked.`);
      await pause(20);
    }
  } finally {
    source.close();
  }
  const db = openSqlite(file);
  await emptyWriteAheadLog(db).finally(() => db.destroy());
}

/**
 * Opens a checked and upgraded copy of a backup, made in `workFolder`. The file itself is never
 * written.
 */
export async function withBackup(
  file: string,
  use: (backup: Db, copy: string) => Promise<void>,
  workFolder = tmpdir(),
) {
  if (!existsSync(file)) throw new OperatorError(`${file} doesn't exist.`);
  await withScratchFile(join(workFolder, "restoring.sqlite"), async (copy) => {
    await copyPrivately(file, copy);
    // The database of a server that was killed has its latest writes in this second file.
    if (existsSync(`${file}-wal`)) await copyPrivately(`${file}-wal`, `${copy}-wal`);
    const backup = await openChecked(copy, migrations, { everyPage: true }).catch((error) => {
      if (!isDamage(error)) throw error;
      throw new OperatorError(`${file} is not a Tournament Manager backup, or it is damaged.`);
    });
    try {
      await migrate(backup);
      await use(backup, copy);
    } finally {
      await backup.destroy();
    }
  });
}
