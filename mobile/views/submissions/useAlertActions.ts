import { useState } from "react";
import { useAnnounce } from "../../components";
import { t } from "../../i18n";
import { useEventEntries } from "../../models/listQueries";
import { type ListAlert, restoreSubmitted } from "../../models/submissions";
import { useDeviceWriter } from "../shared/useDeviceWriter";
import { useSubmitToEvents } from "./useSubmitToEvents";

export function useAlertActions() {
  const announce = useAnnounce();
  const write = useDeviceWriter();
  const { data: entries = [] } = useEventEntries();
  const [sending, setSending] = useState<ListAlert[]>([]);

  const submitToEvents = useSubmitToEvents();

  async function restore(alert: ListAlert) {
    const undo = await restoreSubmitted(alert, entries);
    announce({
      tone: "good",
      message: t("lists.alert.restored"),
      action: { title: t("lists.alert.undo"), onPress: () => write(undo) },
    });
  }

  return {
    isSending: (registrationId: string) =>
      sending.some(({ registration }) => registration.id === registrationId),
    async resubmit(alerts: ListAlert[]) {
      setSending((earlier) => [...earlier, ...alerts]);
      await write(() => submitToEvents(alerts));
      setSending((earlier) => earlier.filter((alert) => !alerts.includes(alert)));
    },
    restore: (alert: ListAlert) => write(() => restore(alert)),
  };
}
