import { useEffect, useState } from "react";

const PAUSE_MS = 250;

/** The value as it was when it last stopped changing, so that typing doesn't ask at every letter. */
export function useSettled<Value>(value: Value) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
}
