import { api } from "../../../core/contracts/api";
import { handle } from "../../http/route";
import { findVisibleTournament } from "./access";
import { cancelTournament } from "./cancel";
import { editTournament } from "./edit";
import { createTournament, deleteDraft, publishTournament } from "./lifecycle";
import { listTournaments } from "./listing";
import { describeTournament } from "./queries";

export const tournamentRoutes = [
  handle(api.listTournaments, ({ context, user, query }) => listTournaments(context, user, query)),
  handle(api.createTournament, ({ context, user, body }) => createTournament(context, user, body)),
  handle(api.getTournament, async ({ context: { db }, user, params }) =>
    describeTournament(db, await findVisibleTournament(db, params.id, user), user),
  ),
  handle(api.editTournament, ({ context, user, params, body }) =>
    editTournament(context, user, params.id, body),
  ),
  handle(api.publishTournament, ({ context, user, params }) =>
    publishTournament(context, user, params.id),
  ),
  handle(api.cancelTournament, ({ context, user, params }) =>
    cancelTournament(context, user, params.id),
  ),
  handle(api.deleteDraftTournament, ({ context, user, params }) =>
    deleteDraft(context, user, params.id),
  ),
];
