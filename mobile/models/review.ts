import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { api } from "../../core/contracts/api";
import { call } from "../utils/api";
import { saveText } from "../utils/documents";
import { byId, queryClient } from "./cache";
import { queryOf, useApi } from "./query";

export const useReviewQueue = (tournamentId: string) =>
  useApi(api.listReviewQueue, byId(tournamentId), { select: ({ items }) => items });

export const useSubmittedList = (registrationId: string) =>
  useApi(api.getSubmittedList, byId(registrationId));

/** Fetches a list ahead of its turn, so that moving on to it takes no wait. */
export function usePrefetchSubmittedList(registrationId: string | undefined) {
  useEffect(() => {
    if (!registrationId) return;
    void queryClient.prefetchQuery(queryOf(api.getSubmittedList, byId(registrationId)));
  }, [registrationId]);
}

export const useListsDownload = (onError: (error: Error) => void) =>
  useMutation({
    mutationFn: async (tournamentId: string) =>
      saveText(await call(api.downloadLists, byId(tournamentId))),
    onError,
  });
