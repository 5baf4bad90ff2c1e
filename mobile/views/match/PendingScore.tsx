import CloudUpload from "lucide-react-native/icons/cloud-upload";
import { Notice } from "../../components";
import { t } from "../../i18n";
import type { QueuedScore } from "../../models/scores";
import { useSignInGate } from "../shared/useSignInGate";
import { ScoreLines } from "./ScoreLines";

export function PendingScore({ entry: { item } }: { entry: QueuedScore }) {
  const { signedIn, signIn } = useSignInGate();
  return (
    <Notice
      tone="attention"
      icon={CloudUpload}
      title={t("match.pending.title")}
      message={t(signedIn ? "match.pending.message" : "match.pending.signIn")}
      actions={signedIn ? [] : [{ title: t("connection.signIn"), onPress: signIn }]}
    >
      <ScoreLines names={item} score={item.score} />
    </Notice>
  );
}
