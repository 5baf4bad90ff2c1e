import { useQuery } from "@tanstack/react-query";
import type { User } from "../../core/contracts/accounts";
import { api } from "../../core/contracts/api";
import { call } from "../utils/api";
import { session, useSession } from "../utils/session";
import { keyOf, queryClient, useAction } from "./query";

/** A reply that arrives after a sign-out must not bring the user back. */
const storeUser = (user: User) =>
  session.update((current) => (current.user?.id === user.id ? { ...current, user } : current));

/** Keeps the stored user as the server has it. Mount it once. */
export function useFreshUser() {
  useQuery({
    queryKey: keyOf(api.getMe),
    enabled: useSession().signedIn,
    async queryFn({ signal }) {
      const user = await call(api.getMe, undefined, { signal });
      await storeUser(user);
      return user;
    },
  });
}

export const useUpdateProfile = () =>
  useAction(api.updateMe, {
    async onSuccess(user) {
      await queryClient.cancelQueries({ queryKey: keyOf(api.getMe) });
      await storeUser(user);
      // The name shows in most of what is cached.
      void queryClient.invalidateQueries();
    },
  });
