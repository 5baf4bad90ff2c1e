import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { memo } from "react";
import { StyleSheet } from "react-native";
import type { Match } from "../../../core/contracts/matches";
import type { RoundSummary } from "../../../core/contracts/rounds";
import { type Side, otherSide, seatOf, vpOf } from "../../../core/matches/sides";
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
  dotted,
  space,
  tableBadge,
  useTheme,
} from "../../components";
import { t } from "../../i18n";
import { useScorecard } from "../../models/scorecards";
import { TablesCall } from "../desk/TablesCall";
import { MissionLine } from "../match/Missions";
import { NextAction } from "../match/NextAction";
import { TableNumber } from "./TableNumber";

interface Props {
  match: Match;
  side: Side;
  layout: RoundSummary["layout"];
  /** The round came in while the reader was looking. */
  justPaired: boolean;
}

/** Where to go, against whom, and the one thing to do next. */
export const OwnTable = memo(function OwnTable({ match, side, layout, justPaired }: Props) {
  const opponent = seatOf(match, otherSide(side));
  const { tones } = useTheme();
  const badge = tableBadge(match);
  const card = useScorecard(match);
  const running = card.isKept && match.vpA === null;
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
        <Column flex>
          <Text variant="title">
            <Text quiet style={styles.against}>
              {t("live.mine.against")}{" "}
            </Text>
            {opponent.name}
          </Text>
          {!!opponent.faction && <Text numberOfLines={1}>{opponent.faction}</Text>}
          <Row wrap style={styles.facts}>
            {justPaired && match.state === "waiting" ? (
              <Badge tone="good" title={t("live.mine.isNew", { round: match.roundNumber })} />
            ) : (
              <Badge {...badge} />
            )}
            {match.extraMinutes > 0 && (
              <Badge
                tone="attention"
                title={t("live.desk.extraTime.badge", { minutes: match.extraMinutes })}
              />
            )}
            {running ? (
              <Text variant="caption" bold tabular tone="accent">
                {dotted(
                  card.battleRound > 0 && t("match.scorecard.inRound", { round: card.battleRound }),
                  t("match.scorecard.own", {
                    own: vpOf(card, side),
                    other: vpOf(card, otherSide(side)),
                  }),
                )}
              </Text>
            ) : (
              <TimeInPlay match={match} variant="caption" quiet />
            )}
          </Row>
        </Column>
        <Icon icon={ChevronRight} size={18} />
      </Touchable>
      <Column gap="small" style={styles.action}>
        {match.state !== "confirmed" && <MissionLine match={match} side={side} layout={layout} />}
        <TablesCall match={match} />
        <NextAction match={match} />
      </Column>
    </RowFrame>
  );
});

const styles = StyleSheet.create({
  top: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.medium,
    padding: space.small,
    paddingLeft: space.large,
  },
  facts: { columnGap: space.small, marginTop: 2 },
  against: { fontWeight: "400" },
  action: { padding: space.small, paddingTop: 0, paddingLeft: space.medium },
});
