import { useEffect, useState } from "react";

const DOUBLE_TAP_MS = 600;

/** For a button that appears where another was just tapped, so that a double tap misses it. */
export function useJustShown() {
  const [justShown, setJustShown] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setJustShown(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return justShown;
}
