import { isDeepStrictEqual } from "node:util";
import type { User } from "../../../core/contracts/accounts";
import type { Context } from "../../context";
import { type EventChange, record } from "../../happenings";
import { type Work, transact } from "../../work";
import { isRunBy } from "../access/people";
import { lockTournament } from "../access/records";
import { type ProfileChange, lockAccount, toUser, updateProfile } from "../accounts/users";

/** Of the events that a user runs, the latest. Nobody has the older ones open. */
const MOST_EVENTS_RUN = 200;

/**
 * For a change in how the user shows to others: takes the lock of each of their events, which
 * also outdates its shared replies.
 */
export async function changeEventsOf(work: Work, user: User, { deleted }: { deleted: boolean }) {
  const { db } = work;
  const seats = await db
    .selectFrom("registrations")
    .select("tournamentId")
    .where("userId", "=", user.id)
    .execute();
  const entered = new Set(seats.map(({ tournamentId }) => tournamentId));
  const run = await db
    .selectFrom("tournaments")
    .select("id")
    .where(isRunBy(db, user))
    .orderBy("createdAt", "desc")
    .limit(MOST_EVENTS_RUN)
    .execute();

  const changes: EventChange[] = [];
  for (const id of [...new Set([...entered, ...run.map((event) => event.id)])].sort()) {
    const change = { work, tournament: await lockTournament(work, id), user };
    record(change, { type: "profile", userId: user.id, hasEntered: entered.has(id), deleted });
    changes.push(change);
  }
  return changes;
}

export const changeProfile = (context: Context, caller: User, wanted: ProfileChange) =>
  transact(context, async (work) => {
    await lockAccount(work, caller.id);
    const before = toUser(
      await work.db
        .selectFrom("users")
        .selectAll()
        .where("id", "=", caller.id)
        .executeTakeFirstOrThrow(),
    );
    const after = await updateProfile(work.db, before, wanted);
    if (!isDeepStrictEqual(before, after))
      work.happenings.push({ type: "account", userId: after.id });
    if (after.displayName !== before.displayName || after.nationality !== before.nationality) {
      await changeEventsOf(work, after, { deleted: false });
    }
    return after;
  });
