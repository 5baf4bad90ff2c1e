import type { Context } from "../../context";
import type { Tables } from "../../db/database";
import { InsertWatch } from "../../db/prepared";
import type { Call, Route } from "../../http/route";
import { limits } from "../../limits";
import { DAY_MS } from "../../time";
import { type Allowance, spendAllowance } from "./allowances";

const addedBytes = (): Allowance => ({
  name: "addedBytes",
  limit: limits.addedBytesPerAccountPerYear,
  periodMs: 365 * DAY_MS,
  refusal:
    "This account has stored as much as one account may in a year. What it has stays readable.",
});

/** Their rows replace earlier ones, or have a limit of their own. Every other table counts. */
const selfLimiting = new Set<string | undefined>([
  "allowances",
  "eventTallies",
  "factionTallies",
  "idempotencyKeys",
  "lists",
  "playerTallies",
] satisfies (keyof Tables)[]);

/** Charges each transaction's new rows to the account, in that transaction. */
function chargingTo(context: Context, userId: string): Context {
  let bytes = 0;
  const meter = new InsertWatch(context.db, (table, values) => {
    if (selfLimiting.has(table)) return;
    for (const value of values) bytes += Buffer.byteLength(String(value));
  });
  return {
    ...context,
    db: context.db.withPlugin(meter),
    async beforeCommit(db, result) {
      await context.beforeCommit?.(db, result);
      const now = context.clock.now().toISOString();
      if (bytes > 0) await spendAllowance({ db, now }, addedBytes(), userId, bytes);
      bytes = 0;
    },
  };
}

/** One limit on what an account can add, through any call there is. Deleting is always allowed. */
export function withStorageLimit({ endpoint, run }: Route): Route {
  if (endpoint.method === "GET" || endpoint.method === "DELETE") return { endpoint, run };
  return {
    endpoint,
    run(input) {
      const call = input as Call<typeof endpoint>;
      return run(call.user ? { ...call, context: chargingTo(call.context, call.user.id) } : call);
    },
  };
}
