import { sql } from "kysely";
import { isDeepStrictEqual } from "node:util";
import type { User } from "../../../core/contracts/accounts";
import type { Was } from "../../../core/contracts/fields";
import { afterAccountDeletion } from "../../../core/registrations/transitions";
import type { Context } from "../../context";
import { record } from "../../happenings";
import { assertSeen } from "../../http/unseenChanges";
import { transact } from "../../work";
import { isRunBy } from "../access/people";
import { defineSweep } from "../access/sweep";
import { type ProfileChange, findUser, lockAccount, updateProfile } from "../accounts/users";
import { findRegistrationOf } from "../registrations/queries";
import { moveSeat } from "../registrations/save";

/** For a change in how a user shows to others, which also outdates each event's shared replies. */
export const changeEventsOf = defineSweep<{ userId: string; deleted: boolean }>({
  name: "profileChanged",
  async eventsOf(db, { userId }) {
    const entered = db
      .selectFrom("registrations")
      .select("tournamentId")
      .where("userId", "=", userId);
    const user = await findUser(db, userId);
    const events = await db
      .selectFrom("tournaments")
      .select("id")
      .where((eb) => eb.or([isRunBy(db, user), eb("id", "in", entered)]))
      .orderBy(sql`case state when 'running' then 0 when 'published' then 1 else 2 end`)
      .orderBy("startAt", "desc")
      .execute();
    return events.map(({ id }) => id);
  },
  async visit(work, tournament, { userId, deleted }) {
    const change = { work, tournament, user: await findUser(work.db, userId) };
    const seat = await findRegistrationOf(work.db, tournament.id, userId);
    record(change, { type: "profile", userId, hasEntered: !!seat, deleted });
    if (seat && deleted) await moveSeat(change, seat, afterAccountDeletion);
  },
});

export const changeProfile = (
  context: Context,
  caller: User,
  { was, ...wanted }: ProfileChange & { was?: Was },
) =>
  transact(context, async (work) => {
    await lockAccount(work, caller.id);
    const before = await findUser(work.db, caller.id);
    assertSeen(was, before, wanted);
    const after = await updateProfile(work.db, before, wanted);
    if (!isDeepStrictEqual(before, after))
      work.happenings.push({ type: "account", userId: after.id });
    if (after.displayName !== before.displayName || after.nationality !== before.nationality) {
      await changeEventsOf(work, { userId: after.id, deleted: false });
    }
    return after;
  });
