import { useEffect, useState } from "react";
import { Sheet, Text, useIsAnySheetOpen } from "../../components";
import { t } from "../../i18n";
import { useConnection } from "../../models/live";
import { usePendingScores } from "../../models/scores";
import { ScorePanel } from "./ScorePanel";
import { describePlace } from "./wording";

/** Longer than the usual hole in a hall's Wi-Fi. */
const STUCK_AFTER_MS = 3 * 60_000;

/**
 * The server may have moved to another address, which a browser tab can't follow. So once the latest
 * score has waited long, all are shown, once, to be read out at the desk.
 */
export function StuckScores() {
  const entries = usePendingScores();
  const latestId = entries.at(-1)?.id;
  const isCutOff = useConnection() !== "live";
  const isBusy = useIsAnySheetOpen();
  const [stuckId, setStuckId] = useState<string>();
  const [visible, setVisible] = useState(false);

  useEffect(() => {
    if (!latestId || !isCutOff || isBusy || latestId === stuckId) return;
    const timer = setTimeout(() => {
      setStuckId(latestId);
      setVisible(true);
    }, STUCK_AFTER_MS);
    return () => clearTimeout(timer);
  }, [latestId, isCutOff, isBusy, stuckId]);

  return (
    <Sheet
      visible={visible && isCutOff && !!latestId && latestId === stuckId}
      onClose={() => setVisible(false)}
      title={t("match.pending.stuckTitle")}
    >
      <Text>{t("match.pending.stuck")}</Text>
      {entries.map(({ id, item }) => (
        <ScorePanel key={id} title={describePlace(item)} names={item} score={item.score} />
      ))}
    </Sheet>
  );
}
