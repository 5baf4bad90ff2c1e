import type { EventEntry } from "../../../core/contracts/submissions";
import { useAnnounce } from "../../components";
import { t } from "../../i18n";
import type { ListVersion } from "../../models/listOutbox";
import { submitList } from "../../models/submissions";

interface Submission {
  tournament: Pick<EventEntry["tournament"], "name">;
  registration: EventEntry["registration"];
  list: ListVersion;
}

/** Submits each list to its event. The banner says how far they got. */
export async function submitToEvents(submissions: Submission[]) {
  const outcomes = await Promise.all(
    submissions.map(({ tournament, registration, list }) =>
      submitList(tournament.name, registration, list),
    ),
  );
  const refused = outcomes.find((outcome) => outcome.state === "refused");
  if (refused) return { refused, banner: { tone: "bad", message: refused.message } } as const;
  if (outcomes.some(({ state }) => state === "queued")) {
    return { banner: { tone: "attention", message: t("lists.alert.queued") } } as const;
  }
  const isAgain = submissions.every(({ registration, list }) => registration.listId === list.id);
  const message = t(isAgain ? "lists.alert.resubmitted" : "lists.submit.done", {
    count: submissions.length,
    event: submissions[0]?.tournament.name ?? "",
  });
  return { banner: { tone: "good", message } } as const;
}

/** Shows the banner on whichever screen is open by then. */
export function useSubmitToEvents() {
  const announce = useAnnounce();
  return async (submissions: Submission[]) => announce((await submitToEvents(submissions)).banner);
}
