import type { User } from "../../../core/contracts/accounts";
import { Refusal } from "../../../core/contracts/errors";
import type { Context } from "../../context";
import type { Work } from "../../work";
import { type TournamentRecord, changePartAsOrganizer } from "../tournaments/access";

export const announceInvitations = (work: Work, tournament: TournamentRecord) =>
  work.sendTo([tournament.organizerId], { type: "invitationsChanged" }, tournament.id);

export async function acceptInvitation(work: Work, tournament: TournamentRecord, email: string) {
  await work.db
    .updateTable("invitations")
    .set({ status: "accepted" })
    .where("tournamentId", "=", tournament.id)
    .where("email", "=", email)
    .execute();
  announceInvitations(work, tournament);
}

export const revokeInvitation = (context: Context, user: User, id: string) =>
  changePartAsOrganizer(context, "invitations", id, user, async (work, tournament) => {
    const seated = await work.db
      .selectFrom("invitations")
      .innerJoin("users", "users.email", "invitations.email")
      .innerJoin("registrations", "registrations.userId", "users.id")
      .select("registrations.id")
      .where("invitations.id", "=", id)
      .where("registrations.tournamentId", "=", tournament.id)
      .where("registrations.status", "=", "registered")
      .where("invitations.status", "=", "accepted")
      .executeTakeFirst();
    if (seated)
      throw new Refusal("conflict", "This player has joined. Remove them in Roster first.");
    await work.db
      .updateTable("invitations")
      .set({ status: "expired" })
      .where("id", "=", id)
      .execute();
    announceInvitations(work, tournament);
    work.recheckFollowers({ tournamentId: tournament.id });
  });
