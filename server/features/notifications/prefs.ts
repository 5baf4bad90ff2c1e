import {
  type NotificationPref,
  type NotificationSwitch,
  notificationSwitchSchema,
} from "../../../core/contracts/notifications";
import type { Db } from "../../db/database";
import { prepared } from "../../db/prepared";
import { flag } from "../../db/tables/columns";
import type { Work } from "../../work";
import { usesTheApp } from "../accounts/users";

/** Mailing a player their table is off until they ask for it. Everything else starts on. */
const startsOn = (type: NotificationSwitch) => type !== "tableByMail";

export async function loadPrefs(db: Db, userId: string): Promise<NotificationPref[]> {
  const rows = await db
    .selectFrom("notificationPrefs")
    .selectAll()
    .where("userId", "=", userId)
    .execute();
  const chosen = new Map(rows.map(({ type, enabled }) => [type, enabled === 1]));
  return notificationSwitchSchema.options.map((type) => ({
    type,
    enabled: chosen.get(type) ?? startsOn(type),
  }));
}

export async function setPref(work: Work, userId: string, pref: NotificationPref) {
  const enabled = flag(pref.enabled);
  await work.db
    .insertInto("notificationPrefs")
    .values({ userId, type: pref.type, enabled })
    .onConflict((conflict) => conflict.columns(["userId", "type"]).doUpdateSet({ enabled }))
    .execute();
  work.happenings.push({ type: "account", userId });
  return pref;
}

const selectSwitches = prepared((db, type: NotificationSwitch, userIds: string[]) =>
  db
    .selectFrom("users")
    .leftJoin("notificationPrefs as pref", (join) =>
      join.onRef("pref.userId", "=", "users.id").on("pref.type", "=", type),
    )
    .select(["users.id", "email", "enabled"])
    .where("users.id", "in", userIds)
    .where(usesTheApp),
);

/** Those among these users who have the switch on, each with their address. A guest has none. */
export async function loadListeners(db: Db, type: NotificationSwitch, userIds: string[]) {
  if (userIds.length === 0) return new Map<string, string | null>();
  const rows = await selectSwitches(db, type, userIds);
  return new Map(
    rows.flatMap(({ id, email, enabled }) =>
      (enabled ?? startsOn(type)) ? [[id, email] as const] : [],
    ),
  );
}
