import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Query } from "@tanstack/react-query";
import { z } from "zod";
import { api } from "../../core/contracts/api";
import type { Endpoint } from "../../core/contracts/endpoint";
import { capabilitiesOf } from "../../core/rights";
import { latestPublished } from "../../core/rounds/published";
import { isTemporary } from "../utils/api";
import { session } from "../utils/session";
import { SAVED_REPLIES_KEY } from "../utils/storage";
import { byId, getCached, pathOf, queryClient, scopeOfQuery } from "./cache";
import { entriesQuery, listsQuery } from "./listQueries";

// The device's one copy of what the server has said: a line with its owner, then a line a reply.

/** Browsers and Android allow a few megabytes in all, and unsent work must always find room. */
const MAX_CHARACTERS = 1_200_000;
/** Of the lists, and of the submitted ones. The latest stay; the rest need a connection. */
const MAX_LIST_CHARACTERS = 350_000;
const SAVE_EVERY_MS = 1000;

const replySchemas = new Map(
  Object.values<Endpoint>(api)
    .filter(({ method }) => method === "GET")
    .map(({ path, reply }) => [path, reply]),
);

const owner = () => session.get().user?.id ?? null;

const isAnyOf = (query: Query, ...endpoints: Endpoint[]) =>
  endpoints.some(({ path }) => path === pathOf(query));

const holdsLists = (query: Query) => isAnyOf(query, api.listLists, api.listEventEntries);

/** Lower goes first: what a player needs at the table, what helps there, then all else. */
function priorityOf(query: Query) {
  if (holdsLists(query) || isAnyOf(query, api.listRunningEvents)) return 0;
  const id = scopeOfQuery(query);
  if (!id || getCached(api.getTournament, byId(id))?.state !== "running") {
    return isAnyOf(query, api.getSubmittedList) ? 2 : 3;
  }
  if (isAnyOf(query, api.getTournament, api.listRounds)) return 0;
  if (isAnyOf(query, api.listTerrain)) return 1;
  if (!isAnyOf(query, api.getRound)) return isAnyOf(query, api.listLog) ? 3 : 2;
  const rounds = getCached(api.listRounds, byId(id))?.items ?? [];
  const current = latestPublished(rounds);
  return !current || query.queryHash.includes(current.id) ? 0 : 2;
}

function thoseThatFit<Item>(items: Item[], room: number, sizeOf: (item: Item) => number) {
  return items.filter((item) => {
    const size = sizeOf(item);
    if (size > room) return false;
    room -= size;
    return true;
  });
}

/** A live round is saved every second, so the replies beside it are written out only once. */
const lines = new WeakMap<object, string>();

function lineOf(query: Query) {
  const { queryKey, state } = query;
  let line = lines.get(state);
  if (!line) {
    const reply = state.data as { items: unknown[] };
    const sizeOf = (item: unknown) => JSON.stringify(item).length;
    const data = holdsLists(query)
      ? { ...reply, items: thoseThatFit(reply.items, MAX_LIST_CHARACTERS, sizeOf) }
      : reply;
    line = JSON.stringify({ queryKey, state: { data, dataUpdatedAt: state.dataUpdatedAt } });
    lines.set(state, line);
  }
  return line;
}

/** A failed refresh doesn't cost the last known reply, but a refusal does. */
const isWorthKeeping = ({ state: { data, error } }: Query) =>
  data !== undefined && (!error || isTemporary(error));

/** Finding no room on the disk is no failure: all of it can be fetched again. */
export async function saveReplies() {
  const ranked = queryClient
    .getQueryCache()
    .findAll({ predicate: isWorthKeeping })
    .map((query) => ({ query, priority: priorityOf(query), at: query.state.dataUpdatedAt }))
    .sort((a, b) => a.priority - b.priority || b.at - a.at)
    .map(({ query }) => lineOf(query));
  const kept = thoseThatFit(ranked, MAX_CHARACTERS, ({ length }) => length);
  const text = [JSON.stringify({ owner: owner() }), ...kept].join("\n");
  await AsyncStorage.setItem(SAVED_REPLIES_KEY, text).catch(() => {});
}

export function keepSavingReplies() {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isDue = false;
  function saveIfDue() {
    timer = isDue ? setTimeout(saveIfDue, SAVE_EVERY_MS) : undefined;
    if (isDue) void saveReplies();
    isDue = false;
  }
  const stop = queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== "updated" || event.action.type === "fetch") return;
    isDue = true;
    timer ??= setTimeout(saveIfDue);
  });
  return () => {
    stop();
    clearTimeout(timer);
  };
}

/** A reply saved by another release may no longer fit its contract. It is then fetched afresh. */
function restore(queryKey: readonly unknown[], data: unknown, updatedAt: number) {
  const reply = replySchemas.get(String(queryKey[0]));
  const paged = reply && z.object({ pages: z.array(reply), pageParams: z.array(z.unknown()) });
  const parsed = (queryKey.at(-1) === "pages" ? paged : reply)?.safeParse(data);
  if (parsed?.success) queryClient.setQueryData(queryKey, parsed.data, { updatedAt });
}

/** Release 0.1.0 knew no roles. An organizer who upgrades keeps their tools, offline too. */
function withOwnersRole(data: unknown) {
  const isOwn = (data as { organizerId?: string } | null)?.organizerId === owner();
  const role = { myRole: "owner", myCapabilities: capabilitiesOf("owner") };
  return isOwn ? { ...role, ...(data as object) } : data;
}

async function restoreSaved() {
  const [header = "{}", ...saved] =
    (await AsyncStorage.getItem(SAVED_REPLIES_KEY))?.trim().split("\n") ?? [];
  if ((JSON.parse(header) as { owner?: unknown }).owner !== owner()) return;
  for (const line of saved) {
    const { queryKey, state } = JSON.parse(line) as Query;
    restore(queryKey, withOwnersRole(state.data), state.dataUpdatedAt);
  }
}

/** Release 0.1.0 kept these two replies under keys of their own. */
async function adoptSeparateCopies() {
  const queries = { lists: listsQuery, eventEntries: entriesQuery };
  for (const [key, { queryKey }] of Object.entries(queries)) {
    const text = await AsyncStorage.getItem(key);
    if (!text) continue;
    const { state } = JSON.parse(text) as { state: { userId: string; items: unknown } };
    if (state.userId === owner()) restore(queryKey, { items: state.items, nextCursor: null }, 1);
    await AsyncStorage.removeItem(key);
    await saveReplies();
  }
}

/** What can't be read is fetched again. */
export async function restoreReplies() {
  await restoreSaved().catch(() => {});
  await adoptSeparateCopies().catch(() => {});
}
