import CloudUpload from "lucide-react-native/icons/cloud-upload";
import { Notice } from "../../components";
import { t } from "../../i18n";
import type { QueuedScore } from "../../models/scores";
import { useSignInGate } from "../shared/useSignInGate";
import { ScoreLines } from "./ScoreLines";

/** The props of a `Notice` that says why scores are waiting. */
export function usePendingNotice(entries: QueuedScore[]) {
  const { signedIn, signIn } = useSignInGate();
  const reason = entries.find(({ trouble }) => trouble)?.trouble;
  const waiting = reason ? t("match.pending.trouble", { reason }) : t("match.pending.message");
  return {
    tone: "attention" as const,
    icon: CloudUpload,
    title: t("match.pending.title", { count: entries.length }),
    message: signedIn ? waiting : t("match.pending.signIn"),
    actions: signedIn ? [] : [{ title: t("connection.signIn"), onPress: signIn }],
  };
}

export function PendingScore({ entry }: { entry: QueuedScore }) {
  return (
    <Notice {...usePendingNotice([entry])}>
      <ScoreLines names={entry.item} score={entry.item.score} />
    </Notice>
  );
}
