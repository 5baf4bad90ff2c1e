import type { api } from "../../../core/contracts/api";
import { Refusal } from "../../../core/contracts/errors";
import type { LogAction } from "../../../core/contracts/log";
import type { Match, Result, Seen } from "../../../core/contracts/matches";
import { assertNotCancelled } from "../../../core/events/entry";
import { assertReplacesOnlySeen } from "../../../core/matches/seen";
import { sideOf } from "../../../core/matches/sides";
import type { afterStart } from "../../../core/matches/transitions";
import {
  afterForfeit,
  afterReport,
  afterRuling,
  assertNotOverruled,
} from "../../../core/matches/transitions";
import { prepared } from "../../db/prepared";
import { assertSeen } from "../../http/unseenChanges";
import type { CallerChange, Write } from "../access/calls";
import { assertNotOwnCase } from "../access/rights";
import { findMatchInRound } from "./queries";
import { saveMatch } from "./save";

export async function findPlayableMatch({ work, tournament, params }: CallerChange) {
  const { match, roundState } = await findMatchInRound(work.db, params.id);
  if (roundState === "draft") throw new Refusal("conflict", "Publish the round first.");
  assertNotCancelled(tournament);
  return match;
}

export const advanceMatch = (step: typeof afterStart) => async (change: CallerChange) => {
  const match = await findPlayableMatch(change);
  return saveMatch(change, match, step(match, change.work.now));
};

function actionOf({ user }: CallerChange, match: Match, ruled: Match): LogAction {
  if (ruled.forfeit) return "forfeitEntered";
  if (sideOf(match, user.id)) return "ownResultOverridden";
  return match.state === "confirmed" ? "resultCorrected" : "resultEntered";
}

function saveRuling(change: CallerChange, match: Match, result: Result, reason?: string) {
  const { work, tournament } = change;
  const ruled =
    "forfeit" in result
      ? afterForfeit(match, result.forfeit, tournament.scoring.byeVp, work.now)
      : afterRuling(match, result, work.now);
  return saveMatch(change, match, ruled, {
    action: actionOf(change, match, ruled),
    reason: reason || undefined,
  });
}

/** A score or a forfeit from the staff, whatever was reported or confirmed before. */
export async function ruleOnMatch(
  change: CallerChange & { body: Result & { seen?: Seen; reason?: string } },
) {
  const { seen, reason, ...result } = change.body;
  const match = await findPlayableMatch(change);
  assertNotOwnCase(change, match.playerAId, match.playerBId);
  assertReplacesOnlySeen(match, null, result, seen);
  return saveRuling(change, match, result, reason);
}

export async function setExtraTime(change: Write<typeof api.setExtraTime>) {
  const { extraMinutes, was } = change.body;
  const match = await findPlayableMatch(change);
  assertNotOwnCase(change, match.playerAId, match.playerBId);
  if (match.extraMinutes === extraMinutes) return match;
  if (match.state === "confirmed") throw new Refusal("conflict", "This game is over.");
  assertSeen(was, match, { extraMinutes });
  return saveMatch(change, match, { ...match, extraMinutes });
}

const insertReceipt = prepared((db, matchId: string, userId: string, reportId: string) =>
  db
    .insertInto("scoreReceipts")
    .values({ matchId, userId, reportId })
    .onConflict((conflict) => conflict.doNothing())
    .returning("reportId"),
);

/** A refusal later in the transaction takes the receipt back with it. */
const isFirstDelivery = async ({ work, user, params }: CallerChange, reportId: string) =>
  (await insertReceipt(work.db, params.id, user.id, reportId)).length > 0;

/** A report from one of the match's players; the confirmed result from other staff. */
export async function scoreMatch(change: Write<typeof api.scoreMatch>) {
  const { reportId, seen, reason, ...score } = change.body;
  const match = await findPlayableMatch(change);
  if (reportId) {
    if (!(await isFirstDelivery(change, reportId))) return match;
    assertNotOverruled(match, score);
  }
  const side = sideOf(match, change.user.id);
  assertReplacesOnlySeen(match, side, score, seen);
  return side
    ? saveMatch(change, match, afterReport(match, side, score, change.work.now))
    : saveRuling(change, match, score, reason);
}
