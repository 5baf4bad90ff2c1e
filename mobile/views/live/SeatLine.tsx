import Star from "lucide-react-native/icons/star";
import { memo } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import type { Match, Score } from "../../../core/contracts/matches";
import { type Side, vpOf } from "../../../core/matches/sides";
import { NameFirst, Row, Text, seatLook, useTheme } from "../../components";
import { RunningVp } from "./RunningVp";

interface Props {
  match: Match;
  side: Side;
  running?: Score | null;
  followedIds?: string[];
}

/** It stays as it is while the scores beside it move. */
const SeatName = memo(function SeatName(
  seat: Pick<ReturnType<typeof seatLook>, "name" | "faction" | "lost">,
) {
  const { fontScale } = useWindowDimensions();
  return (
    <NameFirst
      lineHeight={24 * fontScale}
      leastRoom={48 * fontScale}
      name={
        <Text bold={!seat.lost} quiet={seat.lost} numberOfLines={1}>
          {seat.name}
        </Text>
      }
      detail={
        <Text variant="caption" quiet numberOfLines={1}>
          {seat.faction}
        </Text>
      }
    />
  );
});

/** A player's name, faction and score on one line. The faction gives way first. */
export function SeatLine({ match, side, running, followedIds }: Props) {
  const { mark } = useTheme().tones.attention;
  const { playerId, name, faction, vp, vpTone, lost } = seatLook(match, side);
  return (
    <Row style={styles.line}>
      {!!playerId && followedIds?.includes(playerId) && <Star size={12} color={mark} fill={mark} />}
      <SeatName name={name} faction={faction} lost={lost} />
      {running && <RunningVp vp={vpOf(running, side)} />}
      {vp !== null && (
        <Text variant="figure" tabular tone={vpTone} quiet={lost} style={styles.vp}>
          {vp}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { gap: 6 },
  vp: { flexShrink: 0, fontSize: 16, lineHeight: 22 },
});
