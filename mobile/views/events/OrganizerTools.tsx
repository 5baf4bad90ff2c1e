import { router } from "expo-router";
import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import Logs from "lucide-react-native/icons/logs";
import Mail from "lucide-react-native/icons/mail";
import MapIcon from "lucide-react-native/icons/map";
import Monitor from "lucide-react-native/icons/monitor";
import Pencil from "lucide-react-native/icons/pencil";
import Swords from "lucide-react-native/icons/swords";
import Ticket from "lucide-react-native/icons/ticket";
import UserCheck from "lucide-react-native/icons/user-check";
import Users from "lucide-react-native/icons/users";
import type { Tournament } from "../../../core/contracts/tournaments";
import { isOver } from "../../../core/events/entry";
import { screenPaths } from "../../../core/screenPaths";
import { filterQueue } from "../../../core/submissions/review";
import { PillBar, PillButton } from "../../components";
import { t } from "../../i18n";
import { useReviewQueue } from "../../models/review";
import { useJoinRequests } from "../../models/tournaments";

const icons = {
  control: Swords,
  requests: UserCheck,
  review: ClipboardCheck,
  invite: Mail,
  tickets: Ticket,
  roster: Users,
  edit: Pencil,
  terrain: MapIcon,
  board: Monitor,
  log: Logs,
};
type Tool = keyof typeof icons;

/** What an organizer reaches for most at each stage comes first. */
const toolsByState: Record<Tournament["state"], Tool[]> = {
  draft: ["edit", "invite", "tickets", "terrain"],
  published: [
    "requests",
    "invite",
    "review",
    "edit",
    "control",
    "roster",
    "tickets",
    "terrain",
    "board",
    "log",
  ],
  running: [
    "control",
    "roster",
    "board",
    "review",
    "requests",
    "terrain",
    "tickets",
    "invite",
    "edit",
    "log",
  ],
  completed: ["control", "board", "review", "roster", "tickets", "edit", "log"],
  cancelled: ["tickets", "log"],
};

export function OrganizerTools({ tournament: { id, state, access } }: { tournament: Tournament }) {
  const requests = useJoinRequests(id).data?.items ?? [];
  const lists = useReviewQueue(id).data ?? [];
  const waiting: Partial<Record<Tool, number>> = {
    requests: requests.filter(({ rejected }) => !rejected).length,
    review: filterQueue(lists, "toReview").length,
  };
  const takesRequests = access === "request" || requests.length > 0;
  return (
    <PillBar>
      {toolsByState[state]
        .filter((tool) => tool !== "requests" || takesRequests)
        .map((tool) => (
          <PillButton
            key={tool}
            icon={icons[tool]}
            title={t(`events.tools.${tool}`)}
            count={isOver({ state }) ? undefined : waiting[tool]}
            onPress={() => router.navigate(screenPaths.eventPage(id, tool))}
          />
        ))}
    </PillBar>
  );
}
