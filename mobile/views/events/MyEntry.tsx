import { router } from "expo-router";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleX from "lucide-react-native/icons/circle-x";
import Hourglass from "lucide-react-native/icons/hourglass";
import LogOut from "lucide-react-native/icons/log-out";
import Mail from "lucide-react-native/icons/mail";
import Ticket from "lucide-react-native/icons/ticket";
import Undo from "lucide-react-native/icons/undo-2";
import type { Registration } from "../../../core/contracts/registrations";
import type { Tournament } from "../../../core/contracts/tournaments";
import { type EntryStatus, entryStatus, isOver } from "../../../core/events/entry";
import { screenPaths } from "../../../core/screenPaths";
import { paysAtDoor } from "../../../core/tickets/price";
import { Badge, Button, Emblem, type Glyph, Group, ListRow } from "../../components";
import { t } from "../../i18n";
import { OwnClub } from "../roster/OwnClub";
import { explainRefund, ticketNote } from "../tickets/ticketNote";
import { wayOut } from "./LeaveSheet";
import { entryKey, entryTones, explainEntry } from "./labels";

const icons: Record<EntryStatus, Glyph> = {
  invited: Mail,
  requested: Hourglass,
  rejected: CircleX,
  waitlisted: Hourglass,
  offered: Ticket,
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

/** What became of the money for a seat that is gone. */
function VoidTicket({ note, own }: { note: "owed" | "refunded"; own: Registration }) {
  return (
    <Group>
      <ListRow
        title={t(`tickets.result.${note}.title`)}
        subtitle={note === "owed" ? t("tickets.result.owed.message") : explainRefund(own.paidVia)}
        leading={<Emblem icon={Undo} tone={note === "owed" ? "attention" : "neutral"} size={40} />}
      />
    </Group>
  );
}

function Standing({ tournament, status, now, onLeave }: Props & { status: EntryStatus }) {
  const { id, state, myRegistration: own } = tournament;
  const exit = wayOut(tournament);
  const isIn = status === "registered" || status === "dropped";
  return (
    <Group>
      <ListRow
        title={t(`events.entry.title.${entryKey(tournament, status)}`)}
        badges={
          isIn && own?.paidVia === "test" && <Badge tone="accent" title={t("tickets.test")} />
        }
        subtitle={explainEntry(tournament, status, now)}
        leading={<Emblem icon={icons[status]} tone={entryTones[status]} size={40} />}
        buttons={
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
      >
        {own && paysAtDoor(own) && (
          <Button
            variant="tinted"
            title={t("events.entry.howToPay")}
            onPress={() => router.push(screenPaths.eventPage(id, "checkout"))}
          />
        )}
      </ListRow>
      {status === "registered" && state === "published" && own && <OwnClub registration={own} />}
    </Group>
  );
}

/** The viewer's own registration, with the way out of it. */
export function MyEntry(props: Props) {
  const { tournament } = props;
  const own = tournament.myRegistration;
  const status = isOver(tournament) ? null : entryStatus(tournament);
  const note = own && ticketNote(tournament, own);
  // Any other status has either moved on from a refund, or names it itself.
  const isVoid =
    note === "owed" ||
    (note === "refunded" && (!status || (status === "lost" && own?.seatLoss !== "refunded")));
  return (
    <>
      {status && <Standing {...props} status={status} />}
      {own && isVoid && <VoidTicket note={note} own={own} />}
    </>
  );
}
