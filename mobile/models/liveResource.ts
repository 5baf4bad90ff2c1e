import { useQuery } from "@tanstack/react-query";
import type { Endpoint, ReplyOf, RequestOf } from "../../core/contracts/endpoint";
import { call, isTemporary } from "../utils/api";
import { useConnection } from "../utils/socket";
import { invalidateSoon, keyOf, queryClient, updateCached } from "./query";

const RETRY_MS = 4000;

/**
 * A reply, found by id, that live messages change in place. Changes made while a fetch is in
 * flight are made again to its reply, so a late reply undoes nothing and no message is lost.
 * A change must therefore leave alone a reply that already has it.
 */
export function liveResource<E extends Endpoint>(endpoint: E) {
  type Change = (reply: ReplyOf<E>) => ReplyOf<E>;
  const fetches = new Set<{ id: string; missed: Change[] }>();
  const requestFor = (id: string) => ({ params: { id } }) as RequestOf<E>;

  async function fetchReply(id: string, signal: AbortSignal) {
    const current = { id, missed: [] as Change[] };
    fetches.add(current);
    try {
      const reply = await call(endpoint, requestFor(id), { signal });
      return current.missed.reduce<ReplyOf<E>>((changed, change) => change(changed), reply);
    } finally {
      fetches.delete(current);
    }
  }

  return {
    /** Waits until there is an id. */
    useReply: (id: string | null | undefined) =>
      useQuery({
        queryKey: keyOf(endpoint, { params: { id: id ?? "" } }),
        queryFn: ({ signal }) => fetchReply(id ?? "", signal),
        enabled: !!id,
        // Without a socket there is no need: its return fetches everything.
        refetchInterval: ({ state: { error } }) =>
          error && isTemporary(error) && useConnection.getState() === "live" ? RETRY_MS : false,
      }),
    update(id: string, change: Change) {
      fetches.forEach((each) => each.id === id && each.missed.push(change));
      // The change clears a failed fetch's error, but not the need for that fetch.
      const request = { params: { id } };
      if (queryClient.getQueryState(keyOf(endpoint, request))?.error)
        invalidateSoon(endpoint, request);
      updateCached(endpoint, requestFor(id), change);
    },
  };
}
