import { useEffect } from "react";
import ErrorBoundary from "react-native-error-boundary";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { BannerProvider, Screen, ThemeProvider } from "../../components";
import { t } from "../../i18n";
import { DataProvider } from "../../models/DataProvider";
import { useFreshUser } from "../../models/account";
import { useThemePreference } from "../../models/theme";
import { keepAppOnDevice } from "../../utils/keepAppOnDevice";
import { useServerAddress } from "../../utils/serverAddress";
import { ScoreDelivery } from "../match/ScoreDelivery";
import { NotificationDelivery } from "../notifications/NotificationDelivery";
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
      <NotificationDelivery />
    </>
  );
}

export function AppRoot() {
  const theme = useThemePreference();
  useEffect(keepAppOnDevice, []);
  return (
    <SafeAreaProvider>
      <ThemeProvider preference={theme}>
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
