import { useMemo } from "react";
import type { Round } from "../../../core/contracts/rounds";
import { isAbandoned } from "../../../core/rounds/repair";
import { playersAt } from "../../../core/rounds/seating";
import { useRoster } from "../../models/tournaments";

/** What has happened to the roster since an open round was published. */
export function useDisruptions(tournamentId: string, round: Round | undefined) {
  const roster = useRoster(tournamentId).data?.players;
  return useMemo(() => {
    const matches = (round?.state === "published" && roster && round.matches) || [];
    const active = matches.length > 0 ? (roster ?? []).filter(({ dropped }) => !dropped) : [];
    const activeIds = new Set(active.map(({ playerId }) => playerId));
    const seated = new Set(matches.flatMap(playersAt));
    const isActive = (playerId: string) => activeIds.has(playerId);
    // A bye that its player has left keeps nobody waiting.
    const abandoned = matches.filter((match) => match.playerBId && isAbandoned(match, isActive));
    return {
      isActive,
      /** By match id, the names of those who have dropped from a table that waits for them. */
      droppedAt: new Map(
        abandoned.map(({ id, playerAId, playerBId, nameA, nameB }) => [
          id,
          [!isActive(playerAId) && nameA, !isActive(playerBId ?? "") && nameB].filter(
            (name) => typeof name === "string",
          ),
        ]),
      ),
      abandonedTables: abandoned.map(({ table }) => table),
      unseated: active
        .filter(({ playerId, leftOut }) => !seated.has(playerId) && !leftOut)
        .map((each) => each.displayName),
    };
  }, [round, roster]);
}

export type Disruptions = ReturnType<typeof useDisruptions>;
