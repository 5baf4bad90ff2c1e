import type { User } from "../../../core/contracts/accounts";
import { Refusal } from "../../../core/contracts/errors";
import type { Registration } from "../../../core/contracts/registrations";
import type { Context } from "../../context";
import type { Db } from "../../db/database";
import type { Work } from "../../work";
import {
  type TournamentRecord,
  changePartAsOrganizer,
  changeTournament,
  findOwnTournament,
} from "../tournaments/access";
import { findRegistration } from "./queries";

type RegistrationJob<Result> = (
  work: Work,
  tournament: TournamentRecord,
  registration: Registration,
) => Promise<Result>;

/** For its owner or the organizer. */
export async function findReadableRegistration(db: Db, id: string, user: User) {
  const registration = await findRegistration(db, id);
  if (registration.userId !== user.id) await findOwnTournament(db, registration.tournamentId, user);
  return registration;
}

export async function findOwnRegistration(db: Db, id: string, user: User) {
  const registration = await findRegistration(db, id);
  if (registration.userId !== user.id) {
    throw new Refusal("forbidden", "This is another player's registration.");
  }
  return registration;
}

export async function changeOwnRegistration<Result>(
  context: Context,
  id: string,
  user: User,
  job: RegistrationJob<Result>,
) {
  const { tournamentId } = await findOwnRegistration(context.db, id, user);
  return changeTournament(context, tournamentId, async (work, tournament) =>
    job(work, tournament, await findRegistration(work.db, id)),
  );
}

export const changeRegistrationAsOrganizer = <Result>(
  context: Context,
  id: string,
  user: User,
  job: RegistrationJob<Result>,
) =>
  changePartAsOrganizer(context, "registrations", id, user, async (work, tournament) =>
    job(work, tournament, await findRegistration(work.db, id)),
  );
