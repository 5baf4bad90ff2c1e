import { existsSync, mkdirSync, statSync } from "node:fs";
import { rename } from "node:fs/promises";
import { resolve } from "node:path";
import { backUp } from "../db/backUp";
import type { Db } from "../db/database";
import { isDamage } from "../db/faults";
import {
  PARTS,
  backupFileIn,
  backupFolderIn,
  copyPrivately,
  newestBackupAmong,
  sqliteFileIn,
  writeWhole,
} from "../db/files";
import { migrations } from "../db/migrate";
import { relayingBus } from "../db/relay";
import {
  highestVersionIn,
  markRestored,
  replaceData,
  replacePages,
  withBackup,
} from "../db/restore";
import { openChecked } from "../db/sqliteFile";
import { OperatorError } from "../operatorError";
import { holdsData } from "./data";
import { holderOf, lockFolder } from "./folderLock";
import { withStore } from "./openConfigured";
import { type Settings, locationOf } from "./settings";

async function keepPresentData(db: Db, folder: string) {
  if (!(await holdsData(db))) return;
  const earlier = backupFileIn(folder, "before-restore");
  await backUp(db, earlier);
  console.log(`The data until now is in ${earlier}`);
}

/** Returns the database's highest version, or nothing if it is damaged or missing. */
async function keepIfSound(folder: string) {
  if (!existsSync(sqliteFileIn(folder))) return undefined;
  let db: Db | undefined;
  try {
    db = await openChecked(sqliteFileIn(folder), migrations, { everyPage: true });
    await keepPresentData(db, folder);
    return await highestVersionIn(db);
  } catch (error) {
    if (!isDamage(error)) throw error;
  } finally {
    await db?.destroy();
  }
}

async function setAside(folder: string, by: (from: string, to: string) => Promise<void>) {
  const [file, aside] = [sqliteFileIn(folder), backupFileIn(folder, "damaged")];
  const parts = PARTS.filter((part) => existsSync(file + part));
  if (parts.length === 0) return;
  for (const part of parts) await by(file + part, aside + part);
  console.log(`The database was damaged. It is set aside as ${aside}${parts[0]}`);
}

async function restoreSqlite(folder: string, backup: Db, backupFile: string) {
  const file = sqliteFileIn(folder);
  const lock = lockFolder(folder, "a restore");
  try {
    const highest = await keepIfSound(folder);
    await markRestored(backup, relayingBus, highest ?? 0);
    if (highest !== undefined) return await replacePages(file, backupFile);
    if (lock) {
      return await writeWhole(file, async (scratch) => {
        await replacePages(scratch, backupFile);
        await setAside(folder, rename);
      });
    }
    // A server has the damaged file open, and would not see a new one.
    await setAside(folder, copyPrivately);
    await replacePages(file, backupFile).catch((error: unknown) => {
      if (!isDamage(error)) throw error;
      throw new OperatorError(`This damage needs you to stop ${holderOf(folder)}. Then try again.`);
    });
  } finally {
    lock?.release();
  }
}

function backupAt(path: string) {
  if (!statSync(path, { throwIfNoEntry: false })?.isDirectory()) return path;
  const newest = newestBackupAmong(path);
  if (!newest) throw new OperatorError(`There is no backup in ${path}. Name the file itself.`);
  return newest;
}

export async function restoreCommand(settings: Settings, path: string) {
  const location = locationOf(settings);
  const file = backupAt(resolve(path));
  const restore = (backup: Db, copy: string) =>
    location.kind === "sqlite"
      ? restoreSqlite(location.folder, backup, copy)
      : withStore(location, async (store) => {
          await keepPresentData(store.db, location.folder);
          await replaceData(store, backup);
        });
  // The system's folder for temporary files is often memory.
  const workFolder = backupFolderIn(location.folder);
  mkdirSync(workFolder, { recursive: true, mode: 0o700 });
  await withBackup(file, restore, workFolder);
  console.log(`Restored ${file}`);
}
