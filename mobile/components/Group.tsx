import { StyleSheet, View, type ViewProps } from "react-native";
import { radius, space, useTheme } from "./theme";

interface Props extends ViewProps {
  /** For free content, such as text and fact rows, rather than list rows. */
  padded?: boolean;
}

/** One rounded surface around a few rows. Long lists belong in `GroupedList`. */
export function Group({ padded, style, children, ...rest }: Props) {
  const { colors } = useTheme();
  return (
    <View {...rest} style={[styles.group, { backgroundColor: colors.surface }, style]}>
      <View style={padded ? styles.padded : styles.rows}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { overflow: "hidden", borderRadius: radius.medium },
  padded: { padding: space.medium, gap: space.small },
  // Clips the hairline under the last row, so rows needn't know their place.
  rows: { marginBottom: -1 },
});
