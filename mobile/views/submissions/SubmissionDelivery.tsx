import { useEffect } from "react";
import { useAnnounce } from "../../components";
import { t } from "../../i18n";
import { listOutbox } from "../../models/listOutbox";
import { useEventEntries } from "../../models/listQueries";
import { takeArrivals } from "../../models/submissions";

/** Says when a submission that had to wait has reached its event. Mount it once. */
export function SubmissionDelivery() {
  const announce = useAnnounce();
  const { data: entries } = useEventEntries();
  const changes = listOutbox.useOwn();
  useEffect(() => {
    for (const { eventName: event, wasTakenBack } of takeArrivals(entries ?? [], changes)) {
      announce(
        wasTakenBack
          ? { tone: "bad", message: t("review.alreadySent", { event }) }
          : { tone: "good", message: t("lists.submit.done", { event }) },
      );
    }
  }, [entries, changes, announce]);
  return null;
}
