import { useEffect, useRef, useState } from "react";

/** Long enough for a flick to come to rest, and for the tap that follows it. */
export const SETTLE_MS = 1500;
/** The end of a touch is never reported if what was touched has gone. */
const LONGEST_TOUCH_MS = 20_000;

/**
 * While a finger is on the list, its rows keep their places and only their contents change. They
 * come and go again once it has lifted, or at once when the reader asks for another `view`.
 */
export function useSteadyOrder<Item extends { id: string }>(
  arranged: Item[],
  all: Item[],
  view: string,
) {
  const [held, setHeld] = useState<{ view: string; ids: string[] }>();
  const release = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(release.current), []);

  let items = arranged;
  if (held?.view === view) {
    const byId = new Map(all.map((item) => [item.id, item]));
    items = held.ids.flatMap((id) => byId.get(id) ?? []);
  }

  function releaseAfter(delayMs: number) {
    clearTimeout(release.current);
    release.current = setTimeout(() => setHeld(undefined), delayMs);
  }
  function hold() {
    releaseAfter(LONGEST_TOUCH_MS);
    if (held?.view !== view) setHeld({ view, ids: arranged.map(({ id }) => id) });
  }
  const letGo = () => releaseAfter(SETTLE_MS);

  return { items, touchHandlers: { onTouchStart: hold, onTouchEnd: letGo, onTouchCancel: letGo } };
}
