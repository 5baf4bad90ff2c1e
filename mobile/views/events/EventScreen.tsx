import { router, useLocalSearchParams } from "expo-router";
import Radio from "lucide-react-native/icons/radio";
import Share from "lucide-react-native/icons/share-2";
import Swords from "lucide-react-native/icons/swords";
import { useState } from "react";
import type { Tournament } from "../../../core/contracts/tournaments";
import { nextEntryStep } from "../../../core/events/entry";
import { type EventPage, screenPaths } from "../../../core/screenPaths";
import { type Action, Button, IconButton, Notice, Screen, Segments } from "../../components";
import { t } from "../../i18n";
import { useSession } from "../../utils/session";
import { ChangedListAlerts } from "../lists/ChangedListAlerts";
import { MyListCard } from "../lists/MyListCard";
import { RoundsPane } from "../live/RoundsPane";
import { StandingsPane } from "../standings/StandingsPane";
import { DetailsSheet } from "./DetailsSheet";
import { EntryButton } from "./EntryButton";
import { EventFrame } from "./EventFrame";
import { EventSummary } from "./EventSummary";
import { LeaveSheet } from "./LeaveSheet";
import { MyEntry } from "./MyEntry";
import { OrganizerTools } from "./OrganizerTools";
import { PlayersPane } from "./PlayersPane";
import { PublishButton } from "./PublishButton";
import { ShareSheet } from "./ShareSheet";
import { useNow } from "./useNow";

const panes = { players: PlayersPane, rounds: RoundsPane, standings: StandingsPane };
type PaneName = keyof typeof panes;
const paneNames = Object.keys(panes) as PaneName[];

const firstPane: Record<Tournament["state"], PaneName> = {
  draft: "players",
  published: "players",
  running: "rounds",
  completed: "standings",
  cancelled: "players",
};

function findMainAction(
  { id, state, playerCount }: Tournament,
  organizing: boolean,
): Action | null {
  const open = (page: EventPage) => () => router.push(screenPaths.eventPage(id, page));
  if (state === "running")
    return { title: t("events.detail.follow"), icon: Radio, onPress: open("live") };
  if (state !== "published" || !organizing || playerCount < 2) return null;
  return { title: t("events.detail.pairFirstRound"), icon: Swords, onPress: open("control") };
}

export function EventScreen() {
  return (
    <EventFrame title={t("events.detail.title")}>
      {(tournament) => <Detail tournament={tournament} />}
    </EventFrame>
  );
}

function Detail({ tournament }: { tournament: Tournament }) {
  const { id, state } = tournament;
  const { user, signedIn } = useSession();
  const now = useNow();
  const { tab } = useLocalSearchParams();
  const [openSheet, setSheet] = useState<"details" | "share" | "leave">();

  const organizing = signedIn && tournament.organizerId === user?.id;
  const step = nextEntryStep(tournament, user?.id, now);
  const paneName = paneNames.find((name) => name === tab) ?? firstPane[state];
  const Pane = panes[paneName];
  const sheet = (name: typeof openSheet) => ({
    tournament,
    visible: openSheet === name,
    onClose: () => setSheet(undefined),
  });

  const header = (
    <>
      {state === "cancelled" && <Notice tone="bad" message={t("events.detail.cancelled")} />}
      <ChangedListAlerts tournamentId={id} />
      <EventSummary tournament={tournament} now={now} onOpenDetails={() => setSheet("details")} />
      {organizing && <OrganizerTools tournament={tournament} />}
      <MyEntry tournament={tournament} now={now} onLeave={() => setSheet("leave")} />
      <MyListCard tournament={tournament} />
      <Segments
        options={paneNames.map((value) => ({
          value,
          label: t(`events.detail.${value}`),
        }))}
        value={paneName}
        onChange={(name) => router.setParams({ tab: name })}
      />
    </>
  );

  const renderFooter = () => {
    if (state === "draft") return organizing && <PublishButton tournamentId={id} />;
    const main = findMainAction(tournament, organizing);
    const button = main && <Button {...main} style={{ flexGrow: 1 }} />;
    // Most people who open a running event have come to watch.
    const offersEntry = step && (step !== "lateEntry" || (signedIn && !organizing));
    return offersEntry ? (
      <EntryButton tournament={tournament} step={step} beside={button} />
    ) : (
      button
    );
  };

  return (
    <Screen
      title={tournament.name}
      subtitle={t("events.detail.organizedBy", { name: tournament.organizerName })}
      actions={
        <IconButton icon={Share} label={t("common.share")} onPress={() => setSheet("share")} />
      }
      footer={renderFooter()}
    >
      <DetailsSheet {...sheet("details")} />
      <ShareSheet {...sheet("share")} />
      <LeaveSheet {...sheet("leave")} />
      <Pane tournament={tournament} header={header} />
    </Screen>
  );
}
