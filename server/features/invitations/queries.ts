import type { User } from "../../../core/contracts/accounts";
import type { Invitation } from "../../../core/contracts/invitations";
import { isOver } from "../../../core/events/entry";
import { instantAfter } from "../../context";
import type { Db } from "../../db/database";
import { MINUTE_MS } from "../accounts/allowances";
import type { TournamentRecord } from "../tournaments/access";

/** Selects the tournaments to which the user's address has an invitation that wasn't revoked. */
export const validInvitationsOf = (db: Db, user: User) =>
  db
    .selectFrom("invitations")
    .select("tournamentId")
    .where("email", "=", user.email)
    .where("status", "!=", "expired");

export async function loadInvitations(
  db: Db,
  tournament: TournamentRecord,
  now: string,
): Promise<Invitation[]> {
  const rows = await db
    .selectFrom("invitations")
    .select(["id", "email", "status", "mail", "createdAt"])
    .where("tournamentId", "=", tournament.id)
    .orderBy("email")
    .execute();
  const { registrationDeadline: deadline } = tournament;
  // One that was sent after the deadline is for a late entry, and lasts as long as the event.
  const hasLapsed = (sentAt: string) =>
    isOver(tournament) || (sentAt <= deadline && deadline < now);
  // A mail that is still waiting after this long was cut off by a restart.
  const givenUpBefore = instantAfter(now, -15 * MINUTE_MS);
  return rows.map(({ status, mail, createdAt, ...row }) => ({
    ...row,
    left: false,
    status: status === "sent" && hasLapsed(createdAt) ? "expired" : status,
    mail: mail === "sending" && createdAt < givenUpBefore ? "failed" : mail,
  }));
}
