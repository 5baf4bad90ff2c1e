import type { Player } from "../../../core/contracts/registrations";
import type { Outcome } from "../../../core/standings";
import { Badge, Column, ListRow, OutcomeMark, Row, Text } from "../../components";
import { t } from "../../i18n";

interface Props {
  name: string;
  faction: string | null;
  /** Adds detachments and disposition, once the roster has loaded. */
  player?: Player;
  mine?: boolean;
  forfeited?: boolean;
  vp: number | null;
  /** Only a confirmed score has one. */
  outcome: Outcome | null;
  onViewList?: () => void;
}

/** One player's side of a match. */
export function SeatRow({
  name,
  faction,
  player,
  mine,
  forfeited,
  vp,
  outcome,
  onViewList,
}: Props) {
  // A played match keeps its faction, which a later list may not share.
  const army = player?.faction === faction ? [...player.detachments, player.disposition] : [];
  const details = army.filter(Boolean).join(" · ");
  return (
    <ListRow
      title={name}
      mine={mine}
      onPress={onViewList}
      chevron={!!onViewList && vp === null}
      badges={
        <>
          {mine && <Badge tone="accent" title={t("match.you")} />}
          {forfeited && <Badge tone="bad" title={t("match.forfeited")} />}
          {player?.dropped && <Badge title={t("match.dropped")} />}
        </>
      }
      subtitle={
        <Column>
          <Text quiet={!faction}>{faction ?? t("match.noFaction")}</Text>
          {!!details && (
            <Text variant="caption" quiet>
              {details}
            </Text>
          )}
          {onViewList && (
            <Text variant="caption" bold tone="accent">
              {t("match.viewList")}
            </Text>
          )}
        </Column>
      }
      trailing={
        vp !== null && (
          <Row gap="medium">
            <Text
              variant="numeral"
              tabular
              quiet={!outcome}
              aria-label={t("match.hasVp", { name, vp })}
            >
              {vp}
            </Text>
            {outcome && <OutcomeMark outcome={outcome} size={20} />}
          </Row>
        )
      }
    />
  );
}
