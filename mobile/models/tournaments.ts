import { z } from "zod";
import { api } from "../../core/contracts/api";
import type { Endpoint, RequestOf } from "../../core/contracts/endpoint";
import type { Registration } from "../../core/contracts/registrations";
import type { Tournament, tournamentSchema } from "../../core/contracts/tournaments";
import { session } from "../utils/session";
import { createStoredState } from "../utils/storage";
import {
  type LiveHandlers,
  getCached,
  invalidate,
  invalidateSoon,
  keyOf,
  queryClient,
  setCached,
  updateCached,
  useAction,
  useApi,
  usePagedApi,
} from "./query";

export type ListingFilters = RequestOf<typeof api.listTournaments>["query"];

export const useTournaments = (
  query: ListingFilters,
  options?: Parameters<typeof usePagedApi>[2],
) => usePagedApi(api.listTournaments, { query }, options);

/** Listings have no live messages of their own. A fetch that is under way is left to finish. */
export const refreshListings = () =>
  void queryClient.invalidateQueries(
    { queryKey: keyOf(api.listTournaments) },
    { cancelRefetch: false },
  );

export const useTournament = (id: string) => useApi(api.getTournament, { params: { id } });

export const usePlayers = (id: string) => useApi(api.listPlayers, { params: { id } });

const storeTournament = (tournament: Tournament) =>
  setCached(api.getTournament, { params: { id: tournament.id } }, tournament);

/** Lets a tournament's screen open at once, and offline, from the row that was tapped. */
export function rememberTournament(row: Tournament) {
  if (!getCached(api.getTournament, { params: { id: row.id } })) storeTournament(row);
}

/** A call that answers with the tournament as it now is. */
export const useTournamentAction = <E extends Endpoint & { reply: typeof tournamentSchema }>(
  endpoint: E,
) =>
  useAction(endpoint, {
    onSuccess(reply) {
      storeTournament(reply as Tournament);
      void invalidate(api.listTournaments);
    },
  });

/** What was changed in an editor and not saved, by tournament. It outlives a reload. */
export const unsavedSettings = createStoredState({
  key: "unsavedSettings",
  schema: z.record(z.string(), z.record(z.string(), z.unknown()).optional()),
  initial: {},
});

export const useDeleteDraft = () =>
  useAction(api.deleteDraftTournament, { onSuccess: () => void invalidate(api.listTournaments) });

/** Takes in a registration from a reply or a message: the user's own, or one that they organize. */
export function applyRegistration(registration: Registration) {
  const request = { params: { id: registration.tournamentId } };
  if (registration.userId === session.get().user?.id) {
    updateCached(api.getTournament, request, (old) => ({ ...old, myRegistration: registration }));
    invalidateSoon(api.listTournaments);
  }
  invalidateSoon(api.getTournament, request);
  invalidateSoon(api.getTicket, { params: { id: registration.id } });
  for (const endpoint of [
    api.listPlayers,
    api.listJoinRequests,
    api.listTickets,
    api.listCoupons,
  ]) {
    invalidateSoon(endpoint, request);
  }
}

export const tournamentHandlers: LiveHandlers = {
  tournamentChanged({ tournamentId: id }) {
    invalidateSoon(api.getTournament, { params: { id } });
    invalidateSoon(api.listTournaments);
  },
  registrationChanged: ({ registration }) => applyRegistration(registration),
  playersChanged({ tournamentId: id }) {
    invalidateSoon(api.getTournament, { params: { id } });
    invalidateSoon(api.listPlayers, { params: { id } });
  },
  invitationsChanged({ tournamentId: id }) {
    invalidateSoon(api.listInvitations, { params: { id } });
    invalidateSoon(api.getTournament, { params: { id } });
    invalidateSoon(api.listTournaments, { query: { scope: "mine" } });
  },
};
