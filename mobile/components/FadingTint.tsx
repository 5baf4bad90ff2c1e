import { useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  ReduceMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from "react-native-reanimated";

/** Fills its parent for a moment, then fades; under reduced motion it just goes. */
export function FadingTint({ color }: { color: string }) {
  const opacity = useSharedValue(1);
  useEffect(() => {
    const fade = withTiming(0, { duration: 800, reduceMotion: ReduceMotion.System });
    opacity.set(withDelay(1200, fade, ReduceMotion.Never));
  }, [opacity]);
  return <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: color, opacity }]} />;
}
