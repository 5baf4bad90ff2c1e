import { View } from "react-native";
import { FullWindowOverlay } from "react-native-screens";
import type { OverlayProps } from "./Overlay";

/** iOS presents one `Modal` at a time, but sheets open over and right after one another. */
export function Overlay({ label, onRequestClose, children }: OverlayProps) {
  return (
    <FullWindowOverlay>
      <View aria-label={label} onAccessibilityEscape={onRequestClose} style={{ flex: 1 }}>
        {children}
      </View>
    </FullWindowOverlay>
  );
}
