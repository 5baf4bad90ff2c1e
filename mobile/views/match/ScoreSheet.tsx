import { type RefObject, useEffect, useRef } from "react";
import type { Match, Score } from "../../../core/contracts/matches";
import { type Side, isSameScore, otherSide, seatOf } from "../../../core/matches/sides";
import { Button, Notice, Sheet } from "../../components";
import { t } from "../../i18n";
import { ScoreFields } from "./ScoreFields";
import { type TypedScore, useScoreForm } from "./useScoreForm";
import { useSendScore } from "./useSendScore";
import { describePlace } from "./wording";

interface Props {
  match: Match;
  side: Side;
  /** The player's own last numbers. */
  entered: Score | null;
  visible: boolean;
  onClose: () => void;
}

type FormProps = Omit<Props, "visible"> & { typed: RefObject<TypedScore | null> };

function ReportForm({ match, side, entered, typed, onClose }: FormProps) {
  const form = useScoreForm(entered, typed.current);
  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values, type }) => type === "change" && (typed.current = values),
      }),
    [subscribe, typed],
  );
  const sendScore = useSendScore();
  const opponent = seatOf(match, otherSide(side));
  const differs = !!form.score && !!opponent.report && !isSameScore(opponent.report, form.score);
  const send = form.handleSubmit((score) => {
    sendScore(match, score, "report");
    typed.current = null;
    onClose();
  });
  return (
    <>
      <ScoreFields match={match} form={form} viewer={side} autoFocus onSubmit={send} />
      {differs && (
        <Notice tone="attention" message={t("match.report.willDiffer", { name: opponent.name })} />
      )}
      <Button title={t("match.action.send")} onPress={send} />
    </>
  );
}

/** Where a player reports their own match. */
export function ScoreSheet({ visible, ...props }: Props) {
  // A tap meant to put the keyboard away may close the sheet. The numbers are there when it reopens.
  const typed = useRef<TypedScore>(null);
  return (
    <Sheet
      visible={visible}
      onClose={props.onClose}
      title={t("match.report.title")}
      subtitle={describePlace(props.match)}
    >
      <ReportForm {...props} typed={typed} />
    </Sheet>
  );
}
