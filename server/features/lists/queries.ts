import { Refusal } from "../../../core/contracts/errors";
import type { ArmyList } from "../../../core/contracts/lists";
import type { ListContent, ListUnit } from "../../../core/lists";
import type { Db, Row } from "../../db/database";
import { readCursor, toPage } from "../../db/paging";
import type { ContentColumns } from "../../db/tables/lists";
import { storedBytes } from "./sizes";

export const toContentColumns = (list: ListContent & { contentHash: string }): ContentColumns => ({
  name: list.name,
  faction: list.faction,
  detachments: JSON.stringify(list.detachments),
  disposition: list.disposition,
  pointsLimit: list.pointsLimit,
  units: JSON.stringify(list.units),
  rawText: list.rawText,
  contentHash: list.contentHash,
});

export const readContentColumns = <Stored extends ContentColumns>({
  detachments,
  units,
  ...rest
}: Stored) => ({
  ...rest,
  detachments: JSON.parse(detachments) as string[],
  units: JSON.parse(units) as ListUnit[],
});

export const toArmyList = (row: Row<"lists">): ArmyList => readContentColumns(row);

/** Another person's list is answered like a missing one. */
export const noSuchList = () => new Refusal("notFound", "This list doesn't exist, or was deleted.");

export const listsOf = (db: Db, ownerId: string) =>
  db.selectFrom("lists").selectAll().where("ownerId", "=", ownerId);

export async function lookUpList(db: Db, ownerId: string, id: string) {
  const row = await listsOf(db, ownerId).where("id", "=", id).executeTakeFirst();
  return row && toArmyList(row);
}

export async function findOwnList(db: Db, ownerId: string, id: string) {
  const list = await lookUpList(db, ownerId, id);
  if (!list) throw noSuchList();
  return list;
}

export async function pageOfLists(
  db: Db,
  ownerId: string,
  page: { cursor?: string; limit: number },
) {
  const after = readCursor(page.cursor);
  // Sizes first, so that only the page's own texts are ever read.
  let query = db
    .selectFrom("lists")
    .select(["id", "updatedAt", storedBytes("lists").as("bytes")])
    .where("ownerId", "=", ownerId)
    .orderBy("updatedAt", "desc")
    .orderBy("id", "desc");
  if (after) {
    query = query.where((eb) =>
      eb(eb.refTuple("updatedAt", "id"), "<", eb.tuple(after.key, after.id)),
    );
  }
  const { items, nextCursor } = toPage(
    await query.limit(page.limit + 1).execute(),
    page.limit,
    ({ updatedAt }) => updatedAt,
    ({ bytes }) => bytes,
  );
  if (items.length === 0) return { items: [], nextCursor };
  const ids = items.map(({ id }) => id);
  const rows = await listsOf(db, ownerId)
    .where("id", "in", ids)
    .orderBy("updatedAt", "desc")
    .orderBy("id", "desc")
    .execute();
  return { items: rows.map(toArmyList), nextCursor };
}
