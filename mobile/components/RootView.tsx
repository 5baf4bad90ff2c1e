import { FiberProvider } from "its-fine";
import type { ReactNode } from "react";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { OverlayHost } from "./Overlay";
import { useIsAnySheetOpen } from "./useIsTopLayer";

/** What a phone needs around the whole app: a root for gestures, and a place for sheets. */
export function RootView({ children }: { children: ReactNode }) {
  const covered = useIsAnySheetOpen();
  return (
    <GestureHandlerRootView>
      <FiberProvider>
        <View collapsable={false} aria-hidden={covered} style={{ flex: 1 }}>
          {children}
        </View>
        <OverlayHost />
      </FiberProvider>
    </GestureHandlerRootView>
  );
}
