import type { Refusal } from "../../core/contracts/errors";

/** Counts how calls made at once ended: `ok`, or the code of the refusal. */
export async function tally(calls: Promise<unknown>[]) {
  const counts: Record<string, number> = {};
  for (const result of await Promise.allSettled(calls)) {
    const ending = result.status === "fulfilled" ? "ok" : (result.reason as Refusal).code;
    counts[ending] = (counts[ending] ?? 0) + 1;
  }
  return counts;
}
