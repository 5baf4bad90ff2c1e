import { api } from "../../core/contracts/api";
import { type LiveHandlers, invalidateSoon, useApi } from "./query";

export const useTournament = (id: string) => useApi(api.getTournament, { params: { id } });

export const usePlayers = (id: string) => useApi(api.listPlayers, { params: { id } });

export const tournamentHandlers: LiveHandlers = {
  tournamentChanged: ({ tournamentId: id }) =>
    invalidateSoon(api.getTournament, { params: { id } }),
  registrationChanged: ({ tournamentId: id }) =>
    invalidateSoon(api.getTournament, { params: { id } }),
  playersChanged({ tournamentId: id }) {
    invalidateSoon(api.getTournament, { params: { id } });
    invalidateSoon(api.listPlayers, { params: { id } });
  },
};
