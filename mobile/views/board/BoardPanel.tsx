import { StyleSheet } from "react-native";
import type { Round } from "../../../core/contracts/rounds";
import type { Tournament } from "../../../core/contracts/tournaments";
import { screenPaths } from "../../../core/screenPaths";
import { ClockFace, Column, QrCode, RoundProgress, Row, space } from "../../components";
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

/** What stays while the pages turn: the clock, the progress and the way in. */
export function BoardPanel({ tournament, round, beside }: Props) {
  const scale = useBoardScale();
  const publicUrl = useServerInfo().data?.publicUrl;
  const running = tournament.state === "running";
  const path = running
    ? screenPaths.eventPage(tournament.id, "live")
    : screenPaths.event(tournament.id);
  const Frame = beside ? Column : Row;

  return (
    <Frame gap="large" justify="space-between" style={beside && { width: 176 * scale }}>
      <Column style={[{ gap: space.medium * scale }, !beside && styles.fill]}>
        <BoardText variant="title" tone="accent" numberOfLines={beside ? 3 : 1}>
          {tournament.name}
        </BoardText>
        {running && round?.state === "published" && (
          <>
            {round.clock && <ClockFace clock={round.clock} scale={1.45 * scale} />}
            <RoundProgress matches={round.matches} scale={scale} />
          </>
        )}
      </Column>
      {!!publicUrl && (
        <Column gap="small">
          <QrCode
            value={publicUrl + path}
            label={t("live.board.qrLabel")}
            size={(beside ? 112 : 88) * scale}
            style={{ padding: space.medium * scale }}
          />
          {beside && (
            <BoardText variant="caption" quiet center numberOfLines={2}>
              {t("live.board.scan")}
            </BoardText>
          )}
        </Column>
      )}
    </Frame>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
