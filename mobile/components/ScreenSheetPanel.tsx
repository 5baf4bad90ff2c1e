import { useIsFocused } from "expo-router";
import { SheetPanel } from "./SheetPanel";
import type { SheetPanelProps } from "./sheetLayout";

/** A sheet belongs to its screen, and steps aside while a banner or a link has led elsewhere. */
export function ScreenSheetPanel({ visible, ...panel }: SheetPanelProps) {
  const focused = useIsFocused();
  return <SheetPanel {...panel} visible={visible && focused} />;
}
