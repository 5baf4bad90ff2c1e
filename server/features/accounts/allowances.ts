import { sql } from "kysely";
import { instantAfter } from "../../context";
import type { Db, Row } from "../../db/database";
import { prepared } from "../../db/prepared";
import { RateRefusal } from "../../http/errors";

/** Counted in the database, so that a limit holds across processes and restarts. */
export interface Quota {
  name: string;
  limit: number;
  periodMs: number;
}

export interface Allowance extends Quota {
  refusal: string;
}

export interface Moment {
  db: Db;
  now: string;
}

const keyOf = ({ name }: Quota, holder: string) => `${name}:${holder}`;

/** A period that is over begins anew with this use. */
const addUse = prepared((db, use: Row<"allowances">, now: string) => {
  const isOver = sql`allowances."resetsAt" <= ${now}`;
  return db
    .insertInto("allowances")
    .values(use)
    .onConflict((conflict) =>
      conflict.column("key").doUpdateSet({
        used: sql`excluded.used + case when ${isOver} then 0 else allowances.used end`,
        resetsAt: sql`case when ${isOver} then excluded."resetsAt" else allowances."resetsAt" end`,
      }),
    )
    .returning(["used", "resetsAt"]);
});

/** Counts a use, also past the limit. */
export async function countUse({ db, now }: Moment, quota: Quota, holder: string, amount = 1) {
  const use = {
    key: keyOf(quota, holder),
    used: amount,
    resetsAt: instantAfter(now, quota.periodMs),
  };
  const [{ used, resetsAt } = use] = await addUse(db, use, now);
  return { left: quota.limit - used, resetsInMs: Date.parse(resetsAt) - Date.parse(now) };
}

export async function spendAllowance(at: Moment, allowance: Allowance, holder: string, amount = 1) {
  const { left, resetsInMs } = await countUse(at, allowance, holder, amount);
  if (left < 0) throw new RateRefusal(allowance.refusal, resetsInMs);
}

/** For how long a quota stays used up: 0 if some of it is left. */
export async function usedUpForMs({ db, now }: Moment, quota: Quota, holder: string) {
  const usedUp = await db
    .selectFrom("allowances")
    .select("resetsAt")
    .where("key", "=", keyOf(quota, holder))
    .where("used", ">=", quota.limit)
    .where("resetsAt", ">", now)
    .executeTakeFirst();
  return usedUp ? Date.parse(usedUp.resetsAt) - Date.parse(now) : 0;
}

export async function resetQuotas(db: Db, quotas: Quota[], holder: string) {
  const keys = quotas.map((quota) => keyOf(quota, holder));
  await db.deleteFrom("allowances").where("key", "in", keys).execute();
}
