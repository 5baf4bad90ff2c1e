import type { Invitation } from "../../../core/contracts/invitations";
import { isOver } from "../../../core/events/entry";
import type { Db } from "../../db/database";
import type { TournamentRecord } from "../../db/tables/tournaments";

export async function loadInvitations(
  db: Db,
  tournament: TournamentRecord,
  now: string,
): Promise<Invitation[]> {
  const rows = await db
    .selectFrom("invitations")
    .leftJoin("users", "users.email", "invitations.email")
    .leftJoin("registrations as seat", (join) =>
      join.onRef("seat.userId", "=", "users.id").on("seat.tournamentId", "=", tournament.id),
    )
    .selectAll("invitations")
    .select("seat.status as seatStatus")
    .where("invitations.tournamentId", "=", tournament.id)
    .orderBy("invitations.email")
    .execute();
  const { registrationDeadline: deadline } = tournament;
  // One that was sent after the deadline is for a late entry, and lasts as long as the event.
  const hasLapsed = (sentAt: string) =>
    isOver(tournament) || (sentAt <= deadline && deadline < now);
  return rows.map(({ id, email, status, mail, createdAt, seatStatus }) => ({
    id,
    email,
    status: status === "sent" && hasLapsed(createdAt) ? "expired" : status,
    mail: mail === "sending" && isVoid({ status }, tournament) ? "failed" : mail,
    left: status === "accepted" && seatStatus !== "registered",
  }));
}

/** Its mail is no longer sent. */
export const isVoid = ({ status }: Pick<Invitation, "status">, tournament: TournamentRecord) =>
  status === "expired" || isOver(tournament);
