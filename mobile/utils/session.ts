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
  const signedIn = token !== null;
  // A guest is signed in too, with a pass for one event.
  return { user, signedIn, hasAccount: signedIn && !user?.guestOf, expired: !signedIn && !!user };
}

export const expireToken = (token: string) =>
  session.update((current) => (current.token === token ? { ...current, token: null } : current));
