import type * as Phone from "./systemNotifications";

// In a browser, notifications show as the app's own banners alone.

export const readPermission: typeof Phone.readPermission = async () => "unsupported";
export const askPermission: typeof Phone.askPermission = async () => {};
export const showSystemNotification: typeof Phone.showSystemNotification = async () => false;
export const dismissSystemNotifications: typeof Phone.dismissSystemNotifications = async () => {};
export const useSystemNotificationTap: typeof Phone.useSystemNotificationTap = () => {};
