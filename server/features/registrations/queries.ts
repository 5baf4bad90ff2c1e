import { type Expression, type SqlBool, sql } from "kysely";
import type { Player, Registration } from "../../../core/contracts/registrations";
import type { Db, Row } from "../../db/database";
import type { Work } from "../../work";
import type { CallerChange } from "../access/calls";
import { noSuchPart } from "../access/subjects";

/** On the roster: admitted, and not waiting for a checkout. Dropped players stay on it. */
export const isOnRoster = sql<SqlBool>`(registrations.status = 'registered' and (registrations."paymentStatus" <> 'pending' or registrations."holdExpiresAt" is null))`;

/** To be paired in the next round. */
export const isActive = sql<SqlBool>`(${isOnRoster} and registrations.dropped = 0)`;

export const toRegistration = (row: Row<"registrations">): Registration => ({
  ...row,
  dropped: row.dropped === 1,
  checkedIn: row.checkedIn === 1,
  listChanged: row.listChanged === 1,
  listReopened: row.listReopened === 1,
  listLate: row.listLate === 1,
  reopenRequested: row.reopenRequested === 1,
  detachments: JSON.parse(row.detachments) as string[],
});

/** Checks no right. */
export async function findRegistration(db: Db, id: string) {
  const row = await db
    .selectFrom("registrations")
    .selectAll()
    .where("id", "=", id)
    .executeTakeFirst();
  if (!row) throw noSuchPart("registrations");
  return toRegistration(row);
}

export async function findRegistrationOf(db: Db, tournamentId: string, userId: string) {
  const row = await db
    .selectFrom("registrations")
    .selectAll()
    .where("tournamentId", "=", tournamentId)
    .where("userId", "=", userId)
    .executeTakeFirst();
  return row && toRegistration(row);
}

export async function loadRegistrations(db: Db, tournamentId: string) {
  const rows = await db
    .selectFrom("registrations")
    .selectAll()
    .where("tournamentId", "=", tournamentId)
    .execute();
  return rows.map(toRegistration);
}

/** Kept for somebody who is not on the roster yet. */
export const isHeldAt = (now: string) => sql<SqlBool>`registrations."holdExpiresAt" > ${now}`;

/** On the waitlist, and not offered a seat yet. */
export const isInLine = sql<SqlBool>`(registrations.status = 'waitlisted' and registrations."holdExpiresAt" is null)`;

/** Of a selection of registrations. */
export const countWhere = (condition: Expression<SqlBool>) =>
  sql<number>`count(case when ${condition} then 1 end)`;

/** Seats are taken by active players and by holds that have not run out. */
export const countSeats = ({ db, now }: Work, tournamentId: string, exceptUserId = "") =>
  db
    .selectFrom("registrations")
    .select([
      countWhere(sql`${isActive} or ${isHeldAt(now)}`).as("seatsTaken"),
      countWhere(isInLine).as("waiting"),
    ])
    .where("tournamentId", "=", tournamentId)
    .where("userId", "!=", exceptUserId)
    .executeTakeFirstOrThrow();

/** The reply of a call that changed the registration in its path. */
export const theRegistration = ({ work, params }: CallerChange) =>
  findRegistration(work.db, params.id);

export const findPerson = (db: Db, userId: string) =>
  db
    .selectFrom("users")
    .select(["kind", "displayName", "nationality"])
    .where("id", "=", userId)
    .executeTakeFirstOrThrow();

export interface Entrant extends Player {
  lot: number;
  checkedIn: boolean;
  fixedTable: number | null;
  club: string | null;
}

/** The roster, in the order of the lots. */
export async function loadEntrants(db: Db, tournamentId: string): Promise<Entrant[]> {
  const rows = await db
    .selectFrom("registrations")
    .innerJoin("users", "users.id", "registrations.userId")
    .select([
      "users.id as playerId",
      "registrations.id as registrationId",
      "displayName",
      "nationality",
      "kind",
      "faction",
      "detachments",
      "disposition",
      "dropped",
      "checkedIn",
      "submissionId",
      "fixedTable",
      "club",
      "lot",
    ])
    .where("tournamentId", "=", tournamentId)
    .where(isOnRoster)
    .orderBy("lot")
    .orderBy("registrations.id")
    .execute();
  return rows.map(({ kind, submissionId, ...row }) => ({
    hasList: submissionId !== null,
    walkIn: kind === "walkIn",
    ...row,
    detachments: JSON.parse(row.detachments) as string[],
    dropped: row.dropped === 1,
    checkedIn: row.checkedIn === 1,
  }));
}
