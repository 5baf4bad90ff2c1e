import type { TextStyle } from "react-native";

/** The first screen doesn't wait for this: the browser swaps the font in, with no new render. */
export function fetchRoundedFont() {
  const file: string = require("../assets/fonts/MPLUSRounded1c-ExtraBold.ttf");
  const face = new FontFace("Rounded", `url(${file})`, { weight: "800", display: "swap" });
  document.fonts.add(face);
  face.load().catch(() => {});
}

const style = { fontFamily: "Rounded, System", fontWeight: "800" } as const;

export const useRoundedFont = (): TextStyle | undefined => style;
