import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { styleWith } from "./styleWith";
import { radius, space, useTheme } from "./theme";

export interface RowPosition {
  first?: boolean;
  last?: boolean;
}

export interface RowFrameProps extends RowPosition {
  /** Marks the row as the user's own with a strip on the left. */
  mine?: boolean;
  selected?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The surface of one row in a group: rounded at the group's ends, with a hairline between rows. */
export function RowFrame({ first, last, mine, selected, style, children }: RowFrameProps) {
  const { colors, tones } = useTheme();
  const ground = styleWith("backgroundColor", selected ? tones.accent.tint : colors.surface);
  return (
    <View style={[styles.frame, ground, first && styles.first, last && styles.last, style]}>
      {children}
      {!last && <View style={[styles.line, styleWith("backgroundColor", colors.line)]} />}
      {mine && <View style={[styles.strip, { backgroundColor: tones.accent.mark }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden" },
  first: { borderTopLeftRadius: radius.medium, borderTopRightRadius: radius.medium },
  last: { borderBottomLeftRadius: radius.medium, borderBottomRightRadius: radius.medium },
  line: {
    position: "absolute",
    left: space.medium,
    right: space.medium,
    bottom: 0,
    height: StyleSheet.hairlineWidth,
  },
  strip: { position: "absolute", top: 0, bottom: 0, left: 0, width: space.tiny },
});
