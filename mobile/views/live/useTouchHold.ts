import { useEffect, useRef, useState } from "react";

/** Long enough for a flick to come to rest, and for the tap that follows it. */
export const SETTLE_MS = 1500;
/** The end of a touch is never reported if what was touched has gone. */
const LONGEST_TOUCH_MS = 20_000;

/** Holds what `capture` gives at the start of a touch, until a moment after the finger has lifted. */
export function useTouchHold<Value>(capture: (held: Value | undefined) => Value | undefined) {
  const [held, setHeld] = useState<Value>();
  const release = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(release.current), []);

  function releaseAfter(delayMs: number) {
    clearTimeout(release.current);
    release.current = setTimeout(() => setHeld(undefined), delayMs);
  }
  function hold() {
    releaseAfter(LONGEST_TOUCH_MS);
    setHeld(capture(held));
  }
  const letGo = () => releaseAfter(SETTLE_MS);

  return { held, touchHandlers: { onTouchStart: hold, onTouchEnd: letGo, onTouchCancel: letGo } };
}
