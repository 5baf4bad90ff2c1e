import { api } from "../../../core/contracts/api";
import { handle } from "../../http/route";
import { findVisibleTournament } from "../tournaments/access";
import { makePrintoutFile } from "./printouts/file";
import { loadLedger, readStandings } from "./queries";

export const standingsRoutes = [
  handle(api.getStandings, async ({ context, user, params }) =>
    readStandings(context, await findVisibleTournament(context.db, params.id, user)),
  ),
  handle(api.getLedger, async ({ context: { db, shared }, user, params: { id } }) => {
    const tournament = await findVisibleTournament(db, id, user);
    return shared.get(api.getLedger, id, tournament, () => loadLedger(db, tournament));
  }),
  handle(api.getPrintout, ({ context, user, params, query }) =>
    makePrintoutFile(context, user, params.id, query),
  ),
];
