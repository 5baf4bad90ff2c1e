import { useState } from "react";
import { api } from "../../core/contracts/api";
import { Refusal } from "../../core/contracts/errors";
import type { Player } from "../../core/contracts/registrations";
import type { Round } from "../../core/contracts/rounds";
import { byId, keyOf, queryClient } from "./cache";
import { useApi } from "./query";
import { usePrefetchSubmittedList } from "./review";
import { useRound } from "./rounds";
import { usePlayers } from "./tournaments";

const cachedRoundOf = (matchId: string) =>
  queryClient
    .getQueriesData<Round>({ queryKey: keyOf(api.getRound) })
    .find(([, round]) => round?.matches.some(({ id }) => id === matchId))?.[1];

/**
 * A match lives in its cached round and nowhere else, so every screen agrees and it opens offline.
 * The server is asked for the match itself only to learn which round that is. Key the caller by `id`.
 */
export function useMatch(id: string) {
  const [cachedRoundId] = useState(() => cachedRoundOf(id)?.id);
  const lookup = useApi(api.getMatch, byId(id), { enabled: !cachedRoundId });
  const roundId = cachedRoundId ?? lookup.data?.roundId;
  const roundQuery = useRound(roundId);
  const { error, refetch, dataUpdatedAt } = roundId ? roundQuery : lookup;

  const round = roundQuery.data;
  const match = round?.matches.find((each) => each.id === id);
  const isMissing = !!round && !match && (!!cachedRoundId || !roundQuery.isFetching);
  return {
    data: round && match && { match, round },
    /** It was taken back, or never was the reader's to see. */
    isGone: isMissing || (error instanceof Refusal && error.code === "notFound"),
    tournamentId: round?.tournamentId ?? lookup.data?.tournamentId,
    error,
    refetch,
    dataUpdatedAt,
  };
}

/** A reply that release 0.1.0 saved doesn't say, but there only walk-ins had a faction and no list. */
export const hasList = (player: Player | undefined) =>
  player?.hasList ?? (!!player?.faction && !player.walkIn);

/** Loads the opponent's list while there is a connection: the table may have none. */
export function usePrefetchOpponent(tournamentId: string, opponentId: string | null) {
  const players = usePlayers(tournamentId).data?.items;
  const opponent = players?.find(({ playerId }) => playerId === opponentId);
  usePrefetchSubmittedList(hasList(opponent) ? opponent?.registrationId : undefined);
}
