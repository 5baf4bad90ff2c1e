import { StyleSheet } from "react-native";
import type { Tournament } from "../../../core/contracts/tournaments";
import { formatInEventZone } from "../../../core/events/eventTime";
import { Column, Text, radius, space, useTheme } from "../../components";
import { stateTones } from "./labels";

/** A leaf of a calendar. */
export function EventDate({ tournament, large }: { tournament: Tournament; large?: boolean }) {
  const tone = stateTones[tournament.state];
  const backgroundColor = useTheme().tones[tone].tint;
  return (
    <Column align="center" style={[styles.tile, large && styles.large, { backgroundColor }]}>
      <Text variant="caption" bold tone={tone} numberOfLines={1} style={styles.month}>
        {formatInEventZone(tournament.startAt, tournament, { month: "short" })}
      </Text>
      <Text variant={large ? "display" : "figure"} tone={tone} style={styles.day}>
        {formatInEventZone(tournament.startAt, tournament, { day: "numeric" })}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: { minWidth: 48, padding: space.tiny, paddingTop: 6, borderRadius: radius.medium },
  large: { minWidth: 60, paddingTop: space.small },
  month: { textTransform: "uppercase" },
  day: { marginTop: -2 },
});
