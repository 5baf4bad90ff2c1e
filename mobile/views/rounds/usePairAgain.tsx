import Shuffle from "lucide-react-native/icons/shuffle";
import { useState } from "react";
import type { Preview } from "../../../core/contracts/drafts";
import { ConfirmSheet } from "../../components";
import { t } from "../../i18n";

/** `ask` pairs again, after a question if that would drop swaps. Draw `question` beside its button. */
export function usePairAgain({ swaps }: Preview, pair: () => void) {
  const [asking, setAsking] = useState(false);
  function confirm() {
    setAsking(false);
    pair();
  }
  return {
    ask: swaps.length > 0 ? () => setAsking(true) : pair,
    question: (
      <ConfirmSheet
        visible={asking}
        onClose={() => setAsking(false)}
        icon={Shuffle}
        title={t("rounds.again.question")}
        message={t("rounds.again.losesSwaps", { count: swaps.length })}
        confirmTitle={t("rounds.again.title")}
        onConfirm={confirm}
      />
    ),
  };
}
