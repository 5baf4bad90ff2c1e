import { router } from "expo-router";
import Server from "lucide-react-native/icons/server";
import { useState } from "react";
import { Emblem, Group, ListRow, Notice, Section, Sheet } from "../../components";
import { t } from "../../i18n";
import { useServerAddress } from "../../utils/serverAddress";
import { useSession } from "../../utils/session";
import { ServerForm } from "../shell/ServerForm";

export function ServerSection() {
  const address = useServerAddress();
  const { user } = useSession();
  const [changing, setChanging] = useState(false);

  function connected() {
    setChanging(false);
    router.dismissTo("/");
  }

  return (
    <Section title={t("connection.server.title")}>
      <Group>
        <ListRow
          chevron
          leading={<Emblem icon={Server} tone="neutral" size={40} />}
          title={t("account.settings.changeServer")}
          subtitle={address}
          onPress={() => setChanging(true)}
        />
      </Group>
      <Sheet
        visible={changing}
        onClose={() => setChanging(false)}
        title={t("account.settings.changeServer")}
      >
        {user && <Notice message={t("connection.server.sameServer")} />}
        <ServerForm onConnected={connected} />
      </Sheet>
    </Section>
  );
}
