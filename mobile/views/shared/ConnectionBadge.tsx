import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import type { Tournament } from "../../../core/contracts/tournaments";
import { Dot, Row, Text, type Tone, radius, space, useTheme } from "../../components";
import { t } from "../../i18n";
import { useConnection } from "../../models/live";
import type { ConnectionStatus } from "../../utils/liveChannel";

const statusTones: Record<ConnectionStatus, Tone> = {
  connecting: "neutral",
  live: "good",
  reconnecting: "attention",
  offline: "bad",
};

interface Props {
  tournament: Tournament | undefined;
  style?: StyleProp<ViewStyle>;
}

export function ConnectionBadge({ tournament, style }: Props) {
  const status = useConnection();
  const tone = statusTones[status];
  const word = t(`live.connection.${status}`);
  const backgroundColor = useTheme().tones[tone].tint;
  // Nothing is being played that could be live.
  if (tournament?.state === "cancelled" && status === "live") return null;
  return (
    <Row
      accessible
      role="status"
      aria-label={t("live.connection.label", { status: word })}
      style={[styles.pill, { backgroundColor }, style]}
    >
      <Dot tone={tone} size={8} />
      <Text variant="caption" bold tone={tone}>
        {word}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    gap: 6,
    paddingHorizontal: space.small,
    paddingVertical: space.tiny,
    borderRadius: radius.pill,
  },
});
