import { sql } from "kysely";
import type { JoinRequest } from "../../../core/contracts/registrations";
import { isWaiting } from "../../../core/registrations/waitlist";
import type { Db } from "../../db/database";

/** Open requests, then the waitlist, then those who were declined. */
export async function loadJoinRequests(db: Db, tournamentId: string): Promise<JoinRequest[]> {
  const rows = await db
    .selectFrom("registrations")
    .innerJoin("users", "users.id", "registrations.userId")
    .select([
      "registrations.id as registrationId",
      "displayName",
      "nationality",
      "status",
      "holdExpiresAt",
    ])
    .where("tournamentId", "=", tournamentId)
    .where("status", "in", ["requested", "waitlisted", "rejected"])
    .orderBy(sql`case status when 'requested' then 0 when 'waitlisted' then 1 else 2 end`)
    .orderBy(sql`case status when 'waitlisted' then "waitTurn" else 0 end`)
    .orderBy("registrations.createdAt")
    .execute();
  let place = 0;
  return rows.map((row) => ({
    ...row,
    rejected: row.status === "rejected",
    waitlisted: row.status === "waitlisted",
    waitlistPlace: isWaiting(row) ? ++place : null,
  }));
}
