import { useEffect } from "react";
import { api } from "../../core/contracts/api";
import { Refusal } from "../../core/contracts/errors";
import type { Match } from "../../core/contracts/matches";
import type { Round } from "../../core/contracts/rounds";
import { t } from "../i18n";
import { call } from "../utils/api";
import { keyOf, queryClient, useAction, useApi } from "./query";
import { applyMatch, useRound } from "./rounds";
import { usePlayers } from "./tournaments";

const cachedRoundOf = (matchId: string) =>
  queryClient
    .getQueriesData<Round>({ queryKey: keyOf(api.getRound) })
    .find(([, round]) => round?.matches.some(({ id }) => id === matchId))?.[1];

/**
 * A match lives in its cached round and nowhere else, so every screen agrees and it opens offline.
 * The server is asked for the match itself only to learn which round that is.
 */
export function useMatch(id: string) {
  const cached = cachedRoundOf(id);
  const lookup = useApi(api.getMatch, { params: { id } }, { enabled: !cached });
  const roundId = cached?.id ?? lookup.data?.roundId;
  const roundQuery = useRound(roundId);
  const { error, refetch, dataUpdatedAt } = roundId ? roundQuery : lookup;

  const round = roundQuery.data;
  const match = round?.matches.find((each) => each.id === id);
  const isGone = round && !match && !roundQuery.isFetching;
  return {
    data: round && match && { match, round },
    error: error ?? (isGone ? new Refusal("notFound", t("match.gone")) : null),
    refetch,
    dataUpdatedAt,
  };
}

const keepReply = { onSuccess: (match: Match) => applyMatch(match) };

export const useStartMatch = () => useAction(api.startMatch, keepReply);
export const useFinishMatch = () => useAction(api.finishMatch, keepReply);
export const useOverrideResult = () => useAction(api.overrideResult, keepReply);
export const useForfeitMatch = () => useAction(api.forfeitMatch, keepReply);

function fetchAhead(endpoint: typeof api.listTerrain | typeof api.getSubmittedList, id: string) {
  const request = { params: { id } };
  void queryClient.prefetchQuery({
    queryKey: keyOf(endpoint, request),
    queryFn: () => call(endpoint, request),
    staleTime: Infinity,
  });
}

/** Loads the map and the opponent's list while there is a connection: the table may have none. */
export function useMatchReadyOffline(tournamentId: string, opponentId: string | null) {
  const opponent = usePlayers(tournamentId).data?.items.find(
    ({ playerId }) => playerId === opponentId,
  );
  const listToRead = opponent?.faction && !opponent.walkIn ? opponent.registrationId : null;
  useEffect(() => {
    fetchAhead(api.listTerrain, tournamentId);
    if (listToRead) fetchAhead(api.getSubmittedList, listToRead);
  }, [tournamentId, listToRead]);
}
