import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { Button } from "./Button";
import { type Glyph, Icon } from "./Icon";
import { Column, Row } from "./Stack";
import { Text } from "./Text";
import type { Action } from "./action";
import { type Tone, radius, space, useTheme } from "./theme";
import { toneIcons } from "./toneIcons";

interface Props {
  tone?: Tone;
  icon?: Glyph;
  title?: string;
  message?: string;
  /** The first is the main one. */
  actions?: Action[];
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Notice({
  tone = "accent",
  icon,
  title,
  message,
  actions = [],
  style,
  children,
}: Props) {
  const { text, tint } = useTheme().tones[tone];
  return (
    <Row gap="small" align="flex-start" style={[styles.notice, { backgroundColor: tint }, style]}>
      <Icon icon={icon ?? toneIcons[tone]} color={text} />
      <Column flex gap="small">
        <Column accessible role={tone === "bad" ? "alert" : "status"}>
          {!!title && (
            <Text bold tone={tone}>
              {title}
            </Text>
          )}
          {!!message && <Text tone={title ? undefined : tone}>{message}</Text>}
        </Column>
        {children}
        {actions.length > 0 && (
          <Row wrap gap="tiny">
            {actions.map((action, index) => (
              <Button
                key={action.title}
                compact
                tone={tone}
                variant={index ? "plain" : "filled"}
                {...action}
              />
            ))}
          </Row>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.medium, borderRadius: radius.medium },
});
