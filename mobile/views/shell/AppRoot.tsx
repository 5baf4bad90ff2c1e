import ErrorBoundary from "react-native-error-boundary";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { BannerProvider, ThemeProvider } from "../../components";
import { CrashScreen } from "./CrashScreen";
import { Navigator } from "./Navigator";

export function AppRoot() {
  return (
    <SafeAreaProvider>
      <ThemeProvider preference="system">
        <ErrorBoundary FallbackComponent={CrashScreen}>
          <BannerProvider>
            <Navigator />
          </BannerProvider>
        </ErrorBoundary>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
