import { existsSync, statSync } from "node:fs";
import type { Context } from "../context";
import { backUp } from "../db/backUp";
import { type FileWatch, idOfFile } from "../db/fileWatch";
import { backupFileIn, copyPrivately, removeDatabase, sqliteFileIn, writeWhole } from "../db/files";
import { hasRelayed, takeRelayed } from "../db/relay";
import { emptyWriteAheadLog } from "../db/sqlite";
import { DamagedDatabase, restoreAdvice } from "../db/sqliteFile";
import type { Store } from "../db/store";
import { OperatorError } from "../operatorError";
import { holderOf, lockFolder } from "./folderLock";
import { openConfigured, opening } from "./openConfigured";

const LOOK_EVERY_MS = 200;
/** The `-wal` file is emptied in a lull, and under steady writes once in a while. */
const LULL_MS = 2000;
const LONGEST_UNEMPTIED_MS = 60_000;

function lockOrRefuse(folder: string, holder: string) {
  const lock = lockFolder(folder, holder);
  if (lock) return lock;
  throw new OperatorError(
    `${folder} is already in use by ${holderOf(folder)}.\nUse that one or stop it. For a separate installation, set another DATA_DIR.`,
  );
}

/** The open database is still whole when its files are gone, but only until it is closed. */
async function rescue(store: Store, folder: string, ownId: string | undefined) {
  const file = sqliteFileIn(folder);
  const what = `The database in ${folder} was deleted, moved or replaced, so the server has stopped.`;
  const rescued = backupFileIn(folder, "rescued");
  try {
    await backUp(store.db, rescued).finally(store.close);
  } catch {
    return `${what}\n${restoreAdvice(folder)}`;
  }
  if (existsSync(file) && idOfFile(file) !== ownId) {
    return `${what} Its data was saved. To undo the change:\n${restoreAdvice(folder)}`;
  }
  await writeWhole(file, (scratch) =>
    copyPrivately(rescued, scratch).then(() => removeDatabase(file)),
  );
  return `${what} All its data was written back: start the server again to carry on.`;
}

/** Opens a folder's database for the one server that may use it, and looks after its files. */
export async function openSqliteFolder(location: { kind: "sqlite"; folder: string }) {
  const { folder } = location;
  let holder = "a server that is starting";
  let lock = await opening(location, () => lockOrRefuse(folder, holder));
  const store = await openConfigured(location, "server");
  const watch = store.watch as FileWatch;
  const ownId = idOfFile(watch.file);
  let lost = false;
  let emptiedAt = performance.now();

  async function passOnCommands() {
    if (!(await hasRelayed(store.db))) return;
    // The command may have been a restore. If not, the damage shows again.
    watch.forgetDamage();
    (await store.bus.stage(store.db, await takeRelayed(store.db)))();
  }

  /** The main file alone then holds everything, for someone who copies it. */
  async function emptyLogWhenDue() {
    const { size, mtimeMs } = statSync(`${watch.file}-wal`);
    const inLull = Math.abs(Date.now() - mtimeMs) > LULL_MS;
    if (size > 0 && !inLull && performance.now() - emptiedAt < LONGEST_UNEMPTIED_MS) return;
    if (size > 0) await emptyWriteAheadLog(store.db);
    emptiedAt = performance.now();
  }

  async function keepLocked() {
    watch.beforeWrite();
    if (lock.isInPlace()) return;
    lock.release();
    lock = lockFolder(folder, holder) ?? lock;
  }

  async function close() {
    watch.stop();
    if (lost) throw new OperatorError(await rescue(store, folder, ownId));
    // Closing does this only if no other program has the file open.
    await emptyWriteAheadLog(store.db).catch(() => {});
    await store.close();
  }

  return {
    store: { ...store, close },
    runsAt: (url: string) => lock.describeHolder((holder = `the server at ${url}`)),
    lookAfter(context: Context, stop: () => void) {
      watch.on("damaged", () => console.error(new DamagedDatabase(folder).message));
      watch.on("lost", () => ((lost = true), stop()));
      for (const chore of [passOnCommands, emptyLogWhenDue, keepLocked]) {
        // Their failures are the database's, which the watch and the calls report.
        context.jobs.keepDoing(LOOK_EVERY_MS, () => chore().catch(() => {}));
      }
    },
  };
}
