import Database from "better-sqlite3";
import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { isBusy } from "../db/faults";
import { idOfFile } from "../db/fileWatch";

/** Two that start in the same instant can each be in the other's way for a moment. */
const WAIT_MS = 200;

const lockFileIn = (folder: string) => join(folder, "server.lock");
const noteFileIn = (folder: string) => join(folder, "server.txt");

/**
 * Returns nothing while another process has the folder. The lock is the operating system's, taken
 * through SQLite on an empty file, so it ends with its process however that ends.
 */
export function lockFolder(folder: string, holder: string) {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const database = new Database(lockFileIn(folder), { timeout: WAIT_MS });
  try {
    database.pragma("journal_mode = MEMORY");
    database.exec("begin exclusive");
  } catch (error) {
    database.close();
    if (isBusy(error)) return undefined;
    throw error;
  }

  function describeHolder(text: string) {
    try {
      writeFileSync(noteFileIn(folder), `${text} (process ${process.pid})\n`);
    } catch {
      // A full disk must not keep the server from starting.
    }
  }
  describeHolder(holder);
  const id = idOfFile(lockFileIn(folder));
  return {
    describeHolder,
    /** A lock on a deleted file keeps nobody out. */
    isInPlace: () => idOfFile(lockFileIn(folder)) === id,
    release: () => void database.close(),
  };
}

export function holderOf(folder: string) {
  try {
    return readFileSync(noteFileIn(folder), "utf8").trim();
  } catch {
    return "another server";
  }
}
