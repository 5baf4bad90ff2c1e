import { useEffect, useState } from "react";

const GLANCE_MS = 800;

/** False for a moment after `shown` changes: a tap that soon was meant for what was there before. */
export function useHasBeenSeen(shown: string) {
  const [seen, setSeen] = useState(shown);
  useEffect(() => {
    const timer = setTimeout(() => setSeen(shown), GLANCE_MS);
    return () => clearTimeout(timer);
  }, [shown]);
  return seen === shown;
}
