import { StyleSheet } from "react-native";
import { Dot } from "./Dot";
import { Row } from "./Stack";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";
import { type Tone, radius, space, useTheme } from "./theme";

interface Props extends Omit<TouchableProps, "children"> {
  title: string;
  dot?: Tone;
  count?: number;
}

export function Chip({ title, dot, count, selected = false, ...rest }: Props) {
  const { colors, tones } = useTheme();
  return (
    <Touchable {...rest} selected={selected}>
      <Row
        style={[styles.chip, { backgroundColor: selected ? tones.accent.text : colors.surface }]}
      >
        {dot && <Dot tone={dot} color={selected ? colors.onFill : undefined} />}
        <Text bold={selected} color={selected ? colors.onFill : colors.text}>
          {title}
        </Text>
        {count !== undefined && (
          <Text bold tabular color={selected ? colors.onFill : colors.quiet}>
            {count}
          </Text>
        )}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: space.medium,
    paddingVertical: space.small,
    borderRadius: radius.pill,
  },
});
