import { api } from "../../core/contracts/api";
import type { ImportChoices, ImportedList } from "../../core/contracts/imports";
import { useAction } from "./action";
import { listIdOf, listOutbox } from "./listOutbox";
import { useLists } from "./lists";
import { useApi } from "./query";
import { discardUnsaved, useUnsavedLists } from "./unsavedLists";

const PENDING_POLL_MS = 3000;

export const useListAccount = () => useApi(api.getListAccount);

/** Tells the server which lists this device has edits of, so that it leaves them alone. */
export function useImportLists(onImported: (report: ImportedList[]) => void) {
  const unsavedLists = useUnsavedLists();
  const lists = useLists().data;
  const action = useAction(api.importLists, {
    async onSuccess({ items }) {
      onImported(items);
      for (const { outcome, list } of items)
        if (outcome === "updated" && list) await discardUnsaved(list.id);
    },
  });
  function run(replace: ImportChoices["replace"] = []) {
    const queued = listOutbox.own().map(({ item }) => listIdOf(item));
    const unsaved = unsavedLists
      .map(({ listId }) => listId)
      .filter((id) => !replace.some(({ listId }) => listId === id));
    action.mutate({ body: { unsent: [...new Set([...queued, ...unsaved])], replace } });
  }
  /** The edits that go are those on this device now, which may be later than the report's. */
  function replaceEdits(reported: { id: string; contentHash: string }) {
    const { id: listId, contentHash } = lists?.find(({ id }) => id === reported.id) ?? reported;
    run([{ listId, contentHash }]);
  }
  return { ...action, run, replaceEdits };
}

export const useSyncedResults = () =>
  useApi(api.listSyncedResults, undefined, {
    refetchInterval: ({ state }) =>
      state.data?.items.some((result) => result.state === "pending") ? PENDING_POLL_MS : false,
  });
