import { type Query, QueryClient, hashKey } from "@tanstack/react-query";
import type { Endpoint, ReplyOf, RequestOf } from "../../core/contracts/endpoint";
import { type LooseRequest, Unreachable, call, isTemporary } from "../utils/api";
import { useConnection } from "../utils/socket";

const RETRY_MS = 4000;

/** Another reader, such as the screen underneath, already has the socket keep this reply fresh. */
const isKeptFresh = (query: Query) =>
  useConnection.getState() === "live" &&
  scopeOfQuery(query) !== undefined &&
  !query.state.isInvalidated &&
  !query.state.error &&
  query.observers.filter(({ options }) => options.enabled && !options.staleTime).length > 1;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // A call is always tried, so that it fails at once with "You're offline." and never hangs.
      networkMode: "always",
      refetchOnReconnect: true,
      refetchOnMount: (query) => !isKeptFresh(query),
      retry: (failures, error) => failures < 1 && error instanceof Unreachable && !error.timedOut,
      // Without a socket there is no need: its return fetches everything.
      refetchInterval: ({ state: { error } }) =>
        error && isTemporary(error) && useConnection.getState() === "live" ? RETRY_MS : false,
      // Replies stay for offline use; `savedReplies` bounds what reaches the disk.
      gcTime: Infinity,
    },
    mutations: { networkMode: "always" },
  },
});

/** A partial request matches every query that agrees with it. */
export const keyOf = (endpoint: Endpoint, request: unknown = {}) => [endpoint.path, request];

export const byId = (id: string) => ({ params: { id } });

/** The tournament that a call is about: named in its path, or else in its reply. */
export function scopeOf(path: string, request: LooseRequest | undefined, reply: unknown) {
  const id = path.startsWith("/tournaments/:id")
    ? request?.params?.id
    : (reply as { tournamentId?: string } | null | undefined)?.tournamentId;
  return id ? String(id) : undefined;
}

export const pathOf = ({ queryKey }: Query) => String(queryKey[0]);

export const scopeOfQuery = (query: Query) =>
  scopeOf(pathOf(query), query.queryKey[1] as LooseRequest, query.state.data);

export const getCached = <E extends Endpoint>(endpoint: E, request?: RequestOf<E>) =>
  queryClient.getQueryData<ReplyOf<E>>(keyOf(endpoint, request));

/** Stands in until the reply has been fetched. */
export function seedCache<E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E>,
  reply: ReplyOf<E>,
) {
  queryClient.setQueryData<unknown>(keyOf(endpoint, request), (kept: unknown) =>
    kept === undefined ? reply : undefined,
  );
}

export interface Page {
  items: unknown[];
  nextCursor: string | null;
}

const hasMore = (reply: unknown): reply is Page => !!(reply as Partial<Page> | null)?.nextCursor;

function fetchFrom(
  endpoint: Endpoint,
  request: LooseRequest | undefined,
  cursor: string | null,
  signal: AbortSignal,
): Promise<unknown> {
  const query = { ...request?.query, cursor: cursor ?? undefined };
  return call(endpoint, { ...request, query } as RequestOf<Endpoint>, { signal });
}

export const fetchPage = (...from: Parameters<typeof fetchFrom>) =>
  fetchFrom(...from) as Promise<Page>;

/** A reply that comes in pages is read to its end. */
async function fetchWhole(
  endpoint: Endpoint,
  request: LooseRequest | undefined,
  signal: AbortSignal,
) {
  let reply = await fetchFrom(endpoint, request, null, signal);
  while (hasMore(reply)) {
    const next = await fetchPage(endpoint, request, reply.nextCursor, signal);
    reply = { ...next, items: [...reply.items, ...next.items] };
  }
  return reply;
}

type Patch<E extends Endpoint> = (reply: ReplyOf<E>) => ReplyOf<E>;

const fetches = new Set<{ hash: string; missed: ((reply: never) => unknown)[] }>();

/** Patches made while the call is in flight are made again to its reply, so it undoes none. */
export async function fetchReply<E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E> | undefined,
  signal: AbortSignal,
) {
  const fetch = { hash: hashKey(keyOf(endpoint, request)), missed: [] as Patch<E>[] };
  fetches.add(fetch);
  try {
    const reply = (await fetchWhole(endpoint, request as LooseRequest, signal)) as ReplyOf<E>;
    return fetch.missed.reduce<ReplyOf<E>>((patched, patch) => patch(patched), reply);
  } finally {
    fetches.delete(fetch);
  }
}

/** Changes a reply in place. The patch must leave alone a reply that already has it. */
export function patchCache<E extends Endpoint>(endpoint: E, id: string, patch: Patch<E>) {
  const queryKey = keyOf(endpoint, byId(id));
  const hash = hashKey(queryKey);
  fetches.forEach((fetch) => fetch.hash === hash && fetch.missed.push(patch));

  const query = queryClient.getQueryCache().get<unknown>(hash);
  if (query?.state.data === undefined) return;
  const { error, status, isInvalidated } = query.state;
  query.setData(patch(query.state.data as ReplyOf<E>), { manual: true });
  // A patch doesn't make up for a fetch that failed or is still due.
  if (error || isInvalidated) query.setState({ error, status, isInvalidated });
}
