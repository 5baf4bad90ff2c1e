import { z } from "zod";
import { api } from "../../core/contracts/api";
import {
  MAX_SEEN,
  type Match,
  type Result,
  type Seen,
  resultSchema,
  seenSchema,
} from "../../core/contracts/matches";
import { seenIn } from "../../core/matches/seen";
import type { CallOptions } from "../utils/api";
import { type OutboxEntry, createOutbox } from "../utils/outbox";
import { byId } from "./cache";
import { sendWaitingCells } from "./scorecards";
import { write } from "./write";

/** It names the table and its players itself, since the match may be gone when it is refused. */
const queuedScoreSchema = z.object({
  matchId: z.string(),
  roundNumber: z.number(),
  table: z.number(),
  nameA: z.string(),
  nameB: z.string().nullable(),
  score: resultSchema,
  /** A player's report, or the word of the staff. */
  kind: z.enum(["report", "ruling"]).default("report"),
  seen: seenSchema.optional(),
  reason: z.string().optional(),
});

export type QueuedScore = OutboxEntry<z.output<typeof queuedScoreSchema>>;

const deliveryListeners = new Set<(entry: QueuedScore) => void>();

function deliver({ id, item }: QueuedScore, options: CallOptions) {
  const { matchId, score, kind, seen, reason } = item;
  const onMatch = byId(matchId);
  if ("forfeit" in score) {
    return write(api.forfeitMatch, { ...onMatch, body: { ...score, seen, reason } }, options);
  }
  return kind === "ruling"
    ? write(api.overrideResult, { ...onMatch, body: { ...score, seen, reason } }, options)
    : write(api.scoreMatch, { ...onMatch, body: { ...score, seen, reportId: id } }, options);
}

const outbox = createOutbox({
  name: "scores",
  schema: queuedScoreSchema,
  subjectOf: ({ matchId }) => matchId,
  async send(entry, options) {
    // The report may confirm the result, which closes the scorecard.
    await sendWaitingCells();
    await deliver(entry, options);
    deliveryListeners.forEach((listener) => listener(entry));
  },
});

const isPendingAt = (matchId: string) => (entry: QueuedScore) =>
  entry.item.matchId === matchId && !entry.refusal;

export const findPendingScore = (matchId: string) => outbox.own().find(isPendingAt(matchId));

/** An entry that is replaced may have arrived with its reply lost, so it counts as seen. */
function seenWith(match: Match, replaced: QueuedScore["item"] | undefined): Seen {
  const { reports, results } = seenIn(match);
  if (replaced) {
    const { score, kind, seen } = replaced;
    if (kind === "ruling" || "forfeit" in score) results.push(score);
    else reports.push(score);
    reports.push(...(seen?.reports ?? []));
    results.push(...(seen?.results ?? []));
  }
  return { reports: reports.slice(0, MAX_SEEN), results: results.slice(0, MAX_SEEN) };
}

/**
 * Every report and result goes this way, online too, with `match` as its sender saw it.
 * It takes the place of an unsent one for the match.
 */
export function queueScore(
  match: Match,
  score: Result,
  kind: QueuedScore["item"]["kind"],
  reason?: string,
) {
  const { id: matchId, roundNumber, table, nameA, nameB } = match;
  const seen = seenWith(match, findPendingScore(matchId)?.item);
  return outbox.add(
    { matchId, roundNumber, table, nameA, nameB, score, kind, seen, reason },
    (earlier) => earlier.matchId === matchId,
  );
}

export const discardScore = ({ id }: QueuedScore) => outbox.remove(id);

export const usePendingScore = (matchId: string | undefined) =>
  outbox.useOwn().find(isPendingAt(matchId ?? ""));

export const usePendingScores = () => outbox.useOwn().filter(({ refusal }) => !refusal);
export const useRefusedScores = () => outbox.useOwn().filter(({ refusal }) => refusal);

export function onScoreDelivered(listener: (entry: QueuedScore) => void) {
  deliveryListeners.add(listener);
  return () => void deliveryListeners.delete(listener);
}
