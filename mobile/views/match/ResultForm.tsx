import type { Match, Score } from "../../../core/contracts/matches";
import { type Side, scoreOf } from "../../../core/matches/sides";
import { Button, Notice, useAnnounce } from "../../components";
import { t } from "../../i18n";
import { useOverrideResult } from "../../models/matches";
import { usePendingScore } from "../../models/scores";
import { Unreachable } from "../../utils/api";
import { ActionError } from "../shared/ActionError";
import { PendingScore } from "./PendingScore";
import { ReportCards } from "./ReportCards";
import { ScoreFields } from "./ScoreFields";
import { asTyped, useScoreForm } from "./useScoreForm";
import { useSendScore } from "./useSendScore";

interface Props {
  match: Match;
  /** The organizer's side, if they play in it. */
  side: Side | null;
  onDone: (match: Match) => void;
}

export function ResultForm({ match, side, onDone }: Props) {
  const announce = useAnnounce();
  const override = useOverrideResult();
  const sendScore = useSendScore(match);
  const pending = usePendingScore(match.id);
  const form = useScoreForm(
    asTyped(pending?.item.score ?? (match.forfeit ? null : scoreOf(match))),
  );
  const isCorrection = match.state === "confirmed";

  // A correction or an override can't wait in the outbox, which never replaces a result.
  const queueIfOffline = (error: Error, score: Score) => {
    if (!(error instanceof Unreachable) || isCorrection || side) return;
    sendScore(score);
    announce({ tone: "attention", message: t("match.pending.queued", { table: match.table }) });
    onDone(match);
  };
  const save = form.handleSubmit((score) =>
    override.mutate(
      { params: { id: match.id }, body: score },
      { onSuccess: (saved) => onDone(saved), onError: (error) => queueIfOffline(error, score) },
    ),
  );

  return (
    <>
      {pending && <PendingScore entry={pending} />}
      {match.mismatch && <Notice tone="bad" message={t("match.report.differ")} />}
      <ReportCards match={match} onUse={(score) => form.reset(asTyped(score))} />
      <ScoreFields
        match={match}
        form={form}
        viewer={side}
        autoFocus={!match.mismatch}
        onSubmit={save}
      />
      <ActionError error={override.error} />
      <Button
        title={t(isCorrection ? "match.settle.saveCorrection" : "match.settle.confirm")}
        loading={override.isPending}
        onPress={save}
      />
    </>
  );
}
