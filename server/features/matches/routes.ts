import { api } from "../../../core/contracts/api";
import { handle } from "../../http/route";
import { finishMatch, scoreMatch, startMatch } from "./play";
import { findVisibleMatch } from "./queries";
import { ruleOnMatch } from "./rulings";

export const matchRoutes = [
  handle(api.getMatch, ({ context, user, params }) =>
    findVisibleMatch(context.db, params.id, user),
  ),
  handle(api.startMatch, ({ context, user, params }) => startMatch(context, params.id, user)),
  handle(api.finishMatch, ({ context, user, params }) => finishMatch(context, params.id, user)),
  handle(api.scoreMatch, ({ context, user, params, body }) =>
    scoreMatch(context, params.id, user, body),
  ),
  handle(api.overrideResult, ({ context, user, params, body }) =>
    ruleOnMatch(context, params.id, user, body),
  ),
  handle(api.forfeitMatch, ({ context, user, params, body }) =>
    ruleOnMatch(context, params.id, user, body),
  ),
];
