import { useEffect } from "react";
import type { User } from "../../core/contracts/accounts";
import { api } from "../../core/contracts/api";
import { session, useSession } from "../utils/session";
import { forgetAccount } from "../utils/unsent";
import { useAction } from "./action";
import { byId } from "./cache";
import { useApi } from "./query";

/**
 * A reply that arrives after a sign-out must not bring the user back. A full disk is no failure,
 * since the server has the user.
 */
const storeUser = (user: User) =>
  session
    .update((current) => (current.user?.id === user.id ? { ...current, user } : current))
    .catch(() => {});

/** An ended sign-in keeps its data for the owner's return, unless there is no owner any more. */
function useForgetDeletedAccount() {
  const { user, expired } = useSession();
  const { data } = useApi(api.getAccountState, byId(user?.id ?? ""), { enabled: expired });
  const isDeleted = expired && data?.deleted;
  useEffect(() => void (isDeleted && forgetAccount()), [isDeleted]);
}

/** Keeps the stored user as the server has it. Mount it once. */
export function useFreshUser() {
  useForgetDeletedAccount();
  const { data, isFetchedAfterMount, isSuccess } = useApi(api.getMe);
  const fresh = isSuccess && isFetchedAfterMount ? data : undefined;
  useEffect(() => void (fresh && storeUser(fresh)), [fresh]);
}

export const useUpdateProfile = () =>
  useAction(api.updateMe, { replaces: useSession().user ?? undefined, onSuccess: storeUser });
