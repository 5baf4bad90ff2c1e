import { api } from "../../../core/contracts/api";
import { read } from "../access/calls";
import { loadLedger, readStandings } from "./queries";

export const standingsRoutes = [
  read(api.getStandings, ({ context, tournament }) => readStandings(context, tournament)),
  read(api.getLedger, ({ context, db, tournament }) =>
    context.shared.get(api.getLedger, tournament.id, tournament, () => loadLedger(db, tournament)),
  ),
];
