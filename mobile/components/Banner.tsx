import X from "lucide-react-native/icons/x";
import { StyleSheet } from "react-native";
import { t } from "../i18n";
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

interface Props extends Omit<Announcement, "onPress"> {
  /** On a phone its button lies over Back, so a tap that is meant for Back opens nothing. */
  onDismiss?: () => void;
}

export function Banner({ tone = "accent", message, action, onDismiss }: Props) {
  const { colors } = useTheme();
  return (
    <Row gap="medium" style={styles.banner}>
      {onDismiss ? (
        <Touchable label={t("common.hideBanner")} onPress={onDismiss} style={styles.dismiss}>
          <Icon icon={X} color={colors.onFill} />
        </Touchable>
      ) : (
        <Icon icon={toneIcons[tone]} color={colors.onFill} />
      )}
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
  dismiss: { alignItems: "center", marginLeft: -space.large, marginRight: -space.small },
  message: { flex: 1 },
  action: { paddingHorizontal: space.medium, borderRadius: radius.medium },
});
