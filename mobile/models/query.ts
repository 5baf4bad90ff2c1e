import {
  QueryClient,
  type UseMutationOptions,
  type UseQueryOptions,
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
} from "@tanstack/react-query";
import { useMemo } from "react";
import type { Endpoint, ReplyOf, RequestOf } from "../../core/contracts/endpoint";
import type { ServerFrame } from "../../core/contracts/live";
import { type LooseRequest, Unreachable, call } from "../utils/api";
import { session } from "../utils/session";

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // A call is always tried, so that it fails at once with "You're offline." and never hangs.
      networkMode: "always",
      refetchOnReconnect: true,
      retry: (failures, error) => failures < 1 && error instanceof Unreachable && !error.timedOut,
      // Cached data stays for offline use; the persister bounds what reaches the disk.
      gcTime: Infinity,
    },
    mutations: { networkMode: "always" },
  },
});

/** How each type of live message updates one resource in the cache. */
export type LiveHandlers = {
  [Type in ServerFrame["type"]]?: (frame: Extract<ServerFrame, { type: Type }>) => void;
};

/** A partial request matches every query that agrees with it. */
export const keyOf = (endpoint: Endpoint, request: LooseRequest = {}) => [endpoint.path, request];

function useAllowed(endpoint: Endpoint) {
  return session.use(({ token }) => endpoint.auth !== "required" || token !== null);
}

type ApiOptions<E extends Endpoint, Data> = Omit<
  UseQueryOptions<ReplyOf<E>, Error, Data>,
  "queryKey" | "queryFn" | "enabled"
> & { enabled?: boolean };

/** Cached data first, then a refresh. A call that needs a sign-in waits for one. */
export function useApi<E extends Endpoint, Data = ReplyOf<E>>(
  endpoint: E,
  request?: RequestOf<E>,
  { enabled = true, ...options }: ApiOptions<E, Data> = {},
) {
  const allowed = useAllowed(endpoint);
  return useQuery({
    queryKey: keyOf(endpoint, request as LooseRequest),
    queryFn: ({ signal }) => call(endpoint, request, { signal }),
    enabled: enabled && allowed,
    ...options,
  });
}

type Page = { items: unknown[]; nextCursor: string | null };
type ItemOf<E extends Endpoint> = ReplyOf<E> extends { items: (infer Item)[] } ? Item : never;

/** For a call that answers in pages. `data` holds the items so far; `loadMore` fetches the next. */
export function usePagedApi<E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E>,
  { enabled = true, keepPrevious = false } = {},
) {
  const allowed = useAllowed(endpoint);
  const { query, ...rest } = request as LooseRequest;
  const result = useInfiniteQuery({
    queryKey: [...keyOf(endpoint, request as LooseRequest), "pages"],
    queryFn: ({ pageParam, signal }) =>
      call(
        endpoint,
        { ...rest, query: { ...query, cursor: pageParam ?? undefined } } as RequestOf<E>,
        { signal },
      ) as Promise<Page>,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    enabled: enabled && allowed,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
  const {
    data: pages,
    error,
    isFetching,
    hasNextPage,
    dataUpdatedAt,
    refetch,
    fetchNextPage,
  } = result;
  const data = useMemo(() => pages?.pages.flatMap(({ items }) => items as ItemOf<E>[]), [pages]);
  const loadMore = () => void (hasNextPage && !isFetching && fetchNextPage());
  return { data, error, isFetching, hasNextPage, dataUpdatedAt, refetch, loadMore };
}

/** A call that changes something. Show its `error` with `ActionError`. */
export function useAction<E extends Endpoint>(
  endpoint: E,
  options?: Omit<UseMutationOptions<ReplyOf<E>, Error, RequestOf<E>>, "mutationFn">,
) {
  return useMutation({
    mutationFn: (request: RequestOf<E>) => call(endpoint, request),
    ...options,
  });
}

export const getCached = <E extends Endpoint>(endpoint: E, request?: RequestOf<E>) =>
  queryClient.getQueryData<ReplyOf<E>>(keyOf(endpoint, request as LooseRequest));

export const setCached = <E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E>,
  reply: ReplyOf<E>,
) => void queryClient.setQueryData<unknown>(keyOf(endpoint, request as LooseRequest), reply);

/** Changes a reply in place, if it is cached. */
export function updateCached<E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E>,
  change: (reply: ReplyOf<E>) => ReplyOf<E>,
) {
  const cached = getCached(endpoint, request);
  if (cached !== undefined) setCached(endpoint, request, change(cached));
}

/** Fetches the matching queries again: those on screen now, the others when they next show. */
export async function invalidate(endpoint: Endpoint, request?: LooseRequest) {
  const queryKey = keyOf(endpoint, request);
  // A first fetch in flight would otherwise be kept, though it may predate the change.
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

const GATHER_MS = 500;
const gathering = new Set<string>();

/** For live messages that come in bursts: at most one fetch at a time, and one after the last. */
export function invalidateSoon(endpoint: Endpoint, request?: LooseRequest) {
  const queryKey = keyOf(endpoint, request);
  const name = JSON.stringify(queryKey);
  if (gathering.has(name)) return;
  gathering.add(name);
  // The random share keeps a hall of phones from asking in the same instant.
  setTimeout(
    () => {
      gathering.delete(name);
      if (queryClient.isFetching({ queryKey })) invalidateSoon(endpoint, request);
      else void queryClient.invalidateQueries({ queryKey });
    },
    GATHER_MS * (0.5 + Math.random()),
  );
}
