import { StyleSheet } from "react-native";
import { Column, Text, type Tone, radius, space, useTheme } from "../../components";

interface Props {
  month: string;
  day: string;
  tone?: Tone;
  large?: boolean;
}

/** A leaf of a calendar. */
export function DateTile({ month, day, tone = "accent", large }: Props) {
  const backgroundColor = useTheme().tones[tone].tint;
  return (
    <Column align="center" style={[styles.tile, large && styles.large, { backgroundColor }]}>
      <Text variant="caption" bold tone={tone} numberOfLines={1} style={styles.month}>
        {month}
      </Text>
      <Text variant={large ? "display" : "figure"} tone={tone} style={styles.day}>
        {day}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: { minWidth: 48, padding: space.tiny, paddingTop: 6, borderRadius: radius.medium },
  large: { minWidth: 60, paddingTop: space.small },
  month: { textTransform: "uppercase" },
  day: { marginTop: -2 },
});
