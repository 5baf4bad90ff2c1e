import { StyleSheet } from "react-native";
import { Row } from "./Stack";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import type { SegmentsProps } from "./choice";
import { radius, useTheme } from "./theme";

/** The library's control doesn't tell a browser which segment is chosen. */
export function Segments<Value>({ label, options, value, onChange, style }: SegmentsProps<Value>) {
  const { scheme, colors, tones } = useTheme();
  const track = scheme === "light" ? tones.neutral.tint : colors.surface;
  return (
    <Row
      role="tablist"
      aria-label={label}
      align="stretch"
      style={[styles.track, { backgroundColor: track }, style]}
    >
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            selected={selected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              { borderColor: track },
              selected && { backgroundColor: colors.raised },
            ]}
          >
            <Text center bold={selected} numberOfLines={option.label.includes(" ") ? 2 : 1}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.medium, overflow: "hidden" },
  segment: {
    flex: 1,
    // A word is never broken: its segment takes room from the others.
    minWidth: "auto",
    paddingHorizontal: 1,
    borderWidth: 3,
    borderRadius: radius.medium + 1,
  },
});
