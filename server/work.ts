import type { LiveMessage } from "../core/contracts/live";
import type { Context } from "./context";
import type { Db } from "./db/database";
import { prepared } from "./db/prepared";
import type { Happening } from "./happenings";
import type { Envelope, Insiders } from "./live/bus";
import type { ScoresMessage } from "./live/gathering";

type Task = (context: Context) => Promise<unknown>;

interface Reach {
  /** These followers get a fuller message in its place. */
  insiders?: Insiders;
  /** These users hear it even where they follow only their account. */
  alsoTo?: string[];
}

/** One transaction. What it sends leaves only if it commits. */
export interface Work {
  db: Db;
  now: string;
  /** What the writers have done so far. */
  happenings: Happening[];
  /** To everyone who follows the tournament, visitors included. */
  broadcast(tournamentId: string, message: LiveMessage, reach?: Reach): void;
  /** To the same followers within a second, together with others of its kind, and unnumbered. */
  gather(tournamentId: string, message: ScoresMessage): void;
  /** To these users alone: where they follow their account, or the tournament if one is named. */
  sendTo(userIds: string[], message: LiveMessage, tournamentId?: string): void;
  /** Checks again who may follow, after a right has been taken away. */
  recheckFollowers(of: { tournamentId: string } | { userId: string }): void;
  /** For what may be lost, such as a push. Whatever must happen is a job. */
  afterCommit(task: Task): void;
}

const raiseSequence = prepared((db, tournamentId: string, by: number) =>
  db
    .updateTable("tournaments")
    .set((eb) => ({ sequence: eb("sequence", "+", by) }))
    .where("id", "=", tournamentId)
    .returning("sequence"),
);

async function numberBroadcasts(db: Db, envelopes: Envelope[]) {
  const broadcasts = envelopes.filter((envelope) => envelope.kind === "broadcast");
  for (const tournamentId of new Set(broadcasts.map((envelope) => envelope.tournamentId))) {
    const own = broadcasts.filter((envelope) => envelope.tournamentId === tournamentId);
    const [raised] = await raiseSequence(db, tournamentId, own.length);
    if (!raised) throw new Error("A deleted tournament can't broadcast.");
    const { sequence } = raised;
    own.forEach((envelope, index) => (envelope.sequence = sequence - own.length + index + 1));
  }
}

/** Runs a task that no caller waits for. */
export function followUp(context: Context, task: Task) {
  const running = task(context)
    .catch((error: unknown) => context.log.error(error, "A follow-up task failed"))
    .finally(() => context.followUps.delete(running));
  context.followUps.add(running);
}

/**
 * Inside `job`, use only `work.db`: the outer database would deadlock on SQLite. `conclude` gives
 * a result that has to include the consequences of the job.
 */
export async function transact<Done, Result = Done>(
  context: Context,
  job: (work: Work) => Promise<Done>,
  conclude?: (done: Done) => Promise<Result>,
) {
  const envelopes: Envelope[] = [];
  const tasks: Task[] = [];
  const { result, release } = await context.db.transaction().execute(async (db) => {
    const work: Work = {
      db,
      now: context.clock.now().toISOString(),
      happenings: [],
      broadcast(tournamentId, message, { insiders, alsoTo: userIds } = {}) {
        envelopes.push({ kind: "broadcast", tournamentId, message, insiders, sequence: 0 });
        if (userIds) {
          envelopes.push({ kind: "direct", userIds, message, tournamentId, wasBroadcast: true });
        }
      },
      gather: (tournamentId, message) => envelopes.push({ kind: "gather", tournamentId, message }),
      sendTo(userIds, message, tournamentId) {
        if (userIds.length > 0) envelopes.push({ kind: "direct", userIds, message, tournamentId });
      },
      recheckFollowers: (of) => envelopes.push({ kind: "recheck", ...of }),
      afterCommit: (task) => tasks.push(task),
    };
    const done = await job(work);
    await context.drawConsequences(work);
    const result = (conclude ? await conclude(done) : done) as Result;
    await context.beforeCommit?.(db, result);
    await numberBroadcasts(db, envelopes);
    return { result, release: await context.bus.stage(db, envelopes) };
  });

  release();
  for (const task of tasks) followUp(context, task);
  return result;
}
