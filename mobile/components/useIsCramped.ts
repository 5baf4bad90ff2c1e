import { useWindowDimensions } from "react-native";

const LEAST_WIDTH = 290;

/** With large text on a small phone, what stands side by side has to be stacked. */
export function useIsCramped() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < LEAST_WIDTH;
}
