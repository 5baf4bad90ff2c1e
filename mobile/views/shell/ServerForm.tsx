import { useState } from "react";
import { Text, TextField } from "../../components";
import { t } from "../../i18n";
import { useConnectToServer } from "../../models/server";
import { ConnectButton } from "./ConnectButton";

export function ServerForm({ onConnected }: { onConnected?: () => void }) {
  const [address, setAddress] = useState("");
  const connect = useConnectToServer(onConnected);
  return (
    <>
      <Text>{t("connection.server.intro")}</Text>
      <TextField
        label={t("connection.server.label")}
        hint={t("connection.server.hint")}
        error={connect.error?.message}
        value={address}
        onChange={setAddress}
        onSubmitEditing={() => connect.mutate(address)}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <ConnectButton address={address} connect={connect} />
    </>
  );
}
