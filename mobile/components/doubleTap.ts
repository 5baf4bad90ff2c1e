import type { GestureResponderEvent } from "react-native";
import { coverSpot } from "./coverSpot";

/** Two taps this close in time and in points are one double tap. */
export const DOUBLE_TAP = { ms: 500, reach: 24 };

let last = { x: 0, y: 0, at: -Infinity };

/** A keyboard's or a screen reader's press comes from no point. */
function tapOf(event?: GestureResponderEvent) {
  const { pageX: x, pageY: y, timestamp } = event?.nativeEvent ?? {};
  // The touch's own time, since the first tap's work may hold up the second for long.
  return event && x && y ? { x, y, at: timestamp ?? event.timeStamp } : undefined;
}

/**
 * Makes a press handler deaf to the second half of a double tap, wherever the first half landed.
 * After a `repeatable` press, the next one counts however soon it comes.
 */
export function oncePerDoubleTap(onPress?: () => void, repeatable = false) {
  return (event?: GestureResponderEvent) => {
    const tap = tapOf(event);
    if (tap) {
      const near = Math.hypot(tap.x - last.x, tap.y - last.y) < DOUBLE_TAP.reach;
      if (near && tap.at - last.at < DOUBLE_TAP.ms) return;
      if (!repeatable) {
        last = tap;
        coverSpot(tap, DOUBLE_TAP);
      }
    }
    onPress?.();
  };
}
