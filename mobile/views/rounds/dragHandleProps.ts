import type { ReactNode } from "react";

export interface DragHandleProps {
  testID?: string;
  /** Both get the distance from where the drag began, downwards. A cancelled drag drops at 0. */
  onDrag: (distance: number) => void;
  onDrop: (distance: number) => void;
  children: ReactNode;
}
