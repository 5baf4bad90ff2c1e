import { useEffect, useState } from "react";

const BLINK_MS = 700;

/** True once the condition has held for a moment, so that what leaves at once never shows as waiting. */
export function useLasting(condition: boolean) {
  const [hasLasted, setHasLasted] = useState(false);
  useEffect(() => {
    if (!condition) return;
    const timer = setTimeout(() => setHasLasted(true), BLINK_MS);
    return () => {
      clearTimeout(timer);
      setHasLasted(false);
    };
  }, [condition]);
  return condition && hasLasted;
}
