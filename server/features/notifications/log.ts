import { type Context, instantAfter } from "../../context";
import type { Db } from "../../db/database";
import { ROWS_PER_STEP, rest, stretchesOf } from "../../db/inSteps";
import { readCursor, toPage } from "../../db/paging";
import { DAY_MS } from "../../time";

export const logLimits = { entriesPerUser: 300, ageMs: 90 * DAY_MS };

export async function pageOfNotifications(
  db: Db,
  userId: string,
  { cursor, limit }: { cursor?: string; limit: number },
) {
  const after = readCursor(cursor);
  let query = db.selectFrom("notifications").selectAll().where("userId", "=", userId);
  if (after) {
    query = query.where((eb) =>
      eb(eb.refTuple("createdAt", "id"), "<", eb.tuple(after.key, after.id)),
    );
  }
  const rows = await query
    .orderBy("createdAt", "desc")
    .orderBy("id", "desc")
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, ({ createdAt }) => createdAt);
}

export async function trimNotifications({ db, clock }: Context, signal?: AbortSignal) {
  const oldest = instantAfter(clock.now().toISOString(), -logLimits.ageMs);
  const entries = db.selectFrom("notifications").select("id");

  async function deleteAll(doomed: typeof entries) {
    const step = db.deleteFrom("notifications").where("id", "in", doomed.limit(ROWS_PER_STEP));
    while ((await step.executeTakeFirstOrThrow()).numDeletedRows > 0) await rest(signal);
  }

  for await (const stretch of stretchesOf(db, "notifications", "userId", signal)) {
    await deleteAll(entries.where(stretch).where("createdAt", "<", oldest));
    const overfull = await db
      .selectFrom("notifications")
      .select("userId")
      .where(stretch)
      .groupBy("userId")
      .having((eb) => eb.fn.countAll(), ">", logLimits.entriesPerUser)
      .execute();
    for (const { userId } of overfull) {
      const own = entries.where("userId", "=", userId);
      await deleteAll(own.orderBy("createdAt", "desc").offset(logLimits.entriesPerUser));
    }
  }
}

/** For account deletion: the user's own entries and switches, and others' entries that name them. */
export async function eraseNotificationsOf(db: Db, userId: string) {
  const naming = db
    .selectFrom("notificationMentions")
    .select("notificationId")
    .where("userId", "=", userId);
  await db.deleteFrom("notifications").where("id", "in", naming).execute();
  await db.deleteFrom("notifications").where("userId", "=", userId).execute();
  await db.deleteFrom("notificationPrefs").where("userId", "=", userId).execute();
}

/** Takes out these users' entries that lead to screens which are gone. Returns whose they were. */
export async function retractNotifications(db: Db, userIds: string[], paths: string[]) {
  const removed = await db
    .deleteFrom("notifications")
    .where("userId", "in", userIds)
    .where("path", "in", paths)
    .returning("userId")
    .execute();
  return [...new Set(removed.map(({ userId }) => userId))];
}
