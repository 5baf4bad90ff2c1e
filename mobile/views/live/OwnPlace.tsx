import Coffee from "lucide-react-native/icons/coffee";
import Trophy from "lucide-react-native/icons/trophy";
import type { Round } from "../../../core/contracts/rounds";
import type { Tournament } from "../../../core/contracts/tournaments";
import { findOwnMatch } from "../../../core/live/tables";
import { sideOf } from "../../../core/matches/sides";
import { Notice } from "../../components";
import { t } from "../../i18n";
import { useSession } from "../../utils/session";
import { OwnTable } from "./OwnTable";
import { openStandings } from "./openStandings";

interface Props {
  tournament: Tournament;
  /** The latest round, whichever is on show. */
  round: Round;
  justPaired: boolean;
}

/** What the reader is doing now: their table, or why they have none. */
export function OwnPlace({ tournament, round, justPaired }: Props) {
  const { user } = useSession();
  if (tournament.state === "cancelled") return <Notice tone="bad" message={t("live.cancelled")} />;
  if (tournament.state === "completed") {
    const onPress = () => openStandings(tournament.id);
    const actions = [{ title: t("live.completed.action"), onPress }];
    return <Notice tone="good" icon={Trophy} title={t("live.completed.title")} actions={actions} />;
  }

  const match = findOwnMatch(round.matches, user?.id);
  const side = match && sideOf(match, user?.id);
  if (match?.playerBId && side) {
    return <OwnTable match={match} side={side} layout={round.layout} justPaired={justPaired} />;
  }
  if (match) {
    const title = t("live.mine.byeTitle", { round: round.number });
    return <Notice icon={Coffee} title={title} message={t("live.mine.byeMessage")} />;
  }
  if (tournament.myRegistration?.status !== "registered") return null;
  const title = t("live.mine.notPairedTitle", { round: round.number });
  return <Notice tone="neutral" title={title} message={t("live.mine.notPairedMessage")} />;
}
