import { api } from "../../core/contracts/api";
import type { RequestOf } from "../../core/contracts/endpoint";
import type { Tournament } from "../../core/contracts/tournaments";
import { byId, seedCache } from "./cache";
import { useApi, usePagedApi } from "./query";

export type ListingFilters = RequestOf<typeof api.listTournaments>["query"];

export const useTournaments = (
  query: ListingFilters,
  options?: Parameters<typeof usePagedApi>[2],
) => usePagedApi(api.listTournaments, { query }, options);

export const useTournament = (id: string) => useApi(api.getTournament, byId(id));

/** Lets a tournament's screen open at once, and offline, from the row that was tapped. */
export const rememberTournament = (row: Tournament) =>
  seedCache(api.getTournament, byId(row.id), row);

export const usePlayers = (id: string) => useApi(api.listPlayers, byId(id));
export const useRoster = (id: string) => useApi(api.getRoster, byId(id));
export const useJoinRequests = (id: string) => useApi(api.listJoinRequests, byId(id));
export const useInvitations = (id: string) => useApi(api.listInvitations, byId(id));

export const useTerrain = (id: string) =>
  useApi(api.listTerrain, byId(id), { select: ({ items }) => items });

export const useLog = (id: string) =>
  usePagedApi(api.listLog, { ...byId(id), query: { limit: 30 } });
