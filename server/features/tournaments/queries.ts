import type { User } from "../../../core/contracts/accounts";
import type { Tournament } from "../../../core/contracts/tournaments";
import { isWaiting } from "../../../core/registrations/waitlist";
import { capabilitiesOf, grants } from "../../../core/rights";
import { owesTicket } from "../../../core/tickets/price";
import type { TournamentRecord } from "../../db/tables/tournaments";
import type { Work } from "../../work";
import type { CallerChange } from "../access/calls";
import { roleOf, validInvitationsOf } from "../access/people";
import { findTournament } from "../access/records";
import { countWhere, isActive, isHeldAt, isInLine, toRegistration } from "../registrations/queries";
import { findWaitlistPlace } from "../registrations/waitlist";

type Moment = Pick<Work, "db" | "now">;

/** Adds what a reader sees beside each tournament's own row. */
export async function describeTournaments<Stored extends TournamentRecord>(
  { db, now }: Moment,
  tournaments: Stored[],
  user: User | null,
): Promise<(Stored & Tournament)[]> {
  if (tournaments.length === 0) return [];
  const ids = tournaments.map(({ id }) => id);
  const extras = await db
    .selectFrom("tournaments")
    .innerJoin("users", "users.id", "tournaments.organizerId")
    .select(["tournaments.id", "users.displayName as organizerName", roleOf(user).as("role")])
    .where("tournaments.id", "in", ids)
    .execute();
  const counts = await db
    .selectFrom("registrations")
    .select([
      "tournamentId",
      countWhere(isActive).as("playerCount"),
      countWhere(isHeldAt(now)).as("heldCount"),
      countWhere(isInLine).as("waitingCount"),
    ])
    .where("tournamentId", "in", ids)
    .groupBy("tournamentId")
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

  const places = new Map<string, number | null>();
  for (const { tournamentId, userId } of own.filter(isWaiting)) {
    places.set(tournamentId, await findWaitlistPlace(db, tournamentId, userId));
  }

  const countsById = new Map(counts.map(({ tournamentId, ...count }) => [tournamentId, count]));
  const invitedTo = new Map(invitations.map(({ tournamentId, status }) => [tournamentId, status]));
  const extrasById = new Map(extras.map((extra) => [extra.id, extra]));
  const ownById = new Map(own.map((row) => [row.tournamentId, toRegistration(row)]));
  return tournaments.map((tournament) => {
    const { organizerName = "", role = null } = extrasById.get(tournament.id) ?? {};
    const myRegistration = ownById.get(tournament.id) ?? null;
    // They may hold a bank account.
    const readsInstructions =
      grants(role, "settings") || (myRegistration && owesTicket(myRegistration));
    return {
      ...tournament,
      organizerName,
      ...(countsById.get(tournament.id) ?? { playerCount: 0, heldCount: 0, waitingCount: 0 }),
      paymentInstructions: readsInstructions ? tournament.paymentInstructions : "",
      myRegistration,
      myWaitlistPlace: places.get(tournament.id) ?? null,
      invited: invitedTo.has(tournament.id),
      invitationWaits: invitedTo.get(tournament.id) === "sent",
      myRole: role,
      myCapabilities: capabilitiesOf(role),
    };
  });
}

export async function describeTournament(
  at: Moment,
  tournament: TournamentRecord,
  user: User | null,
) {
  const [described] = await describeTournaments(at, [tournament], user);
  return described as Tournament;
}

/** The reply of a call that changed the tournament. */
export const theTournament = async ({ work, tournament, user }: CallerChange) =>
  describeTournament(work, await findTournament(work.db, tournament.id), user);
