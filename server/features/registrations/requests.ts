import type { User } from "../../../core/contracts/accounts";
import { Refusal } from "../../../core/contracts/errors";
import type { JoinRequest } from "../../../core/contracts/registrations";
import type { Context } from "../../context";
import type { Db } from "../../db/database";
import { approvalMail, mailEach } from "../tournaments/mails";
import { changeRegistrationAsOrganizer } from "./access";
import { updateRegistration } from "./changes";
import { registrationClosed } from "./join";
import { logChange } from "./logChange";
import { giveSeat } from "./seats";

export async function loadJoinRequests(db: Db, tournamentId: string): Promise<JoinRequest[]> {
  const rows = await db
    .selectFrom("registrations")
    .innerJoin("users", "users.id", "registrations.userId")
    .select(["registrations.id as registrationId", "displayName", "nationality", "status"])
    .where("tournamentId", "=", tournamentId)
    .where("status", "in", ["requested", "rejected"])
    .orderBy("status", "desc")
    .orderBy("registrations.createdAt")
    .execute();
  return rows.map(({ status, ...row }) => ({ ...row, rejected: status === "rejected" }));
}

const requestWithdrawn = () => new Refusal("conflict", "The player has withdrawn this request.");

/** Also after the deadline, and after a rejection: the organizer may change their mind. */
export const approveRequest = (context: Context, user: User, id: string) =>
  changeRegistrationAsOrganizer(context, id, user, async (work, tournament, registration) => {
    if (registration.status === "registered") return registration;
    if (registration.status === "withdrawn") throw requestWithdrawn();
    if (tournament.state === "running") {
      throw new Refusal("conflict", "Play has begun. Add the player as a late entry in Roster.");
    }
    if (tournament.state !== "published") throw registrationClosed(tournament);

    const { email } = await work.db
      .selectFrom("users")
      .select("email")
      .where("id", "=", registration.userId)
      .executeTakeFirstOrThrow();
    if (email)
      work.afterCommit(() => mailEach(context, [approvalMail(context, tournament, email)]));
    await giveSeat(work, tournament, registration.userId);
    return logChange(work, user, "requestApproved", registration);
  });

export const rejectRequest = (context: Context, user: User, id: string) =>
  changeRegistrationAsOrganizer(context, id, user, async (work, tournament, registration) => {
    if (registration.status === "rejected") return registration;
    if (registration.status === "withdrawn") throw requestWithdrawn();
    if (registration.status === "registered") {
      throw new Refusal("conflict", "This player already has a seat. Remove them in Roster.");
    }
    await updateRegistration(work, tournament, id, { status: "rejected" });
    return logChange(work, user, "requestRejected", registration);
  });
