import ScrollText from "lucide-react-native/icons/scroll-text";
import { useState } from "react";
import type { Registration } from "../../../core/contracts/registrations";
import type { Tournament } from "../../../core/contracts/tournaments";
import { isListWanting } from "../../../core/submissions/review";
import { needsList } from "../../../core/submissions/rules";
import { Emblem, ListRow, Notice, dotted } from "../../components";
import { t } from "../../i18n";
import { useEventEntries } from "../../models/listQueries";
import { useListAlerts } from "../../models/submissions";
import { ListStatusBadge, listStatusTones } from "../armies/ListStatusBadge";
import { SubmittedListSheet } from "../armies/SubmittedListSheet";
import { describeArmy } from "../armies/wording";
import { LateRequestSheet } from "./LateRequestSheet";
import { MyListActions } from "./MyListActions";
import { SubmitSheet } from "./SubmitSheet";

interface Props {
  tournament: Tournament;
  registration: Registration;
}

function RegisteredList({ tournament, registration }: Props) {
  const [sheet, setSheet] = useState<"submit" | "read" | "ask">();
  const close = () => setSheet(undefined);
  const entry = useEventEntries().data?.find((each) => each.tournament.id === tournament.id);
  const alerted = useListAlerts().some(({ tournamentId }) => tournamentId === tournament.id);
  const { listStatus, reviewNote, disposition } = registration;
  const missing = listStatus === "none";
  const isActive = needsList(tournament, registration);
  if (missing && !isActive) return null;

  const actions = isActive && (
    <MyListActions
      tournament={tournament}
      registration={registration}
      onSubmit={() => setSheet("submit")}
      onAsk={() => setSheet("ask")}
      onLeave={close}
    />
  );
  const note = !!reviewNote && (
    <Notice tone={listStatusTones[listStatus]} title={t("lists.mine.note")} message={reviewNote} />
  );
  // The buttons move into the sheet when an alert has the next step, or when play needs the room.
  const actionsOnCard =
    isActive && !alerted && (tournament.state === "published" || isListWanting(registration));

  return (
    <>
      <ListRow
        first
        last
        leading={<Emblem icon={ScrollText} tone={listStatusTones[listStatus]} size={40} />}
        title={entry?.submission?.name ?? t("lists.mine.title")}
        badges={!missing && <ListStatusBadge status={listStatus} />}
        subtitle={missing ? t("lists.mine.none") : dotted(describeArmy(registration), disposition)}
        chevron={!missing}
        onPress={missing ? undefined : () => setSheet("read")}
      >
        {actionsOnCard ? (
          <>
            {note}
            {actions}
          </>
        ) : (
          note
        )}
      </ListRow>
      <SubmitSheet
        visible={sheet === "submit"}
        tournament={tournament}
        registration={registration}
        onClose={close}
      />
      <LateRequestSheet
        visible={sheet === "ask"}
        tournament={tournament}
        registration={registration}
        onClose={close}
      />
      <SubmittedListSheet
        registrationId={sheet === "read" ? registration.id : null}
        onClose={close}
      >
        {!actionsOnCard && actions}
      </SubmittedListSheet>
    </>
  );
}

/** The state of the player's list in this event. Nothing shows for those who aren't registered. */
export function MyListCard({ tournament }: { tournament: Tournament }) {
  const registration = tournament.myRegistration;
  if (registration?.status !== "registered") return null;
  return <RegisteredList tournament={tournament} registration={registration} />;
}
