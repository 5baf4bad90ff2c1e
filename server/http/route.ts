import type { Endpoint, ParsedRequestOf, ReplyOf } from "../../core/contracts/endpoint";
import type { Context } from "../context";
import type { Caller } from "../features/accounts/sessions";

type CallerOf<E extends Endpoint> = {
  required: Caller;
  optional: Caller | null;
  none: null;
}[E["auth"]];

export type Call<E extends Endpoint> = ParsedRequestOf<E> & {
  context: Context;
  user: CallerOf<E>;
  /** The caller's network address. */
  address: string;
  /** The token as it came, valid or not. */
  bearer?: string;
  /** The `Idempotency-Key`, for a call with a `secretReply`. */
  repeatKey?: string;
};

export interface Route {
  endpoint: Endpoint;
  run(call: unknown): Promise<unknown>;
}

/**
 * Ties a contract to what it does. The input arrives validated, and the caller authenticated.
 * A call that names who is `allowed` takes `read` or `write` instead, which check that.
 */
export const handle = <E extends Endpoint & { allowed?: never }>(
  endpoint: E,
  run: (call: Call<E>) => Promise<ReplyOf<E>>,
): Route => ({ endpoint, run: run as Route["run"] });
