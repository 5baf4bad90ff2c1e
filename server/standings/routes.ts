import { api } from "../../core/contracts/api";
import { standingsOf } from "../../core/standings";
import { handle } from "../http/route";
import { findVisibleTournament } from "../tournaments/access";
import { makePrintoutFile } from "./printouts/file";
import { loadLedger } from "./queries";

export const standingsRoutes = [
  handle(api.getStandings, async ({ context: { db }, user, params }) =>
    standingsOf(await loadLedger(db, await findVisibleTournament(db, params.id, user))),
  ),
  handle(api.getLedger, async ({ context: { db }, user, params }) =>
    loadLedger(db, await findVisibleTournament(db, params.id, user)),
  ),
  handle(api.getPrintout, ({ context: { db }, user, params, query }) =>
    makePrintoutFile(db, user, params.id, query),
  ),
];
