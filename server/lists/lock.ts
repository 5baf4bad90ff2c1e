import type { Work } from "../work";

/**
 * Makes every other writer of this user's lists wait for the transaction. Take it before any
 * tournament's lock.
 */
export async function lockListsOf({ db }: Work, ownerId: string) {
  await db
    .updateTable("users")
    .set((eb) => ({ kind: eb.ref("kind") }))
    .where("id", "=", ownerId)
    .execute();
}
