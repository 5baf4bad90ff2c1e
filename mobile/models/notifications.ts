import { api } from "../../core/contracts/api";
import type { NotificationPref } from "../../core/contracts/notifications";
import { session } from "../utils/session";
import { offerNotificationsOnce } from "./notificationDevice";
import {
  type LiveHandlers,
  invalidateSoon,
  keyOf,
  queryClient,
  updateCached,
  useAction,
  useApi,
  usePagedApi,
} from "./query";

export const useNotificationLog = () => usePagedApi(api.listNotifications, { query: {} });

export const useNotificationPrefs = () => useApi(api.listNotificationPrefs);

function showPref(pref: NotificationPref) {
  // A fetch in flight predates the change.
  void queryClient.cancelQueries({ queryKey: keyOf(api.listNotificationPrefs) }, { revert: false });
  updateCached(api.listNotificationPrefs, {}, ({ items }) => ({
    items: items.map((item) => (item.type === pref.type ? pref : item)),
  }));
}

/** The switch moves at once, and moves back if the server doesn't take the change. */
export function useSetNotificationPref(onFailed: (error: Error) => void) {
  const { mutate } = useAction(api.setNotificationPref, {
    // One after another, so that the last tap is the one that stands.
    scope: { id: "notificationPrefs" },
    onMutate: ({ params, body }) => showPref({ ...params, ...body }),
    onError(error, { params, body }) {
      showPref({ ...params, enabled: !body.enabled });
      onFailed(error);
    },
  });
  return ({ type, enabled }: NotificationPref) => mutate({ params: { type }, body: { enabled } });
}

export const notificationHandlers: LiveHandlers = {
  notification: () => invalidateSoon(api.listNotifications),
  // Entering an event is when notifications start to matter.
  registrationChanged({ registration }) {
    if (registration.userId === session.get().user?.id) void offerNotificationsOnce();
  },
};
