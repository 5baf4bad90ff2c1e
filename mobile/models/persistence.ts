import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { PersistedClient } from "@tanstack/react-query-persist-client";
import { z } from "zod";
import { api } from "../../core/contracts/api";
import type { Endpoint } from "../../core/contracts/endpoint";
import { session } from "../utils/session";
import { QUERY_CACHE_KEY } from "../utils/storage";

/** Browsers and Android allow a few megabytes in all, and unsent work must always find room. */
const MAX_CHARACTERS = 1_000_000;

type SavedQuery = PersistedClient["clientState"]["queries"][number];

const replySchemas = new Map(
  Object.values<Endpoint>(api)
    .filter(({ method }) => method === "GET")
    .map(({ path, reply }) => [path, reply]),
);

const owner = () => session.get().user?.id ?? null;

/** Keeps the most recent replies that fit. */
function serialize({ clientState, ...client }: PersistedClient) {
  const recentFirst = [...clientState.queries].sort(
    (a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt,
  );
  const kept: string[] = [];
  let room = MAX_CHARACTERS;
  for (const { state, ...query } of recentFirst) {
    const settled = { ...state, status: "success", error: null, fetchFailureReason: null };
    const text = JSON.stringify({ ...query, state: settled });
    if (text.length > room) break;
    room -= text.length;
    kept.push(text);
  }
  return `${JSON.stringify({ ...client, owner: owner() })}\n${kept.join("\n")}`;
}

/** A reply saved by another release may no longer fit its contract. It is then fetched afresh. */
function fitsContract({ queryKey, state }: SavedQuery) {
  const reply = replySchemas.get(String(queryKey[0]));
  if (!reply) return false;
  const schema = queryKey.at(-1) === "pages" ? z.object({ pages: z.array(reply) }) : reply;
  return schema.safeParse(state.data).success;
}

function deserialize(text: string): PersistedClient {
  const [header, ...saved] = text
    .trim()
    .split("\n")
    .map((line): unknown => JSON.parse(line));
  const client = header as PersistedClient & { owner: string | null };
  const queries = client.owner === owner() ? (saved as SavedQuery[]).filter(fitsContract) : [];
  return { ...client, clientState: { mutations: [], queries } };
}

export const persistOptions = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: QUERY_CACHE_KEY,
    serialize,
    deserialize,
  }),
  maxAge: Infinity,
  dehydrateOptions: {
    // A failed refresh must not cost the last known reply.
    shouldDehydrateQuery: ({ state }: { state: { data: unknown } }) => state.data !== undefined,
    shouldDehydrateMutation: () => false,
  },
};
