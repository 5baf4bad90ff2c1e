import { useMutation } from "@tanstack/react-query";
import { api } from "../../core/contracts/api";
import type { ReplyOf } from "../../core/contracts/endpoint";
import type { ImportChoices } from "../../core/contracts/imports";
import { call } from "../utils/api";
import { useDrafts } from "./listDrafts";
import { listOutbox } from "./listOutbox";
import { invalidate, setCached, useAction, useApi } from "./query";

const PENDING_POLL_MS = 3000;

export const useListAccount = () => useApi(api.getListAccount);

function showConnection(connection: ReplyOf<typeof api.getListAccount>) {
  setCached(api.getListAccount, {}, connection);
  void invalidate(api.listSyncedResults);
}

export const useConnectListAccount = () =>
  useAction(api.connectListAccount, { onSuccess: showConnection });

export const useDisconnectListAccount = () =>
  useAction(api.disconnectListAccount, { onSuccess: showConnection });

const queuedListIds = () =>
  listOutbox.entries().map(({ item }) => (item.kind === "delete" ? item.listId : item.list.id));

/** Tells the server which lists this device has edits of, so that it leaves them alone. */
export function useImportLists() {
  const drafts = useDrafts();
  return useMutation({
    async mutationFn(replace: ImportChoices["replace"]) {
      await listOutbox.flush();
      const unsent = [...new Set([...queuedListIds(), ...drafts.map(({ listId }) => listId)])];
      const { items } = await call(api.importLists, { body: { unsent, replace } });
      await invalidate(api.listLists);
      return items;
    },
  });
}

export const useSyncedResults = () =>
  useApi(api.listSyncedResults, undefined, {
    refetchInterval: ({ state }) =>
      state.data?.items.some((result) => result.state === "pending") ? PENDING_POLL_MS : false,
  });

export const useRetrySyncedResults = () =>
  useAction(api.retrySyncedResults, { onSuccess: () => invalidate(api.listSyncedResults) });
