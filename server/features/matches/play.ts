import type { User } from "../../../core/contracts/accounts";
import type { ScoreReport } from "../../../core/contracts/matches";
import { assertReplacesOnlySeen } from "../../../core/matches/seen";
import {
  afterFinish,
  afterReport,
  afterRuling,
  afterStart,
  assertNotOverruled,
} from "../../../core/matches/transitions";
import type { Context } from "../../context";
import { type MatchChange, changeMatch, saveMatch } from "./change";
import { saveRuling } from "./rulings";

export const startMatch = (context: Context, id: string, user: User) =>
  changeMatch(context, id, user, (change) =>
    saveMatch(change, afterStart(change.match, change.work.now)),
  );

export const finishMatch = (context: Context, id: string, user: User) =>
  changeMatch(context, id, user, (change) =>
    saveMatch(change, afterFinish(change.match, change.work.now)),
  );

/** A refusal later in the transaction takes the receipt back with it. */
async function isFirstDelivery({ work, match, user }: MatchChange, reportId: string) {
  const receipt = await work.db
    .insertInto("scoreReceipts")
    .values({ matchId: match.id, userId: user.id, reportId })
    .onConflict((conflict) => conflict.doNothing())
    .returning("reportId")
    .executeTakeFirst();
  return receipt !== undefined;
}

/** A report from one of the match's players; the confirmed result from an organizer who isn't. */
export const scoreMatch = (
  context: Context,
  id: string,
  user: User,
  { reportId, seen, ...score }: ScoreReport,
) =>
  changeMatch(context, id, user, async (change) => {
    const { match, side, work } = change;
    if (reportId) {
      if (!(await isFirstDelivery(change, reportId))) return match;
      assertNotOverruled(match, score);
    }
    assertReplacesOnlySeen(match, side, score, seen);
    return side
      ? saveMatch(change, afterReport(match, side, score, work.now))
      : saveRuling(change, afterRuling(match, score, work.now));
  });
