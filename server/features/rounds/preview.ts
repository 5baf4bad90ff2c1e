import { isDeepStrictEqual } from "node:util";
import type { User } from "../../../core/contracts/accounts";
import type { Draft, Preview, Swap } from "../../../core/contracts/drafts";
import { Refusal } from "../../../core/contracts/errors";
import type { Match } from "../../../core/contracts/matches";
import type { RoundSummary } from "../../../core/contracts/rounds";
import { rulesSplittingLeaders } from "../../../core/pairing";
import { toPairingInput } from "../../../core/rounds/pairingInput";
import { applySwaps } from "../../../core/rounds/seating";
import type { Context } from "../../context";
import type { Db } from "../../db/database";
import { recordAction } from "../log/recordAction";
import { loadRoundMatches } from "../matches/queries";
import { type TournamentRecord, assertOrganizer } from "../tournaments/access";
import { type RoundChange, changeRound } from "./change";
import { checkDraft, findDraft, loadFixedTables, saveDraft } from "./drafts";
import { assertDraft } from "./generate";
import { findVisibleRound } from "./queries";

async function describeDraft(
  db: Db,
  tournament: TournamentRecord,
  round: RoundSummary,
  draft: Draft,
): Promise<Preview> {
  const { names, staleReason } = await checkDraft(db, tournament, draft);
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

/** The version is read before the seating, so a race can only make publishing refuse. */
export async function getPreview(db: Db, user: User, id: string) {
  const { round, tournament } = await findVisibleRound(db, id, user);
  await assertOrganizer(db, tournament, user);
  const draft = await findDraft(db, id);
  return draft ? describeDraft(db, tournament, round, draft) : null;
}

export async function requireDraft({ work, round }: RoundChange) {
  const draft = await findDraft(work.db, round.id);
  if (!draft) throw new Refusal("conflict", "Generate the pairings first.");
  return draft;
}

export function assertVersion(round: RoundSummary, seen: number) {
  if (seen === round.version) return;
  throw new Refusal(
    "stale",
    "These pairings were changed on another device. Look them over again.",
  );
}

function matchesNotIn(others: Match[], matches: Match[]) {
  const seats = ({ table, playerAId, playerBId }: Match) => [table, playerAId, playerBId].join();
  const known = new Set(others.map(seats));
  return matches.filter((match) => !known.has(seats(match)));
}

export const setSwaps = (
  context: Context,
  user: User,
  id: string,
  { swaps, version }: { swaps: Swap[]; version: number },
) =>
  changeRound(context, id, user, async (change) => {
    const { work, tournament, round } = change;
    assertDraft(round);
    const draft = await requireDraft(change);
    if (isDeepStrictEqual(swaps, draft.swaps))
      return describeDraft(work.db, tournament, round, draft);
    assertVersion(round, version);
    const seated = new Set(draft.basis.players.map((player) => player.id));
    if (!swaps.flat().every((playerId) => seated.has(playerId))) {
      throw new Refusal("invalid", "Swap only players who are in this round.", "swaps");
    }

    const before = await loadRoundMatches(work.db, id);
    const saved = await saveDraft(change, { ...draft, swaps });
    await recordAction(work, tournament, user, {
      action: swaps.length < draft.swaps.length ? "swapUndone" : "playersSwapped",
      before: { matches: matchesNotIn(saved.matches, before) },
      after: { round, matches: matchesNotIn(before, saved.matches) },
    });
    return describeDraft(work.db, tournament, saved, { ...draft, swaps });
  });
