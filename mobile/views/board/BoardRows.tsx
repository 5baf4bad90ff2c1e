import { StyleSheet } from "react-native";
import type { Measure } from "../../../core/contracts/formats";
import type { Match, Score } from "../../../core/contracts/matches";
import type { Standing } from "../../../core/contracts/standings";
import type { Seat } from "../../../core/live/board";
import { type Side, vpOf } from "../../../core/matches/sides";
import { formatRecord, leadingFigure } from "../../../core/standings/figures";
import {
  ChangeHighlight,
  Column,
  NameFirst,
  Row,
  type Tone,
  groupScore,
  scoreCaveat,
  seatLook,
  shownRunning,
  tableBadge,
} from "../../components";
import { t } from "../../i18n";
import { useRunningScore } from "../../models/runningScores";
import { RunningVp } from "../live/RunningVp";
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

function Name({ name, detail, faded }: { name: string; detail: string | null; faded: boolean }) {
  const scale = useBoardScale();
  return (
    <NameFirst
      lineHeight={20 * scale}
      leastRoom={56 * scale}
      name={
        <BoardText bold={!faded} quiet={faded}>
          {name}
        </BoardText>
      }
      detail={
        <BoardText variant="caption" quiet>
          {detail}
        </BoardText>
      }
    />
  );
}

function PlayerLine({ match, side, running }: { match: Match; side: Side; running: Score | null }) {
  const scale = useBoardScale();
  const { name, faction, vp, vpTone, lost } = seatLook(match, side);
  return (
    <Row gap="small">
      <Name name={name} detail={faction} faded={lost} />
      {running && <RunningVp vp={vpOf(running, side)} scale={scale} />}
      {vp !== null && (
        <BoardText bold tabular tone={vpTone} quiet={lost} style={styles.fixed}>
          {vp}
        </BoardText>
      )}
    </Row>
  );
}

export function BoardTable({ match }: { match: Match }) {
  const running = shownRunning(match, useRunningScore(match));
  const { title, tone } = tableBadge(match, running);
  const width = 72 * useBoardScale();
  return (
    <>
      <ChangeHighlight subject={match.id} version={match.version} tone={tone} />
      <Figure tone={tone}>{match.playerBId ? match.table : "–"}</Figure>
      <Column flex>
        <PlayerLine match={match} side="a" running={running} />
        {!!match.playerBId && <PlayerLine match={match} side="b" running={running} />}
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
      <Name
        name={displayName}
        detail={dropped ? t("live.board.dropped") : faction}
        faded={dropped}
      />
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
  fixed: { flexShrink: 0 },
  right: { textAlign: "right" },
});
