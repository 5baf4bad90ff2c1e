import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { type Tone, radius, space, useTheme } from "./theme";

interface Props {
  label: string;
  total: number;
  segments: { value: number; tone?: Tone; color?: string }[];
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ label, total, segments, style }: Props) {
  const { colors, tones } = useTheme();
  const filled = segments.reduce((sum, { value }) => sum + value, 0);
  const whole = Math.max(total, filled, 1);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round((filled / whole) * 100)}
      style={[styles.track, { backgroundColor: colors.line }, style]}
    >
      {segments.map(({ value, tone = "accent", color }, index) => (
        <View
          key={index}
          style={{ width: `${(value / whole) * 100}%`, backgroundColor: color ?? tones[tone].mark }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    height: space.small,
    overflow: "hidden",
    borderRadius: radius.pill,
  },
});
