import { memo } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import type { Match } from "../../../core/contracts/matches";
import { latestHappenings } from "../../../core/live/tables";
import { MINUTE_MS } from "../../../core/rounds/clock";
import { Column, Dot, Row, Text, space, tableBadge, useTheme } from "../../components";
import { t } from "../../i18n";
import { formatDuration } from "../../utils/durations";
import { useServerTime } from "../../utils/serverClock";
import { describeHappening } from "./describeHappening";

const LINES = 3;
const LINE_HEIGHT = 20;

const formatAge = (ms: number) => (ms < MINUTE_MS ? t("live.justNow") : formatDuration(ms));

interface LineProps {
  match: Match;
  at: string;
  height: number;
}

const FeedLine = memo(function FeedLine({ match, at, height }: LineProps) {
  const nowMs = useServerTime(MINUTE_MS, Date.parse(at));
  const { headline, players } = describeHappening(match);
  return (
    <Row gap="small" style={{ height }}>
      <Dot tone={tableBadge(match).tone} size={8} />
      <Text variant="caption" numberOfLines={1} style={styles.words}>
        <Text variant="caption" bold>
          {headline}
        </Text>{" "}
        {players}
      </Text>
      <Text variant="caption" quiet tabular style={styles.age}>
        {formatAge(nowMs - Date.parse(at))}
      </Text>
    </Row>
  );
});

/** It always takes the room of all its lines, so that news never pushes the tables down. */
export function Feed({ matches }: { matches: Match[] }) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const happenings = latestHappenings(matches, LINES);
  const height = LINE_HEIGHT * fontScale;
  return (
    <Column
      role="group"
      aria-label={t("live.feed.title")}
      style={[styles.feed, { borderColor: colors.line }]}
    >
      <Column style={{ height: LINES * height }}>
        {happenings.length === 0 && (
          <Column flex justify="center">
            <Text variant="caption" quiet center>
              {t("live.feed.empty")}
            </Text>
          </Column>
        )}
        {happenings.map(({ match, at }) => (
          <FeedLine key={match.id} match={match} at={at} height={height} />
        ))}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  feed: { paddingTop: space.small, borderTopWidth: StyleSheet.hairlineWidth },
  words: { flex: 1 },
  age: { flexShrink: 0 },
});
