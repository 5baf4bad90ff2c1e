import type { Endpoint, ReplyOf, RequestOf } from "../../core/contracts/endpoint";
import { Refusal } from "../../core/contracts/errors";
import { type SendOptions, Unreachable, send } from "./request";
import { serverAddress } from "./serverAddress";
import { assertOurServer, doubtServer } from "./serverTrust";
import { expireToken, session } from "./session";

export { type LooseRequest, Unreachable, isTemporary } from "./request";

/** A `token` takes the place of the session's. */
export type CallOptions = Omit<SendOptions, "address">;

/** Returns the parsed reply, or throws a `Refusal` or `Unreachable`. */
export async function call<E extends Endpoint>(
  endpoint: E,
  request?: RequestOf<E>,
  { token: given = session.get().token, ...options }: CallOptions = {},
): Promise<ReplyOf<E>> {
  const address = serverAddress() ?? "";
  const token = endpoint.auth === "none" && !endpoint.readsToken ? null : given;
  if (token) await assertOurServer(address, token);
  try {
    return await send(endpoint, request, { ...options, address, token });
  } catch (error) {
    if (error instanceof Unreachable && !options.signal?.aborted) doubtServer();
    if (token && error instanceof Refusal && error.code === "unauthorized") {
      // Only our own server may end the sign-in.
      doubtServer();
      await assertOurServer(address, token);
      await expireToken(token);
    }
    throw error;
  }
}
