import { useEffect } from "react";
import { api } from "../../core/contracts/api";
import type { Registration } from "../../core/contracts/registrations";
import { call } from "../utils/api";
import {
  type LiveHandlers,
  getCached,
  invalidate,
  invalidateSoon,
  keyOf,
  queryClient,
  updateCached,
  useAction,
  useApi,
} from "./query";

const byId = (id: string) => ({ params: { id } });

export const useReviewQueue = (tournamentId: string) =>
  useApi(api.listReviewQueue, byId(tournamentId), { select: ({ items }) => items });

export const useSubmittedList = (registrationId: string) =>
  useApi(api.getSubmittedList, byId(registrationId));

/** Fetches a list ahead of its turn, so that moving on to it takes no wait. */
export function usePrefetchSubmittedList(registrationId: string | undefined) {
  useEffect(() => {
    if (!registrationId) return;
    const request = byId(registrationId);
    void queryClient.prefetchQuery({
      queryKey: keyOf(api.getSubmittedList, request),
      queryFn: ({ signal }) => call(api.getSubmittedList, request, { signal }),
    });
  }, [registrationId]);
}

/** A verdict or a flag changes one row in place. A new list or player needs more than that. */
function applyRegistration(registration: Registration) {
  const queue = byId(registration.tournamentId);
  const known = getCached(api.listReviewQueue, queue)?.items.find(
    (item) => item.registration.id === registration.id,
  );
  updateCached(api.listReviewQueue, queue, ({ items }) => ({
    items: items.map((item) => (item === known ? { ...item, registration } : item)),
  }));

  const differs = (key: keyof Registration) => known?.registration[key] !== registration[key];
  if (differs("submissionId")) void invalidate(api.getSubmittedList, byId(registration.id));
  const mayBeOvertaken = queryClient.isFetching({ queryKey: keyOf(api.listReviewQueue, queue) });
  if (
    mayBeOvertaken ||
    (["submissionId", "status", "paymentStatus", "dropped"] as const).some(differs)
  ) {
    invalidateSoon(api.listReviewQueue, queue);
  }
}

export const useReviewList = () =>
  useAction(api.reviewList, {
    onSuccess: applyRegistration,
    onError: (_, { params }) => void invalidate(api.getSubmittedList, { params }),
  });

export const useReopenList = () => useAction(api.reopenList, { onSuccess: applyRegistration });

export const reviewHandlers: LiveHandlers = {
  registrationChanged: ({ registration }) => applyRegistration(registration),
};
