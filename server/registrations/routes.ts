import { api } from "../../core/contracts/api";
import { handle } from "../http/route";
import { findOwnTournament, findVisibleTournament } from "../tournaments/access";
import { join } from "./join";
import { findRegistration, loadField } from "./queries";

export const registrationRoutes = [
  handle(api.join, ({ context, user, params }) => join(context, user, params.id)),
  handle(api.getRegistration, async ({ context: { db }, user, params }) => {
    const registration = await findRegistration(db, params.id);
    if (registration.userId !== user.id)
      await findOwnTournament(db, registration.tournamentId, user);
    return registration;
  }),
  handle(api.listPlayers, async ({ context: { db }, user, params }) => {
    await findVisibleTournament(db, params.id, user);
    const field = await loadField(db, params.id);
    return { items: field.sort((a, b) => a.displayName.localeCompare(b.displayName)) };
  }),
];
