import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleX from "lucide-react-native/icons/circle-x";
import Hourglass from "lucide-react-native/icons/hourglass";
import LogOut from "lucide-react-native/icons/log-out";
import Mail from "lucide-react-native/icons/mail";
import Ticket from "lucide-react-native/icons/ticket";
import type { Tournament } from "../../../core/contracts/tournaments";
import { type EntryStatus, entryStatus, isOver } from "../../../core/events/entry";
import { Button, Emblem, type Glyph, Group, ListRow } from "../../components";
import { t } from "../../i18n";
import { OwnClub } from "../roster/OwnClub";
import { wayOut } from "./LeaveSheet";
import { entryKey, entryTones, explainEntry } from "./labels";

const icons: Record<EntryStatus, Glyph> = {
  invited: Mail,
  requested: Hourglass,
  rejected: CircleX,
  unpaid: Ticket,
  registered: CircleCheck,
  dropped: LogOut,
  lost: CircleX,
};

interface Props {
  tournament: Tournament;
  now: string;
  onLeave: () => void;
}

/** The viewer's own registration, with the way out of it. */
export function MyEntry({ tournament, now, onLeave }: Props) {
  const status = entryStatus(tournament);
  if (!status || isOver(tournament)) return null;
  const exit = wayOut(tournament);
  return (
    <Group>
      <ListRow
        title={t(`events.entry.title.${entryKey(tournament, status)}`)}
        subtitle={explainEntry(tournament, status, now)}
        leading={<Emblem icon={icons[status]} tone={entryTones[status]} size={40} />}
        actions={
          exit && (
            <Button
              compact
              variant="plain"
              tone="neutral"
              title={t(`events.entry.${exit}`)}
              onPress={onLeave}
            />
          )
        }
      />
      {status === "registered" && tournament.state === "published" && tournament.myRegistration && (
        <OwnClub registration={tournament.myRegistration} />
      )}
    </Group>
  );
}
