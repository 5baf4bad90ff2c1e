import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import type { DragHandleProps } from "./dragHandleProps";

/** Takes an up-and-down drag before the scroll view around it can. */
export function DragHandle({ testID = "", onDrag, onDrop, children }: DragHandleProps) {
  const drag = Gesture.Pan()
    .withTestId(testID)
    .runOnJS(true)
    .minDistance(0)
    .onUpdate(({ translationY }) => onDrag(translationY))
    .onEnd(({ translationY }, completed) => onDrop(completed ? translationY : 0));
  return (
    <GestureDetector gesture={drag}>
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
