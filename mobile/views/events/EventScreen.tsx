import { router, useLocalSearchParams } from "expo-router";
import Share from "lucide-react-native/icons/share-2";
import { useState } from "react";
import type { Tournament } from "../../../core/contracts/tournaments";
import { isUnstarted } from "../../../core/events/entry";
import { hasSeat } from "../../../core/tickets/price";
import { IconButton, Notice, Screen, Segments } from "../../components";
import { t } from "../../i18n";
import { useSession } from "../../utils/session";
import { RoundsPane } from "../live/RoundsPane";
import { EventFrame } from "../shared/EventFrame";
import { SignInTrouble } from "../shared/SignInTrouble";
import { useNow } from "../shared/useNow";
import { StandingsPane } from "../standings/StandingsPane";
import { ChangedListAlerts } from "../submissions/ChangedListAlerts";
import { MyListCard } from "../submissions/MyListCard";
import { DetailsSheet } from "./DetailsSheet";
import { EventActions, findActions } from "./EventActions";
import { EventSummary } from "./EventSummary";
import { LeaveSheet } from "./LeaveSheet";
import { MyEntry } from "./MyEntry";
import { PlayersPane } from "./PlayersPane";
import { ShareSheet } from "./ShareSheet";
import { StaffTools } from "./StaffTools";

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

export function EventScreen() {
  return (
    <EventFrame title={t("events.detail.title")}>
      {(tournament) => <Detail tournament={tournament} />}
    </EventFrame>
  );
}

function Detail({ tournament }: { tournament: Tournament }) {
  const { id, state, myRegistration: own } = tournament;
  const { user, signedIn } = useSession();
  const now = useNow();
  const { tab } = useLocalSearchParams();
  const [openSheet, setSheet] = useState<"details" | "share" | "leave">();

  const actions = findActions(tournament, signedIn ? user?.id : undefined, now);
  const paneName = paneNames.find((name) => name === tab) ?? firstPane[state];
  const Pane = panes[paneName];
  const sheet = (name: typeof openSheet) => ({
    tournament,
    visible: openSheet === name,
    onClose: () => setSheet(undefined),
  });

  // Once play has begun, tables and standings come first: what is settled moves under Players.
  const settledIn = !isUnstarted(tournament) && state !== "cancelled" && !!own && hasSeat(own);
  const listSettled =
    settledIn && (own.listStatus === "submitted" || own.listStatus === "approved");
  const entry = <MyEntry tournament={tournament} now={now} onLeave={() => setSheet("leave")} />;
  const list = <MyListCard tournament={tournament} />;
  const header = (
    <>
      <SignInTrouble />
      {state === "cancelled" && <Notice tone="bad" message={t("events.detail.cancelled")} />}
      {state === "draft" && !actions.main && !tournament.invited && (
        <Notice message={t("events.detail.unpublished")} />
      )}
      <ChangedListAlerts tournamentId={id} />
      <EventSummary tournament={tournament} now={now} onOpenDetails={() => setSheet("details")} />
      {signedIn && tournament.myRole && <StaffTools tournament={tournament} />}
      {!settledIn && entry}
      {!listSettled && list}
      <Segments
        options={paneNames.map((value) => ({
          value,
          label: t(`events.detail.${value}`),
        }))}
        value={paneName}
        onChange={(name) => router.setParams({ tab: name })}
      />
      {paneName === "players" && settledIn && entry}
      {paneName === "players" && listSettled && list}
    </>
  );

  return (
    <Screen
      title={tournament.name}
      subtitle={t("events.detail.organizedBy", { name: tournament.organizerName })}
      actions={
        <IconButton icon={Share} label={t("common.share")} onPress={() => setSheet("share")} />
      }
      footer={
        (actions.main ?? actions.step) && <EventActions tournament={tournament} {...actions} />
      }
    >
      <DetailsSheet {...sheet("details")} />
      <ShareSheet {...sheet("share")} />
      <LeaveSheet {...sheet("leave")} />
      <Pane tournament={tournament} header={header} />
    </Screen>
  );
}
