import { api } from "../../core/contracts/api";
import { listLimits } from "../../core/contracts/lists";
import { queryOf, useApi } from "./query";

const allLists = { query: { limit: listLimits.listsPerAccount } };

/** Live messages keep these fresh, so a screen that opens needn't ask again. */
const staleTime = 60_000;

export const listsQuery = queryOf(api.listLists, allLists);
export const entriesQuery = queryOf(api.listEventEntries);

const itemsOf = <Item>({ items }: { items: Item[] }) => items;

/** The lists as the server has them. */
export const useSyncedLists = () => useApi(api.listLists, allLists, { staleTime, select: itemsOf });

/** The user's registrations, each with the list that it holds. */
export const useEventEntries = () =>
  useApi(api.listEventEntries, undefined, { staleTime, select: itemsOf });
