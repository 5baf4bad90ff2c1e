import { useMutation } from "@tanstack/react-query";
import { api } from "../../core/contracts/api";
import type { Round, RoundSummary } from "../../core/contracts/rounds";
import type { Tournament } from "../../core/contracts/tournaments";
import { call } from "../utils/api";
import { refreshPreviews, storePreview } from "./drafts";
import { type LiveHandlers, invalidate, invalidateSoon, setCached, useAction } from "./query";
import { applyRound, removeRound } from "./rounds";

const byId = (id: string) => ({ params: { id } });

/** Once a step is done its screen must be right, even if the socket is down. */
function refreshEvent(tournamentId: string) {
  void invalidate(api.getStandings, byId(tournamentId));
  return invalidate(api.getTournament, byId(tournamentId));
}

/** Creates the next round if need be, and pairs it. `replaces` is the version of a draft to redo. */
export const useGenerate = (tournamentId: string) =>
  useMutation({
    async mutationFn(body: { replaces?: number }) {
      const { round, preview } = await call(api.pairNextRound, { ...byId(tournamentId), body });
      if (preview) storePreview(preview);
      applyRound(round);
    },
  });

export type Generate = ReturnType<typeof useGenerate>;

function storeStep(round: Round) {
  applyRound(round);
  return refreshEvent(round.tournamentId);
}

/** `onPublished` runs even though the draft has left the screen by then. */
export const usePublishRound = (onPublished: () => void) =>
  useAction(api.publishRound, {
    onSuccess: (round) => storeStep(round).then(onPublished),
    onError: refreshPreviews,
  });

export const useCloseRound = () => useAction(api.closeRound, { onSuccess: storeStep });

export const useTakeBack = () =>
  useMutation({
    async mutationFn({ id, tournamentId }: RoundSummary) {
      await call(api.takeBackRound, { params: { id: tournamentId, roundId: id } });
      await refreshEvent(tournamentId);
      removeRound(tournamentId, id);
    },
  });

const keepTournament = {
  onSuccess(tournament: Tournament) {
    setCached(api.getTournament, byId(tournament.id), tournament);
    void invalidate(api.listRounds, byId(tournament.id));
    refreshPreviews();
  },
};

export const useEndEarly = () => useAction(api.endEarly, keepTournament);
export const useResume = () => useAction(api.resumeTournament, keepTournament);
export const useSetPairingRules = () => useAction(api.setPairingRules, keepTournament);

type Heard = { tournamentId?: string };

function hearAction({ tournamentId: id }: Heard) {
  refreshPreviews();
  invalidateSoon(api.listLog, { params: { id } });
}

function hearField(message: Heard) {
  hearAction(message);
  invalidateSoon(api.getRoster, { params: { id: message.tournamentId } });
}

export const roundControlHandlers: LiveHandlers = {
  roundChanged: hearAction,
  roundTakenBack: hearAction,
  standingsUpdated: hearAction,
  tournamentChanged: hearField,
  playersChanged: hearField,
  registrationChanged: hearField,
};
