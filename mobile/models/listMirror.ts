import { useQuery } from "@tanstack/react-query";
import { z } from "zod";
import { api } from "../../core/contracts/api";
import type { Endpoint } from "../../core/contracts/endpoint";
import { armyListSchema, listLimits } from "../../core/contracts/lists";
import { eventEntrySchema } from "../../core/contracts/submissions";
import { call } from "../utils/api";
import { session } from "../utils/session";
import { createStoredState } from "../utils/storage";
import { invalidate, keyOf, queryClient } from "./query";

/** Live messages keep a mirror fresh, so a screen that opens needn't ask again. */
const FRESH_MS = 60_000;

/** The disk holds this much of a mirror, the latest first. The rest needs a connection. */
const MAX_CHARACTERS = 400_000;

function thoseThatFit<Item>(items: Item[]) {
  let room = MAX_CHARACTERS;
  return items.filter((item) => {
    const { length } = JSON.stringify(item);
    if (length > room) return false;
    room -= length;
    return true;
  });
}

interface MirrorOptions<Item> {
  key: string;
  schema: z.ZodType<Item>;
  endpoint: Endpoint;
  fetchItems(signal: AbortSignal): Promise<{ items: Item[] }>;
}

/** The server's last word on a collection. It has room of its own, so other replies never push it out. */
function createMirror<Item>({ key, schema, endpoint, fetchItems }: MirrorOptions<Item>) {
  const stored = createStoredState({
    key,
    schema: z.object({ userId: z.string(), items: z.array(schema) }).nullable(),
    initial: null,
    trimCopy: (state) => state && { ...state, items: thoseThatFit(state.items) },
  });
  const queryKey = keyOf(endpoint);
  const itemsOf = (state: ReturnType<typeof stored.get>, userId?: string) =>
    state && state.userId === userId ? state.items : undefined;
  const get = () => itemsOf(stored.get(), session.get().user?.id);

  async function write(userId: string | undefined, items: Item[]) {
    if (!userId || userId !== session.get().user?.id) return;
    await stored.update(() => ({ userId, items }));
  }

  async function refresh({ signal }: { signal: AbortSignal }) {
    const userId = session.get().user?.id;
    const { items } = await fetchItems(signal);
    if (!signal.aborted) await write(userId, items);
    return null;
  }

  return {
    get,
    /** Takes in the reply to a change. A fetch that began before it starts again. */
    async change(userId: string, change: (items: Item[]) => Item[]) {
      const items = get();
      if (!items || queryClient.isFetching({ queryKey })) void invalidate(endpoint);
      await write(userId, change(items ?? []));
    },
    use() {
      const { token, user } = session.use();
      const data = stored.use((state) => itemsOf(state, user?.id));
      const { error, refetch } = useQuery({
        queryKey,
        queryFn: refresh,
        enabled: token !== null,
        staleTime: FRESH_MS,
      });
      return { data, error, refetch };
    },
  };
}

export const syncedLists = createMirror({
  key: "lists",
  schema: armyListSchema,
  endpoint: api.listLists,
  fetchItems: (signal) =>
    call(api.listLists, { query: { limit: listLimits.listsPerAccount } }, { signal }),
});

export const eventEntries = createMirror({
  key: "eventEntries",
  schema: eventEntrySchema,
  endpoint: api.listEventEntries,
  fetchItems: (signal) => call(api.listEventEntries, {}, { signal }),
});
