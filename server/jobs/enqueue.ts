import { sql } from "kysely";
import { randomUUID } from "node:crypto";
import type { Db } from "../db/database";
import type { Work } from "../work";
import type { Job } from "./job";

export interface EnqueueOptions {
  /** When it falls due; at once without it. */
  at?: string;
  /** Replaces the job of this kind and key, or follows it if that is running. */
  key?: string;
  /** A user id or an address, for `cancelJobsAbout`. */
  about?: string;
}

const idOf = ({ name }: { name: string }, key: string) => `${name}:${key}`;

/** The job exists only if the transaction commits. Its payload is stored as JSON, in clear. */
export async function enqueue<Payload>(
  work: Work,
  job: Job<Payload>,
  payload: NoInfer<Payload>,
  { at, key = randomUUID(), about }: EnqueueOptions = {},
) {
  const id = idOf(job, key);
  const fresh = {
    payload: JSON.stringify(payload),
    about: about ?? null,
    revision: randomUUID(),
    attempts: 0,
    dueAt: at ?? work.now,
    runAt: at ?? work.now,
  };
  // Asking again for a job that is already due must not send it to the back of the queue.
  const keptTurn = sql<string>`
    case when jobs."runAt" < excluded."runAt" then jobs."runAt" else excluded."runAt" end`;
  await work.db
    .insertInto("jobs")
    .values({ id, kind: job.name, ...fresh })
    .onConflict((conflict) =>
      conflict.column("id").doUpdateSet({ ...fresh, runAt: at ?? keptTurn }),
    )
    .execute();
  work.afterCommit(async ({ jobs }) => jobs.wake());
  return id;
}

/** An attempt that has begun still ends. */
export async function cancelJob(db: Db, job: { name: string }, key: string) {
  await db.deleteFrom("jobs").where("id", "=", idOf(job, key)).execute();
}

export async function cancelJobsAbout(db: Db, subjects: string[]) {
  await db.deleteFrom("jobs").where("about", "in", subjects).execute();
}
