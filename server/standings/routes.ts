import { api } from "../../core/contracts/api";
import { handle } from "../http/route";
import { findVisibleTournament } from "../tournaments/access";
import { loadStandings } from "./queries";

export const standingsRoutes = [
  handle(api.getStandings, async ({ context: { db }, user, params }) => ({
    items: await loadStandings(db, await findVisibleTournament(db, params.id, user)),
  })),
];
