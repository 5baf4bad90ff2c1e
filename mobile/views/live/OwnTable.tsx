import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { memo } from "react";
import { StyleSheet } from "react-native";
import type { Match } from "../../../core/contracts/matches";
import { type Side, otherSide, seatOf } from "../../../core/matches/sides";
import { screenPaths } from "../../../core/screenPaths";
import {
  Badge,
  ChangeHighlight,
  Column,
  FadingTint,
  Icon,
  Row,
  RowFrame,
  Text,
  TimeInPlay,
  Touchable,
  space,
  tableBadge,
  useTheme,
} from "../../components";
import { t } from "../../i18n";
import { NextAction } from "../match/NextAction";
import { TableNumber } from "./TableNumber";

interface Props {
  match: Match;
  side: Side;
  /** The round came in while the reader was looking. */
  justPaired: boolean;
}

/** Where to go, against whom, and the one thing to do next. */
export const OwnTable = memo(function OwnTable({ match, side, justPaired }: Props) {
  const opponent = seatOf(match, otherSide(side));
  const { tones } = useTheme();
  const badge = tableBadge(match);
  return (
    <RowFrame first last mine>
      {justPaired && <FadingTint key={match.id} color={tones.accent.tint} />}
      <ChangeHighlight subject={match.id} version={match.version} tone={badge.tone} />
      <Touchable
        label={t("live.mine.open", { table: match.table, name: opponent.name })}
        onPress={() => router.push(screenPaths.match(match.id))}
        style={styles.top}
      >
        <TableNumber caption={t("live.mine.title")} table={match.table} />
        <Column flex gap="tiny">
          <Text variant="title">
            <Text quiet style={styles.against}>
              {t("live.mine.against")}{" "}
            </Text>
            {opponent.name}
          </Text>
          {!!opponent.faction && <Text numberOfLines={1}>{opponent.faction}</Text>}
          <Row gap="small">
            {justPaired && match.state === "waiting" ? (
              <Badge tone="good" title={t("live.mine.isNew", { round: match.roundNumber })} />
            ) : (
              <Badge {...badge} />
            )}
            <TimeInPlay match={match} variant="caption" quiet />
          </Row>
        </Column>
        <Icon icon={ChevronRight} size={18} />
      </Touchable>
      <Column style={styles.action}>
        <NextAction match={match} />
      </Column>
    </RowFrame>
  );
});

const styles = StyleSheet.create({
  top: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.large,
    padding: space.medium,
    paddingLeft: space.large,
  },
  against: { fontWeight: "400" },
  action: { padding: space.medium, paddingTop: 0, paddingLeft: space.large },
});
