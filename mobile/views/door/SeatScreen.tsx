import { Redirect, router } from "expo-router";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { Tournament } from "../../../core/contracts/tournaments";
import { isOver } from "../../../core/events/entry";
import { screenPaths } from "../../../core/screenPaths";
import { hasSeat, owesTicket } from "../../../core/tickets/price";
import { Button, EmptyState, Notice, Screen } from "../../components";
import { t } from "../../i18n";
import { useSession } from "../../utils/session";
import { EventFrame, pageHeader } from "../shared/EventFrame";
import { SignInTrouble } from "../shared/SignInTrouble";
import { ChangedListAlerts } from "../submissions/ChangedListAlerts";
import { MyListCard } from "../submissions/MyListCard";

function Seat({ tournament }: { tournament: Tournament }) {
  const { id, state, myRegistration: own } = tournament;
  const { user } = useSession();
  if (state === "running") return <Redirect href={screenPaths.eventPage(id, "live")} />;
  if (isOver(tournament)) return <Redirect href={screenPaths.event(id)} />;
  const waits = !!own && hasSeat(own);
  return (
    <Screen scroll {...pageHeader(tournament, t("door.seat.title"))}>
      <SignInTrouble />
      {waits && user && (
        <EmptyState
          icon={CircleCheck}
          tone="good"
          title={t(own.checkedIn ? "door.seat.checkedIn" : "door.seat.welcome", {
            name: user.displayName,
          })}
          message={t("door.seat.waiting")}
        />
      )}
      {waits && !own.checkedIn && <Notice message={t("door.seat.toCheckIn")} />}
      {waits && owesTicket(own) && <Notice tone="attention" message={t("door.seat.unpaid")} />}
      <ChangedListAlerts tournamentId={id} />
      <MyListCard tournament={tournament} />
      <Button
        variant="tinted"
        title={t("door.seat.toEvent")}
        onPress={() => router.push(screenPaths.event(id))}
      />
    </Screen>
  );
}

/** Where a pass and the door lead. It gives way to the player's table once there is one. */
export function SeatScreen() {
  return (
    <EventFrame title={t("door.seat.title")}>
      {(tournament) => <Seat tournament={tournament} />}
    </EventFrame>
  );
}
