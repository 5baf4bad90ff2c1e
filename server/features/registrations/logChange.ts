import type { User } from "../../../core/contracts/accounts";
import type { LogAction } from "../../../core/contracts/log";
import type { Registration } from "../../../core/contracts/registrations";
import type { Work } from "../../work";
import { recordAction } from "../log/recordAction";
import { findRegistration } from "./queries";

/** Logs what the organizer did to a registration, and returns it as it is now. */
export async function logChange(
  work: Work,
  organizer: User,
  action: LogAction,
  before: Registration,
) {
  const after = await findRegistration(work.db, before.id);
  await recordAction(work, { id: before.tournamentId }, organizer, {
    action,
    before: { registrations: [before] },
    after: { registrations: [after] },
  });
  return after;
}
