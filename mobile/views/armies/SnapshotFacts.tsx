import type { Submission } from "../../../core/contracts/submissions";
import { FactRow } from "../../components";
import { t } from "../../i18n";
import { ListFacts } from "./ListFacts";
import { ago } from "./wording";

interface Props {
  playerName: string;
  submission: Submission;
}

export function SnapshotFacts({ playerName, submission }: Props) {
  return (
    <ListFacts list={submission}>
      <FactRow label={t("review.player")} value={playerName} />
      <FactRow label={t("review.submitted")} value={ago(submission.submittedAt)} />
      <FactRow label={t("lists.field.name")} value={submission.name} />
    </ListFacts>
  );
}
