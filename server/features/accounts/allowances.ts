import { instantAfter } from "../../context";
import { RateRefusal } from "../../http/errors";
import type { Work } from "../../work";

export interface Allowance {
  name: string;
  limit: number;
  periodMs: number;
  refusal: string;
}

export { DAY_MS, HOUR_MS, MINUTE_MS } from "../../time";

/** Counts in the database, so that a limit holds across processes and restarts. */
export async function spendAllowance(work: Work, allowance: Allowance, holder: string, amount = 1) {
  const { db, now } = work;
  const key = `${allowance.name}:${holder}`;
  await db.deleteFrom("allowances").where("key", "=", key).where("resetsAt", "<=", now).execute();
  const { used, resetsAt } = await db
    .insertInto("allowances")
    .values({ key, used: amount, resetsAt: instantAfter(now, allowance.periodMs) })
    .onConflict((conflict) =>
      conflict.column("key").doUpdateSet((eb) => ({ used: eb("allowances.used", "+", amount) })),
    )
    .returning(["used", "resetsAt"])
    .executeTakeFirstOrThrow();
  if (used > allowance.limit) {
    throw new RateRefusal(allowance.refusal, Date.parse(resetsAt) - Date.parse(now));
  }
}
