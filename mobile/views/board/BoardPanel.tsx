import { useState } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import type { Round } from "../../../core/contracts/rounds";
import type { Tournament } from "../../../core/contracts/tournaments";
import { screenPaths } from "../../../core/screenPaths";
import {
  ClockFace,
  Column,
  QrCode,
  RoundProgress,
  Row,
  space,
  useIsCramped,
  useStartNote,
} from "../../components";
import { t } from "../../i18n";
import { useServerInfo } from "../../models/server";
import { BoardText } from "./BoardText";
import { useBoardScale } from "./boardScale";

interface Props {
  tournament: Tournament;
  round: Round | undefined;
  /** Beside the pages; otherwise above them. */
  beside: boolean;
}

const LOW_SCREEN = 480;
const CAPTION_HEIGHT = 40;
/** A camera can't read a smaller code. */
const LEAST_CODE = 56;

/** What stays while the pages turn: the clock, the progress and the way in. */
export function BoardPanel({ tournament, round, beside }: Props) {
  const scale = useBoardScale();
  const publicUrl = useServerInfo().data?.publicUrl;
  const running = tournament.state === "running";
  const path = running
    ? screenPaths.eventPage(tournament.id, "live")
    : screenPaths.event(tournament.id);
  const Frame = beside ? Column : Row;
  const start = useStartNote(round, tournament);
  const isLow = useWindowDimensions().height < LOW_SCREEN;
  const clockScale = (useIsCramped() || isLow ? 1 : 1.45) * scale;
  // Beside the pages, the code fits into the height that the rest leaves.
  const [room, setRoom] = useState(0);
  const padding = (isLow ? space.small : space.medium) * scale;
  const captioned = beside && !isLow;
  const size = beside
    ? Math.min(112 * scale, room - 2 * padding - (captioned ? CAPTION_HEIGHT * scale : 0))
    : 88 * scale;

  return (
    <Frame gap="large" justify="space-between" style={beside && { width: 176 * scale }}>
      <Column style={[{ gap: space.medium * scale }, !beside && styles.fill]}>
        <BoardText variant="title" tone="accent" numberOfLines={captioned ? 3 : 1}>
          {tournament.name}
        </BoardText>
        {running && round?.state === "published" && (
          <>
            {!!start && (
              <BoardText variant="figure" numberOfLines={2}>
                {start}
              </BoardText>
            )}
            {round.clock && <ClockFace clock={round.clock} scale={clockScale} />}
            <RoundProgress matches={round.matches} scale={scale} />
          </>
        )}
      </Column>
      <Column
        flex={beside}
        gap="small"
        justify="flex-end"
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
      >
        {!!publicUrl && size >= LEAST_CODE && (
          <>
            <QrCode
              value={publicUrl + path}
              label={t("live.board.qrLabel")}
              size={size}
              style={{ padding }}
            />
            {captioned && (
              <BoardText variant="caption" quiet center numberOfLines={2}>
                {t("live.board.scan")}
              </BoardText>
            )}
          </>
        )}
      </Column>
    </Frame>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
