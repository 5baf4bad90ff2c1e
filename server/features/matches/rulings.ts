import type { User } from "../../../core/contracts/accounts";
import type { LogAction } from "../../../core/contracts/log";
import type { Match, Result, Seen } from "../../../core/contracts/matches";
import { assertReplacesOnlySeen } from "../../../core/matches/seen";
import { afterForfeit, afterRuling } from "../../../core/matches/transitions";
import type { Context } from "../../context";
import { recordAction } from "../log/recordAction";
import { assertOrganizer } from "../tournaments/access";
import { type MatchChange, changeMatch, saveMatch } from "./change";

function actionOf({ match, side }: MatchChange, ruled: Match): LogAction {
  if (ruled.forfeit) return "forfeitEntered";
  if (side) return "ownResultOverridden";
  return match.state === "confirmed" ? "resultCorrected" : "resultEntered";
}

/** Stores and logs a result that the organizer has set. */
export async function saveRuling(change: MatchChange, ruled: Match) {
  const { work, tournament, match, user } = change;
  if (ruled === match) return match;
  await recordAction(work, tournament, user, {
    action: actionOf(change, ruled),
    before: { matches: [match] },
    after: { matches: [ruled] },
  });
  return saveMatch(change, ruled);
}

/** The organizer's score or forfeit, in their own match too. */
export const ruleOnMatch = (
  context: Context,
  id: string,
  user: User,
  { seen, ...result }: Result & { seen?: Seen },
) =>
  changeMatch(context, id, user, async (change) => {
    const { match, tournament, work } = change;
    await assertOrganizer(work.db, tournament, user);
    assertReplacesOnlySeen(match, null, result, seen);
    return saveRuling(
      change,
      "forfeit" in result
        ? afterForfeit(match, result.forfeit, tournament.scoring.byeVp, work.now)
        : afterRuling(match, result, work.now),
    );
  });
