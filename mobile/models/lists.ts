import { useMemo } from "react";
import { type ArmyList, type ListInput, listInputSchema } from "../../core/contracts/lists";
import { hashOnDevice } from "../utils/listHash";
import { queryClient } from "./cache";
import { type ListChange, type ListVersion, listOutbox, ofKind } from "./listOutbox";
import { listsQuery, useSyncedLists } from "./listQueries";
import { pastedText } from "./typed";
import { discardUnsaved } from "./unsavedLists";

/** A list as this device knows it: the server's, with the edits that have yet to reach it. */
export interface DeviceList extends ListVersion, Pick<ArmyList, "copyOf"> {
  unsent?: ListChange;
}

function withUnsent(synced: ArmyList[], changes: ListChange[]): DeviceList[] {
  return changes.reduce<DeviceList[]>((lists, change) => {
    const { item, refusal } = change;
    if (item.kind === "save") {
      const others = lists.filter(({ id }) => id !== item.list.id);
      return [{ ...item.list, copyOf: null, unsent: change }, ...others];
    }
    return item.kind === "delete" && !refusal
      ? lists.filter(({ id }) => id !== item.listId)
      : lists;
  }, synced);
}

const currentLists = () =>
  withUnsent(queryClient.getQueryData(listsQuery.queryKey)?.items ?? [], listOutbox.own());

/** The latest edit first. `data` is undefined only while nothing at all is known. */
export function useLists() {
  const { data: synced, error, refetch } = useSyncedLists();
  const changes = listOutbox.useOwn();
  const data = useMemo(
    () => (synced || changes.length > 0 ? withUnsent(synced ?? [], changes) : undefined),
    [synced, changes],
  );
  return { data, error, refetch };
}

/** A refused save never reached the server, so what replaces it starts from the same version. */
function refusedSavesOf(listId: string, baseHash: string | null) {
  const refused = ofKind(listOutbox.own(), "save").filter(
    ({ item, refusal }) => refusal && item.list.id === listId,
  );
  return {
    baseHash: refused[0] ? refused[0].item.baseHash : baseHash,
    includes: (item: ListChange["item"]) => refused.some((entry) => entry.item === item),
  };
}

/** Resolves once the list is on the device's disk. `baseHash` is null for a new list. */
export async function saveList(id: string, input: ListInput, baseHash: string | null) {
  const current = currentLists().find((list) => list.id === id);
  // The server hashes what its schema lets through, so the device does too.
  const {
    rawText = "",
    source = current?.source ?? "builder",
    externalId = current?.externalId ?? null,
    ...fields
  } = listInputSchema.parse(input);
  const content = { ...fields, rawText };
  const list = { ...content, id, source, externalId, contentHash: await hashOnDevice(content) };
  const refused = refusedSavesOf(id, baseHash);
  await listOutbox.add({ kind: "save", list, baseHash: refused.baseHash }, refused.includes);
  return list;
}

export async function deleteList({ id, contentHash }: ListVersion) {
  const refused = refusedSavesOf(id, contentHash);
  await listOutbox.add(
    { kind: "delete", listId: id, baseHash: refused.baseHash ?? contentHash },
    refused.includes,
  );
  await Promise.all([discardUnsaved(id), pastedText.keep(id, "")]);
}
