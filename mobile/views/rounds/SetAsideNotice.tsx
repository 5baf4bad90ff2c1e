import type { Match } from "../../../core/contracts/matches";
import { Notice } from "../../components";
import { t } from "../../i18n";
import { useOverrideResult } from "../../models/matches";
import { describeScore } from "../match/wording";
import { ActionError } from "../shared/ActionError";
import type { SetAsideSlip } from "./useSlipForm";

interface Props {
  slip: SetAsideSlip;
  /** Undefined if the round has no such table. */
  match: Match | undefined;
  onDismiss: () => void;
}

export function SetAsideNotice({ slip: { table, score }, match, onDismiss }: Props) {
  const correct = useOverrideResult();
  const dismiss = { title: t("rounds.slip.discard"), onPress: onDismiss };
  if (!match) {
    return (
      <Notice
        tone="bad"
        title={t("rounds.slip.notSaved")}
        message={t("rounds.slip.noTableFor", { table, ...score })}
        actions={[dismiss]}
      />
    );
  }
  const request = { params: { id: match.id }, body: score };
  const overrule = {
    title: t("rounds.slip.correct"),
    loading: correct.isPending,
    onPress: () => correct.mutate(request, { onSuccess: onDismiss }),
  };
  return (
    <>
      <Notice
        tone="bad"
        title={t("rounds.slip.notSaved")}
        message={t("rounds.slip.disputed", {
          table: match.table,
          standing: describeScore(match, { vpA: match.vpA ?? 0, vpB: match.vpB ?? 0 }),
          score: describeScore(match, score),
        })}
        actions={[overrule, dismiss]}
      />
      <ActionError error={correct.error} />
    </>
  );
}
