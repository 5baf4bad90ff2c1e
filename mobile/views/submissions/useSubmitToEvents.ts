import type { EventEntry } from "../../../core/contracts/submissions";
import { useAnnounce } from "../../components";
import { t } from "../../i18n";
import type { ListVersion } from "../../models/listOutbox";
import { submitList } from "../../models/submissions";

type Submission = Pick<EventEntry, "tournament" | "registration"> & { list: ListVersion };

/** Submits each list to its event, and says how far they got, on whichever screen is open by then. */
export function useSubmitToEvents() {
  const announce = useAnnounce();
  return async (submissions: Submission[]) => {
    const outcomes = await Promise.all(
      submissions.map(({ tournament, registration, list }) =>
        submitList(tournament.name, registration, list),
      ),
    );
    const refused = outcomes.find((outcome) => outcome.state === "refused");
    if (refused) return announce({ tone: "bad", message: refused.message });
    if (outcomes.some(({ state }) => state === "queued")) {
      return announce({ tone: "attention", message: t("lists.alert.queued") });
    }
    const isAgain = submissions.every(({ registration, list }) => registration.listId === list.id);
    const message = t(isAgain ? "lists.alert.resubmitted" : "lists.submit.done", {
      count: submissions.length,
      event: submissions[0]?.tournament.name ?? "",
    });
    announce({ tone: "good", message });
  };
}
