import type { User } from "../../../core/contracts/accounts";
import { Refusal } from "../../../core/contracts/errors";
import type { Context } from "../../context";
import type { Db } from "../../db/database";
import { transact } from "../../work";
import { disconnect } from "../imports/connection";
import { eraseListsOf } from "../lists/remove";
import { eraseNotificationsOf } from "../notifications/log";
import { releaseSeatsOf } from "../registrations/withdraw";
import { touchTournamentsOf } from "./profile";
import { lockAccount } from "./users";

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
      displayName: "Deleted player",
      nationality: null,
      theme: "system",
    })
    .where("id", "=", userId)
    .execute();

export const deleteAccount = (context: Context, { id, email }: User) =>
  transact(context, async (work) => {
    const { db } = work;
    await lockAccount(work, id);
    await assertNothingToRun(db, id);
    await touchTournamentsOf(work, id);
    await eraseListsOf(work, id);
    await releaseSeatsOf(work, id);
    await anonymize(db, id);
    await disconnect(db, id);
    await eraseNotificationsOf(db, id);
    await db.deleteFrom("signInCodes").where("email", "=", email).execute();
    await db.deleteFrom("sessions").where("userId", "=", id).execute();
    work.recheckFollowers({ userId: id });
  });
