import * as Notifications from "expo-notifications";
import { useEffect } from "react";
import type { NotificationPayload } from "../../core/contracts/notifications";
import { t } from "../i18n";

// Local notifications only: the app raises them itself, and no push service is involved.

const CHANNEL = "tournaments";

export type NotificationPermission =
  "granted" | "askable" | "denied" | "blockedByBrowser" | "unsupported";

export async function readPermission(): Promise<NotificationPermission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return "granted";
  return canAskAgain ? "askable" : "denied";
}

const createAndroidChannel = () =>
  Notifications.setNotificationChannelAsync(CHANNEL, {
    name: t("notifications.channel"),
    importance: Notifications.AndroidImportance.HIGH,
  });

export async function askPermission() {
  // Android shows its question only once a channel exists.
  await createAndroidChannel();
  await Notifications.requestPermissionsAsync();
}

/** Says whether the system took it. */
export async function showSystemNotification({ id, title, body, path }: NotificationPayload) {
  if ((await readPermission()) !== "granted") return false;
  await createAndroidChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { path }, sound: true },
    trigger: { channelId: CHANNEL },
  });
  return true;
}

export const dismissSystemNotifications = () => Notifications.dismissAllNotificationsAsync();

/** Hears a tap on a system notification, also one that launched the app. */
export function useSystemNotificationTap(open: (path: unknown) => void) {
  const tap = Notifications.useLastNotificationResponse();
  useEffect(() => {
    if (!tap) return;
    Notifications.clearLastNotificationResponse();
    open(tap.notification.request.content.data?.path);
  }, [tap, open]);
}
