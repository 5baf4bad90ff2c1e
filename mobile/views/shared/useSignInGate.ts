import { router, usePathname } from "expo-router";
import { useLayoutEffect } from "react";
import { useSession } from "../../utils/session";

let from = "/";

/** Use it once. A screen that read the path itself would be redrawn, hidden or not, at every step. */
export function useRememberWayBack() {
  const path = usePathname();
  useLayoutEffect(() => void (from = path), [path]);
}

const signIn = () => router.push({ pathname: "/sign-in", params: { from } });

/** `gated(action)` runs the action, or first asks for a sign-in or a name, and then returns here. */
export function useSignInGate() {
  const { signedIn, hasAccount, user } = useSession();
  const gated = (action: () => void) => (signedIn && user?.named ? action : signIn);
  /** The same for what a guest's pass doesn't cover. */
  const gatedByAccount = (action: () => void) => (hasAccount ? gated(action) : signIn);
  return { signedIn, signIn, gated, gatedByAccount };
}
