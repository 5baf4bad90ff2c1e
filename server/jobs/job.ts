import type { Context } from "../context";
import { DAY_MS, MINUTE_MS } from "../time";

/** Jobs that wait for the same thing. A lane that is stuck holds up no other. */
export interface Lane {
  /** In each process. */
  atOnce: number;
}

export interface Job<Payload> {
  /** Stored with each row, so a released name and its payload's form must stay readable. */
  name: string;
  /** Runs at least once, so a repeat must be harmless. Throw to be tried again later. */
  run(context: Context, payload: Payload, signal: AbortSignal): Promise<unknown>;
  /** After a `PermanentFailure`, or a failure when the patience has run out. */
  giveUp?(context: Context, payload: Payload): Promise<unknown>;
  /** For how long after it fell due it is tried again. */
  patienceMs: number;
  longestPauseMs: number;
  /** An attempt that takes longer has failed, and its signal is aborted. */
  timeLimitMs: number;
  lane: Lane;
  /** Goes before the other jobs of its lane. */
  urgent: boolean;
}

export type JobOptions<Payload> = Pick<Job<Payload>, "name" | "run"> & Partial<Job<Payload>>;

const jobsByName = new Map<string, Job<unknown>>();

/** Call it at the top of a module. Whoever can enqueue a job has thereby loaded its handler. */
export function defineJob<Payload>(options: JobOptions<Payload>) {
  if (jobsByName.has(options.name)) throw new Error(`Two jobs are named ${options.name}.`);
  const job: Job<Payload> = {
    patienceMs: DAY_MS,
    longestPauseMs: 15 * MINUTE_MS,
    timeLimitMs: 2 * MINUTE_MS,
    lane: { atOnce: 4 },
    urgent: false,
    ...options,
  };
  jobsByName.set(job.name, job);
  return job;
}

export const definedJobs = () => [...jobsByName.values()];
