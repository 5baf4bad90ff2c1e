import type { User } from "../../core/contracts/accounts";
import type { Forfeit, Match, Score } from "../../core/contracts/matches";
import { afterForfeit, afterRuling } from "../../core/matches/transitions";
import type { Context } from "../context";
import { assertOrganizer } from "../tournaments/access";
import { type MatchChange, changeMatch, saveMatch } from "./change";

/** Stores a result that the organizer has set. */
export async function saveRuling(change: MatchChange, ruled: Match) {
  await assertOrganizer(change.work.db, change.tournament, change.user);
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
