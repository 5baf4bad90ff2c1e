import { createContext } from "react";

/** The room that a screen's scrolling content leaves at its sides and under its last row. */
export const ScreenMargins = createContext({ side: 0, bottom: 0 });
