import { useEffect, useMemo } from "react";
import { z } from "zod";
import { api } from "../../core/contracts/api";
import type { Match } from "../../core/contracts/matches";
import { type CellEntry, type Sheet, cellSchema } from "../../core/contracts/scorecards";
import {
  type Place,
  blankSheet,
  valueAt,
  withTotals,
  withValue,
} from "../../core/matches/scorecard";
import { type OutboxEntry, createOutbox } from "../utils/outbox";
import { byId } from "./cache";
import { useApi } from "./query";
import { useRunningScore } from "./runningScores";
import { write } from "./write";

/** It names its table itself, since the match may be gone when it is refused. */
const queuedCellSchema = z.object({
  matchId: z.string(),
  table: z.number(),
  side: z.enum(["a", "b"]),
  cell: cellSchema,
  vp: z.number().nullable(),
  was: z.number().nullable(),
});
type QueuedCell = z.output<typeof queuedCellSchema>;
export type CellInOutbox = OutboxEntry<QueuedCell>;

const isSameCell = (one: QueuedCell, other: Place & { matchId: string }) =>
  one.matchId === other.matchId && one.side === other.side && one.cell === other.cell;

const outbox = createOutbox({
  name: "scorecards",
  schema: queuedCellSchema,
  subjectOf: ({ matchId }) => matchId,
  async send({ item }, options) {
    const { matchId, side, cell, vp, was } = item;
    await write(api.enterCell, { ...byId(matchId), body: { side, cell, vp, was } }, options);
    await forgetRefusals(item);
  },
});

export const sendWaitingCells = outbox.flush;

export const discardCells = (entries: CellInOutbox[]) =>
  Promise.all(entries.map(({ id }) => outbox.remove(id)));

/** The player has made up their mind about this cell. */
const forgetRefusals = (place: Place & { matchId: string }): Promise<unknown> =>
  discardCells(outbox.own().filter(({ item, refusal }) => refusal && isSameCell(item, place)));

/** Every entry goes this way, online too. A correction follows what it corrects, and names it. */
export async function queueCell({ id: matchId, table }: Match, entry: CellEntry) {
  const item = { ...entry, matchId, table };
  await Promise.all([forgetRefusals(item), entry.vp !== entry.was && outbox.add(item)]);
}

/** Entries that no choice can save: their card was closed, or their table is gone. */
export const useLostCells = () =>
  outbox.useOwn().filter(({ refusal }) => refusal && refusal.code !== "stale");

/** A cell in which this device and somebody else have entered different values. */
export interface Clash extends Place {
  mine: number | null;
  theirs: number | null;
}

function clashesIn(sheet: Sheet, entries: CellInOutbox[]): Clash[] {
  const latest = new Map(entries.map((entry) => [entry.item.side + entry.item.cell, entry]));
  return [...latest.values()]
    .filter(({ item, refusal }) => refusal?.code === "stale" && item.vp !== valueAt(sheet, item))
    .map(({ item: { side, cell, vp } }) => ({
      side,
      cell,
      mine: vp,
      theirs: valueAt(sheet, { side, cell }),
    }));
}

/** The server's card, with this device's waiting entries written on it. */
export function useScorecard(match: Match) {
  const { data: card, refetch } = useApi(api.getScorecard, byId(match.id));
  const queued = outbox.useOwn();

  // Only the table is sent the cells. Others learn of them from the totals, and from the result.
  const announced = useRunningScore(match)?.version ?? 0;
  const isOutdated = !!card && announced > card.version;
  const isClosed = match.state === "confirmed";
  useEffect(() => {
    if (isOutdated || isClosed) void refetch({ cancelRefetch: false });
  }, [isOutdated, isClosed, announced, refetch]);

  const shown = useMemo(() => {
    const known = card ?? blankSheet;
    const entries = queued.filter(({ item }) => item.matchId === match.id);
    const waiting = entries.filter(({ refusal }) => !refusal);
    return {
      ...withTotals(waiting.reduce<Sheet>((sheet, { item }) => withValue(sheet, item), known)),
      isKept: !!card?.version || waiting.length > 0,
      waiting,
      clashes: isClosed ? [] : clashesIn(known, entries),
      settled: entries.filter(
        ({ item, refusal }) =>
          refusal?.code === "stale" && (isClosed || item.vp === valueAt(known, item)),
      ),
    };
  }, [card, queued, match.id, isClosed]);

  useEffect(() => {
    // What can't be removed now is removed at the next look.
    shown.settled.forEach(({ item }) => void forgetRefusals(item).catch(() => {}));
  }, [shown.settled]);

  return shown;
}

export type ShownCard = ReturnType<typeof useScorecard>;
