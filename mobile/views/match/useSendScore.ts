import type { Match, Result } from "../../../core/contracts/matches";
import { useAnnounce } from "../../components";
import { t } from "../../i18n";
import { type QueuedScore, queueScore } from "../../models/scores";

/** A score that the device fails to store is still sent, for as long as the app stays open. */
export function useSendScore() {
  const announce = useAnnounce();
  return (match: Match, score: Result, kind: QueuedScore["item"]["kind"]) =>
    void queueScore(match, score, kind).catch(() =>
      announce({ tone: "bad", message: t("match.report.notSaved") }),
    );
}
