import { create } from "zustand";
import { flushOutboxes } from "../utils/outbox";
import { SESSION_KEY, session } from "../utils/session";
import { clearStoredState } from "../utils/storage";
import { dismissSystemNotifications } from "../utils/systemNotifications";
import { queryClient } from "./cache";
import { refresh } from "./refresh";

/** Counts the accounts that have left this device. Screens are keyed by it, and so start afresh. */
export const useDepartures = create(() => 0);

export function forgetReplies() {
  queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
  void queryClient.resetQueries();
}

/** What one account has seen or typed is never shown to the next, however it left. */
export const followAccountChanges = () =>
  session.subscribe((current, previous) => {
    const isAnother = current.user?.id !== previous.user?.id;
    if (isAnother && previous.user) {
      useDepartures.setState((count) => count + 1, true);
      void clearStoredState({ except: SESSION_KEY });
      void dismissSystemNotifications();
    }
    if (isAnother) forgetReplies();
    else if (current.token !== previous.token) void refresh();
    if (current.token !== previous.token) void flushOutboxes();
  });
