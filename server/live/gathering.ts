import type { LiveMessage } from "../../core/contracts/live";
import { mergeRunningScores } from "../../core/live/runningScores";

export type ScoresMessage = Extract<LiveMessage, { type: "runningScores" }>;

const GATHER_MS = 1000;

/**
 * Sends a round's running scores at most once a second, so that a hall's traffic grows with its
 * phones and not with its phones times its tables. The first after a lull leaves at once.
 */
export function gatherScores(send: (tournamentId: string, message: ScoresMessage) => void) {
  const waiting = new Map<string, ScoresMessage["scores"]>();

  function gather(tournamentId: string, message: ScoresMessage) {
    const { roundId } = message;
    const kept = waiting.get(roundId);
    if (kept) return void waiting.set(roundId, mergeRunningScores(kept, message.scores));
    waiting.set(roundId, {});
    send(tournamentId, message);
    setTimeout(() => {
      const scores = waiting.get(roundId) ?? {};
      waiting.delete(roundId);
      if (Object.keys(scores).length > 0) gather(tournamentId, { ...message, scores });
    }, GATHER_MS).unref();
  }

  return gather;
}
