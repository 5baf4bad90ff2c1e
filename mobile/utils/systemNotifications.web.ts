import { useEffect } from "react";
import type * as Phone from "./systemNotifications";

// A page never asks. It shows its own banners, and uses the system's only if the site is allowed to.

const permission = () => ("Notification" in window ? Notification.permission : "default");

let openTapped: ((path: unknown) => void) | undefined;

export const readPermission: typeof Phone.readPermission = async () =>
  (({ granted: "granted", denied: "blockedByBrowser", default: "unsupported" }) as const)[
    permission()
  ];

export const showSystemNotification: typeof Phone.showSystemNotification = async (payload) => {
  if (permission() !== "granted") return false;
  const shown = new Notification(payload.title, { body: payload.body, tag: payload.id });
  shown.onclick = () => {
    window.focus();
    openTapped?.(payload.path);
  };
  return true;
};

export const useSystemNotificationTap: typeof Phone.useSystemNotificationTap = (open) =>
  useEffect(() => void (openTapped = open), [open]);

export const askPermission: typeof Phone.askPermission = async () => {};
export const dismissSystemNotifications: typeof Phone.dismissSystemNotifications = async () => {};
