import { useRef } from "react";
import type { DragHandleProps } from "./dragHandleProps";

const style = { cursor: "grab", touchAction: "none", userSelect: "none" } as const;

/** A browser's pointer capture does the job without the gesture library's weight. */
export function DragHandle({ testID, onDrag, onDrop, children }: DragHandleProps) {
  const startY = useRef<number | null>(null);
  const drop = (endY?: number) => {
    if (startY.current === null) return;
    onDrop((endY ?? startY.current) - startY.current);
    startY.current = null;
  };
  return (
    <div
      data-testid={testID}
      style={style}
      onPointerDown={({ currentTarget, pointerId, clientY }) => {
        currentTarget.setPointerCapture(pointerId);
        startY.current = clientY;
      }}
      onPointerMove={({ clientY }) => startY.current !== null && onDrag(clientY - startY.current)}
      onPointerUp={({ clientY }) => drop(clientY)}
      onPointerCancel={() => drop()}
    >
      {children}
    </div>
  );
}
