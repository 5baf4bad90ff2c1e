import { z } from "zod";
import { api } from "../../core/contracts/api";
import type { Match, Score } from "../../core/contracts/matches";
import { type OutboxEntry, createOutbox } from "../utils/outbox";
import { applyMatch } from "./rounds";

/** It names the table and its players itself, since the match may be gone when it is refused. */
const queuedScoreSchema = z.object({
  matchId: z.string(),
  roundNumber: z.number(),
  table: z.number(),
  nameA: z.string(),
  nameB: z.string().nullable(),
  score: z.object({ vpA: z.number(), vpB: z.number() }),
});

export type QueuedScore = OutboxEntry<z.output<typeof queuedScoreSchema>>;

const deliveryListeners = new Set<(entry: QueuedScore) => void>();

const outbox = createOutbox({
  name: "scores",
  schema: queuedScoreSchema,
  async send(entry, callAsOwner) {
    const { matchId, score } = entry.item;
    const body = { ...score, reportId: entry.id };
    applyMatch(await callAsOwner(api.scoreMatch, { params: { id: matchId }, body }));
    deliveryListeners.forEach((listener) => listener(entry));
  },
});

/** Every report goes this way, online too. It takes the place of an unsent one for the match. */
export const queueScore = ({ id, roundNumber, table, nameA, nameB }: Match, score: Score) =>
  outbox.add(
    { matchId: id, roundNumber, table, nameA, nameB, score },
    ({ matchId }) => matchId === id,
  );

export const discardScore = ({ id }: QueuedScore) => outbox.remove(id);

export const usePendingScore = (matchId: string) =>
  outbox.useEntries().find(({ item, refusal }) => item.matchId === matchId && !refusal);

export const useRefusedScores = () => outbox.useEntries().filter(({ refusal }) => refusal);

export function onScoreDelivered(listener: (entry: QueuedScore) => void) {
  deliveryListeners.add(listener);
  return () => void deliveryListeners.delete(listener);
}
