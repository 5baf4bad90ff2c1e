import { useState } from "react";
import { Button, Text, TextField } from "../../components";
import { t } from "../../i18n";
import { useConnectToServer } from "../../models/server";

export function ServerForm({ onConnected }: { onConnected?: () => void }) {
  const [address, setAddress] = useState("");
  const connect = useConnectToServer();
  const submit = () => connect.mutate(address, { onSuccess: onConnected });
  return (
    <>
      <Text>{t("connection.server.intro")}</Text>
      <TextField
        label={t("connection.server.label")}
        hint={t("connection.server.hint")}
        error={connect.error?.message}
        value={address}
        onChange={setAddress}
        onSubmitEditing={submit}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button
        title={t("connection.server.connect")}
        loading={connect.isPending}
        disabled={!address.trim()}
        onPress={submit}
      />
    </>
  );
}
