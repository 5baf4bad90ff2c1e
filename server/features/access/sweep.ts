import { setImmediate as yieldToCalls } from "node:timers/promises";
import type { Db } from "../../db/database";
import type { TournamentRecord } from "../../db/tables/tournaments";
import { enqueue } from "../../jobs/enqueue";
import { type Lane, defineJob } from "../../jobs/job";
import { type Work, transact } from "../../work";
import { lockTournament } from "./records";

/** More than a player is in at a time, and few enough that nobody else notices the transaction. */
export const EVENTS_AT_ONCE = 10;

const sweepLane: Lane = { atOnce: 1 };

interface SweepOptions<Subject> {
  name: string;
  /** The most pressing first. */
  eventsOf(db: Db, subject: Subject): Promise<string[]>;
  /** May be repeated for an event. */
  visit(work: Work, tournament: TournamentRecord, subject: Subject): Promise<unknown> | void;
}

/**
 * For a change to an account that reaches any number of events. The first follow in the change's
 * own transaction, and a job takes the rest, a few at a time.
 */
export function defineSweep<Subject>({ name, eventsOf, visit }: SweepOptions<Subject>) {
  async function visitEach(work: Work, ids: string[], subject: Subject, first?: () => unknown) {
    const tournaments = [];
    for (const id of ids.toSorted()) tournaments.push(await lockTournament(work, id));
    await first?.();
    for (const tournament of tournaments) await visit(work, tournament, subject);
  }

  const job = defineJob<{ subject: Subject; visited: string[] }>({
    name,
    lane: sweepLane,
    patienceMs: Infinity,
    async run(context, { subject, visited }, signal) {
      const ids = (await eventsOf(context.db, subject)).filter((id) => !visited.includes(id));
      while (ids.length > 0 && !signal.aborted) {
        const batch = ids.splice(0, EVENTS_AT_ONCE);
        await transact(context, (work) => visitEach(work, batch, subject));
        await yieldToCalls();
      }
    },
  });

  /** `onceLocked` runs under the first events' locks, before they are visited. */
  return async (work: Work, subject: Subject, onceLocked?: () => Promise<unknown>) => {
    const ids = await eventsOf(work.db, subject);
    const visited = ids.slice(0, EVENTS_AT_ONCE);
    await visitEach(work, visited, subject, onceLocked);
    if (ids.length > visited.length) {
      await enqueue(work, job, { subject, visited }, { key: JSON.stringify(subject) });
    }
  };
}
