import { memo } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { type Glyph, Icon } from "./Icon";
import { Row } from "./Stack";
import { Text } from "./Text";
import { styleWith } from "./styleWith";
import { type Tone, radius, useTheme } from "./theme";

interface Props {
  title: string;
  tone?: Tone;
  icon?: Glyph;
  style?: StyleProp<ViewStyle>;
}

export const Badge = memo(function Badge({ title, tone = "neutral", icon, style }: Props) {
  const { text, tint } = useTheme().tones[tone];
  // The outer row keeps the tint from stretching when the badge stands in a column.
  return (
    <Row style={[styles.frame, style]}>
      <Row gap="tiny" style={[styles.badge, styleWith("backgroundColor", tint)]}>
        {icon && <Icon icon={icon} size={12} color={text} />}
        <Text variant="caption" bold tone={tone}>
          {title}
        </Text>
      </Row>
    </Row>
  );
});

const styles = StyleSheet.create({
  frame: { maxWidth: "100%" },
  badge: { flexShrink: 1, paddingHorizontal: 6, paddingVertical: 2, borderRadius: radius.small },
});
