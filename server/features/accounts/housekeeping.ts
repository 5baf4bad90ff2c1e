import { type Context, instantAfter } from "../../context";
import { DAY_MS } from "../../time";

/** For how long a repeated call is known as one. */
const REPEAT_WINDOW_MS = 7 * DAY_MS;

export async function removeExpiredSecrets({ db, clock }: Context) {
  const now = clock.now().toISOString();
  await db.deleteFrom("sessions").where("expiresAt", "<=", now).execute();
  await db.deleteFrom("signInCodes").where("expiresAt", "<=", now).execute();
  await db.deleteFrom("allowances").where("resetsAt", "<=", now).execute();
  await db
    .deleteFrom("idempotencyKeys")
    .where("createdAt", "<=", instantAfter(now, -REPEAT_WINDOW_MS))
    .execute();
}
