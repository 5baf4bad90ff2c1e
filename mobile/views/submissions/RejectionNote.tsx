import type { EventEntry } from "../../../core/contracts/submissions";
import { Notice, Text } from "../../components";
import { t } from "../../i18n";
import { useListDeadline } from "../armies/useListDeadline";

/** What the organizer wants fixed, for the screens on which lists are edited. */
export function RejectionNote({ entry: { tournament, registration } }: { entry: EventEntry }) {
  const deadline = useListDeadline(tournament, registration);
  return (
    <Notice
      tone="bad"
      title={t("review.rejectedFor", { event: tournament.name })}
      message={registration.reviewNote ?? undefined}
    >
      {/* Once the list is edited, its alert says this. */}
      {!registration.listChanged && <Text tone="bad">{deadline.sentence}</Text>}
    </Notice>
  );
}
