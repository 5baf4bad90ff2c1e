import type { Updateable } from "kysely";
import { assertNotCancelled } from "../../../core/events/entry";
import type { Db, Tables } from "../../db/database";
import type { CallerChange } from "../access/calls";
import { findRound, toRoundSummary } from "./queries";

/** The round in a call's path. */
export function findChangeableRound({ work, tournament, params }: CallerChange) {
  assertNotCancelled(tournament);
  return findRound(work.db, params.id);
}

/** Raises the version. The caller records what happened, once it has the matches to go with it. */
export async function updateRound(db: Db, id: string, columns: Updateable<Tables["rounds"]> = {}) {
  const row = await db
    .updateTable("rounds")
    .set((eb) => ({ ...columns, version: eb("version", "+", 1) }))
    .where("id", "=", id)
    .returningAll()
    .executeTakeFirstOrThrow();
  return toRoundSummary(row);
}
