import type { User } from "../../../core/contracts/accounts";
import { Refusal } from "../../../core/contracts/errors";
import { DELETED_PLAYER } from "../../../core/roster/names";
import type { Context } from "../../context";
import type { Db } from "../../db/database";
import { emptyWriteAheadLog } from "../../db/sqlite";
import { record } from "../../happenings";
import { cancelJobsAbout } from "../../jobs/enqueue";
import { type Work, transact } from "../../work";
import { findTournament } from "../access/records";
import { EVENTS_AT_ONCE } from "../access/sweep";
import { lockAccount } from "../accounts/users";
import { disconnect } from "../imports/connection";
import { eraseListsOf } from "../lists/remove";
import { eraseNotificationsOf } from "../notifications/log";
import { eraseNotesOn } from "../registrations/notes";
import { changeEventsOf } from "./profile";

async function assertNothingToRun(db: Db, userId: string) {
  const unfinished = await db
    .selectFrom("tournaments")
    .select(["name", "state"])
    .where("organizerId", "=", userId)
    .where("state", "not in", ["completed", "cancelled"])
    .orderBy("startAt")
    .executeTakeFirst();
  if (!unfinished) return;
  const remedy = unfinished.state === "draft" ? "Delete that draft" : "End or cancel it";
  throw new Refusal("conflict", `You organize “${unfinished.name}”. ${remedy} first.`);
}

/** The row stays, with nothing personal in it, because results point to it. */
const anonymize = (db: Db, userId: string) =>
  db
    .updateTable("users")
    .set({
      kind: "deleted",
      email: null,
      displayName: DELETED_PLAYER,
      nationality: null,
      theme: "system",
    })
    .where("id", "=", userId)
    .execute();

/** Organizers typed the address, as that of an invitee or of their staff. */
async function eraseAddress(work: Work, user: User) {
  const { email } = user;
  for (const type of ["invitations", "staff"] as const) {
    const erased = await work.db
      .deleteFrom(type)
      .where("email", "=", email)
      .returning("tournamentId")
      .execute();
    // Anybody can invite an address to any number of events. Past a few, no screen needs telling.
    for (const { tournamentId } of erased.slice(-EVENTS_AT_ONCE)) {
      const tournament = await findTournament(work.db, tournamentId);
      record({ work, tournament, user }, type === "staff" ? { type, email } : { type });
    }
  }
}

export const deleteAccount = (context: Context, user: User) =>
  transact(context, async (work) => {
    const { db } = work;
    const { id, email } = user;
    await lockAccount(work, id);
    await assertNothingToRun(db, id);
    await changeEventsOf(work, { userId: id, deleted: true }, async () => {
      await eraseListsOf(work, id);
      await eraseNotesOn(db, id);
    });
    await eraseAddress(work, user);
    await anonymize(db, id);
    await disconnect(db, id);
    await eraseNotificationsOf(db, id);
    await cancelJobsAbout(db, [id, email]);
    await db.deleteFrom("idempotencyKeys").where("userId", "=", id).execute();
    await db.deleteFrom("signInCodes").where("email", "=", email).execute();
    await db.deleteFrom("sessions").where("userId", "=", id).execute();
    work.recheckFollowers({ userId: id });
    work.afterCommit((context) => emptyWriteAheadLog(context.db));
  });
