import type { User } from "../../../core/contracts/accounts";
import type { Tournament } from "../../../core/contracts/tournaments";
import { capabilitiesOf } from "../../../core/rights";
import type { Db } from "../../db/database";
import type { TournamentRecord } from "../../db/tables/tournaments";
import type { CallerChange } from "../access/calls";
import { roleOf, validInvitationsOf } from "../access/people";
import { findTournament } from "../access/records";
import { isActive, toRegistration } from "../registrations/queries";

/** Adds what a reader sees beside each tournament's own row. */
export async function describeTournaments<Stored extends TournamentRecord>(
  db: Db,
  tournaments: Stored[],
  user: User | null,
): Promise<(Stored & Tournament)[]> {
  if (tournaments.length === 0) return [];
  const ids = tournaments.map(({ id }) => id);
  const extras = await db
    .selectFrom("tournaments")
    .innerJoin("users", "users.id", "tournaments.organizerId")
    .select((eb) => [
      "tournaments.id",
      "users.displayName as organizerName",
      roleOf(user).as("role"),
      eb
        .selectFrom("registrations")
        .select((inner) => inner.fn.countAll<number>().as("count"))
        .whereRef("registrations.tournamentId", "=", "tournaments.id")
        .where(isActive)
        .as("playerCount"),
    ])
    .where("tournaments.id", "in", ids)
    .execute();
  const own = user
    ? await db
        .selectFrom("registrations")
        .selectAll()
        .where("userId", "=", user.id)
        .where("tournamentId", "in", ids)
        .execute()
    : [];
  const invitations = user
    ? await validInvitationsOf(db, user).select("status").where("tournamentId", "in", ids).execute()
    : [];

  const invitedTo = new Map(invitations.map(({ tournamentId, status }) => [tournamentId, status]));
  const extrasById = new Map(extras.map((extra) => [extra.id, extra]));
  const ownById = new Map(own.map((row) => [row.tournamentId, toRegistration(row)]));
  return tournaments.map((tournament) => {
    const { organizerName = "", playerCount, role = null } = extrasById.get(tournament.id) ?? {};
    return {
      ...tournament,
      organizerName,
      playerCount: playerCount ?? 0,
      myRegistration: ownById.get(tournament.id) ?? null,
      invited: invitedTo.has(tournament.id),
      invitationWaits: invitedTo.get(tournament.id) === "sent",
      myRole: role,
      myCapabilities: capabilitiesOf(role),
    };
  });
}

export async function describeTournament(db: Db, tournament: TournamentRecord, user: User | null) {
  const [described] = await describeTournaments(db, [tournament], user);
  return described as Tournament;
}

/** The reply of a call that changed the tournament. */
export const theTournament = async ({ work: { db }, tournament, user }: CallerChange) =>
  describeTournament(db, await findTournament(db, tournament.id), user);
