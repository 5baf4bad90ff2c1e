import { createContext, useContext } from "react";
import type { TextStyle } from "react-native";

export const space = { none: 0, tiny: 4, small: 8, medium: 12, large: 16, huge: 24 } as const;
export type Space = keyof typeof space;

export const radius = { small: 4, medium: 8, large: 16, pill: 999 } as const;

export const size = { touch: 44, row: 64, floating: 56, column: 648 } as const;

export const typeScale = {
  caption: { fontSize: 12, lineHeight: 16 },
  body: { fontSize: 14, lineHeight: 20 },
  heading: { fontSize: 16, lineHeight: 22, fontWeight: "700" },
  title: { fontSize: 18, lineHeight: 24, fontWeight: "700" },
  display: { fontSize: 28, lineHeight: 36, fontWeight: "800" },
  figure: { fontSize: 20, lineHeight: 26, fontWeight: "800" },
  numeral: { fontSize: 40, lineHeight: 48, fontWeight: "800" },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typeScale;

export type Tone = "neutral" | "accent" | "good" | "attention" | "bad";

export interface Palette {
  scheme: "light" | "dark";
  colors: {
    page: string;
    surface: string;
    /** The chosen segment, which stands out from a surface. */
    raised: string;
    line: string;
    backdrop: string;
    text: string;
    quiet: string;
    /** Text on a fill of any tone's `text` colour. */
    onFill: string;
  };
  /** `mark` is for dots, strips and icons; `tint` is a ground for the tone's `text`. */
  tones: Record<Tone, { mark: string; text: string; tint: string }>;
}

export const palettes: Record<Palette["scheme"], Palette> = {
  light: {
    scheme: "light",
    colors: {
      page: "#fafafa",
      surface: "#f4f4f5",
      raised: "#ffffff",
      line: "#dedee3",
      backdrop: "#00000066",
      text: "#18181b",
      quiet: "#63636b",
      onFill: "#ffffff",
    },
    tones: {
      neutral: { mark: "#8b8b94", text: "#52525b", tint: "#e4e4e7" },
      accent: { mark: "#6b84f5", text: "#4457d6", tint: "#e4e8fd" },
      good: { mark: "#22c55e", text: "#15733a", tint: "#d9f3e2" },
      attention: { mark: "#eab308", text: "#8a5a06", tint: "#faefc9" },
      bad: { mark: "#ef4444", text: "#c21f1f", tint: "#fce3e3" },
    },
  },
  dark: {
    scheme: "dark",
    colors: {
      page: "#18181b",
      surface: "#3f3f46",
      raised: "#63636b",
      line: "#55555e",
      backdrop: "#000000b3",
      text: "#fafafa",
      quiet: "#bdbdc5",
      onFill: "#18181b",
    },
    tones: {
      neutral: { mark: "#a1a1aa", text: "#d4d4d8", tint: "#2c2c31" },
      accent: { mark: "#6b84f5", text: "#a5b4fc", tint: "#2b3260" },
      good: { mark: "#22c55e", text: "#4ade80", tint: "#173d28" },
      attention: { mark: "#eab308", text: "#facc15", tint: "#40350f" },
      bad: { mark: "#ef4444", text: "#fca5a5", tint: "#4f2327" },
    },
  },
};

export interface Theme extends Palette {
  /** Unset until the font has loaded, so that nothing waits for it. */
  roundedFont?: TextStyle;
}

export const ThemeContext = createContext<Theme>(palettes.light);

export const useTheme = () => useContext(ThemeContext);
