import type { ReactNode } from "react";
import {
  ScrollView,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
  useWindowDimensions,
} from "react-native";
import { Row } from "./Stack";
import { size, space } from "./theme";

export interface StripProps {
  /** Wraps onto more lines instead of scrolling. */
  wrap?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A line that scrolls sideways to a phone's edges. It wraps on a laptop, where a mouse can't swipe. */
export function Strip({ wrap, style, children }: StripProps) {
  const { width } = useWindowDimensions();
  if (wrap || width > size.column) {
    return (
      <Row wrap gap="small" align="stretch" style={style}>
        {children}
      </Row>
    );
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.strip, style]}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.large },
  content: { gap: space.small, paddingHorizontal: space.large },
});
