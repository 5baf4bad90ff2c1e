import {
  type UseQueryOptions,
  keepPreviousData,
  queryOptions,
  useInfiniteQuery,
  useQuery,
} from "@tanstack/react-query";
import { useEffect, useMemo } from "react";
import type { Endpoint, ReplyOf, RequestOf } from "../../core/contracts/endpoint";
import type { LooseRequest } from "../utils/api";
import { session } from "../utils/session";
import { follow } from "../utils/socket";
import { fetchPage, fetchReply, keyOf, scopeOf } from "./cache";

function useAllowed(endpoint: Endpoint) {
  return session.use(({ token }) => endpoint.auth !== "required" || token !== null);
}

/** Whoever reads something of a tournament hears of its changes, for as long as they read it. */
function useFollowScope({ path }: Endpoint, request: unknown, reply: unknown, enabled: boolean) {
  const tournamentId = enabled && scopeOf(path, request as LooseRequest, reply);
  useEffect(() => (tournamentId ? follow({ tournamentId }) : undefined), [tournamentId]);
}

export const queryOf = <E extends Endpoint>(endpoint: E, request?: RequestOf<E>) =>
  queryOptions<ReplyOf<E>>({
    queryKey: keyOf(endpoint, request),
    queryFn: ({ signal }) => fetchReply(endpoint, request, signal),
  });

type ApiOptions<E extends Endpoint, Data> = Omit<
  UseQueryOptions<ReplyOf<E>, Error, Data>,
  "queryKey" | "queryFn" | "enabled"
> & { enabled?: boolean };

/**
 * The one way to read: the saved reply first, then the server's, kept fresh by `changes.ts`.
 * A call that needs a sign-in waits for one.
 */
export function useApi<E extends Endpoint, Data = ReplyOf<E>>(
  endpoint: E,
  request?: RequestOf<E>,
  { enabled: wanted = true, ...options }: ApiOptions<E, Data> = {},
) {
  const enabled = useAllowed(endpoint) && wanted;
  const { queryKey, queryFn } = queryOf(endpoint, request);
  const query = useQuery<ReplyOf<E>, Error, Data>({ queryKey, queryFn, enabled, ...options });
  useFollowScope(endpoint, request, query.data, enabled);
  return query;
}

type ItemOf<E extends Endpoint> = ReplyOf<E> extends { items: (infer Item)[] } ? Item : never;

/** `useApi` for a long listing, a page at a time. `data` holds the items so far. */
export function usePagedApi<E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E>,
  { enabled: wanted = true, keepPrevious = false } = {},
) {
  const enabled = useAllowed(endpoint) && wanted;
  useFollowScope(endpoint, request, undefined, enabled);
  const result = useInfiniteQuery({
    queryKey: [...keyOf(endpoint, request), "pages"],
    queryFn: ({ pageParam, signal }) =>
      fetchPage(endpoint, request as LooseRequest, pageParam, signal),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    enabled,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
  const { data: pages, error, hasNextPage, refetch, fetchNextPage } = result;
  const data = useMemo(() => pages?.pages.flatMap(({ items }) => items as ItemOf<E>[]), [pages]);
  // Whoever reads `isFetching` is redrawn twice by each refresh, though it brings nothing new.
  const isLoadingMore = hasNextPage && result.isFetching;
  const loadMore = () => void (hasNextPage && !isLoadingMore && fetchNextPage());
  return { data, error, hasNextPage, isLoadingMore, refetch, loadMore };
}
