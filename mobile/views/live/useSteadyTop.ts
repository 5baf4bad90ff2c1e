import { useCallback, useRef, useState } from "react";
import type { ViewProps } from "react-native";
import { useTouchHold } from "./useTouchHold";

/**
 * Watches the cards at the top of a list. Their slot keeps its height while it is scrolled out of
 * sight, and while a finger is on the list below it, so that a change in it moves no row.
 */
export function useSteadyTop() {
  const height = useRef(Infinity);
  const isTouchInSlot = useRef(false);
  const [hiddenHeight, setHiddenHeight] = useState<number>();
  const { held, touchHandlers } = useTouchHold(() =>
    isTouchInSlot.current ? undefined : height.current,
  );
  const kept = hiddenHeight ?? held;

  const slot: ViewProps = {
    style: Number.isFinite(kept) && { height: kept, overflow: "hidden" },
    onTouchStart: () => (isTouchInSlot.current = true),
    // A screen that another covers measures as nothing.
    onLayout: ({ nativeEvent: { layout } }) => layout.width > 0 && (height.current = layout.height),
  };
  const frame: ViewProps = {
    ...touchHandlers,
    onTouchStart() {
      touchHandlers.onTouchStart();
      isTouchInSlot.current = false;
    },
  };
  const onScroll = useCallback(
    (offset: number) => setHiddenHeight(offset > height.current ? height.current : undefined),
    [],
  );
  return { outOfSight: hiddenHeight !== undefined, slot, frame, onScroll };
}
