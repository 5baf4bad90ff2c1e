import { DefaultTheme, Stack, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect } from "react";
import { useTheme } from "../../components";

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
      <Stack screenOptions={{ headerShown: false }} />
    </ThemeProvider>
  );
}
