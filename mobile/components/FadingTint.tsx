import { useEffect, useState } from "react";
import { AccessibilityInfo, Animated, Platform, StyleSheet } from "react-native";

const fade = { toValue: 0, delay: 1200, useNativeDriver: Platform.OS !== "web" };

/** Fills its parent for a moment, then fades; under reduced motion it just goes. */
export function FadingTint({ color }: { color: string }) {
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    let shown = true;
    void AccessibilityInfo.isReduceMotionEnabled().then((reduced) => {
      if (shown) Animated.timing(opacity, { ...fade, duration: reduced ? 0 : 800 }).start();
    });
    return () => {
      shown = false;
      opacity.stopAnimation();
    };
  }, [opacity]);
  return (
    <Animated.View
      testID="highlight"
      style={[StyleSheet.absoluteFill, { backgroundColor: color, opacity }]}
    />
  );
}
