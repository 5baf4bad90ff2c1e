import { z } from "zod";
import { userSchema } from "../../core/contracts/accounts";
import { createStoredState } from "./storage";

export const SESSION_KEY = "session";

/** A user without a token is one whose sign-in has expired: their data waits on the device. */
export const session = createStoredState({
  key: SESSION_KEY,
  schema: z.object({ token: z.string().nullable(), user: userSchema.nullable() }),
  initial: { token: null, user: null },
});

export function useSession() {
  const { token, user } = session.use();
  return { user, signedIn: token !== null, expired: token === null && user !== null };
}

export const expireToken = (token: string) =>
  session.update((current) => (current.token === token ? { ...current, token: null } : current));
