import { api } from "../../core/contracts/api";
import { handle } from "../http/route";
import { findVisibleTournament, isOrganizer } from "../tournaments/access";
import { findVisibleRound, loadRounds, withMatches } from "./queries";

export const roundRoutes = [
  handle(api.listRounds, async ({ context: { db }, user, params }) => {
    const tournament = await findVisibleTournament(db, params.id, user);
    const rounds = await loadRounds(db, tournament.id);
    return {
      items: rounds.filter(({ state }) => state !== "draft" || isOrganizer(tournament, user)),
    };
  }),
  handle(api.getRound, async ({ context: { db }, user, params }) =>
    withMatches(db, (await findVisibleRound(db, params.id, user)).round),
  ),
];
