import { api } from "../../../core/contracts/api";
import { mayReadDispute, withoutDispute } from "../../../core/matches/disputes";
import { afterFinish, afterStart } from "../../../core/matches/transitions";
import { read, write } from "../access/calls";
import { advanceMatch, ruleOnMatch, scoreMatch, setExtraTime } from "./play";
import { findMatch } from "./queries";
import { scorecardRoutes } from "./scorecards";

export const matchRoutes = [
  read(api.getMatch, async ({ db, params, user, role }) => {
    const match = await findMatch(db, params.id);
    return mayReadDispute(match, user?.id, role) ? match : withoutDispute(match);
  }),
  write(api.startMatch, advanceMatch(afterStart)),
  write(api.finishMatch, advanceMatch(afterFinish)),
  write(api.scoreMatch, scoreMatch),
  write(api.overrideResult, ruleOnMatch),
  write(api.forfeitMatch, ruleOnMatch),
  write(api.setExtraTime, setExtraTime),
  ...scorecardRoutes,
];
