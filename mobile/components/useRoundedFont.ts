import { useFonts } from "expo-font";
import type { TextStyle } from "react-native";

const fonts = { Rounded: require("../assets/fonts/MPLUSRounded1c-ExtraBold.ttf") };

// The file is already extra bold: asking for more weight makes Android fall back to its own font.
const style = { fontFamily: "Rounded", fontWeight: "400" } as const;

/** Undefined until the font has loaded. */
export function useRoundedFont(): TextStyle | undefined {
  const [loaded] = useFonts(fonts);
  return loaded ? style : undefined;
}
