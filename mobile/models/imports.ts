import { api } from "../../core/contracts/api";
import type { ImportChoices, ImportedList } from "../../core/contracts/imports";
import { useAction } from "./action";
import { useDrafts } from "./listDrafts";
import { listIdOf, listOutbox } from "./listOutbox";
import { useApi } from "./query";

const PENDING_POLL_MS = 3000;

export const useListAccount = () => useApi(api.getListAccount);

/** Tells the server which lists this device has edits of, so that it leaves them alone. */
export function useImportLists(onImported: (report: ImportedList[]) => void) {
  const drafts = useDrafts();
  const action = useAction(api.importLists, { onSuccess: ({ items }) => onImported(items) });
  function run(replace: ImportChoices["replace"] = []) {
    const queued = listOutbox.own().map(({ item }) => listIdOf(item));
    const unsent = [...new Set([...queued, ...drafts.map(({ listId }) => listId)])];
    action.mutate({ body: { unsent, replace } });
  }
  return { ...action, run };
}

export const useSyncedResults = () =>
  useApi(api.listSyncedResults, undefined, {
    refetchInterval: ({ state }) =>
      state.data?.items.some((result) => result.state === "pending") ? PENDING_POLL_MS : false,
  });
