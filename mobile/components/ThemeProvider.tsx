import { useFonts } from "expo-font";
import { type ReactNode, useMemo } from "react";
import { useColorScheme } from "react-native";
import { type Theme, ThemeContext, palettes } from "./theme";

export type ThemePreference = "system" | "light" | "dark";

const fonts = { Rounded: require("../assets/fonts/MPLUSRounded1c-ExtraBold.ttf") };

// The file is already extra bold: asking for more weight makes Android fall back to its own font.
const roundedFont = { fontFamily: "Rounded", fontWeight: "400" } as const;

interface Props {
  preference?: ThemePreference;
  children: ReactNode;
}

export function ThemeProvider({ preference = "system", children }: Props) {
  const system = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = preference === "system" ? system : preference;
  const [loaded] = useFonts(fonts);
  const theme = useMemo<Theme>(
    () => ({ ...palettes[scheme], roundedFont: loaded ? roundedFont : undefined }),
    [scheme, loaded],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
