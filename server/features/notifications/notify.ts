import { randomUUID } from "node:crypto";
import type { NotificationType } from "../../../core/contracts/notifications";
import type { Row } from "../../db/database";
import { prepared } from "../../db/prepared";
import type { Work } from "../../work";
import { loadListeners } from "./prefs";

export interface Notice {
  userId: string;
  title: string;
  body: string;
  /** From `screenPaths`. */
  path: string;
  /** The users whom the text names. The entry goes when one of them deletes their account. */
  mentions?: (string | null)[];
}

const insertEntries = prepared((db, rows: Row<"notifications">[]) =>
  db.insertInto("notifications").values(rows),
);
const insertMentions = prepared((db, rows: Row<"notificationMentions">[]) =>
  db.insertInto("notificationMentions").values(rows),
);

/** Ids that grow with time lie together in an index, so a hall's notices rewrite few of its pages. */
const newId = ({ now }: Work) => `${Date.parse(now).toString(36)}-${randomUUID()}`;

/** Logs and pushes each notice, unless its user has switched the type off or doesn't use the app. */
export async function notify(work: Work, type: NotificationType, notices: Notice[]) {
  const listeners = await loadListeners(
    work.db,
    type,
    notices.map(({ userId }) => userId),
  );
  const wanted = notices
    .filter(({ userId }) => listeners.has(userId))
    .map((notice) => ({ id: newId(work), ...notice }));
  if (wanted.length === 0) return;

  const entries = wanted.map(({ mentions, ...notice }) => ({
    type,
    createdAt: work.now,
    ...notice,
  }));
  const mentions = wanted.flatMap(({ id, mentions }) =>
    [...new Set(mentions)].flatMap((userId) => (userId ? { notificationId: id, userId } : [])),
  );
  await insertEntries(work.db, entries);
  if (mentions.length > 0) await insertMentions(work.db, mentions);
  work.afterCommit(({ push }) =>
    Promise.all(entries.map(({ userId, type, ...payload }) => push.send(userId, type, payload))),
  );
}
