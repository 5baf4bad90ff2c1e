import { api } from "../../core/contracts/api";
import { type LiveHandlers, invalidate, invalidateSoon, useAction, useApi } from "./query";

export const useTerrain = (id: string) =>
  useApi(api.listTerrain, { params: { id } }, { select: ({ items }) => items });

export function useTerrainActions(id: string) {
  const refresh = { onSuccess: () => invalidate(api.listTerrain, { params: { id } }) };
  return {
    add: useAction(api.addTerrainPiece, refresh),
    update: useAction(api.updateTerrainPiece, refresh),
    remove: useAction(api.removeTerrainPiece, refresh),
  };
}

export const terrainHandlers: LiveHandlers = {
  terrainChanged: ({ tournamentId: id }) => invalidateSoon(api.listTerrain, { params: { id } }),
};
