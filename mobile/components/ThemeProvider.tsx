import { type ReactNode, useMemo } from "react";
import { useColorScheme } from "react-native";
import { type Theme, ThemeContext, palettes } from "./theme";
import { useRoundedFont } from "./useRoundedFont";

export type ThemePreference = "system" | "light" | "dark";

interface Props {
  preference?: ThemePreference;
  children: ReactNode;
}

export function ThemeProvider({ preference = "system", children }: Props) {
  const system = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = preference === "system" ? system : preference;
  const roundedFont = useRoundedFont();
  const theme = useMemo<Theme>(() => ({ ...palettes[scheme], roundedFont }), [scheme, roundedFont]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
