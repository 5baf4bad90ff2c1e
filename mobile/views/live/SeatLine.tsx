import Star from "lucide-react-native/icons/star";
import { StyleSheet, useWindowDimensions } from "react-native";
import type { Match } from "../../../core/contracts/matches";
import type { Side } from "../../../core/matches/sides";
import { Row, Text, seatLook, useTheme } from "../../components";

interface Props {
  match: Match;
  side: Side;
  followedIds?: string[];
}

/** A player's name, faction and score on one line. The faction gives way first. */
export function SeatLine({ match, side, followedIds }: Props) {
  const { width, fontScale } = useWindowDimensions();
  const roomy = width / fontScale >= 375;
  const { mark } = useTheme().tones.attention;
  const { playerId, name, faction, vp, vpTone, lost } = seatLook(match, side);
  return (
    <Row style={styles.line}>
      {!!playerId && followedIds?.includes(playerId) && <Star size={12} color={mark} fill={mark} />}
      <Text bold={!lost} quiet={lost} numberOfLines={1}>
        {name}
      </Text>
      <Text
        variant="caption"
        quiet
        numberOfLines={1}
        style={[styles.faction, roomy && styles.keepsRoom]}
      >
        {faction}
      </Text>
      {vp !== null && (
        <Text variant="figure" tabular tone={vpTone} quiet={lost} style={styles.vp}>
          {vp}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: 24, gap: 6 },
  faction: { flex: 1 },
  keepsRoom: { minWidth: 44 },
  vp: { flexShrink: 0, fontSize: 16, lineHeight: 22 },
});
