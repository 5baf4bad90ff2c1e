import { useEffect, useState } from "react";

const PAGE_MS = 10_000;

/** Turns pages by itself, and starts again from the first when `subject` changes. */
export function usePaging(count: number, subject: string | undefined) {
  const [place, setPlace] = useState({ subject, index: 0 });
  const [held, setHeld] = useState(false);
  const index = place.subject === subject && place.index < count ? place.index : 0;
  const turning = !held && count > 1;

  useEffect(() => {
    if (!turning) return;
    const timer = setTimeout(() => setPlace({ subject, index: index + 1 }), PAGE_MS);
    return () => clearTimeout(timer);
  }, [turning, subject, index]);

  return {
    index,
    held,
    toggleHeld: () => setHeld(!held),
    next: () => setPlace({ subject, index: index + 1 }),
  };
}
