import { api } from "../../core/contracts/api";
import { call } from "../utils/api";
import { countUnsent } from "../utils/outbox";
import { session } from "../utils/session";
import { clearStoredState } from "../utils/storage";
import { dismissSystemNotifications } from "../utils/systemNotifications";
import { useDrafts } from "./listDrafts";
import { queryClient, useAction } from "./query";

/** How many scores, list changes and drafts exist on this device alone. */
export const useUnsentCount = () => useDrafts().length + countUnsent();

async function forgetAccount() {
  // The cache resets itself when the stored user changes.
  await clearStoredState();
  queryClient.removeQueries({ type: "inactive" });
  queryClient.getMutationCache().clear();
  await dismissSystemNotifications();
}

/** Doesn't wait for the server. Offline, the token can't be ended, but nobody holds it any more. */
export async function signOut() {
  if (session.get().token) call(api.signOut).catch(() => {});
  await forgetAccount();
}

export const useDeleteAccount = (onDeleted: () => void) =>
  useAction(api.deleteMe, { onSuccess: () => forgetAccount().then(onDeleted) });
