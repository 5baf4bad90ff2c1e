import { execFile } from "node:child_process";
import { mkdir, stat } from "node:fs/promises";
import { join } from "node:path";
import { setTimeout as pause } from "node:timers/promises";
import { promisify } from "node:util";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { backupFileIn, backupFolderIn, copyPrivately, sqliteFileIn, writeWhole } from "../db/files";
import { enqueue } from "../jobs/enqueue";
import { defineJob } from "../jobs/job";
import type { Envelope } from "../live/bus";
import { HOUR_MS, MINUTE_MS } from "../time";
import { followUp, transact } from "../work";
import { AUTOMATIC, assertRoom, automaticBackupsIn, thinOut } from "./backupShelf";

/** After a backup comes a rest that grows with its size, so that a busy host isn't always at it. */
const restAfter = (bytes: number) => Math.max(1000, bytes / 2000);
const SECOND_FOLDER_CHECK_MS = 1000;

const sizeOf = async (file: string) => (await stat(file).catch(() => undefined))?.size;

const closesRound = (envelope: Envelope) =>
  envelope.kind === "broadcast" &&
  envelope.message.type === "roundChanged" &&
  envelope.message.round.state === "closed";

/** Returns a summary of the closed rounds, unless the latest backup already has them. */
async function unsavedRounds(db: Db) {
  const { count, versions } = await db
    .selectFrom("rounds")
    .where("state", "=", "closed")
    .select(({ fn }) => [fn.countAll<number>().as("count"), fn.sum("version").as("versions")])
    .executeTakeFirstOrThrow();
  const { backedUpRounds } = await db
    .selectFrom("installation")
    .select("backedUpRounds")
    .executeTakeFirstOrThrow();
  const summary = `${count} ${versions}`;
  return count > 0 && summary !== backedUpRounds ? summary : undefined;
}

/** In a process of its own, where neither its time nor its memory is the event's. */
async function runBackupCommand(file: string, signal: AbortSignal) {
  const command = [...process.execArgv, process.argv[1] ?? "", "backup", file];
  await promisify(execFile)(process.execPath, command, { signal }).catch(
    ({ stderr, message }: Error & { stderr?: string }) => {
      throw new Error(stderr?.trim() || message);
    },
  );
}

/** Says once that a task fails, not at each of its tries. */
function complaining(complaint: string) {
  let said = "";
  return async (task: () => Promise<unknown>) => {
    try {
      await task();
      said = "";
    } catch (error) {
      const { code, message } = error as NodeJS.ErrnoException;
      if (code !== "ABORT_ERR" && said !== (code ?? message)) console.error(complaint, message);
      said = code ?? message;
      throw error;
    }
  };
}

export function backUpAfterRounds(context: Context, folder: string) {
  const attempt = complaining("The automatic backup failed, and will be tried again:");
  let restUntil = 0;
  let lastSize = 0;

  async function backUpNow(db: Db, signal: AbortSignal) {
    await pause(Math.max(0, restUntil - performance.now()), undefined, { signal });
    const backedUpRounds = await unsavedRounds(db);
    if (!backedUpRounds) return;
    const file = backupFileIn(folder, AUTOMATIC);
    await mkdir(backupFolderIn(folder), { recursive: true, mode: 0o700 });
    await assertRoom(folder, (await sizeOf(sqliteFileIn(folder))) ?? lastSize);
    await runBackupCommand(file, signal);
    lastSize = (await stat(file)).size;
    restUntil = performance.now() + restAfter(lastSize);
    await thinOut(backupFolderIn(folder));
    await db.updateTable("installation").set({ backedUpRounds }).execute();
    console.log(`Backed up to ${file}`);
  }

  const job = defineJob<null>({
    name: "backUp",
    run: ({ db }, _, signal) => attempt(() => backUpNow(db, signal)),
    timeLimitMs: HOUR_MS,
    longestPauseMs: MINUTE_MS,
  });
  const ask = () => transact(context, (work) => enqueue(work, job, null, { key: "rounds" }));

  context.bus.listen((envelopes) => envelopes.some(closesRound) && followUp(context, ask));
  // The server may have ended between a round's closing and the asking.
  followUp(context, async ({ db }) => (await unsavedRounds(db)) && ask());
}

/** A stick may be pulled and put back at any time, and then gets the newest backup. */
export function copyBackupsTo(context: Context, folder: string, second: string) {
  const attempt = complaining(
    `Backups can't be copied to BACKUP_DIR (${second}). Is it plugged in?`,
  );

  async function copyNewest() {
    // With its parents made too, a stick's folder would land on this computer's own disk.
    await mkdir(second, { mode: 0o700 }).catch(() => stat(second));
    const [name] = await automaticBackupsIn(backupFolderIn(folder)).catch(() => []);
    // One with a later name would have this one thinned out again.
    const [newestThere = ""] = await automaticBackupsIn(second);
    if (!name || name <= newestThere) return;
    const [from, to] = [join(backupFolderIn(folder), name), join(second, name)];
    await assertRoom(second, (await stat(from)).size);
    await writeWhole(to, (scratch) => copyPrivately(from, scratch));
    await thinOut(second);
    console.log(`Copied the backup to ${to}`);
  }

  context.jobs.keepDoing(SECOND_FOLDER_CHECK_MS, () => attempt(copyNewest).catch(() => {}));
}
