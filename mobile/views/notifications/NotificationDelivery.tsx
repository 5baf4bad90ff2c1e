import { usePathname } from "expo-router";
import { useEffect, useRef } from "react";
import { AppState } from "react-native";
import type { Notification } from "../../../core/contracts/notifications";
import { screenPaths } from "../../../core/screenPaths";
import { type Announcement, useAnnounce } from "../../components";
import { hasJustSentEdit } from "../../models/listOutbox";
import { useLiveMessage } from "../../models/live";
import { offerNotificationsOnce, useDeviceRegistration } from "../../models/notificationDevice";
import { onForegroundChange } from "../../utils/network";
import { session } from "../../utils/session";
import { showSystemNotification, useSystemNotificationTap } from "../../utils/systemNotifications";
import { openSubject } from "./openSubject";

const asBanner = ({ title, body, path }: Notification): Announcement => ({
  message: `${title}\n${body}`,
  onPress: () => openSubject(path),
});

const SCREENS_WITH_LIST_ALERTS = /^\/(lists(\/.*)?|events\/[^/]+)?$/;

/** The alert says it better, and a banner would cover it or push out the Undo of the edit. */
const repeatsListAlert = ({ type, path }: Notification, pathname: string) =>
  type === "listChangedAfterSubmit" &&
  path === screenPaths.lists &&
  (hasJustSentEdit() || SCREENS_WITH_LIST_ALERTS.test(pathname));

/**
 * Shows each notification as a banner, or in the background through the system. Where the system
 * won't show it, the latest one waits for the user's return. Mount it once.
 */
export function NotificationDelivery() {
  const announce = useAnnounce();
  const pathname = usePathname();
  const waiting = useRef<Notification>(undefined);
  useDeviceRegistration();
  useSystemNotificationTap(openSubject);

  useLiveMessage("registrationChanged", ({ registration }) => {
    if (registration.userId === session.get().user?.id) void offerNotificationsOnce();
  });

  useLiveMessage("notification", ({ notification }) => {
    if (AppState.currentState === "background") {
      void showSystemNotification(notification)
        .catch(() => false)
        .then((shown) => {
          if (!shown) waiting.current = notification;
        });
    } else if (notification.path !== pathname && !repeatsListAlert(notification, pathname)) {
      // The subject's own screen shows the news by itself.
      announce(asBanner(notification));
    }
  });

  useEffect(
    () =>
      onForegroundChange((inForeground) => {
        if (!inForeground || !waiting.current) return;
        announce(asBanner(waiting.current));
        waiting.current = undefined;
      }),
    [announce],
  );

  return null;
}
