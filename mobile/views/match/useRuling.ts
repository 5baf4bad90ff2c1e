import { useState } from "react";
import { type Match, type Result, rulingReason } from "../../../core/contracts/matches";
import { isSameResult, resultOf, seenIn } from "../../../core/matches/seen";
import { scoreOf } from "../../../core/matches/sides";
import { useAnnounce } from "../../components";
import { t } from "../../i18n";
import { useConnection } from "../../models/live";
import { findPendingScore } from "../../models/scores";
import { useSendScore } from "./useSendScore";

export type Ruling = ReturnType<typeof useRuling>;

/** A sheet's way to settle a table. Scores that come in while it is open are never replaced unseen. */
export function useRuling(match: Match, onSent: () => void) {
  const announce = useAnnounce();
  const sendScore = useSendScore();
  const scores = JSON.stringify(seenIn(match));
  const [acknowledged, setAcknowledged] = useState(scores);
  const [reason, setReason] = useState(findPendingScore(match.id)?.item.reason ?? "");
  const parsed = rulingReason.safeParse(reason);

  function replacesUnseen(entry: Result | undefined) {
    const standing = resultOf(match) ?? scoreOf(match);
    return !!entry && scores !== acknowledged && !(standing && isSameResult(standing, entry));
  }

  return {
    replacesUnseen,
    reasonField: { value: reason, onChange: setReason, error: parsed.error?.issues[0]?.message },
    acknowledge: () => setAcknowledged(scores),
    send(entry: Result) {
      if (replacesUnseen(entry) || !parsed.success) return;
      sendScore(match, entry, "ruling", parsed.data || undefined);
      if (useConnection.getState() === "offline") {
        announce({ tone: "attention", message: t("match.pending.queued", { table: match.table }) });
      }
      onSent();
    },
  };
}
