import { router, usePathname } from "expo-router";
import { useSession } from "../../utils/session";

/** `gated(action)` runs the action, or leads a visitor to sign-in, which returns to this screen. */
export function useSignInGate() {
  const { signedIn } = useSession();
  const from = usePathname();
  const signIn = () => router.push({ pathname: "/sign-in", params: { from } });
  const gated = (action: () => void) => (signedIn ? action : signIn);
  return { signedIn, signIn, gated };
}
