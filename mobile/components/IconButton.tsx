import { StyleSheet } from "react-native";
import { BusyIcon } from "./BusyIcon";
import { CountBubble } from "./CountBubble";
import type { Glyph } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";
import { type Tone, radius, useTheme } from "./theme";

interface Props extends Omit<TouchableProps, "children"> {
  icon: Glyph;
  label: string;
  tone?: Tone;
  tinted?: boolean;
  loading?: boolean;
  count?: number;
}

export function IconButton({
  icon,
  tone,
  tinted,
  loading,
  count,
  disabled,
  style,
  ...rest
}: Props) {
  const { colors, tones } = useTheme();
  return (
    <Touchable
      {...rest}
      disabled={disabled || loading}
      style={[styles.button, tinted && { backgroundColor: tones[tone ?? "neutral"].tint }, style]}
    >
      <BusyIcon
        icon={icon}
        loading={loading}
        size={22}
        color={tone ? tones[tone].text : colors.text}
      />
      <CountBubble count={count} style={styles.count} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", borderRadius: radius.pill },
  count: { position: "absolute", top: 2, left: 22 },
});
