import { router } from "expo-router";
import Pencil from "lucide-react-native/icons/pencil";
import Repeat from "lucide-react-native/icons/repeat";
import ScrollText from "lucide-react-native/icons/scroll-text";
import Send from "lucide-react-native/icons/send";
import { useState } from "react";
import type { Registration } from "../../../core/contracts/registrations";
import type { Tournament } from "../../../core/contracts/tournaments";
import { needsList } from "../../../core/submissions/rules";
import { type Action, Button, Emblem, ListRow, Notice, Row, Text } from "../../components";
import { t } from "../../i18n";
import { eventEntries } from "../../models/listMirror";
import { useLists } from "../../models/lists";
import { useListAlerts } from "../../models/submissions";
import { SubmittedListSheet } from "../review/SubmittedListSheet";
import { ListStatusBadge, listStatusTones } from "./ListStatusBadge";
import { SubmitSheet } from "./SubmitSheet";
import { listPaths } from "./listPaths";
import { useAskToReopen } from "./useAskToReopen";
import { useListDeadline, windowNow } from "./useListDeadline";
import { describeArmy } from "./wording";

interface Props {
  tournament: Tournament;
  registration: Registration;
}

/** What the player can still do about their list, and until when. */
function ListActions({ tournament, registration, onSubmit }: Props & { onSubmit: () => void }) {
  const { listId, listStatus, reopenRequested } = registration;
  const deadline = useListDeadline(tournament, registration);
  const askToReopen = useAskToReopen(registration);
  const list = useLists().data?.find(({ id }) => id === listId);
  const missing = listStatus === "none";
  const isWanting = missing || listStatus === "rejected";

  const whileOpen: Action[] = missing
    ? [{ title: t("lists.submit.open"), icon: Send, onPress: onSubmit }]
    : [{ title: t("lists.submit.another"), icon: Repeat, onPress: onSubmit }];
  if (list) {
    const onPress = () => router.push(listPaths.edit(list.id));
    whileOpen.unshift({ title: t("lists.mine.edit"), icon: Pencil, onPress });
  }
  return (
    <>
      <Text variant="caption" quiet>
        {deadline.sentence} {reopenRequested && t("lists.alert.asked")}
      </Text>
      <Row wrap gap="small">
        {(deadline.closed ? askToReopen : whileOpen).map((action, index) => (
          <Button
            key={action.title}
            compact
            variant={isWanting && index === 0 ? "filled" : "tinted"}
            style={{ flexGrow: 1 }}
            {...action}
          />
        ))}
      </Row>
    </>
  );
}

function RegisteredList({ tournament, registration }: Props) {
  const [sheet, setSheet] = useState<"submit" | "read">();
  const close = () => setSheet(undefined);
  const entry = eventEntries.use().data?.find((each) => each.tournament.id === tournament.id);
  // The alert above the card has the next step.
  const alerted = useListAlerts().some(({ tournamentId }) => tournamentId === tournament.id);
  const { listStatus, reviewNote, disposition } = registration;
  const missing = listStatus === "none";
  const isActive = needsList(tournament, registration);
  if (missing && !isActive) return null;
  // Once play has begun, a list that is in order needs no more room than its row.
  const isSettled =
    tournament.state === "running" &&
    windowNow(tournament, registration) === "closed" &&
    (listStatus === "approved" || listStatus === "submitted");
  const hasActions = isActive && !alerted && !isSettled;

  return (
    <>
      <ListRow
        first
        last
        leading={<Emblem icon={ScrollText} tone={listStatusTones[listStatus]} size={40} />}
        title={missing ? t("lists.mine.title") : (entry?.submission?.name ?? t("lists.mine.title"))}
        badges={!missing && <ListStatusBadge status={listStatus} />}
        subtitle={
          missing
            ? t("lists.mine.none")
            : [describeArmy(registration), disposition].filter(Boolean).join(" · ")
        }
        chevron={!missing}
        onPress={missing ? undefined : () => setSheet("read")}
      >
        {(!!reviewNote || hasActions) && (
          <>
            {" "}
            {!!reviewNote && (
              <Notice
                tone={listStatusTones[listStatus]}
                title={t("lists.mine.note")}
                message={reviewNote}
              />
            )}
            {hasActions && (
              <ListActions
                tournament={tournament}
                registration={registration}
                onSubmit={() => setSheet("submit")}
              />
            )}
          </>
        )}
      </ListRow>
      <SubmitSheet
        visible={sheet === "submit"}
        eventName={tournament.name}
        registration={registration}
        onClose={close}
      />
      <SubmittedListSheet
        registrationId={sheet === "read" ? registration.id : null}
        onClose={close}
      />
    </>
  );
}

/** The state of the player's list in this event. Nothing shows for those who aren't registered. */
export function MyListCard({ tournament }: { tournament: Tournament }) {
  const registration = tournament.myRegistration;
  if (registration?.status !== "registered") return null;
  return <RegisteredList tournament={tournament} registration={registration} />;
}
