import { Refusal } from "../../core/contracts/errors";

/** A place in a list that is sorted by one text column and then by id. */
export interface Cursor {
  key: string;
  id: string;
}

export function readCursor(cursor: string | undefined): Cursor | undefined {
  if (!cursor) return undefined;
  const [, key, id] = /^([\w:.-]+)~([\w-]+)$/.exec(cursor) ?? [];
  if (!key || !id) throw new Refusal("invalid", "cursor: Pass nextCursor as it came.", "cursor");
  return { key, id };
}

/** Cuts a page from `limit + 1` rows; the spare one shows that more follow. */
export function toPage<Item extends { id: string }>(
  rows: Item[],
  limit: number,
  keyOf: (item: Item) => string,
) {
  const items = rows.slice(0, limit);
  const last = rows.length > limit ? items.at(-1) : undefined;
  return { items, nextCursor: last ? `${keyOf(last)}~${last.id}` : null };
}
