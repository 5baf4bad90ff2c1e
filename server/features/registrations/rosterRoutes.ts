import { api } from "../../../core/contracts/api";
import { handle } from "../../http/route";
import { findOwnTournament } from "../tournaments/access";
import { admitLateEntry, requestLateEntry } from "./lateEntry";
import { dropPlayer, fixTable, reinstatePlayer, removePlayer } from "./players";
import { loadRoster } from "./roster";
import { addWalkIns, editWalkIn } from "./walkIns";

export const rosterRoutes = [
  handle(api.getRoster, async ({ context: { db }, user, params }) => {
    await findOwnTournament(db, params.id, user);
    return loadRoster(db, params.id);
  }),
  handle(api.dropPlayer, ({ context, user, params }) => dropPlayer(context, user, params.id)),
  handle(api.reinstatePlayer, ({ context, user, params }) =>
    reinstatePlayer(context, user, params.id),
  ),
  handle(api.fixTable, ({ context, user, params, body }) =>
    fixTable(context, user, params.id, body),
  ),
  handle(api.requestLateEntry, ({ context, user, params }) =>
    requestLateEntry(context, user, params.id),
  ),
  handle(api.admitLateEntry, ({ context, user, params }) =>
    admitLateEntry(context, user, params.id),
  ),
  handle(api.addWalkIns, async ({ context, user, params, body }) => ({
    items: await addWalkIns(context, user, params.id, body.walkIns),
  })),
  handle(api.editWalkIn, ({ context, user, params, body }) =>
    editWalkIn(context, user, params.id, body),
  ),
  handle(api.removePlayer, ({ context, user, params }) => removePlayer(context, user, params.id)),
];
