import { api } from "../../../core/contracts/api";
import { handle } from "../../http/route";
import { findOwnTournament, findVisibleTournament } from "../tournaments/access";
import { findReadableRegistration } from "./access";
import { join } from "./join";
import { loadField } from "./queries";
import { approveRequest, loadJoinRequests, rejectRequest } from "./requests";
import { withdraw } from "./withdraw";

export const registrationRoutes = [
  handle(api.join, ({ context, user, params }) => join(context, user, params.id)),
  handle(api.withdraw, ({ context, user, params }) => withdraw(context, user, params.id)),
  handle(api.getRegistration, ({ context, user, params }) =>
    findReadableRegistration(context.db, params.id, user),
  ),
  handle(api.listJoinRequests, async ({ context: { db }, user, params }) => {
    await findOwnTournament(db, params.id, user);
    return { items: await loadJoinRequests(db, params.id) };
  }),
  handle(api.approveJoinRequest, ({ context, user, params }) =>
    approveRequest(context, user, params.id),
  ),
  handle(api.rejectJoinRequest, ({ context, user, params }) =>
    rejectRequest(context, user, params.id),
  ),
  handle(api.listPlayers, async ({ context: { db, shared }, user, params }) => {
    const tournament = await findVisibleTournament(db, params.id, user);
    return shared.get(api.listPlayers, tournament.id, tournament, async () => {
      const field = await loadField(db, tournament.id);
      return { items: field.sort((a, b) => a.displayName.localeCompare(b.displayName)) };
    });
  }),
];
