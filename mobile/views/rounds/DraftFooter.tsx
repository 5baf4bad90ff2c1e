import Send from "lucide-react-native/icons/send";
import type { Preview } from "../../../core/contracts/drafts";
import type { RoundSummary } from "../../../core/contracts/rounds";
import type { DraftReview } from "../../../core/rounds/review";
import { Button, Notice, useAnnounce } from "../../components";
import { t } from "../../i18n";
import type { DraftEditor } from "../../models/drafts";
import { type Generate, usePublishRound } from "../../models/roundControl";
import { ActionError } from "../shared/ActionError";
import { SwapCost, SwapPrompt } from "./SwapStatus";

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
  const publish = usePublishRound(() =>
    announce({ tone: "good", message: t("rounds.draft.published", { number: round.number }) }),
  );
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
  function regenerate() {
    clearErrors();
    generate.mutate({ replaces: version });
  }

  return (
    <>
      <ActionError error={editor.error ?? generate.error ?? (staleReason ? null : publish.error)} />
      {!!staleReason && (
        <Notice
          tone="attention"
          title={t("rounds.draft.stale")}
          message={staleReason}
          actions={[
            { title: t("rounds.draft.update"), loading: generate.isPending, onPress: regenerate },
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
    </>
  );
}
