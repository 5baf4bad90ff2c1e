import { Button, Notice } from "../../components";
import { t } from "../../i18n";
import type { useConnectToServer } from "../../models/server";
import { UnsentWarning } from "../shared/UnsentWarning";

interface Props {
  address: string;
  connect: ReturnType<typeof useConnectToServer>;
}

/** The user's own server is taken at once. Another costs the sign-in, and so asks first. */
export function ConnectButton({ address, connect }: Props) {
  const signOut = connect.needsSignOut(address);
  return (
    <>
      {signOut && <Notice tone="attention" message={t("connection.server.another")} />}
      {signOut && <UnsentWarning />}
      <Button
        title={t(signOut ? "connection.server.signOutAndConnect" : "connection.server.connect")}
        variant={signOut ? "danger" : "filled"}
        loading={connect.isPending}
        disabled={!address.trim()}
        onPress={() => connect.mutate(address, { signOut })}
      />
    </>
  );
}
