import { api } from "../../core/contracts/api";
import { standingsOf } from "../../core/standings";
import { handle } from "../http/route";
import { findVisibleTournament } from "../tournaments/access";
import { makePrintoutFile } from "./printouts/file";
import { loadLedger } from "./queries";

export const standingsRoutes = [
  handle(api.getStandings, async ({ context: { db, shared }, user, params: { id } }) => {
    const tournament = await findVisibleTournament(db, id, user);
    return shared.get(api.getStandings, id, tournament, async () =>
      standingsOf(await loadLedger(db, tournament)),
    );
  }),
  handle(api.getLedger, async ({ context: { db, shared }, user, params: { id } }) => {
    const tournament = await findVisibleTournament(db, id, user);
    return shared.get(api.getLedger, id, tournament, () => loadLedger(db, tournament));
  }),
  handle(api.getPrintout, ({ context: { db }, user, params, query }) =>
    makePrintoutFile(db, user, params.id, query),
  ),
];
