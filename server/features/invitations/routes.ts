import { api } from "../../../core/contracts/api";
import { read, write } from "../access/calls";
import { invite, revokeInvitation } from "./invite";
import { loadInvitations } from "./queries";

export const invitationRoutes = [
  write(api.invite, invite),
  read(api.listInvitations, async ({ context, db, tournament }) => ({
    items: await loadInvitations(db, tournament, context.clock.now().toISOString()),
  })),
  write(api.revokeInvitation, revokeInvitation),
];
