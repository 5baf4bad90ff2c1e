import CloudUpload from "lucide-react-native/icons/cloud-upload";
import type { EventEntry } from "../../../core/contracts/submissions";
import { Notice } from "../../components";
import { t } from "../../i18n";
import { type ListChange, listOutbox } from "../../models/listOutbox";
import { useAskToReopen } from "./useAskToReopen";
import { useListDeadline } from "./useListDeadline";
import { useListWriter } from "./useListWriter";
import { ago } from "./wording";

interface Props {
  attempt: ListChange<"submit">;
  entry: EventEntry;
}

/** A submission that waits for a connection, or that didn't count. It says which version stands. */
export function UnsentSubmission({ attempt, entry }: Props) {
  const { tournament, registration, submission } = entry;
  const write = useListWriter();
  const deadline = useListDeadline(tournament, registration);
  const askToReopen = useAskToReopen(registration);
  const names = { event: tournament.name, list: attempt.item.list.name };
  const forget = () => write(() => listOutbox.remove(attempt.id));

  if (!attempt.refusal && !deadline.closed) {
    return (
      <Notice
        icon={CloudUpload}
        title={t("lists.attempt.pending", names)}
        message={`${t("lists.attempt.pendingMessage", names)} ${deadline.sentence}`}
        actions={[{ title: t("lists.attempt.cancel"), onPress: forget }]}
      />
    );
  }

  const reason = attempt.refusal?.code === "deadline" ? undefined : attempt.refusal?.message;
  const sentences = [
    reason ?? t("lists.attempt.lateMessage", names),
    submission
      ? t("lists.alert.stands", { when: ago(submission.submittedAt) })
      : t("lists.attempt.nothingStands"),
    registration.reopenRequested && t("lists.alert.asked"),
  ];
  return (
    <Notice
      tone="bad"
      title={t(reason ? "lists.attempt.refused" : "lists.attempt.late", names)}
      message={sentences.filter(Boolean).join(" ")}
      actions={[
        ...(deadline.closed ? askToReopen : []),
        { title: t("lists.dismiss"), onPress: forget },
      ]}
    />
  );
}
