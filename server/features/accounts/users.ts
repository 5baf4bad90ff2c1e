import { type SqlBool, sql } from "kysely";
import { randomInt, randomUUID } from "node:crypto";
import type { User } from "../../../core/contracts/accounts";
import { Refusal } from "../../../core/contracts/errors";
import type { Db, Row } from "../../db/database";
import { prepared } from "../../db/prepared";
import type { Work } from "../../work";

export const toUser = (row: Row<"users">): User => ({
  ...row,
  email: row.email ?? "",
  named: row.named === 1,
});

export const findUser = async (db: Db, id: string) =>
  toUser(await db.selectFrom("users").selectAll().where("id", "=", id).executeTakeFirstOrThrow());

export async function findOrCreateAccount({ db, now }: Work, email: string) {
  await db
    .insertInto("users")
    .values({
      id: randomUUID(),
      kind: "account",
      email,
      // Others see this name, so it must not hint at the address.
      displayName: `Player ${randomInt(1000, 10_000)}`,
      named: 0,
      theme: "system",
      createdAt: now,
    })
    .onConflict((conflict) => conflict.column("email").doNothing())
    .execute();
  return toUser(
    await db.selectFrom("users").selectAll().where("email", "=", email).executeTakeFirstOrThrow(),
  );
}

export const signInEnded = () =>
  new Refusal("unauthorized", "Your sign-in has ended. Sign in again.");

const accountDeleted = () => new Refusal("unauthorized", "This account was deleted.");

const touchAccount = prepared((db, userId: string) =>
  db
    .updateTable("users")
    .set({ kind: "account" })
    .where("id", "=", userId)
    .where("kind", "=", "account")
    .returning("id"),
);

/** Staff change a walk-in under their event's lock, so a second lock would cross it. */
const touchEventOfGuest = prepared((db, userId: string) =>
  db
    .updateTable("tournaments")
    .set((eb) => ({ version: eb.ref("version") }))
    .where("id", "=", db.selectFrom("users").select("guestOf").where("id", "=", userId))
    .returning("id"),
);

const selectAnySession = prepared((db, userId: string) =>
  db.selectFrom("sessions").select("userId").where("userId", "=", userId).limit(1),
);

/** Of a row of `users`: an account, or a walk-in who is signed in with a pass. */
export const usesTheApp = sql<SqlBool>`(users.kind = 'account' or exists (select 1 from sessions where sessions."userId" = users.id))`;

/**
 * Makes every other writer of what this account owns wait for the transaction, its deletion
 * included. Take it before any tournament's lock. A guest's lock is that of their event.
 */
export async function lockAccount({ db }: Work, userId: string) {
  if ((await touchAccount(db, userId)).length > 0) return;
  if ((await touchEventOfGuest(db, userId)).length === 0) throw accountDeleted();
  if ((await selectAnySession(db, userId)).length === 0) throw signInEnded();
}

export type ProfileChange = Partial<Pick<User, "displayName" | "nationality" | "theme">>;

export async function updateProfile(db: Db, user: User, change: ProfileChange) {
  if (Object.keys(change).length === 0) return user;
  const row = await db
    .updateTable("users")
    .set({ ...change, ...(change.displayName && { named: 1 as const }) })
    .where("id", "=", user.id)
    .where("kind", "=", "account")
    .returningAll()
    .executeTakeFirstOrThrow(accountDeleted);
  return toUser(row);
}
