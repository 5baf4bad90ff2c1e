import { useMemo } from "react";
import { api } from "../../core/contracts/api";
import type { RoundSummary } from "../../core/contracts/rounds";
import { asCutShort } from "../../core/live/cutShort";
import { byId } from "./cache";
import { useApi } from "./query";

function useIsCancelled(tournamentId: string | undefined) {
  const { data } = useApi(api.getTournament, byId(tournamentId ?? ""), {
    enabled: !!tournamentId,
    // The screen that shows the tournament fetches it.
    staleTime: Infinity,
    select: ({ state }) => state === "cancelled",
  });
  return data === true;
}

/** A tournament's rounds in order, without their matches. */
export function useRounds(tournamentId: string) {
  const { data: reply, error, refetch, dataUpdatedAt } = useApi(api.listRounds, byId(tournamentId));
  const isCancelled = useIsCancelled(tournamentId);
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
