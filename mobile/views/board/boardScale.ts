import { createContext, useContext } from "react";

/** How many times larger than on a phone the board draws everything. */
export const BoardScale = createContext(1);

export const useBoardScale = () => useContext(BoardScale);

/** A 1280 × 720 screen gives 1.5, and larger ones show the same picture larger. */
export const scaleFor = (width: number, height: number) =>
  Math.max(1, Math.min(Math.max(width, height) / 853, Math.min(width, height) / 480));
