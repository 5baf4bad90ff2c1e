import { useAnnounce } from "../../components";
import { t } from "../../i18n";
import { queueScore } from "../../models/scores";

/** A score that the device fails to store is still sent, for as long as the app stays open. */
export function useSendScore() {
  const announce = useAnnounce();
  return (...entry: Parameters<typeof queueScore>) =>
    void queueScore(...entry).catch(() =>
      announce({ tone: "bad", message: t("match.report.notSaved") }),
    );
}
