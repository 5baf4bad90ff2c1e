import { StyleSheet } from "react-native";
import { BusyIcon } from "./BusyIcon";
import { CountBubble } from "./CountBubble";
import type { Glyph } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";
import { type Tone, radius, space, useTheme } from "./theme";

interface Props extends Omit<TouchableProps, "children"> {
  title: string;
  icon?: Glyph;
  tone?: Tone;
  count?: number;
  loading?: boolean;
}

export function PillButton({
  title,
  icon,
  tone = "accent",
  count,
  loading,
  disabled,
  style,
  ...rest
}: Props) {
  const { colors, tones } = useTheme();
  return (
    <Touchable
      {...rest}
      disabled={disabled || loading}
      style={[styles.pill, { backgroundColor: colors.surface }, style]}
    >
      <BusyIcon icon={icon} loading={loading} color={tones[tone].text} />
      <Text bold>{title}</Text>
      <CountBubble count={count} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.small,
    maxWidth: "100%",
    paddingHorizontal: space.large,
    borderRadius: radius.pill,
  },
});
