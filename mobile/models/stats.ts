import { useMemo } from "react";
import { api } from "../../core/contracts/api";
import { useApi, usePagedApi } from "./query";

/** Without an id, the season that the server takes for the likeliest. */
export const useStats = (seasonId: string | undefined) =>
  useApi(api.getStats, { query: { seasonId } });

export function useLeaderboard(seasonId: string) {
  const query = usePagedApi(api.getLeaderboard, { query: { seasonId, limit: 100 } });
  // A player who loses a game between two pages can be on both.
  const data = useMemo(
    () => query.data && [...new Map(query.data.map((each) => [each.playerId, each])).values()],
    [query.data],
  );
  return { ...query, data };
}

export const useCareer = () => useApi(api.getCareer);
