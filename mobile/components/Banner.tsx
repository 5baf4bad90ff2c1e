import { StyleSheet } from "react-native";
import { Icon } from "./Icon";
import { Row } from "./Stack";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { type Tone, radius, size, space, useTheme } from "./theme";
import { toneIcons } from "./toneIcons";

export interface Announcement {
  tone?: Tone;
  message: string;
  action?: { title: string; onPress: () => void };
  onPress?: () => void;
}

export function Banner({ tone = "accent", message, action }: Announcement) {
  const { colors } = useTheme();
  return (
    <Row gap="medium" style={styles.banner}>
      <Icon icon={toneIcons[tone]} color={colors.onFill} />
      <Text role="alert" bold color={colors.onFill} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          onPress={action.onPress}
          style={[styles.action, { backgroundColor: colors.onFill }]}
        >
          <Text bold tone={tone}>
            {action.title}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignSelf: "center",
    width: "100%",
    maxWidth: size.column,
    minHeight: 56,
    paddingHorizontal: space.large,
    paddingVertical: space.small,
  },
  message: { flex: 1 },
  action: { paddingHorizontal: space.medium, borderRadius: radius.medium },
});
