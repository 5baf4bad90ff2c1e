import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import Send from "lucide-react-native/icons/send";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { Preview } from "../../../core/contracts/drafts";
import type { RoundSummary } from "../../../core/contracts/rounds";
import type { DraftReview } from "../../../core/rounds/review";
import { Button, Column, Icon, Notice, Row, Text, useAnnounce } from "../../components";
import { t } from "../../i18n";
import type { DraftEditor } from "../../models/drafts";
import { type Generate, usePublishRound } from "../../models/roundControl";
import { ActionError } from "../shared/ActionError";
import { describeBreaches, describeSwapCost } from "./wording";

interface Props {
  round: RoundSummary;
  preview: Preview;
  review: DraftReview;
  editor: DraftEditor;
  generate: Generate;
  /** Of the player who waits for a partner to swap with. */
  pickedName: string | undefined;
  onUnpick: () => void;
}

/** It stays in sight however far down the list the swap was made. */
function SwapCost({ review, onUndo }: { review: DraftReview; onUndo: () => void }) {
  return (
    <Row gap="small">
      <Column flex accessible role="status">
        <Text bold tone={review.penalty > review.bestPenalty ? "bad" : undefined}>
          {describeSwapCost(review)}
        </Text>
        <Text variant="caption" quiet>
          {review.rightfulBye
            ? t("rounds.reason.byeMoved", { name: review.rightfulBye })
            : describeBreaches(review)}
        </Text>
      </Column>
      <Button
        compact
        variant="tinted"
        icon={Undo2}
        title={t("rounds.swap.undo")}
        onPress={onUndo}
      />
    </Row>
  );
}

export function DraftFooter(props: Props) {
  const { round, preview, review, editor, generate, pickedName, onUnpick } = props;
  const announce = useAnnounce();
  const publish = usePublishRound();
  const { staleReason, version } = preview;

  function clearErrors() {
    editor.clearError();
    generate.reset();
    publish.reset();
  }
  function publishNow() {
    clearErrors();
    const message = t("rounds.draft.published", { number: round.number });
    // This footer is gone by the time the call settles, and a mutation's own callbacks with it.
    publish.mutateAsync({ params: { id: round.id }, body: { version } }).then(
      () => announce({ tone: "good", message }),
      () => {},
    );
  }
  function regenerate() {
    clearErrors();
    generate.mutate({ replaces: version });
  }

  if (pickedName) {
    return (
      <Row gap="small">
        <Icon icon={ArrowLeftRight} tone="accent" />
        <Column flex accessible role="status">
          <Text bold numberOfLines={1}>
            {t("rounds.swap.picked", { name: pickedName })}
          </Text>
          <Text variant="caption" quiet>
            {t("rounds.swap.pickOther")}
          </Text>
        </Column>
        <Button variant="tinted" tone="neutral" title={t("common.cancel")} onPress={onUnpick} />
      </Row>
    );
  }
  return (
    <>
      <ActionError error={editor.error ?? generate.error ?? (staleReason ? null : publish.error)} />
      {staleReason ? (
        <Notice
          tone="attention"
          title={t("rounds.draft.stale")}
          message={staleReason}
          actions={[
            { title: t("rounds.draft.update"), loading: generate.isPending, onPress: regenerate },
          ]}
        />
      ) : (
        preview.swaps.length > 0 && <SwapCost review={review} onUndo={editor.undo} />
      )}
      <Button
        icon={Send}
        title={t("rounds.draft.publish", { number: round.number })}
        loading={publish.isPending}
        disabled={staleReason !== null || editor.isSaving || generate.isPending}
        onPress={publishNow}
      />
    </>
  );
}
