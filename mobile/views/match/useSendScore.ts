import type { Match, Score } from "../../../core/contracts/matches";
import { useAnnounce } from "../../components";
import { t } from "../../i18n";
import { queueScore } from "../../models/scores";

/** A score that the device fails to store is still sent, for as long as the app stays open. */
export function useSendScore(match: Match) {
  const announce = useAnnounce();
  return (score: Score) =>
    void queueScore(match, score).catch(() =>
      announce({ tone: "bad", message: t("match.report.notSaved") }),
    );
}
