import { api } from "../../core/contracts/api";
import { invalidate, useAction, useApi, usePagedApi } from "./query";

export const useRoster = (id: string) => useApi(api.getRoster, { params: { id } });

export const useLog = (id: string) =>
  usePagedApi(api.listLog, { params: { id }, query: { limit: 30 } });

const showChange = {
  onSuccess() {
    for (const endpoint of [api.getTournament, api.listPlayers, api.getStandings, api.getPreview]) {
      void invalidate(endpoint);
    }
    return invalidate(api.getRoster);
  },
};

export const useDropPlayer = () => useAction(api.dropPlayer, showChange);
export const useReinstatePlayer = () => useAction(api.reinstatePlayer, showChange);
export const useFixTable = () => useAction(api.fixTable, showChange);
export const useAdmitLateEntry = () => useAction(api.admitLateEntry, showChange);
export const useAddWalkIns = () => useAction(api.addWalkIns, showChange);
export const useEditWalkIn = () => useAction(api.editWalkIn, showChange);

/** `onRemoved` runs even though the player's own sheet has gone with them. */
export const useRemovePlayer = (onRemoved: () => void) =>
  useAction(api.removePlayer, { onSuccess: () => showChange.onSuccess().then(onRemoved) });
