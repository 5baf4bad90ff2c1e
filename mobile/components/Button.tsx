import { StyleSheet } from "react-native";
import { BusyIcon } from "./BusyIcon";
import type { Glyph } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";
import { type Tone, radius, space, useTheme } from "./theme";

export interface ButtonProps extends Omit<TouchableProps, "children"> {
  title: string;
  variant?: "filled" | "tinted" | "danger" | "plain";
  tone?: Tone;
  icon?: Glyph;
  loading?: boolean;
  /** For a button inside a row or a notice. */
  compact?: boolean;
}

export function Button({
  title,
  variant = "filled",
  tone = "accent",
  icon,
  loading,
  compact,
  disabled,
  style,
  ...rest
}: ButtonProps) {
  const { colors, tones } = useTheme();
  const [backgroundColor, color] = (
    {
      filled: [tones[tone].text, colors.onFill],
      danger: [tones.bad.text, colors.onFill],
      tinted: [tones[tone].tint, tones[tone].text],
      plain: ["transparent", tones[tone].text],
    } as const
  )[variant];
  return (
    <Touchable
      aria-busy={loading}
      {...rest}
      disabled={disabled || loading}
      style={[styles.button, compact ? styles.compact : styles.regular, { backgroundColor }, style]}
    >
      <BusyIcon icon={icon} loading={loading} color={color} />
      <Text variant={compact ? "body" : "heading"} bold center color={color}>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.small,
    maxWidth: "100%",
    paddingVertical: space.small,
    borderRadius: radius.medium,
  },
  regular: { minHeight: 48, paddingHorizontal: space.large },
  compact: { paddingHorizontal: space.medium },
});
