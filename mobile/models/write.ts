import { api } from "../../core/contracts/api";
import type { Endpoint, ReplyOf, RequestOf } from "../../core/contracts/endpoint";
import { type CallOptions, type LooseRequest, call, isTemporary } from "../utils/api";
import { session } from "../utils/session";
import { scopeOf } from "./cache";
import { type Change, writeChanges } from "./changes";
import { applyReply } from "./patches";
import { refresh } from "./refresh";

const changesByEndpoint = new Map<Endpoint, Change[]>(
  Object.entries(writeChanges).map(([name, changes]) => [api[name as keyof typeof api], changes]),
);

/**
 * The one way to write. `shown` resolves once the screens have caught up with the write, which
 * doesn't wait for the socket: it may be down.
 */
export async function write<E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E> | undefined,
  options?: CallOptions,
): Promise<{ reply: ReplyOf<E>; shown: Promise<unknown> }> {
  const scope = (reply?: unknown) => scopeOf(endpoint.path, request as LooseRequest, reply);
  const userId = session.get().user?.id;
  const reply = await call(endpoint, request, options).catch((error: unknown) => {
    // A refusal often means that this device is behind.
    if (!isTemporary(error)) void refresh({ tournamentId: scope() });
    throw error;
  });
  // What one account was answered is never shown to the next.
  if (userId === session.get().user?.id) applyReply(endpoint, reply);
  const changes = changesByEndpoint.get(endpoint) ?? [];
  return { reply, shown: refresh({ changes, tournamentId: scope(reply) }) };
}
