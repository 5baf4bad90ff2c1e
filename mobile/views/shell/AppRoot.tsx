import ErrorBoundary from "react-native-error-boundary";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { BannerProvider, RootView, ThemeProvider } from "../../components";
import { DataProvider } from "../../models/DataProvider";
import { useFreshUser } from "../../models/account";
import { useThemePreference } from "../../models/theme";
import { useServerAddress } from "../../utils/serverAddress";
import { DemoBar } from "../demo/DemoBar";
import { RefusedCall } from "../desk/RefusedCall";
import { ScoreDelivery } from "../match/ScoreDelivery";
import { StuckScores } from "../match/StuckScores";
import { NotificationDelivery } from "../notifications/NotificationDelivery";
import { LostCells } from "../scorecard/LostCells";
import { UnseenFailures } from "../shared/UnseenFailures";
import { useRememberWayBack } from "../shared/useSignInGate";
import { SubmissionDelivery } from "../submissions/SubmissionDelivery";
import { AppOffer } from "./AppOffer";
import { CrashScreen } from "./CrashScreen";
import { Navigator } from "./Navigator";

/** These change often, so they stand beside the screens and not above them. */
function Upkeep() {
  useFreshUser();
  useRememberWayBack();
  return null;
}

function Content() {
  const hasServer = useServerAddress() !== null;
  return (
    <>
      <Upkeep />
      <AppOffer />
      <DemoBar>
        <Navigator />
      </DemoBar>
      {hasServer && (
        <>
          <ScoreDelivery />
          <SubmissionDelivery />
          <LostCells />
          <RefusedCall />
          <StuckScores />
          <UnseenFailures />
          <NotificationDelivery />
        </>
      )}
    </>
  );
}

export function AppRoot() {
  const theme = useThemePreference();
  return (
    <SafeAreaProvider>
      <ThemeProvider preference={theme}>
        <ErrorBoundary FallbackComponent={CrashScreen}>
          <RootView>
            <DataProvider>
              <BannerProvider>
                <Content />
              </BannerProvider>
            </DataProvider>
          </RootView>
        </ErrorBoundary>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
