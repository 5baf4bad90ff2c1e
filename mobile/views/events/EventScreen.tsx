import { router } from "expo-router";
import Radio from "lucide-react-native/icons/radio";
import Share from "lucide-react-native/icons/share-2";
import { useState } from "react";
import type { Tournament } from "../../../core/contracts/tournaments";
import { nextEntryStep } from "../../../core/events/entry";
import { screenPaths } from "../../../core/screenPaths";
import { Button, IconButton, Notice, Screen, Segments } from "../../components";
import { t } from "../../i18n";
import { useSession } from "../../utils/session";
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

const panes = { players: PlayersPane, rounds: PlayersPane, standings: PlayersPane };
type PaneName = keyof typeof panes;

const firstPane: Record<Tournament["state"], PaneName> = {
  draft: "players",
  published: "players",
  running: "rounds",
  completed: "standings",
  cancelled: "players",
};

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
  const [chosenPane, setPane] = useState<PaneName>();
  const [openSheet, setSheet] = useState<"details" | "share" | "leave">();

  const organizing = signedIn && tournament.organizerId === user?.id;
  const step = nextEntryStep(tournament, user?.id, now);
  const paneName = chosenPane ?? firstPane[state];
  const Pane = panes[paneName];
  const sheet = (name: typeof openSheet) => ({
    tournament,
    visible: openSheet === name,
    onClose: () => setSheet(undefined),
  });

  const header = (
    <>
      {state === "cancelled" && <Notice tone="bad" message={t("events.detail.cancelled")} />}
      <EventSummary tournament={tournament} now={now} onOpenDetails={() => setSheet("details")} />
      {organizing && <OrganizerTools tournament={tournament} />}
      <MyEntry tournament={tournament} now={now} onLeave={() => setSheet("leave")} />
      <Segments
        options={(Object.keys(panes) as PaneName[]).map((value) => ({
          value,
          label: t(`events.detail.${value}`),
        }))}
        value={paneName}
        onChange={setPane}
      />
    </>
  );

  const renderFooter = () => {
    if (state === "draft") return organizing && <PublishButton tournamentId={id} />;
    const entry = step && (
      <EntryButton
        tournament={tournament}
        step={step}
        secondary={organizing || state === "running"}
      />
    );
    if (state !== "running") return entry;
    return (
      <>
        {!organizing && signedIn && entry}
        <Button
          icon={Radio}
          title={t("events.detail.follow")}
          onPress={() => router.push(screenPaths.eventPage(id, "live"))}
        />
      </>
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
