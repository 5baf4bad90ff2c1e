import { Button, Column, Row, Text } from "../../components";
import { t } from "../../i18n";
import { useEventEntries } from "../../models/listQueries";
import { useListAlerts, useUnsentSubmissions } from "../../models/submissions";
import { windowNow } from "../armies/useListDeadline";
import { ChangedListAlert } from "./ChangedListAlert";
import { RejectionNote } from "./RejectionNote";
import { UnsentSubmission } from "./UnsentSubmission";
import { useAlertActions } from "./useAlertActions";

interface Props {
  tournamentId?: string;
  listId?: string;
  /** For a screen that shows another version than the saved one, which is what a tap would send. */
  disabled?: boolean;
}

/** The rejections, changed lists and unsent submissions of one event, of one list, or of all. */
export function ChangedListAlerts({ tournamentId, listId, disabled }: Props) {
  const { isSending, resubmit, restore } = useAlertActions();
  const { data: entries } = useEventEntries();
  const concerns = (subject: { tournamentId: string; list: { id: string } }) =>
    (tournamentId ?? subject.tournamentId) === subject.tournamentId &&
    (listId ?? subject.list.id) === subject.list.id;

  // An alert keeps its place while its tap is in the air. After that, the attempt speaks for it.
  const alerts = useListAlerts().filter(
    (alert) => concerns(alert) && (!alert.attempt || isSending(alert.registration.id)),
  );
  const unsent = useUnsentSubmissions().filter(
    ({ item }) => concerns(item) && !isSending(item.registrationId),
  );
  const open = alerts.filter(
    (alert) => windowNow(alert.tournament, alert.registration) !== "closed",
  );

  // An event's own screen has the note on its list card.
  const rejected = (tournamentId ? [] : (entries ?? [])).filter(
    ({ registration }) =>
      registration.listStatus === "rejected" && (!listId || listId === registration.listId),
  );

  if (alerts.length + unsent.length + rejected.length === 0) return null;
  return (
    <Column gap="small">
      {rejected.map((entry) => (
        <RejectionNote key={entry.registration.id} entry={entry} />
      ))}
      {open.length > 1 && (
        <Row gap="medium" justify="space-between">
          <Text bold>{t("lists.alert.several", { count: open.length })}</Text>
          <Button
            compact
            tone="attention"
            disabled={disabled}
            title={t("lists.alert.resubmitAll")}
            loading={open.every(({ registration }) => isSending(registration.id))}
            onPress={() => resubmit(open)}
          />
        </Row>
      )}
      {unsent.map((attempt) => (
        <UnsentSubmission
          key={attempt.id}
          attempt={attempt}
          entry={entries?.find(
            ({ registration }) => registration.id === attempt.item.registrationId,
          )}
        />
      ))}
      {alerts.map((alert) => (
        <ChangedListAlert
          key={alert.registration.id}
          alert={alert}
          disabled={disabled}
          sending={isSending(alert.registration.id)}
          onResubmit={() => resubmit([alert])}
          onRestore={() => restore(alert)}
        />
      ))}
    </Column>
  );
}
