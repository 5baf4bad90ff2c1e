import type { Submission } from "../../../core/contracts/submissions";
import { withEventLimit } from "../../../core/submissions/checks";
import { FactRow } from "../../components";
import { t } from "../../i18n";
import { ListFacts } from "./ListFacts";
import { ago } from "./wording";

interface Props {
  playerName: string;
  submission: Submission;
  eventLimit: number | null;
}

export function SnapshotFacts({ playerName, submission, eventLimit }: Props) {
  return (
    <ListFacts list={withEventLimit(submission, eventLimit)}>
      <FactRow label={t("review.player")} value={playerName} />
      <FactRow label={t("review.submitted")} value={ago(submission.submittedAt)} />
      <FactRow label={t("lists.field.name")} value={submission.name} />
    </ListFacts>
  );
}
