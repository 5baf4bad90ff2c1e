import Pin from "lucide-react-native/icons/pin";
import StickyNote from "lucide-react-native/icons/sticky-note";
import type { RosterPlayer } from "../../../core/contracts/roster";
import { Badge, ListRow, type RowFrameProps, describeEntrant } from "../../components";
import { t } from "../../i18n";

interface Props extends RowFrameProps {
  player: RosterPlayer;
  onPress: () => void;
}

export function RosterRow({ player, ...row }: Props) {
  const { displayName, dropped, walkIn, fixedTable: table, owesTicket, noteCount } = player;
  return (
    <ListRow
      {...row}
      chevron
      title={displayName}
      tone={dropped ? "neutral" : undefined}
      subtitle={describeEntrant(player)}
      badges={
        <>
          {walkIn && <Badge title={t("roster.walkIn.badge")} />}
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
