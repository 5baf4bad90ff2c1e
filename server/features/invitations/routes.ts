import { api } from "../../../core/contracts/api";
import { handle } from "../../http/route";
import { findOwnTournament } from "../tournaments/access";
import { revokeInvitation } from "./changes";
import { invite } from "./invite";
import { loadInvitations } from "./queries";

export const invitationRoutes = [
  handle(api.invite, ({ context, user, params, body }) =>
    invite(context, user, params.id, body.addresses),
  ),
  handle(api.listInvitations, async ({ context: { db, clock }, user, params }) => {
    const tournament = await findOwnTournament(db, params.id, user);
    return { items: await loadInvitations(db, tournament, clock.now().toISOString()) };
  }),
  handle(api.revokeInvitation, ({ context, user, params }) =>
    revokeInvitation(context, user, params.id),
  ),
];
