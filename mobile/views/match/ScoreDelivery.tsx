import { useEffect, useState } from "react";
import { Sheet, useAnnounce } from "../../components";
import { t } from "../../i18n";
import { onScoreDelivered, useRefusedScores } from "../../models/scores";
import { RefusedScore } from "./RefusedScore";
import { describePlace } from "./wording";

/** A score that left within this time was never seen waiting, and needs no banner. */
const NOTICEABLE_WAIT_MS = 3000;

/** Tells what became of queued scores, on whichever screen is open. */
export function ScoreDelivery() {
  const announce = useAnnounce();
  // Closing the sheet may be a stray tap, so the refusal returns at the next start until it is acknowledged.
  const [putOff, setPutOff] = useState<string[]>([]);
  const refused = useRefusedScores().find(({ id }) => !putOff.includes(id));

  useEffect(
    () =>
      onScoreDelivered(({ queuedAt, item: { table } }) => {
        if (Date.now() - Date.parse(queuedAt) < NOTICEABLE_WAIT_MS) return;
        announce({ tone: "good", message: t("match.pending.delivered", { table }) });
      }),
    [announce],
  );

  return (
    <Sheet
      visible={!!refused}
      onClose={() => refused && setPutOff([...putOff, refused.id])}
      title={t("match.refused.title")}
      subtitle={refused && describePlace(refused.item)}
    >
      {refused && <RefusedScore key={refused.id} entry={refused} />}
    </Sheet>
  );
}
