import { router, useFocusEffect, useLocalSearchParams } from "expo-router";
import Server from "lucide-react-native/icons/server";
import { useCallback, useState } from "react";
import { Button, EmptyState, Notice, Screen, Text, goBack } from "../../components";
import { t } from "../../i18n";
import { useConnectToServer } from "../../models/server";
import { readAppLink } from "../../utils/appLink";
import { canChooseServer, useServerAddress } from "../../utils/serverAddress";
import { useSession } from "../../utils/session";
import { ConnectButton } from "./ConnectButton";
import { NotFoundScreen } from "./NotFoundScreen";

/** Where "Open in the app" arrives. Nothing is sent to another server before the user agrees. */
export function AppLinkScreen() {
  const { server, path } = readAppLink(useLocalSearchParams());
  const current = useServerAddress();
  const [before] = useState(current);

  useFocusEffect(
    useCallback(() => {
      if (!server || server !== current) return;
      if (current === before) return router.replace(path);
      // The screens behind this one belong to the old server.
      router.dismissTo("/");
      router.navigate(path);
    }, [server, path, current, before]),
  );

  if (!server || !canChooseServer) return <NotFoundScreen />;
  return (
    <Screen scroll title={t("appLink.title")}>
      {server !== current && <ServerQuestion server={server} current={current} />}
    </Screen>
  );
}

function ServerQuestion({ server, current }: { server: string; current: string | null }) {
  const { user } = useSession();
  const connect = useConnectToServer();
  return (
    <>
      <EmptyState
        icon={Server}
        title={t(current ? "appLink.changeQuestion" : "appLink.connectQuestion")}
        message={t("appLink.trust")}
      >
        <Text selectable variant="heading" center>
          {server}
        </Text>
      </EmptyState>
      {user && <Notice message={t("connection.server.sameServer")} />}
      {connect.error && <Notice tone="bad" message={connect.error.message} />}
      <ConnectButton address={server} connect={connect} />
      <Button variant="plain" title={t("appLink.notNow")} onPress={() => goBack()} />
    </>
  );
}
