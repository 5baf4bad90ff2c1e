import {
  type NotificationPref,
  notificationTypeSchema,
} from "../../../core/contracts/notifications";
import type { Db } from "../../db/database";

/** Every type is on until its user switches it off. */
export async function loadPrefs(db: Db, userId: string): Promise<NotificationPref[]> {
  const switchedOff = await db
    .selectFrom("notificationPrefs")
    .select("type")
    .where("userId", "=", userId)
    .where("enabled", "=", 0)
    .execute();
  return notificationTypeSchema.options.map((type) => ({
    type,
    enabled: !switchedOff.some((pref) => pref.type === type),
  }));
}

export async function setPref(db: Db, userId: string, pref: NotificationPref) {
  const enabled = pref.enabled ? 1 : 0;
  await db
    .insertInto("notificationPrefs")
    .values({ userId, type: pref.type, enabled })
    .onConflict((conflict) => conflict.columns(["userId", "type"]).doUpdateSet({ enabled }))
    .execute();
  return pref;
}
