import { router } from "expo-router";
import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import Copy from "lucide-react-native/icons/copy";
import Logs from "lucide-react-native/icons/logs";
import Mail from "lucide-react-native/icons/mail";
import MapIcon from "lucide-react-native/icons/map";
import Monitor from "lucide-react-native/icons/monitor";
import Pencil from "lucide-react-native/icons/pencil";
import ShieldUser from "lucide-react-native/icons/shield-user";
import Swords from "lucide-react-native/icons/swords";
import Ticket from "lucide-react-native/icons/ticket";
import UserCheck from "lucide-react-native/icons/user-check";
import Users from "lucide-react-native/icons/users";
import { api } from "../../../core/contracts/api";
import type { Tournament } from "../../../core/contracts/tournaments";
import { isOver } from "../../../core/events/entry";
import { type Capability, may } from "../../../core/rights";
import { screenPaths } from "../../../core/screenPaths";
import { awaitsStaff } from "../../../core/submissions/review";
import { type Glyph, PillBar, PillButton } from "../../components";
import { t } from "../../i18n";
import { byId } from "../../models/cache";
import { useApi } from "../../models/query";
import { useReviewQueue } from "../../models/review";

const tools = {
  control: { icon: Swords, needs: "results" },
  requests: { icon: UserCheck, needs: "requests" },
  review: { icon: ClipboardCheck, needs: "listReview" },
  invite: { icon: Mail, needs: "invitations" },
  tickets: { icon: Ticket, needs: "tickets" },
  roster: { icon: Users, needs: "roster" },
  edit: { icon: Pencil, needs: "settings" },
  terrain: { icon: MapIcon, needs: "terrain" },
  board: { icon: Monitor, needs: "results" },
  staff: { icon: ShieldUser, needs: "staff" },
  duplicate: { icon: Copy, needs: "settings" },
  log: { icon: Logs, needs: "log" },
} satisfies Record<string, { icon: Glyph; needs: Capability }>;
type Tool = keyof typeof tools;

/** What staff reach for most at each stage comes first. */
const toolsByState: Record<Tournament["state"], Tool[]> = {
  draft: ["edit", "invite", "tickets", "terrain", "staff", "duplicate"],
  published: [
    "requests",
    "roster",
    "review",
    "tickets",
    "invite",
    "edit",
    "control",
    "terrain",
    "board",
    "staff",
    "log",
    "duplicate",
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
    "staff",
    "log",
    "duplicate",
  ],
  completed: [
    "control",
    "board",
    "review",
    "roster",
    "tickets",
    "duplicate",
    "edit",
    "staff",
    "log",
  ],
  cancelled: ["tickets", "duplicate", "staff", "log"],
};

export function StaffTools({ tournament }: { tournament: Tournament }) {
  const { id, state, access } = tournament;
  const requests =
    useApi(api.listJoinRequests, byId(id), { enabled: may(tournament, "requests") }).data?.items ??
    [];
  const lists = useReviewQueue(id).data ?? [];
  // Loaded ahead, so that Round control opens whole, and no notice moves its tools under a thumb.
  const ahead = { enabled: !isOver({ state }), notifyOnChangeProps: [] };
  useApi(api.getRoster, byId(id), ahead);
  useApi(api.listJudgeCalls, byId(id), { ...ahead, enabled: state === "running" });
  const waiting: Partial<Record<Tool, number>> = {
    requests: requests.filter(({ rejected, waitlisted }) => !rejected && !waitlisted).length,
    review: lists.filter(({ registration }) => awaitsStaff(registration)).length,
  };
  const hasWork: Partial<Record<Tool, boolean>> = {
    requests: access === "request" || requests.length > 0,
    control: state !== "published" || may(tournament, "pairing"),
  };
  const hasWaitlist = requests.some(({ waitlisted }) => waitlisted);
  const shown = toolsByState[state].filter(
    (tool) => may(tournament, tools[tool].needs) && hasWork[tool] !== false,
  );
  if (shown.length === 0) return null;
  return (
    <PillBar>
      {shown.map((tool) => (
        <PillButton
          key={tool}
          icon={tools[tool].icon}
          title={t(`events.tools.${tool === "requests" && hasWaitlist ? "waitlist" : tool}`)}
          count={isOver({ state }) ? undefined : waiting[tool]}
          onPress={() => router.navigate(screenPaths.eventPage(id, tool))}
        />
      ))}
    </PillBar>
  );
}
