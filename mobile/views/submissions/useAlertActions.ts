import { useState } from "react";
import { useAnnounce } from "../../components";
import { t } from "../../i18n";
import { useEventEntries } from "../../models/listQueries";
import { type ListAlert, restoreSubmitted, submitList } from "../../models/submissions";
import { useDeviceWriter } from "../shared/useDeviceWriter";

export function useAlertActions() {
  const announce = useAnnounce();
  const write = useDeviceWriter();
  const { data: entries = [] } = useEventEntries();
  const [sending, setSending] = useState<ListAlert[]>([]);

  async function resubmit(alerts: ListAlert[]) {
    const outcomes = await Promise.all(
      alerts.map(({ tournament, registration, list }) =>
        submitList(tournament.name, registration, list),
      ),
    );
    const refused = outcomes.find((outcome) => outcome.state === "refused");
    if (refused) return announce({ tone: "bad", message: refused.message });
    if (outcomes.some(({ state }) => state === "queued")) {
      return announce({ tone: "attention", message: t("lists.alert.queued") });
    }
    const event = alerts[0]?.tournament.name ?? "";
    announce({
      tone: "good",
      message: t("lists.alert.resubmitted", { count: alerts.length, event }),
    });
  }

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
      await write(() => resubmit(alerts));
      setSending((earlier) => earlier.filter((alert) => !alerts.includes(alert)));
    },
    restore: (alert: ListAlert) => write(() => restore(alert)),
  };
}
