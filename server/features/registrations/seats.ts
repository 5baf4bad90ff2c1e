import type { LogAction } from "../../../core/contracts/log";
import type { Registration } from "../../../core/contracts/registrations";
import type { afterJoin } from "../../../core/registrations/transitions";
import {
  type Transition,
  afterReinstatement,
  afterRemoval,
  noSeat,
} from "../../../core/registrations/transitions";
import { grants } from "../../../core/rights";
import type { CallerChange } from "../access/calls";
import { validInvitationsOf } from "../access/people";
import { assertVisible } from "../access/rights";
import { loadGames } from "../matches/queries";
import { findPerson, findRegistrationOf, theRegistration } from "./queries";
import { createRegistration, moveSeat, situationOf } from "./save";

/** The caller enters, or asks to. */
export const enter = (rule: typeof afterJoin) => async (change: CallerChange) => {
  const {
    work: { db },
    tournament,
    user,
    role,
  } = change;
  if (tournament.state === "draft") await assertVisible(db, change, user);
  const invitation = await validInvitationsOf(db, user)
    .select("status")
    .where("tournamentId", "=", tournament.id)
    .executeTakeFirst();
  const applicant = {
    email: user.email,
    invitation: invitation?.status,
    decidesRequests: grants(role, "requests"),
  };
  const transition: Transition = (seat, situation) => rule(seat, situation, applicant);

  const own = await findRegistrationOf(db, tournament.id, user.id);
  if (own) return moveSeat(change, own, transition);
  const seat = transition(noSeat, await situationOf(change));
  return createRegistration(change, { userId: user.id, faction: null }, seat);
};

export const ownRegistration = async ({ work, tournament, user }: CallerChange) =>
  (await findRegistrationOf(work.db, tournament.id, user.id)) as Registration;

/** A call that applies one rule to the registration in its path. */
export const applying =
  (transition: Transition, action?: LogAction) => async (change: CallerChange) =>
    moveSeat(change, await theRegistration(change), transition, action);

export async function reinstatePlayer(change: CallerChange) {
  const registration = await theRegistration(change);
  const { kind } = await findPerson(change.work.db, registration.userId);
  await moveSeat(
    change,
    registration,
    (seat, situation) => afterReinstatement(seat, situation, kind === "deleted"),
    "playerReinstated",
  );
}

export async function removePlayer(change: CallerChange) {
  const registration = await theRegistration(change);
  const wasPaired = (await loadGames(change.work.db, change.tournament.id)).has(
    registration.userId,
  );
  await moveSeat(
    change,
    registration,
    (seat, situation) => afterRemoval(seat, situation, wasPaired),
    "playerRemoved",
  );
}
