import { queryOptions, useMutation, useQuery } from "@tanstack/react-query";
import { z } from "zod";
import type { Session } from "../../core/contracts/accounts";
import { api } from "../../core/contracts/api";
import type { RequestOf } from "../../core/contracts/endpoint";
import { call } from "../utils/api";
import { printPage } from "../utils/documents";
import { randomId } from "../utils/randomId";
import { session, useSession } from "../utils/session";
import { createStoredState } from "../utils/storage";
import { byId, keyOf } from "./cache";
import { useApi } from "./query";
import { write } from "./write";

// A code works once, and its reply can get lost. So every try from this device carries one key,
// which is on disk first: even after a reload, the server knows the device that it let in.
const storedKey = createStoredState({ key: "doorKey", schema: z.string(), initial: "" });

async function asThisDevice() {
  await storedKey.update((key) => key || randomId()).catch(() => {});
  return { idempotencyKey: storedKey.get() };
}

export type CodePreviewCall = typeof api.previewPass | typeof api.previewDoor;

/** What a scanned code leads to. Asking uses nothing up. */
export function codePreviewQuery<E extends CodePreviewCall>(
  endpoint: E,
  code: string,
  signedIn: boolean,
) {
  const request = { body: { code } } as RequestOf<E>;
  return queryOptions({
    queryKey: [...keyOf(endpoint, request), signedIn],
    queryFn: async ({ signal }) => call(endpoint, request, { ...(await asThisDevice()), signal }),
    gcTime: 0,
  });
}

export const useCodePreview = <E extends CodePreviewCall>(endpoint: E, code: string) =>
  useQuery(codePreviewQuery(endpoint, code, useSession().signedIn));

/** Trades a code for a sign-in. */
export function useEntry<E extends typeof api.redeemPass | typeof api.joinAsGuest>(
  endpoint: E,
  onEntered: () => void,
) {
  return useMutation({
    async mutationFn(request: RequestOf<E>) {
      const { reply } = await write(endpoint, request, await asThisDevice());
      // The sign-in holds until the app closes, even on a full disk.
      await session.update(() => reply as Session).catch(() => {});
    },
    onSuccess: onEntered,
  });
}

export const useDoor = (tournamentId: string) => useApi(api.getDoor, byId(tournamentId));

export const usePrintPasses = (tournamentId: string) =>
  useMutation({
    mutationFn: async () => printPage((await call(api.printPasses, byId(tournamentId))).content),
  });
