import { useCallback, useMemo, useState } from "react";
import { api } from "../../../core/contracts/api";
import { isPublished } from "../../../core/rounds/published";
import { byId } from "../../models/cache";
import { useApi } from "../../models/query";
import { refresh } from "../../models/refresh";
import { useRound, useRounds } from "../../models/rounds";
import { usableData } from "../shared/Loaded";

export type ShownRound = ReturnType<typeof useShownRound>;

/** A tournament's public rounds, and the one on show: the latest, until the reader picks another. */
export function useShownRound(tournamentId: string) {
  const roundsQuery = useRounds(tournamentId);
  const listed = usableData(roundsQuery);
  const rounds = useMemo(() => listed?.filter(isPublished), [listed]);
  const latestId = rounds?.at(-1)?.id;

  // Loaded while there is a connection: the table may have none.
  useApi(api.listTerrain, byId(tournamentId), { enabled: !!latestId, notifyOnChangeProps: [] });

  // A pick lapses when a new round is published.
  const [pick, setPick] = useState<{ id: string; latestId?: string }>();
  const shownId = pick && pick.latestId === latestId ? pick.id : latestId;
  const shownQuery = useRound(shownId);
  const latestQuery = useRound(latestId);

  return {
    /** Undefined until known. */
    rounds,
    shownId,
    round: usableData(shownQuery),
    latest: usableData(latestQuery),
    /** Whichever query stands between the reader and the round. */
    query: shownId ? shownQuery : roundsQuery,
    show: useCallback((id: string) => setPick({ id, latestId }), [latestId]),
    refresh: useCallback(() => refresh({ tournamentId }), [tournamentId]),
  };
}
