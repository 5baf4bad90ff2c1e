import { type Context, instantAfter } from "../../context";
import { stretchesOf } from "../../db/inSteps";
import { DAY_MS } from "../../time";

/** For how long a repeated call is known as one. */
const REPEAT_WINDOW_MS = 7 * DAY_MS;

export async function removeExpiredSecrets({ db, clock }: Context, signal?: AbortSignal) {
  const now = clock.now().toISOString();
  for (const [table, key, instant, limit] of [
    ["sessions", "tokenHash", "expiresAt", now],
    ["signInCodes", "email", "expiresAt", now],
    ["allowances", "key", "resetsAt", now],
    ["idempotencyKeys", "userId", "createdAt", instantAfter(now, -REPEAT_WINDOW_MS)],
  ] as const) {
    for await (const stretch of stretchesOf(db, table, key, signal)) {
      await db.deleteFrom(table).where(stretch).where(instant, "<=", limit).execute();
    }
  }
}
