import { api } from "../../core/contracts/api";
import { call } from "../utils/api";
import { session } from "../utils/session";
import { forgetAccount } from "../utils/unsent";
import { useAction } from "./action";

/** Doesn't wait for the server. Offline, the token can't be ended, but nobody holds it any more. */
export async function signOut() {
  if (session.get().token) call(api.signOut).catch(() => {});
  await forgetAccount();
}

export const useDeleteAccount = (onDeleted: () => void) =>
  useAction(api.deleteMe, { onSuccess: () => forgetAccount().then(onDeleted) });
