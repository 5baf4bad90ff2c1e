import { api } from "../../core/contracts/api";
import { Refusal } from "../../core/contracts/errors";
import type { Match } from "../../core/contracts/matches";
import type { Player } from "../../core/contracts/registrations";
import type { Round } from "../../core/contracts/rounds";
import { t } from "../i18n";
import { keyOf, queryClient, useAction, useApi } from "./query";
import { usePrefetchSubmittedList } from "./review";
import { applyMatch, useRound } from "./rounds";
import { useTerrain } from "./terrain";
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

/** A walk-in has a faction without one. */
export const hasList = (player: Player | undefined) => !!player?.faction && !player.walkIn;

/** Loads the map and the opponent's list while there is a connection: the table may have none. */
export function useMatchReadyOffline(tournamentId: string, opponentId: string | null) {
  useTerrain(tournamentId);
  const players = usePlayers(tournamentId).data?.items;
  const opponent = players?.find(({ playerId }) => playerId === opponentId);
  usePrefetchSubmittedList(hasList(opponent) ? opponent?.registrationId : undefined);
}
