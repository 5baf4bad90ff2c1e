import { randomUUID } from "node:crypto";
import type { ArmyList, ListInput } from "../../../core/contracts/lists";
import { hashList } from "../../../core/lists";
import type { Work } from "../../work";
import { lockAccount } from "../accounts/users";
import { listsOf, lookUpList, noSuchList, toArmyList, toContentColumns } from "./queries";
import { assertRoomForList } from "./sizes";

type Version = Omit<ArmyList, "id" | "ownerId" | "copyOf" | "updatedAt">;

function versionOf(input: ListInput, earlier?: ArmyList): Version {
  const rawText = input.rawText ?? earlier?.rawText ?? "";
  return {
    ...input,
    rawText,
    source: input.source ?? earlier?.source ?? (rawText === "" ? "builder" : "paste"),
    externalId: input.externalId === undefined ? (earlier?.externalId ?? null) : input.externalId,
    contentHash: hashList({ ...input, rawText }),
  };
}

async function store(
  work: Work,
  place: Pick<ArmyList, "id" | "ownerId" | "copyOf">,
  version: Version,
) {
  const { id, ownerId, copyOf } = place;
  const { source, externalId, contentHash } = version;
  const columns = { ...toContentColumns(version), source, externalId, copyOf, updatedAt: work.now };
  await assertRoomForList(work.db, place, columns);
  const row = await work.db
    .insertInto("lists")
    .values({ ...columns, id, ownerId })
    .onConflict((conflict) =>
      conflict.column("id").doUpdateSet(columns).where("lists.ownerId", "=", ownerId),
    )
    .returningAll()
    .executeTakeFirst();
  if (!row) throw noSuchList();
  work.happenings.push({ type: "list", userId: ownerId, listId: id, contentHash });
  return toArmyList(row);
}

/** With an `id` that the owner already has, nothing is written and that list is returned. */
export async function createList(
  work: Work,
  ownerId: string,
  { id = randomUUID(), ...input }: ListInput & { id?: string },
) {
  await lockAccount(work, ownerId);
  const created = await lookUpList(work.db, ownerId, id);
  if (created) return created;
  return store(work, { id, ownerId, copyOf: null }, versionOf(input));
}

/** A device may have a whole run of such edits waiting; they all go to one copy. */
async function keepAsCopy(work: Work, list: ArmyList, version: Version, baseHash: string) {
  const copy = await listsOf(work.db, list.ownerId)
    .where("copyOf", "=", list.id)
    .where("contentHash", "in", [baseHash, version.contentHash])
    .executeTakeFirst();
  const id = copy?.id ?? randomUUID();
  return store(work, { id, ownerId: list.ownerId, copyOf: list.id }, version);
}

/**
 * Without `baseHash` the edit replaces whatever stands. With it, no edit is lost: one that clashes
 * with another device's becomes a copy, and one of a deleted list brings the list back.
 */
export async function updateList(
  work: Work,
  ownerId: string,
  id: string,
  { baseHash, ...input }: ListInput & { baseHash?: string },
) {
  await lockAccount(work, ownerId);
  const list = await lookUpList(work.db, ownerId, id);
  if (!list) {
    if (!baseHash) throw noSuchList();
    return createList(work, ownerId, { ...input, id });
  }
  const version = versionOf(input, list);
  if (baseHash && list.contentHash !== baseHash && list.contentHash !== version.contentHash) {
    return keepAsCopy(work, list, version, baseHash);
  }
  return store(work, { id, ownerId, copyOf: null }, version);
}
