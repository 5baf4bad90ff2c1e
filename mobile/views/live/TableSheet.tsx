import { router } from "expo-router";
import Star from "lucide-react-native/icons/star";
import StarOff from "lucide-react-native/icons/star-off";
import type { Match } from "../../../core/contracts/matches";
import { SIDES, type Side } from "../../../core/matches/sides";
import { screenPaths } from "../../../core/screenPaths";
import {
  Badge,
  Button,
  Group,
  IconButton,
  ListRow,
  Row,
  Sheet,
  Text,
  TimeInPlay,
  dotted,
  scoreCaveat,
  seatLook,
  tableBadge,
} from "../../components";
import { t } from "../../i18n";
import { toggleFollowed, useFollowedIds } from "../../models/followedPlayers";
import { Scorecard } from "../scorecard/Scorecard";
import { useDeviceWriter } from "../shared/useDeviceWriter";

function PlayerRow({ match, side }: { match: Match; side: Side }) {
  const write = useDeviceWriter();
  const followedIds = useFollowedIds();
  const { playerId, name, faction, mission, vp, vpTone, lost } = seatLook(match, side);
  if (!playerId) return null;
  const followed = followedIds.includes(playerId);
  return (
    <ListRow
      title={name}
      subtitle={dotted(faction, mission)}
      badges={followed && <Badge tone="attention" icon={Star} title={t("live.row.followed")} />}
      trailing={
        <Text variant="display" tone={vpTone} quiet={lost} style={{ flexShrink: 0 }}>
          {vp}
        </Text>
      }
      actions={
        <IconButton
          icon={followed ? StarOff : Star}
          tone={followed ? "neutral" : "accent"}
          label={t(followed ? "live.sheet.unfollow" : "live.sheet.follow", { name })}
          onPress={() => write(() => toggleFollowed(playerId))}
        />
      }
    />
  );
}

interface Props {
  match: Match | undefined;
  onClose(): void;
  /** For the organizer. */
  onSettle?(match: Match): void;
}

function TableDetails({ match, onClose, onSettle }: Props & { match: Match }) {
  function openMatch() {
    onClose();
    router.push(screenPaths.match(match.id));
  }
  const isGame = match.playerBId !== null;
  return (
    <>
      <Row gap="small">
        <Badge {...tableBadge(match)} />
        <TimeInPlay match={match} quiet />
        <Text quiet>{scoreCaveat(match)}</Text>
      </Row>
      <Group>
        {SIDES.map((side) => (
          <PlayerRow key={side} match={match} side={side} />
        ))}
      </Group>
      <Text variant="caption" quiet>
        {t("live.sheet.followHint")}
      </Text>
      {isGame && match.state !== "waiting" && <Scorecard match={match} />}
      {isGame && onSettle && (
        <Button
          title={t(match.state === "confirmed" ? "live.sheet.correct" : "live.sheet.enter")}
          onPress={() => onSettle(match)}
        />
      )}
      {isGame && <Button variant="tinted" title={t("live.sheet.open")} onPress={openMatch} />}
    </>
  );
}

export function TableSheet({ match, ...actions }: Props) {
  return (
    <Sheet
      visible={!!match}
      onClose={actions.onClose}
      title={match?.playerBId ? t("live.table", { table: match.table }) : t("live.state.bye")}
      subtitle={match && t("live.round", { number: match.roundNumber })}
    >
      {match && <TableDetails match={match} {...actions} />}
    </Sheet>
  );
}
