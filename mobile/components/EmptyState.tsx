import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { Button } from "./Button";
import { Emblem } from "./Emblem";
import type { Glyph } from "./Icon";
import { Column } from "./Stack";
import { Text } from "./Text";
import type { Action } from "./action";
import { type Tone, space } from "./theme";

interface Props {
  icon: Glyph;
  tone?: Tone;
  title: string;
  message?: string;
  action?: Action;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, message, action, style, children }: Props) {
  return (
    <Column gap="large" align="center" style={[styles.state, style]}>
      <Emblem icon={icon} tone={tone} />
      <Column gap="tiny" style={styles.words}>
        <Text variant="title" center>
          {title}
        </Text>
        {!!message && (
          <Text quiet center>
            {message}
          </Text>
        )}
      </Column>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { paddingVertical: 40, paddingHorizontal: space.large },
  action: { minWidth: 160 },
  words: { width: "100%", maxWidth: 320 },
});
