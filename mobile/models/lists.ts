import { useMemo } from "react";
import { api } from "../../core/contracts/api";
import { type ArmyList, type ListInput, listInputSchema } from "../../core/contracts/lists";
import { hashOnDevice } from "../utils/listHash";
import { session } from "../utils/session";
import { discardDraft, pastedText } from "./listDrafts";
import { eventEntries, syncedLists } from "./listMirror";
import { type ListChange, type ListVersion, listOutbox, ofKind } from "./listOutbox";
import { type LiveHandlers, invalidate } from "./query";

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

const currentLists = () => withUnsent(syncedLists.get() ?? [], listOutbox.entries());

/** The latest edit first. `data` is undefined only while nothing at all is known. */
export function useLists() {
  const { data: synced, ...query } = syncedLists.use();
  const changes = listOutbox.useEntries();
  const data = useMemo(
    () => (synced || changes.length > 0 ? withUnsent(synced ?? [], changes) : undefined),
    [synced, changes],
  );
  return { ...query, data };
}

/** A refused save never reached the server, so what replaces it starts from the same version. */
function refusedSavesOf(listId: string, baseHash: string | null) {
  const refused = ofKind(listOutbox.entries(), "save").filter(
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
  await Promise.all([discardDraft(id), pastedText.keep(id, "")]);
}

function isOwnEcho(listId: string, contentHash: string | null) {
  const known = currentLists().find(({ id }) => id === listId);
  return (known?.contentHash ?? null) === contentHash;
}

export const listHandlers: LiveHandlers = {
  listSaved({ listId, contentHash }) {
    if (!isOwnEcho(listId, contentHash)) void invalidate(api.listLists);
  },
  registrationChanged({ registration }) {
    if (registration.userId === session.get().user?.id) void invalidate(api.listEventEntries);
  },
  tournamentChanged({ tournamentId }) {
    const isMine = eventEntries.get()?.some(({ tournament }) => tournament.id === tournamentId);
    if (isMine) void invalidate(api.listEventEntries);
  },
};
