import { StyleSheet } from "react-native";
import { api } from "../../../core/contracts/api";
import type { ReviewItem } from "../../../core/contracts/review";
import { Button, Row, useAnnounce } from "../../components";
import { t } from "../../i18n";
import { useAction } from "../../models/action";
import { answerNotes } from "../../models/typed";
import { ActionError } from "../shared/ActionError";

interface Props {
  item: ReviewItem;
  /** The version on screen. Null for a request that names none. */
  wantedSubmissionId: string | null;
  disabled: boolean;
}

export function AnswerButtons({ item, wantedSubmissionId, disabled }: Props) {
  const { id, submissionId } = item.registration;
  const announce = useAnnounce();
  const reply = useAction(api.answerReopenRequest, {
    onSuccess({ reopenAnswer }) {
      answerNotes.keep(id, "").catch(() => {});
      const message = t(`review.answer.${reopenAnswer ?? "declined"}`, { name: item.displayName });
      announce({ tone: "good", message });
    },
  });
  const answering = (answer: "accepted" | "declined") => ({
    disabled: disabled || reply.isPending,
    loading: reply.isPending && reply.variables.body.answer === answer,
    style: styles.half,
    onPress: () =>
      reply.mutate({
        params: { id },
        body: { answer, wantedSubmissionId, note: answerNotes.get(id) },
      }),
  });
  return (
    <>
      {!disabled && <ActionError error={reply.error} />}
      <Row gap="small">
        <Button
          variant="tinted"
          tone="neutral"
          title={t(submissionId ? "review.answer.keep" : "review.answer.decline")}
          {...answering("declined")}
        />
        <Button
          title={t(wantedSubmissionId ? "review.answer.accept" : "review.answer.reopen")}
          {...answering("accepted")}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
