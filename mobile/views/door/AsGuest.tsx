import type { ReactNode } from "react";
import { Button, Notice } from "../../components";
import { t } from "../../i18n";
import { useSession } from "../../utils/session";
import { useSignInGate } from "../shared/useSignInGate";

/** Around a button that makes this device a guest's: whom that signs out, and the way for an account. */
export function AsGuest({ children }: { children: ReactNode }) {
  const { user, signedIn } = useSession();
  const { signIn } = useSignInGate();
  return (
    <>
      {signedIn && user && (
        <Notice tone="attention" message={t("door.arrival.replaces", { name: user.displayName })} />
      )}
      {children}
      <Button variant="plain" title={t("door.arrival.haveAccount")} onPress={signIn} />
    </>
  );
}
