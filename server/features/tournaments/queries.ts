import type { User } from "../../../core/contracts/accounts";
import type { Tournament } from "../../../core/contracts/tournaments";
import { capabilitiesOf } from "../../../core/rights";
import type { Db } from "../../db/database";
import { validInvitationsOf } from "../invitations/queries";
import { isActive, toRegistration } from "../registrations/queries";
import type { TournamentRecord } from "./access";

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
    ? await validInvitationsOf(db, user).where("tournamentId", "in", ids).execute()
    : [];

  const invitedTo = new Set(invitations.map(({ tournamentId }) => tournamentId));
  const extrasById = new Map(extras.map((extra) => [extra.id, extra]));
  const ownById = new Map(own.map((row) => [row.tournamentId, toRegistration(row)]));
  return tournaments.map((tournament) => ({
    ...tournament,
    organizerName: extrasById.get(tournament.id)?.organizerName ?? "",
    playerCount: extrasById.get(tournament.id)?.playerCount ?? 0,
    myRegistration: ownById.get(tournament.id) ?? null,
    myRole: tournament.organizerId === user?.id ? "owner" : null,
    myCapabilities: capabilitiesOf(tournament.organizerId === user?.id ? "owner" : null),
    invited: invitedTo.has(tournament.id),
  }));
}

export async function describeTournament(db: Db, tournament: TournamentRecord, user: User | null) {
  const [described] = await describeTournaments(db, [tournament], user);
  return described as Tournament;
}
