import dayjs from "dayjs";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import CircleCheckBig from "lucide-react-native/icons/circle-check-big";
import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import Dices from "lucide-react-native/icons/dices";
import FilePen from "lucide-react-native/icons/file-pen";
import Flag from "lucide-react-native/icons/flag";
import Hand from "lucide-react-native/icons/hand";
import Mail from "lucide-react-native/icons/mail";
import Swords from "lucide-react-native/icons/swords";
import Ticket from "lucide-react-native/icons/ticket";
import Timer from "lucide-react-native/icons/timer";
import Undo from "lucide-react-native/icons/undo-2";
import UserMinus from "lucide-react-native/icons/user-minus";
import UserPlus from "lucide-react-native/icons/user-plus";
import type { Notification, NotificationType } from "../../../core/contracts/notifications";
import {
  Emblem,
  type Glyph,
  ListRow,
  type ListRowProps,
  Text,
  type Tone,
  useIsCramped,
} from "../../components";

/** Attention marks the types that call for something to be done. */
const marks: Record<NotificationType, { icon: Glyph; tone: Tone }> = {
  pairingsPublished: { icon: Swords, tone: "accent" },
  roundStarting: { icon: Timer, tone: "accent" },
  matchStarted: { icon: Dices, tone: "accent" },
  matchFinished: { icon: Flag, tone: "good" },
  resultConfirmNeeded: { icon: CircleCheckBig, tone: "attention" },
  listReviewed: { icon: ClipboardCheck, tone: "accent" },
  listChangedAfterSubmit: { icon: FilePen, tone: "attention" },
  listReminder: { icon: CalendarClock, tone: "attention" },
  inviteReceived: { icon: Mail, tone: "attention" },
  joinRequest: { icon: UserPlus, tone: "attention" },
  eventChanged: { icon: CalendarClock, tone: "attention" },
  seatChanged: { icon: Ticket, tone: "accent" },
  roundTakenBack: { icon: Undo, tone: "bad" },
  judgeCall: { icon: Hand, tone: "attention" },
  playerDropped: { icon: UserMinus, tone: "attention" },
};

interface Props extends Pick<ListRowProps, "first" | "last" | "style" | "onPress"> {
  notification: Notification;
}

export function NotificationRow({ notification, ...row }: Props) {
  const { type, title, body, createdAt } = notification;
  const isCramped = useIsCramped();
  return (
    <ListRow
      {...row}
      title={title}
      subtitle={body}
      leading={!isCramped && <Emblem {...marks[type]} size={40} />}
      trailing={
        <Text variant="caption" quiet tabular>
          {dayjs(createdAt).format("HH:mm")}
        </Text>
      }
    />
  );
}
