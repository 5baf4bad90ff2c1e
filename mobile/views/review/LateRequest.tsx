import { useState } from "react";
import type { ReviewItem } from "../../../core/contracts/review";
import type { SubmittedList } from "../../../core/contracts/submissions";
import { withEventLimit } from "../../../core/submissions/checks";
import { Notice, Section, TextField } from "../../components";
import { t } from "../../i18n";
import { answerNotes } from "../../models/typed";
import { ListDifferences } from "../armies/ListDifferences";
import { ListFacts } from "../armies/ListFacts";
import { ListProblems } from "../armies/ListProblems";
import { SnapshotText } from "../armies/SnapshotText";
import { useDeviceWriter } from "../shared/useDeviceWriter";

interface Props {
  item: ReviewItem;
  shown: SubmittedList;
  mayAnswer: boolean;
}

/** Why a player asks after the deadline, and how their list would change. */
export function LateRequest({
  item: { displayName: name, registration },
  shown,
  mayAnswer,
}: Props) {
  const { submission, wanted, eventPointsLimit } = shown;
  const write = useDeviceWriter();
  const [note, setNote] = useState(() => answerNotes.get(registration.id) ?? "");
  return (
    <>
      <Notice
        tone="attention"
        title={t("review.askedMessage", { name })}
        message={registration.reopenReason ?? undefined}
      />
      {wanted && (
        <Section title={t(submission ? "review.answer.changes" : "review.answer.firstList")}>
          <ListProblems list={wanted} eventLimit={eventPointsLimit} />
          {submission ? (
            <ListDifferences before={submission} after={wanted} eventLimit={eventPointsLimit} />
          ) : (
            <>
              <ListFacts list={withEventLimit(wanted, eventPointsLimit)} />
              <SnapshotText list={wanted} />
            </>
          )}
        </Section>
      )}
      {mayAnswer && (
        <TextField
          label={t("review.answer.note")}
          value={note}
          onChange={(text) => {
            setNote(text);
            void write(() => answerNotes.keep(registration.id, text));
          }}
        />
      )}
    </>
  );
}
