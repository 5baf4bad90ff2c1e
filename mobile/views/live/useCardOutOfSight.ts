import { useCallback, useRef, useState } from "react";
import type { ViewProps } from "react-native";

/**
 * Watches the card at the top of a list. While it is scrolled out of sight its slot keeps its
 * height, so that a change in it doesn't move the rows that the reader is looking at.
 */
export function useCardOutOfSight() {
  const height = useRef(Infinity);
  const [heldHeight, setHeldHeight] = useState<number>();
  const outOfSight = heldHeight !== undefined;

  const slot: ViewProps = {
    style: outOfSight && { height: heldHeight, overflow: "hidden" },
    // A screen that another covers measures as nothing.
    onLayout: ({ nativeEvent }) => (height.current = nativeEvent.layout.height || height.current),
  };
  const onScroll = useCallback(
    (offset: number) => setHeldHeight(offset > height.current ? height.current : undefined),
    [],
  );
  return { outOfSight, slot, onScroll };
}
