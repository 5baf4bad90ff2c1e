import { EventEmitter, once } from "node:events";
import { setTimeout as pause, setImmediate as yieldToCalls } from "node:timers/promises";
import type { Chore, Context, Jobs } from "../context";
import { PermanentFailure } from "../gateways/permanentFailure";
import { HOLD_MS, Holds, type JobRow } from "./holds";
import { type Job, type Lane, definedJobs } from "./job";

/** For jobs that fall due later, and those that another process left. */
const LOOK_EVERY_MS = 1000;
const FIRST_PAUSE_MS = 2000;
/** What runs when the server stops gets this long. After that it is left to the next start. */
const GRACE_MS = 2000;

interface Attempt {
  job: Job<unknown>;
  row: JobRow;
  abort: AbortController;
}

/** Runs this process's share of the jobs table. */
export class JobRunner implements Jobs {
  readonly context: Context;
  private readonly holds: Holds;
  private readonly attempts = new Set<Attempt>();
  private readonly busy = new Set<Promise<unknown>>();
  private readonly timers: NodeJS.Timeout[] = [];
  /** Emits a job's id, with the promise of its failure, as an attempt begins. */
  private readonly beginnings = new EventEmitter().setMaxListeners(0);
  private readonly stopping = new AbortController();
  private looking: "no" | "yes" | "again" = "no";
  private tableInReach = true;
  private state: "new" | "started" | "stopped" = "new";

  constructor(rest: Omit<Context, "jobs">) {
    this.context = { ...rest, jobs: this };
    this.holds = new Holds(rest.db, rest.clock);
  }

  /** Until then jobs only wait, as those of an operator's command do for the server. */
  start() {
    this.state = "started";
    this.timers.push(setInterval(() => this.wake(), LOOK_EVERY_MS).unref());
    this.keepDoing(HOLD_MS / 4, async () => {
      for (const { row } of [...this.attempts]) await this.holds.extend(row);
    });
    this.wake();
  }

  wake() {
    if (this.state !== "started") return;
    if (this.looking === "no") this.track(this.look());
    else this.looking = "again";
  }

  nextAttempt(id: string, withinMs: number) {
    return new Promise<unknown>((resolve) => {
      const follow = (failure: Promise<unknown>) => void failure.then(resolve, resolve);
      this.beginnings.once(id, follow);
      setTimeout(() => {
        this.beginnings.off(id, follow);
        resolve(undefined);
      }, withinMs).unref();
    });
  }

  keepDoing(periodMs: number, chore: Chore) {
    let running = false;
    const run = () => {
      if (running || this.state === "stopped") return;
      running = true;
      const { signal } = this.stopping;
      const done = chore(this.context, signal).catch((error: Error) => {
        if (!signal.aborted || error.name !== "AbortError") throw error;
      });
      this.track(done.finally(() => (running = false)));
    };
    this.timers.push(setInterval(run, periodMs).unref());
    run();
  }

  async runDue() {
    this.wake();
    await this.idle();
  }

  async stop() {
    this.state = "stopped";
    this.timers.forEach(clearInterval);
    this.stopping.abort();
    await this.idleOrGraceOver();
    for (const { abort } of this.attempts) abort.abort(new Error("The server is stopping."));
    await this.idleOrGraceOver();
  }

  private async idle() {
    while (this.busy.size > 0) await Promise.all(this.busy);
  }

  private idleOrGraceOver() {
    return Promise.race([this.idle(), pause(GRACE_MS, undefined, { ref: false })]);
  }

  private track(task: Promise<unknown>) {
    const tracked = task
      .catch((error: unknown) => this.context.log.error(error, "Background work failed"))
      .finally(() => this.busy.delete(tracked));
    this.busy.add(tracked);
  }

  private async look() {
    try {
      do {
        this.looking = "yes";
        await this.fillLanes();
      } while (this.looking !== "yes");
      this.tableInReach = true;
    } catch (error) {
      // One line for an outage, not one a second.
      if (this.tableInReach) this.context.log.error(error, "The jobs can't be read");
      this.tableInReach = false;
    } finally {
      this.looking = "no";
    }
  }

  private async fillLanes() {
    const due = await this.holds.dueKinds(definedJobs().map(({ name }) => name));
    const waiting = definedJobs().filter(({ name }) => due.includes(name));
    for (const lane of new Set(waiting.map((job) => job.lane))) {
      // SQLite answers without a turn of the event loop, so a long queue would shut calls out.
      do await yieldToCalls();
      while (await this.startNextIn(lane));
    }
  }

  private async startNextIn(lane: Lane) {
    const running = [...this.attempts].filter(({ job }) => job.lane === lane);
    if (this.state === "stopped" || running.length >= lane.atOnce) return false;
    const runningIds = running.map(({ row }) => row.id);
    const jobs = definedJobs().filter((job) => job.lane === lane);
    for (const job of jobs.sort((a, b) => Number(b.urgent) - Number(a.urgent))) {
      const row = await this.holds.take(job.name, runningIds);
      if (!row) continue;
      const attempt = { job, row, abort: new AbortController() };
      this.attempts.add(attempt);
      const failure = this.carryOut(attempt).finally(() => {
        this.attempts.delete(attempt);
        this.wake();
      });
      this.track(failure);
      this.beginnings.emit(row.id, failure);
      return true;
    }
    return false;
  }

  /** Resolves with what the job threw, if anything. */
  private async carryOut({ job, row, abort }: Attempt) {
    const { signal } = abort;
    const limit = setTimeout(() => abort.abort(new Error("It took too long.")), job.timeLimitMs);
    try {
      await Promise.race([
        once(signal, "abort").then(() => signal.throwIfAborted()),
        job.run(this.context, JSON.parse(row.payload), signal),
      ]);
    } catch (error) {
      await this.afterFailure(job, row, error);
      return error;
    } finally {
      clearTimeout(limit);
    }
    await this.holds.finish(row);
  }

  private async afterFailure(job: Job<unknown>, row: JobRow, error: unknown) {
    const { context, holds } = this;
    const permanent = error instanceof PermanentFailure;
    if (this.state === "stopped" && !permanent) return holds.release(row);

    const lateMs = context.clock.now().getTime() - Date.parse(row.dueAt);
    if (!permanent && lateMs < job.patienceMs) {
      if (row.attempts === 1) context.log.warn(error, `A ${job.name} job will be tried again`);
      const pauseMs = Math.min(FIRST_PAUSE_MS * 2 ** (row.attempts - 1), job.longestPauseMs);
      return holds.postpone(row, pauseMs);
    }
    context.log.warn(error, `A ${job.name} job was given up`);
    await job.giveUp?.(context, JSON.parse(row.payload));
    await holds.finish(row);
  }
}
