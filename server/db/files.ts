import { randomUUID } from "node:crypto";
import { createReadStream, createWriteStream, existsSync, readdirSync } from "node:fs";
import { open, rename, rm } from "node:fs/promises";
import { dirname, join } from "node:path";
import { pipeline } from "node:stream/promises";

/** What SQLite appends to a database's name for the files that make it up. */
export const PARTS = ["", "-wal", "-shm"];

export const sqliteFileIn = (folder: string) => join(folder, "tournaments.sqlite");
export const backupFolderIn = (folder: string) => join(folder, "backups");

/** Names sort by time. */
export function backupFileIn(folder: string, reason: string) {
  const time = new Date().toISOString().replace(/[:.]/g, "-");
  return join(backupFolderIn(folder), `${time}-${reason}.sqlite`);
}

/** Among those that were named by `backupFileIn`, and can be restored. */
export function newestBackupAmong(backups: string) {
  const names = existsSync(backups) ? readdirSync(backups) : [];
  const newest = names
    .filter((name) => /^\d{4}-.+Z-(?!damaged).+\.sqlite$/.test(name))
    .sort()
    .at(-1);
  return newest && join(backups, newest);
}

export async function removeDatabase(file: string) {
  for (const part of PARTS) await rm(file + part, { force: true });
}

async function flush(path: string, flags: string) {
  const handle = await open(path, flags);
  await handle.sync().finally(() => handle.close());
}

/** Hands `use` a name beside `file` to work under, and leaves nothing of that name behind. */
export async function withScratchFile(file: string, use: (scratch: string) => Promise<unknown>) {
  const scratch = `${file}.${randomUUID()}.partial`;
  try {
    await use(scratch);
  } finally {
    await removeDatabase(scratch);
  }
}

/** Only a whole file ever has the name, also after a power cut or a pulled stick. */
export const writeWhole = (file: string, write: (scratch: string) => Promise<unknown>) =>
  withScratchFile(file, async (scratch) => {
    await write(scratch);
    await flush(scratch, "r+");
    await rename(scratch, file);
    // Windows can't flush a folder.
    await flush(dirname(file), "r").catch(() => {});
  });

/** Unlike `copyFile`, this takes no permissions along: a backup on a stick may be read-only. */
export const copyPrivately = (from: string, to: string) =>
  pipeline(createReadStream(from), createWriteStream(to, { mode: 0o600 }));
