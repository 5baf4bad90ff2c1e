import { expressionBuilder, sql } from "kysely";
import type { User } from "../../../core/contracts/accounts";
import type { Role } from "../../../core/rights";
import type { Db, Tables } from "../../db/database";
import { prepared } from "../../db/prepared";
import type { TournamentRecord } from "../../db/tables/tournaments";

/** Selects the tournaments to which the user's address has an invitation that wasn't revoked. */
export const validInvitationsOf = (db: Db, user: User) =>
  db
    .selectFrom("invitations")
    .select("tournamentId")
    .where("email", "=", user.email)
    .where("status", "!=", "expired");

/** Of a row of `tournaments`: the user owns it or is on its staff. */
export function isRunBy(db: Db, user: User) {
  const eb = expressionBuilder<Tables, "tournaments">();
  const staffed = db.selectFrom("staff").select("tournamentId").where("email", "=", user.email);
  return eb("organizerId", "=", user.id).or("tournaments.id", "in", staffed);
}

/** Of a row of `tournaments`: the user's role in it. */
export const roleOf = (user: User | null) =>
  user
    ? sql<Role | null>`case when tournaments."organizerId" = ${user.id} then 'owner' else (select role from staff where staff."tournamentId" = tournaments.id and staff.email = ${user.email}) end`
    : sql<null>`null`;

const selectStaff = prepared((db, tournamentId: string) =>
  db
    .selectFrom("staff")
    .innerJoin("users", "users.email", "staff.email")
    .select(["users.id as userId", "role"])
    .where("tournamentId", "=", tournamentId),
);

/** The owner, and the staff who have an account. */
export async function loadStaff(db: Db, { id, organizerId }: TournamentRecord) {
  const named: { userId: string; role: Role }[] = await selectStaff(db, id);
  return [{ userId: organizerId, role: "owner" as const }, ...named];
}

/** Every account that may have the event among its own: entrants, invitees and staff. */
export async function loadAssociates(db: Db, { id, organizerId }: TournamentRecord) {
  const byAddress = (table: "invitations" | "staff") =>
    db
      .selectFrom(table)
      .innerJoin("users", "users.email", `${table}.email`)
      .select("users.id")
      .where("tournamentId", "=", id);
  const rows = await db
    .selectFrom("registrations")
    .innerJoin("users", "users.id", "registrations.userId")
    .select("users.id")
    .where("tournamentId", "=", id)
    .where("kind", "=", "account")
    .union(byAddress("invitations"))
    .union(byAddress("staff"))
    .execute();
  return [...new Set([organizerId, ...rows.map((row) => row.id)])];
}

export async function accountIdsOf(db: Db, emails: string[]) {
  if (emails.length === 0) return [];
  const rows = await db.selectFrom("users").select("id").where("email", "in", emails).execute();
  return rows.map(({ id }) => id);
}

export async function loadNames(db: Db, userIds: string[]) {
  if (userIds.length === 0) return new Map<string, string>();
  const users = await db
    .selectFrom("users")
    .select(["id", "displayName"])
    .where("id", "in", [...new Set(userIds)])
    .execute();
  return new Map(users.map(({ id, displayName }) => [id, displayName]));
}
