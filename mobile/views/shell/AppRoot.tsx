import { useEffect } from "react";
import ErrorBoundary from "react-native-error-boundary";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { BannerProvider, Screen, ThemeProvider } from "../../components";
import { t } from "../../i18n";
import { DataProvider } from "../../models/DataProvider";
import { useFreshUser } from "../../models/account";
import { keepAppOnDevice } from "../../utils/keepAppOnDevice";
import { useServerAddress } from "../../utils/serverAddress";
import { useSession } from "../../utils/session";
import { ScoreDelivery } from "../match/ScoreDelivery";
import { CrashScreen } from "./CrashScreen";
import { Navigator } from "./Navigator";
import { ServerForm } from "./ServerForm";

function Content() {
  useFreshUser();
  if (useServerAddress() === null) {
    return (
      <Screen tab scroll title={t("connection.server.title")}>
        <ServerForm />
      </Screen>
    );
  }
  return (
    <>
      <Navigator />
      <ScoreDelivery />
    </>
  );
}

export function AppRoot() {
  const { user } = useSession();
  useEffect(keepAppOnDevice, []);
  return (
    <SafeAreaProvider>
      <ThemeProvider preference={user?.theme ?? "system"}>
        <ErrorBoundary FallbackComponent={CrashScreen}>
          <DataProvider>
            <BannerProvider>
              <Content />
            </BannerProvider>
          </DataProvider>
        </ErrorBoundary>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
