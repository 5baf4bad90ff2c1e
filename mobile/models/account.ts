import { useEffect } from "react";
import type { User } from "../../core/contracts/accounts";
import { api } from "../../core/contracts/api";
import { session } from "../utils/session";
import { useAction } from "./action";
import { useApi } from "./query";

/** A reply that arrives after a sign-out must not bring the user back. */
const storeUser = (user: User) =>
  session.update((current) => (current.user?.id === user.id ? { ...current, user } : current));

/** Keeps the stored user as the server has it. Mount it once. */
export function useFreshUser() {
  const { data, isFetchedAfterMount, isSuccess } = useApi(api.getMe);
  const fresh = isSuccess && isFetchedAfterMount ? data : undefined;
  useEffect(() => void (fresh && storeUser(fresh).catch(() => {})), [fresh]);
}

export const useUpdateProfile = () => useAction(api.updateMe, { onSuccess: storeUser });
