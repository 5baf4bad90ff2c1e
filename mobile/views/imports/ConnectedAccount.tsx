import { router } from "expo-router";
import Download from "lucide-react-native/icons/download";
import Link2 from "lucide-react-native/icons/link-2";
import Unlink from "lucide-react-native/icons/unlink";
import { useState } from "react";
import { api } from "../../../core/contracts/api";
import type { ListAccount } from "../../../core/contracts/imports";
import { Button, ConfirmSheet, Emblem, Group, ListRow } from "../../components";
import { t } from "../../i18n";
import { useAction } from "../../models/action";
import { listPaths } from "../armies/listPaths";

export function ConnectedAccount({ account }: { account: ListAccount }) {
  const disconnect = useAction(api.disconnectListAccount);
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Group>
        <ListRow
          leading={<Emblem icon={Link2} tone="good" size={40} />}
          title={account.accountName}
          subtitle={t("imports.connected")}
          actions={
            <Button
              compact
              variant="plain"
              title={t("imports.disconnect")}
              onPress={() => setAsking(true)}
            />
          }
        />
        <ListRow
          chevron
          leading={<Emblem icon={Download} size={40} />}
          title={t("imports.title")}
          onPress={() => router.push(listPaths.import)}
        />
      </Group>
      <ConfirmSheet
        visible={asking}
        onClose={() => setAsking(false)}
        icon={Unlink}
        title={t("imports.disconnectTitle")}
        message={t("imports.disconnectMessage")}
        confirmTitle={t("imports.disconnectConfirm")}
        loading={disconnect.isPending}
        error={disconnect.error?.message}
        onConfirm={() => disconnect.mutate({})}
      />
    </>
  );
}
