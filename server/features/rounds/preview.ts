import { isDeepStrictEqual } from "node:util";
import type { api } from "../../../core/contracts/api";
import type { Draft, Preview } from "../../../core/contracts/drafts";
import { Refusal } from "../../../core/contracts/errors";
import type { RoundSummary } from "../../../core/contracts/rounds";
import { rulesSplittingLeaders } from "../../../core/pairing";
import { toPairingInput } from "../../../core/rounds/pairingInput";
import { applySwaps } from "../../../core/rounds/seating";
import type { Db } from "../../db/database";
import type { TournamentRecord } from "../../db/tables/tournaments";
import type { Write } from "../access/calls";
import {
  assertDraft,
  checkDraft,
  findDraft,
  loadFixedTables,
  requireDraft,
  saveDraft,
} from "./drafts";
import { findChangeableRound } from "./save";

async function describeDraft(
  db: Db,
  tournament: TournamentRecord,
  round: RoundSummary,
  draft: Draft,
): Promise<Preview> {
  const { names, staleReason } = await checkDraft(db, tournament, round, draft);
  const seating = applySwaps(draft.best, draft.swaps);
  return {
    ...draft,
    roundId: round.id,
    version: round.version,
    names: Object.fromEntries(names),
    fixedTables: await loadFixedTables(db, tournament.id),
    rulesSplittingLeaders:
      round.number === 1 ? [] : rulesSplittingLeaders(toPairingInput(draft.basis), seating),
    staleReason,
  };
}

/** The round's version was read before the seating, so a race can only make publishing refuse. */
export async function loadPreview(db: Db, tournament: TournamentRecord, round: RoundSummary) {
  const draft = await findDraft(db, round.id);
  return draft ? describeDraft(db, tournament, round, draft) : null;
}

export function assertVersion(round: RoundSummary, seen: number) {
  if (seen === round.version) return;
  throw new Refusal(
    "stale",
    "These pairings were changed on another device. Look them over again.",
  );
}

export async function setSwaps(change: Write<typeof api.setSwaps>) {
  const {
    work,
    tournament,
    body: { swaps, version },
  } = change;
  const round = await findChangeableRound(change);
  assertDraft(round);
  const draft = await requireDraft(work.db, round.id);
  if (isDeepStrictEqual(swaps, draft.swaps))
    return describeDraft(work.db, tournament, round, draft);
  assertVersion(round, version);
  const seated = new Set(draft.basis.players.map((player) => player.id));
  if (!swaps.flat().every((playerId) => seated.has(playerId))) {
    throw new Refusal("invalid", "Swap only players who are in this round.", "swaps");
  }
  const action = swaps.length < draft.swaps.length ? "swapUndone" : "playersSwapped";
  const saved = await saveDraft(change, round, { ...draft, swaps }, action);
  return describeDraft(work.db, tournament, saved, { ...draft, swaps });
}
