import { useTapPause } from "./useTapPause";

/** For a button that appears where another was just tapped, so that a double tap misses it. */
export const useJustShown = () => useTapPause(true).paused;
