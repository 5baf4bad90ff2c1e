import Check from "lucide-react-native/icons/check";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { api } from "../../../core/contracts/api";
import type { ReviewItem, Verdict } from "../../../core/contracts/review";
import { Button, Row, useAnnounce } from "../../components";
import { t } from "../../i18n";
import { useAction } from "../../models/action";
import { rejectionNotes } from "../../models/typed";
import { ActionError } from "../shared/ActionError";
import { RejectSheet } from "./RejectSheet";

interface Props {
  item: ReviewItem;
  /** The snapshot on screen. */
  submissionId: string;
  closed: boolean;
  disabled: boolean;
  onJudged: () => void;
}

export function VerdictButtons({ item, submissionId, closed, disabled, onJudged }: Props) {
  const announce = useAnnounce();
  const [rejecting, setRejecting] = useState(false);
  const name = item.displayName;
  const { id, listStatus, reviewNote } = item.registration;
  const review = useAction(api.reviewList, {
    onSuccess: () => void rejectionNotes.keep(id, "").catch(() => {}),
  });

  const judge = (body: Pick<Verdict, "submissionId" | "verdict">) =>
    review.mutate(
      { params: { id }, body: { ...body, was: { listStatus, reviewNote } } },
      {
        onSuccess() {
          setRejecting(false);
          announce({ tone: "good", message: t(`review.verdict.${body.verdict}`, { name }) });
          onJudged();
        },
      },
    );

  return (
    <>
      {!rejecting && !disabled && <ActionError error={review.error} />}
      <Row gap="small">
        <Button
          variant="tinted"
          tone="bad"
          icon={X}
          title={t("review.reject")}
          disabled={disabled || review.isPending}
          onPress={() => setRejecting(true)}
          style={styles.half}
        />
        <Button
          icon={Check}
          title={t("review.approve")}
          disabled={disabled || listStatus === "approved"}
          loading={review.isPending && !rejecting}
          onPress={() => judge({ submissionId, verdict: "approved" })}
          style={styles.half}
        />
      </Row>
      <RejectSheet
        visible={rejecting}
        onClose={() => setRejecting(false)}
        playerName={name}
        registrationId={id}
        submissionId={submissionId}
        closed={closed}
        loading={review.isPending}
        error={review.error}
        onReject={judge}
      />
    </>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
