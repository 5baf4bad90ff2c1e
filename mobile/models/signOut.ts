import { api } from "../../core/contracts/api";
import { call } from "../utils/api";
import { session } from "../utils/session";
import { clearStoredState } from "../utils/storage";
import { dismissSystemNotifications } from "../utils/systemNotifications";
import { forgetUnsent } from "../utils/unsent";
import { queryClient, useAction } from "./query";

/** What an earlier account left unsent when its sign-in ended stays, for its return. */
async function forgetAccount() {
  const { user } = session.get();
  // The cache resets itself when the stored user changes.
  await Promise.all([clearStoredState(), forgetUnsent(({ userId }) => userId === user?.id)]);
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
