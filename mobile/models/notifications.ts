import { useRef, useState } from "react";
import { api } from "../../core/contracts/api";
import type { NotificationPref } from "../../core/contracts/notifications";
import { useApi, usePagedApi } from "./query";
import { write } from "./write";

export const useNotificationLog = () => usePagedApi(api.listNotifications, { query: {} });

/** A switch moves at once, and moves back if the server doesn't take the change. */
export function useNotificationPrefs(onFailed: (error: Error) => void) {
  const { data, error, refetch } = useApi(api.listNotificationPrefs);
  const [unsaved, setUnsaved] = useState<NotificationPref[]>([]);
  // One after another, so that the last tap is the one that stands.
  const queue = useRef<Promise<unknown>>(Promise.resolve());

  function setPref(pref: NotificationPref) {
    const request = { params: { type: pref.type }, body: { enabled: pref.enabled } };
    setUnsaved((all) => [pref, ...all]);
    queue.current = queue.current
      .then(() => write(api.setNotificationPref, request))
      .then(({ shown }) => shown, onFailed)
      .finally(() => setUnsaved((all) => all.filter((each) => each !== pref)));
  }

  const items = data?.items.map((item) => unsaved.find(({ type }) => type === item.type) ?? item);
  return { prefs: { data: items && { items }, error, refetch }, setPref };
}
