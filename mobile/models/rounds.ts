import { useEffect, useMemo } from "react";
import { api } from "../../core/contracts/api";
import type { RoundSummary } from "../../core/contracts/rounds";
import { asCutShort } from "../../core/live/cutShort";
import { byId, getCached } from "./cache";
import { useApi } from "./query";
import { setAsideSlips } from "./typed";

function useIsCancelled(tournamentId: string | undefined) {
  const { data } = useApi(api.getTournament, byId(tournamentId ?? ""), {
    enabled: !!tournamentId,
    // The screen that shows the tournament fetches it.
    staleTime: Infinity,
    select: ({ state }) => state === "cancelled",
  });
  return data === true;
}

/** No screen shows the slips of a round that was taken back, so nobody could discard them. */
function forgetSlipsOfGoneRounds(tournamentId: string, rounds: RoundSummary[]) {
  for (const roundId of setAsideSlips.places()) {
    const isOfTournament = getCached(api.getRound, byId(roundId))?.tournamentId === tournamentId;
    if (!isOfTournament || rounds.some(({ id }) => id === roundId)) continue;
    setAsideSlips.keep(roundId, undefined).catch(() => {});
  }
}

/** A tournament's rounds in order, without their matches. */
export function useRounds(tournamentId: string) {
  const { data: reply, error, refetch, dataUpdatedAt } = useApi(api.listRounds, byId(tournamentId));
  const isCancelled = useIsCancelled(tournamentId);
  useEffect(
    () => reply && forgetSlipsOfGoneRounds(tournamentId, reply.items),
    [tournamentId, reply],
  );
  const data = useMemo<RoundSummary[] | undefined>(
    () => (isCancelled ? reply?.items.map(asCutShort) : reply?.items),
    [reply, isCancelled],
  );
  return { data, error, refetch, dataUpdatedAt };
}

/** Waits until there is an id. */
export function useRound(id: string | undefined) {
  const query = useApi(api.getRound, byId(id ?? ""), { enabled: !!id });
  const { data: round, error, refetch, dataUpdatedAt } = query;
  const isCancelled = useIsCancelled(round?.tournamentId);
  const data = useMemo(
    () => (round && isCancelled ? asCutShort(round) : round),
    [round, isCancelled],
  );
  return {
    data,
    error,
    refetch,
    dataUpdatedAt,
    // Read only when needed, since it redraws its reader at every fetch.
    get isFetching() {
      return query.isFetching;
    },
  };
}

export const useRunningEvents = () => useApi(api.listRunningEvents);
