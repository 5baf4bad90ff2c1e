import { type ReactNode, createContext } from "react";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { size, space } from "./theme";

/** Undefined outside a sheet. */
export const SheetPosition = createContext<"rising" | "up" | undefined>(undefined);

export interface SheetPanelProps {
  visible: boolean;
  /** Asks to close. The sheet stays until `visible` turns false. */
  onClose: () => void;
  label: string;
  /** Keeps the full height whatever it holds, as a list that is being searched should. */
  tall?: boolean;
  header: ReactNode;
  children: ReactNode;
}

const FLOATING_WIDTH = 520;

/** A sheet fills a phone's width, and floats as a card on anything wider. */
export function useSheetLayout() {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const floats = width > size.column;
  const lift = floats ? Math.max(insets.bottom, space.huge) : 0;
  return {
    floats,
    lift,
    side: floats ? (width - FLOATING_WIDTH) / 2 : 0,
    maxHeight: height - insets.top - lift - space.huge,
    content: {
      gap: space.large,
      paddingHorizontal: space.large,
      paddingBottom: space.large + (floats ? 0 : insets.bottom),
    },
  };
}
