import Send from "lucide-react-native/icons/send";
import { api } from "../../../core/contracts/api";
import type { Preview } from "../../../core/contracts/drafts";
import type { RoundSummary } from "../../../core/contracts/rounds";
import type { DraftReview } from "../../../core/rounds/review";
import { Button, Notice, useAnnounce } from "../../components";
import { t } from "../../i18n";
import { useAction } from "../../models/action";
import type { DraftEditor } from "../../models/drafts";
import { ActionError } from "../shared/ActionError";
import { SwapCost, SwapPrompt } from "./SwapStatus";
import type { Generate } from "./useGenerate";
import { usePairAgain } from "./usePairAgain";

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

export function DraftFooter(props: Props) {
  const { round, preview, review, editor, generate, pickedName, onUnpick } = props;
  const announce = useAnnounce();
  const publish = useAction(api.publishRound, {
    onSuccess: ({ number }) =>
      announce({ tone: "good", message: t("rounds.draft.published", { number }) }),
  });
  const { staleReason, version } = preview;

  function clearErrors() {
    editor.clearError();
    generate.reset();
    publish.reset();
  }
  function publishNow() {
    clearErrors();
    publish.mutate({ params: { id: round.id }, body: { version } });
  }
  const again = usePairAgain(preview, () => {
    clearErrors();
    generate.run(version);
  });

  return (
    <>
      <ActionError error={editor.error ?? generate.error ?? (staleReason ? null : publish.error)} />
      {!!staleReason && (
        <Notice
          tone="attention"
          title={t("rounds.draft.stale")}
          message={staleReason}
          actions={[
            { title: t("rounds.draft.update"), loading: generate.isPending, onPress: again.ask },
          ]}
        />
      )}
      {pickedName ? (
        <SwapPrompt name={pickedName} onCancel={onUnpick} />
      ) : (
        preview.swaps.length > 0 &&
        !staleReason && <SwapCost review={review} onUndo={editor.undo} />
      )}
      <Button
        icon={Send}
        title={t("rounds.draft.publish", { number: round.number })}
        loading={publish.isPending}
        disabled={!!staleReason || !!pickedName || editor.isSaving || generate.isPending}
        onPress={publishNow}
      />
      {again.question}
    </>
  );
}
