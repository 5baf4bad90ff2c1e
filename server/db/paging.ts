import { Refusal } from "../../core/contracts/errors";
import { limits } from "../limits";

/** A place in a list that is sorted by one text column and then by id. */
export interface Cursor {
  key: string;
  id: string;
}

export const badCursor = () =>
  new Refusal("invalid", "cursor: Pass nextCursor as it came.", "cursor");

export function readCursor(cursor: string | undefined): Cursor | undefined {
  if (!cursor) return undefined;
  const [, key, id] = /^([\w:.-]+)~([\w-]+)$/.exec(cursor) ?? [];
  if (!key || !id) throw badCursor();
  return { key, id };
}

const textBytesOf = (row: object) =>
  Object.values(row).reduce<number>(
    (sum, value) => sum + (typeof value === "string" ? Buffer.byteLength(value) : 0),
    0,
  );

/**
 * Cuts a page from `limit + 1` rows; the spare one shows that more follow. Large rows end it early,
 * so pass them as they are stored, before the work of parsing them.
 */
export function toPage<Item extends { id: string }>(
  rows: Item[],
  limit: number,
  keyOf: (item: Item) => string,
  bytesOf: (item: Item) => number = textBytesOf,
) {
  const items: Item[] = [];
  let bytes = 0;
  for (const row of rows) {
    if (items.length === limit || bytes >= limits.pageBytes) break;
    items.push(row);
    bytes += bytesOf(row);
  }
  const last = rows.length > items.length ? items.at(-1) : undefined;
  return { items, nextCursor: last ? `${keyOf(last)}~${last.id}` : null };
}
