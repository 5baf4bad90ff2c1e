import { api } from "../../core/contracts/api";
import { handle } from "../http/route";
import { findVisibleTournament } from "./access";
import { createTournament, publishTournament } from "./lifecycle";
import { describeTournament } from "./queries";

export const tournamentRoutes = [
  handle(api.createTournament, ({ context, user, body }) => createTournament(context, user, body)),
  handle(api.getTournament, async ({ context: { db }, user, params }) =>
    describeTournament(db, await findVisibleTournament(db, params.id, user), user),
  ),
  handle(api.publishTournament, ({ context, user, params }) =>
    publishTournament(context, user, params.id),
  ),
];
