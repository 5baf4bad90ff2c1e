import { DefaultTheme, Stack, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactNode, useEffect } from "react";
import { Screen, useTheme } from "../../components";
import { t } from "../../i18n";
import { useServerAddress } from "../../utils/serverAddress";
import { FreshForEachAccount } from "./FreshForEachAccount";
import { ServerForm } from "./ServerForm";

function ScreenFrame({ route, children }: { route: { name: string }; children: ReactNode }) {
  const hasServer = useServerAddress() !== null;
  // The link that names a server needs none, and has to outlast the sign-out that it may cause.
  if (route.name === "open") return children;
  // The tabs' bar stays through a change of account, and renews its own screens.
  if (hasServer && route.name === "(tabs)") return children;
  if (hasServer) return <FreshForEachAccount>{children}</FreshForEachAccount>;
  return (
    <Screen tab scroll title={t("connection.server.title")}>
      <ServerForm />
    </Screen>
  );
}

/** The stack of screens, with the system's bars and the ground behind it in the theme's colours. */
export function Navigator() {
  const { scheme, colors } = useTheme();
  const dark = scheme === "dark";
  useEffect(() => void setBackgroundColorAsync(colors.page), [colors.page]);
  return (
    <ThemeProvider
      value={{ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: colors.page } }}
    >
      <StatusBar style={dark ? "light" : "dark"} />
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={(screen) => <ScreenFrame {...screen} />}
      />
    </ThemeProvider>
  );
}
