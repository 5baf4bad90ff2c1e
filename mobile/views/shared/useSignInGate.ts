import { router, usePathname } from "expo-router";
import { useSession } from "../../utils/session";

/** `gated(action)` runs the action, or first asks for a sign-in or a name, and then returns here. */
export function useSignInGate() {
  const { signedIn, hasAccount, user } = useSession();
  const from = usePathname();
  const signIn = () => router.push({ pathname: "/sign-in", params: { from } });
  const gated = (action: () => void) => (signedIn && user?.named ? action : signIn);
  /** The same for what a guest's pass doesn't cover. */
  const gatedByAccount = (action: () => void) => (hasAccount ? gated(action) : signIn);
  return { signedIn, signIn, gated, gatedByAccount };
}
