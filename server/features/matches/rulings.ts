import type { User } from "../../../core/contracts/accounts";
import type { LogAction } from "../../../core/contracts/log";
import type { Forfeit, Match, Score } from "../../../core/contracts/matches";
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
  await assertOrganizer(work.db, tournament, user);
  if (ruled === match) return match;
  await recordAction(work, tournament, user, {
    action: actionOf(change, ruled),
    before: { matches: [match] },
    after: { matches: [ruled] },
  });
  return saveMatch(change, ruled);
}

export const overrideResult = (context: Context, id: string, user: User, score: Score) =>
  changeMatch(context, id, user, (change) =>
    saveRuling(change, afterRuling(change.match, score, change.work.now)),
  );

export const forfeitMatch = (context: Context, id: string, user: User, forfeit: Forfeit) =>
  changeMatch(context, id, user, (change) => {
    const { match, tournament, work } = change;
    return saveRuling(change, afterForfeit(match, forfeit, tournament.scoring.byeVp, work.now));
  });
