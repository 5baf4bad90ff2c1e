import Pin from "lucide-react-native/icons/pin";
import QrCode from "lucide-react-native/icons/qr-code";
import StickyNote from "lucide-react-native/icons/sticky-note";
import type { RosterPlayer } from "../../../core/contracts/roster";
import { Badge, IconButton, ListRow, type RowFrameProps, describeEntrant } from "../../components";
import { t } from "../../i18n";
import { CheckInTick } from "./CheckInTick";

interface Props extends RowFrameProps {
  player: RosterPlayer;
  hasNamesake: boolean;
  takesCheckIn: boolean;
  onPress: () => void;
  onShowPass: () => void;
}

export function RosterRow({ player, hasNamesake, takesCheckIn, onShowPass, ...row }: Props) {
  const { displayName, dropped, walkIn, fixedTable: table, owesTicket, noteCount } = player;
  return (
    <ListRow
      {...row}
      actions={
        <>
          {walkIn && (
            <IconButton
              icon={QrCode}
              tone="accent"
              label={t("door.pass.of", { name: displayName })}
              onPress={onShowPass}
            />
          )}
          {takesCheckIn && !dropped && <CheckInTick key={player.registrationId} player={player} />}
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
    />
  );
}
