import { memo, useMemo } from "react";
import { StyleSheet } from "react-native";
import type { Match } from "../../../core/contracts/matches";
import type { RunningScore } from "../../../core/live/runningScores";
import { asOnlookersSee } from "../../../core/live/tables";
import {
  Badge,
  ChangeHighlight,
  Column,
  ListRow,
  Row,
  type RowFrameProps,
  Text,
  TimeInPlay,
  Touchable,
  describeTable,
  scoreCaveat,
  shownRunning,
  size,
  space,
  tableBadge,
  useIsCramped,
} from "../../components";
import { t } from "../../i18n";
import { SeatLine } from "./SeatLine";

interface Props extends RowFrameProps {
  match: Match;
  running?: RunningScore | null;
  followedIds?: string[];
  /** The reader neither plays here nor organizes. */
  onlooker?: boolean;
  onPress: (match: Match) => void;
  /** Makes the table's state a button of its own. */
  onSettle?: (match: Match) => void;
}

const StateNote = memo(function StateNote({ match }: { match: Match }) {
  const caveat = scoreCaveat(match);
  if (!caveat) return <TimeInPlay match={match} variant="caption" quiet />;
  return (
    <Text variant="caption" quiet numberOfLines={1}>
      {caveat}
    </Text>
  );
});

/** Its height is the same in every state. Keep the props stable, and one update redraws one row. */
export const TableRow = memo(function TableRow(props: Props) {
  const { match: given, running: card, followedIds, onlooker, onPress, onSettle, ...frame } = props;
  const match = useMemo(() => (onlooker ? asOnlookersSee(given) : given), [onlooker, given]);
  const running = shownRunning(match, card);
  const badge = tableBadge(match, running);
  const isCramped = useIsCramped();
  const state = !onSettle && (
    <>
      <Badge {...badge} />
      <StateNote match={match} />
    </>
  );
  const isBye = match.playerBId === null;
  return (
    <ListRow
      {...frame}
      label={describeTable(match, running)}
      onPress={() => onPress(match)}
      backdrop={<ChangeHighlight subject={match.id} version={match.version} tone={badge.tone} />}
      leading={
        <Text variant="figure" center tone={badge.tone} style={styles.number}>
          {isBye ? "–" : match.table}
        </Text>
      }
      title={
        <Column>
          <SeatLine match={match} side="a" running={running} followedIds={followedIds} />
          {isBye ? (
            <Text variant="caption" quiet numberOfLines={1}>
              {t("live.row.byeLine")}
            </Text>
          ) : (
            <SeatLine match={match} side="b" running={running} followedIds={followedIds} />
          )}
          {state && isCramped && <Row gap="small">{state}</Row>}
        </Column>
      }
      trailing={state && !isCramped && <Column style={styles.state}>{state}</Column>}
      actions={
        onSettle && (
          <Touchable
            label={t("live.row.settleLabel", { table: match.table })}
            onPress={() => onSettle(match)}
            style={[styles.state, styles.settle]}
          >
            <Badge {...badge} />
            <Text variant="caption" bold tone="accent">
              {t("live.row.settle")}
            </Text>
          </Touchable>
        )
      }
    />
  );
});

const styles = StyleSheet.create({
  // The number takes the row's margins, to leave the names more room.
  number: { flexShrink: 0, minWidth: 40, marginHorizontal: -space.small },
  state: { minWidth: 72, alignItems: "flex-end", gap: space.tiny },
  settle: { minHeight: size.row, marginRight: space.tiny },
});
