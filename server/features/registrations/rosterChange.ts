import type { User } from "../../../core/contracts/accounts";
import { Refusal } from "../../../core/contracts/errors";
import type { LogAction } from "../../../core/contracts/log";
import type { Registration } from "../../../core/contracts/registrations";
import { hasSeat } from "../../../core/tickets/price";
import type { Context } from "../../context";
import { recordAction } from "../log/recordAction";
import type { OrganizerChange } from "../rounds/change";
import { resultsChanged } from "../standings/resultsChanged";
import { refreshListChanged } from "../submissions/changed";
import { assertOrganizer, changeTournament, tournamentIdOf } from "../tournaments/access";
import { assertNotCancelled } from "../tournaments/lifecycle";
import { updateRegistration } from "./changes";
import { findRegistration } from "./queries";

export interface PlayerChange extends OrganizerChange {
  registration: Registration;
}

/** A transaction on one registration: for the organizer, and for its owner if `byOwnerToo`. */
export const changePlayer = async (
  context: Context,
  { id, user, byOwnerToo = false }: { id: string; user: User; byOwnerToo?: boolean },
  job: (change: PlayerChange) => Promise<Registration>,
) =>
  changeTournament(
    context,
    await tournamentIdOf(context.db, "registrations", id),
    async (work, tournament) => {
      const registration = await findRegistration(work.db, id);
      const isOwn = byOwnerToo && registration.userId === user.id;
      if (!isOwn) await assertOrganizer(work.db, tournament, user);
      assertNotCancelled(tournament);
      return job({ work, tournament, user, registration });
    },
  );

export function assertInField(registration: Registration) {
  if (!hasSeat(registration))
    throw new Refusal("conflict", "This player is not in the tournament.");
}

export async function savePlayer(
  { work, tournament, user, registration }: PlayerChange,
  action: LogAction,
  fields: Parameters<typeof updateRegistration>[3],
) {
  const saved = await updateRegistration(work, tournament, registration.id, fields);
  await recordAction(work, tournament, user, {
    action,
    before: { registrations: [registration] },
    after: { registrations: [saved] },
  });
  await refreshListChanged(work, tournament.id, registration.userId);
  await resultsChanged(work, tournament, [registration.userId]);
  return findRegistration(work.db, registration.id);
}
