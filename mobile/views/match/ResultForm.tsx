import type { Match, Score } from "../../../core/contracts/matches";
import { type Side, scoreIn, scoreOf } from "../../../core/matches/sides";
import { Notice } from "../../components";
import { t } from "../../i18n";
import { usePendingScore } from "../../models/scores";
import { ReportCards } from "./ReportCards";
import { RulingButton } from "./RulingButton";
import { ScoreFields } from "./ScoreFields";
import type { Ruling } from "./useRuling";
import { asTyped, useScoreForm } from "./useScoreForm";

interface Props {
  match: Match;
  /** The side of whoever rules, if they play in it. */
  side: Side | null;
  ruling: Ruling;
}

export function ResultForm({ match, side, ruling }: Props) {
  const pending = usePendingScore(match.id);
  const form = useScoreForm(
    scoreIn(pending?.item.score) ?? (match.forfeit ? null : scoreOf(match)),
  );
  const save = () => void form.handleSubmit(ruling.send)();
  const isCorrection = match.state === "confirmed";

  function take(report: Score) {
    form.reset(asTyped(report));
    ruling.acknowledge();
  }

  return (
    <>
      {match.mismatch && <Notice tone="bad" message={t("match.report.differ")} />}
      <ReportCards match={match} onUse={take} />
      <ScoreFields
        match={match}
        form={form}
        viewer={side}
        autoFocus={!match.mismatch}
        onSubmit={save}
      />
      <RulingButton
        match={match}
        ruling={ruling}
        entry={form.score}
        title={t(isCorrection ? "match.settle.saveCorrection" : "match.settle.confirm")}
        onPress={save}
      />
    </>
  );
}
