import { StyleSheet } from "react-native";
import type { Seat } from "../../../core/rounds/review";
import { Text, Touchable, dotted, radius, space, useTheme } from "../../components";
import { t } from "../../i18n";
import { describePath, shortScore } from "./wording";

interface Props {
  seat: Seat;
  picked: boolean;
  showsPath: boolean;
  onPress: () => void;
}

export function DraftSeat({ seat, picked, showsPath, onPress }: Props) {
  const { colors, tones } = useTheme();
  const color = picked ? colors.onFill : undefined;
  const points = seat.games.length > 0 && shortScore(seat);
  const facts = dotted(points, showsPath && describePath(seat), seat.nationality, seat.faction);
  return (
    <Touchable
      label={seat.name}
      accessibilityHint={t("rounds.draft.seatHint", { facts })}
      selected={picked}
      onPress={onPress}
      style={[styles.seat, picked && { backgroundColor: tones.accent.text }]}
    >
      <Text bold color={color} numberOfLines={3}>
        {seat.name}
      </Text>
      {facts !== "" && (
        <Text variant="caption" quiet color={color} numberOfLines={1}>
          {facts}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  seat: {
    flex: 1,
    paddingHorizontal: space.small,
    paddingVertical: space.tiny,
    borderRadius: radius.medium,
  },
});
