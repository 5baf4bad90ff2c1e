import Pin from "lucide-react-native/icons/pin";
import QrCode from "lucide-react-native/icons/qr-code";
import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check-big";
import StickyNote from "lucide-react-native/icons/sticky-note";
import { memo } from "react";
import type { RosterPlayer } from "../../../core/contracts/roster";
import { Badge, IconButton, ListRow, type RowFrameProps, describeEntrant } from "../../components";
import { t } from "../../i18n";
import { ActionError } from "../shared/ActionError";
import { useCheckIn } from "./useCheckIn";

interface Props extends RowFrameProps {
  player: RosterPlayer;
  hasNamesake: boolean;
  takesCheckIn: boolean;
  onOpen: (playerId: string) => void;
  onShowPass: (playerId: string) => void;
}

export const RosterRow = memo(function RosterRow({
  player,
  hasNamesake,
  takesCheckIn,
  onOpen,
  onShowPass,
  ...row
}: Props) {
  const {
    displayName,
    dropped,
    walkIn,
    fixedTable: table,
    owesTicket,
    noteCount,
    checkedIn,
  } = player;
  const checkIn = useCheckIn(player);
  return (
    <ListRow
      {...row}
      onPress={() => onOpen(player.playerId)}
      actions={
        <>
          {walkIn && (
            <IconButton
              icon={QrCode}
              tone="accent"
              label={t("door.pass.of", { name: displayName })}
              onPress={() => onShowPass(player.playerId)}
            />
          )}
          {takesCheckIn && !dropped && (
            <IconButton
              role="checkbox"
              aria-checked={checkedIn}
              label={t("door.checkIn.tick", { name: displayName })}
              icon={checkedIn ? SquareCheck : Square}
              tone={checkedIn ? "good" : "neutral"}
              tinted={checkedIn}
              loading={checkIn.isPending}
              onPress={checkIn.toggle}
            />
          )}
        </>
      }
      title={displayName}
      tone={dropped ? "neutral" : undefined}
      subtitle={describeEntrant(player)}
      badges={
        <>
          {walkIn && <Badge title={t("roster.walkIn.badge")} />}
          {hasNamesake && <Badge tone="attention" title={t("door.namesakes.badge")} />}
          {table !== null && (
            <Badge tone="accent" icon={Pin} title={t("rounds.table", { table })} />
          )}
          {owesTicket && <Badge tone="attention" title={t("roster.owes")} />}
          {noteCount > 0 && (
            <Badge
              tone="attention"
              icon={StickyNote}
              title={t("staff.notes.count", { count: noteCount })}
            />
          )}
        </>
      }
    >
      {checkIn.error && <ActionError error={checkIn.error} />}
    </ListRow>
  );
});
