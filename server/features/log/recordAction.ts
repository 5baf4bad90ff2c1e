import { randomUUID } from "node:crypto";
import { type LogAction, type Snapshot, snapshotSchema } from "../../../core/contracts/log";
import type { Work } from "../../work";

interface Action {
  action: LogAction;
  before?: Snapshot;
  after?: Snapshot;
}

const toStored = (snapshot: Snapshot = {}) => JSON.stringify(snapshotSchema.parse(snapshot));

/**
 * Adds to the tournament's log, under the tournament's lock. Whole matches, registrations and
 * tournaments may be passed: only the fields that the log names are kept.
 */
export async function recordAction(
  { db, now }: Work,
  tournament: { id: string },
  actor: { id: string },
  { action, before, after }: Action,
) {
  const { last } = await db
    .selectFrom("logEntries")
    .select((eb) => eb.fn.max<number | null>("position").as("last"))
    .where("tournamentId", "=", tournament.id)
    .executeTakeFirstOrThrow();
  await db
    .insertInto("logEntries")
    .values({
      id: randomUUID(),
      tournamentId: tournament.id,
      position: (last ?? 0) + 1,
      actorId: actor.id,
      action,
      before: toStored(before),
      after: toStored(after),
      createdAt: now,
    })
    .execute();
}
