import { StyleSheet } from "react-native";
import type { Measure } from "../../../core/contracts/formats";
import type { Match } from "../../../core/contracts/matches";
import type { Standing } from "../../../core/contracts/standings";
import type { Seat } from "../../../core/live/board";
import type { Side } from "../../../core/matches/sides";
import { formatRecord, leadingFigure } from "../../../core/standings/figures";
import {
  ChangeHighlight,
  Column,
  Row,
  type Tone,
  groupScore,
  scoreCaveat,
  seatLook,
  tableBadge,
} from "../../components";
import { t } from "../../i18n";
import { BoardText } from "./BoardText";
import { useBoardScale } from "./boardScale";

function Figure({ tone, children }: { tone?: Tone; children: string | number }) {
  const minWidth = 42 * useBoardScale();
  return (
    <BoardText variant="figure" center tone={tone} style={[styles.fixed, { minWidth }]}>
      {children}
    </BoardText>
  );
}

function PlayerLine({ match, side }: { match: Match; side: Side }) {
  const { name, faction, vp, vpTone, lost } = seatLook(match, side);
  return (
    <Row gap="small">
      <BoardText bold={!lost} quiet={lost}>
        {name}
      </BoardText>
      <BoardText variant="caption" quiet style={styles.fill}>
        {faction}
      </BoardText>
      <BoardText bold tabular tone={vpTone} quiet={lost} style={styles.fixed}>
        {vp}
      </BoardText>
    </Row>
  );
}

export function BoardTable({ match }: { match: Match }) {
  const { title, tone } = tableBadge(match);
  const width = 72 * useBoardScale();
  return (
    <>
      <ChangeHighlight subject={match.id} version={match.version} tone={tone} />
      <Figure tone={tone}>{match.playerBId ? match.table : "–"}</Figure>
      <Column flex>
        <PlayerLine match={match} side="a" />
        {!!match.playerBId && <PlayerLine match={match} side="b" />}
      </Column>
      <Column align="flex-end" style={{ width }}>
        <BoardText variant="caption" bold tone={tone}>
          {title}
        </BoardText>
        {!!scoreCaveat(match) && (
          <BoardText variant="caption" quiet>
            {scoreCaveat(match)}
          </BoardText>
        )}
      </Column>
    </>
  );
}

export function BoardSeat({ seat }: { seat: Seat }) {
  return (
    <>
      <Figure tone="accent">{seat.table ?? t("live.state.bye")}</Figure>
      <BoardText bold>{seat.name}</BoardText>
    </>
  );
}

export function BoardStanding({ standing, ranking }: { standing: Standing; ranking: Measure[] }) {
  const { rank, displayName, faction, dropped } = standing;
  const figure = leadingFigure(standing, ranking);
  const minWidth = 44 * useBoardScale();
  return (
    <>
      <Figure tone={rank <= 3 ? "accent" : "neutral"}>{rank}</Figure>
      <BoardText bold={!dropped} quiet={dropped}>
        {displayName}
      </BoardText>
      <BoardText variant="caption" quiet style={styles.fill}>
        {dropped ? t("live.board.dropped") : faction}
      </BoardText>
      <BoardText variant="caption" quiet tabular style={styles.fixed}>
        {formatRecord(standing)}
      </BoardText>
      <BoardText bold tabular style={[styles.fixed, styles.right, { minWidth }]}>
        {figure} {groupScore(figure, ranking[0]).unit}
      </BoardText>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  fixed: { flexShrink: 0 },
  right: { textAlign: "right" },
});
