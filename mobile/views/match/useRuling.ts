import { useState } from "react";
import type { Match, Result } from "../../../core/contracts/matches";
import { isSameResult, resultOf, seenIn } from "../../../core/matches/seen";
import { scoreOf } from "../../../core/matches/sides";
import { useAnnounce } from "../../components";
import { t } from "../../i18n";
import { useConnection } from "../../models/live";
import { useSendScore } from "./useSendScore";

export type Ruling = ReturnType<typeof useRuling>;

/** A sheet's way to settle a table. Scores that come in while it is open are never replaced unseen. */
export function useRuling(match: Match, onSent: () => void) {
  const announce = useAnnounce();
  const sendScore = useSendScore();
  const scores = JSON.stringify(seenIn(match));
  const [acknowledged, setAcknowledged] = useState(scores);

  function replacesUnseen(entry: Result | undefined) {
    const standing = resultOf(match) ?? scoreOf(match);
    return !!entry && scores !== acknowledged && !(standing && isSameResult(standing, entry));
  }

  return {
    replacesUnseen,
    acknowledge: () => setAcknowledged(scores),
    send(entry: Result) {
      if (replacesUnseen(entry)) return;
      sendScore(match, entry, "ruling");
      if (useConnection.getState() === "offline") {
        announce({ tone: "attention", message: t("match.pending.queued", { table: match.table }) });
      }
      onSent();
    },
  };
}
