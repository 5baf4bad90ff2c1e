import { useEffect, useState } from "react";

const DOUBLE_TAP_MS = 600;

/** Holds buttons for a moment, so that a double tap misses one that has slid under the finger. */
export function useTapPause(atFirst = false) {
  const [paused, setPaused] = useState(atFirst);
  useEffect(() => {
    if (!paused) return;
    const timer = setTimeout(() => setPaused(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [paused]);
  return { paused, pause: () => setPaused(true) };
}
