import type { User } from "../../../core/contracts/accounts";
import { Refusal } from "../../../core/contracts/errors";
import type { Registration } from "../../../core/contracts/registrations";
import type { Context } from "../../context";
import type { Db } from "../../db/database";
import { type Work, transact } from "../../work";
import { lockAccount } from "../accounts/users";
import { findRegistration, isInField } from "../registrations/queries";
import { type TournamentRecord, assertVisible, lockTournament } from "../tournaments/access";

export type RegistrationJob = (
  work: Work,
  tournament: TournamentRecord,
  registration: Registration,
) => Promise<Registration>;

/** A transaction in which neither the caller's lists nor the tournament can change elsewhere. */
export const changeOwnRegistration = (
  context: Context,
  user: User,
  id: string,
  job: RegistrationJob,
) =>
  transact(context, async (work) => {
    const { userId, tournamentId } = await findRegistration(work.db, id);
    if (userId !== user.id)
      throw new Refusal("forbidden", "This is another player's registration.");
    await lockAccount(work, user.id);
    const tournament = await lockTournament(work, tournamentId);
    return job(work, tournament, await findRegistration(work.db, id));
  });

export async function assertMayReadOthersLists(db: Db, tournament: TournamentRecord, user: User) {
  await assertVisible(db, tournament, user);
  const seat = await db
    .selectFrom("registrations")
    .select("id")
    .where("tournamentId", "=", tournament.id)
    .where("userId", "=", user.id)
    .where(isInField)
    .executeTakeFirst();
  if (!seat) throw new Refusal("forbidden", "Only this tournament's players can read its lists.");

  const published = await db
    .selectFrom("rounds")
    .select("id")
    .where("tournamentId", "=", tournament.id)
    .where("state", "!=", "draft")
    .executeTakeFirst();
  if (!published) throw new Refusal("forbidden", "Lists stay private until round 1 is published.");
}
