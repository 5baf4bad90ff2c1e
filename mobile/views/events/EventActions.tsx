import { router } from "expo-router";
import Radio from "lucide-react-native/icons/radio";
import Swords from "lucide-react-native/icons/swords";
import UserPlus from "lucide-react-native/icons/user-plus";
import type { Tournament } from "../../../core/contracts/tournaments";
import { type EntryStep, nextEntryStep } from "../../../core/events/entry";
import { may } from "../../../core/rights";
import { screenPaths } from "../../../core/screenPaths";
import { Button } from "../../components";
import { t } from "../../i18n";
import { EntryButton } from "./EntryButton";
import { PublishButton } from "./PublishButton";

const links = {
  follow: { icon: Radio, page: "live" },
  addPlayers: { icon: UserPlus, page: "roster" },
  pairFirstRound: { icon: Swords, page: "control" },
} as const;

interface Actions {
  main: "publish" | keyof typeof links | null;
  step: EntryStep | null;
}

function findMain(tournament: Tournament): Actions["main"] {
  const { state, playerCount } = tournament;
  if (state === "running") return "follow";
  if (state === "draft") return may(tournament, "settings") ? "publish" : null;
  if (state !== "published") return null;
  if (playerCount >= 2 && may(tournament, "pairing")) return "pairFirstRound";
  return may(tournament, "roster") ? "addPlayers" : null;
}

export function findActions(
  tournament: Tournament,
  viewerId: string | undefined,
  now: string,
): Actions {
  const step = nextEntryStep(tournament, viewerId, now);
  // Visitors to an event that has closed have come to watch, and its staff to run it.
  const withheld = step === "lateEntry" && (!viewerId || !!tournament.myRole);
  return { main: findMain(tournament), step: withheld ? null : step };
}

/** The buttons at the foot of a tournament's page. */
export function EventActions({ tournament, main, step }: Actions & { tournament: Tournament }) {
  if (main === "publish") return <PublishButton tournamentId={tournament.id} />;
  const link = main && (
    <Button
      icon={links[main].icon}
      title={t(`events.detail.${main}`)}
      onPress={() => router.navigate(screenPaths.eventPage(tournament.id, links[main].page))}
      style={{ flexGrow: 1 }}
    />
  );
  return step ? <EntryButton tournament={tournament} step={step} beside={link} /> : link;
}
