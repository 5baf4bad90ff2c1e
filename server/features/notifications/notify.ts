import { randomUUID } from "node:crypto";
import type { NotificationType } from "../../../core/contracts/notifications";
import type { Work } from "../../work";

export interface Notice {
  userId: string;
  title: string;
  body: string;
  /** From `screenPaths`. */
  path: string;
  /** The users whom the text names. The entry goes when one of them deletes their account. */
  mentions?: (string | null)[];
}

/** Logs and pushes each notice, unless its user has switched the type off or has no account. */
export async function notify(work: Work, type: NotificationType, notices: Notice[]) {
  if (notices.length === 0) return;
  const listening = await work.db
    .selectFrom("users")
    .leftJoin("notificationPrefs as pref", (join) =>
      join.onRef("pref.userId", "=", "users.id").on("pref.type", "=", type),
    )
    .select("users.id")
    .where(
      "users.id",
      "in",
      notices.map(({ userId }) => userId),
    )
    .where("users.kind", "=", "account")
    .where((eb) => eb.or([eb("pref.enabled", "is", null), eb("pref.enabled", "=", 1)]))
    .execute();
  const listeners = new Set(listening.map(({ id }) => id));
  const wanted = notices
    .filter(({ userId }) => listeners.has(userId))
    .map((notice) => ({ ...notice, id: randomUUID() }));
  if (wanted.length === 0) return;

  const entries = wanted.map(({ mentions, ...notice }) => ({
    ...notice,
    type,
    createdAt: work.now,
  }));
  const mentions = wanted.flatMap(({ id, mentions }) =>
    [...new Set(mentions)].flatMap((userId) => (userId ? { notificationId: id, userId } : [])),
  );
  await work.db.insertInto("notifications").values(entries).execute();
  if (mentions.length > 0) {
    await work.db.insertInto("notificationMentions").values(mentions).execute();
  }
  work.afterCommit(({ push }) =>
    Promise.all(entries.map(({ userId, type, ...payload }) => push.send(userId, type, payload))),
  );
}
