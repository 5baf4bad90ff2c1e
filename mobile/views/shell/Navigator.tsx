import { DefaultTheme, Stack, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactNode, useEffect } from "react";
import { Screen, useTheme } from "../../components";
import { t } from "../../i18n";
import { useServerAddress } from "../../utils/serverAddress";
import { ServerForm } from "./ServerForm";

/** Until the app has a server, every screen asks for one, but for the link that names one. */
function NeedsServer({ route, children }: { route: { name: string }; children: ReactNode }) {
  if (useServerAddress() !== null || route.name === "open") return children;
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
        screenLayout={(screen) => <NeedsServer {...screen} />}
      />
    </ThemeProvider>
  );
}
