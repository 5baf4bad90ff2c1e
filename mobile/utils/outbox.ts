import { useMemo } from "react";
import { z } from "zod";
import { type Refusal, errorDetailSchema } from "../../core/contracts/errors";
import { call, isTemporary } from "./api";
import { randomId } from "./randomId";
import { session } from "./session";
import { createStoredState } from "./storage";

const RETRY_MS = 5000;

export interface OutboxEntry<Item> {
  /** Made on the device, so that the server can tell a repeat from a new item. */
  id: string;
  userId: string;
  queuedAt: string;
  item: Item;
  /** A refused entry stays, and is not sent again, until it is removed. */
  refusal: z.output<typeof errorDetailSchema> | null;
}

interface OutboxOptions<Item> {
  name: string;
  schema: z.ZodType<Item>;
  /** `callAsOwner` keeps the token of the account that queued the entry. */
  send(entry: OutboxEntry<Item>, callAsOwner: typeof call): Promise<unknown>;
}

const outboxes: { flush(): Promise<void>; entries(): unknown[] }[] = [];

/** A durable queue. Entries go in order, only under their own account, and at least once. */
export function createOutbox<Item>({ name, schema, send }: OutboxOptions<Item>) {
  const entrySchema = z.object({
    id: z.string(),
    userId: z.string(),
    queuedAt: z.string(),
    item: schema,
    refusal: errorDetailSchema.nullable(),
  }) as z.ZodType<OutboxEntry<Item>>;
  const stored = createStoredState({
    key: `unsent/${name}`,
    schema: z.array(entrySchema),
    initial: [],
  });
  let flushing: Promise<void> | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;

  const entries = () => stored.get().filter(({ userId }) => userId === session.get().user?.id);
  const remove = (id: string) => stored.update((all) => all.filter((entry) => entry.id !== id));
  const markRefused = (id: string, refusal: Refusal) =>
    stored.update((all) =>
      all.map((entry) => (entry.id === id ? { ...entry, refusal: refusal.toJSON() } : entry)),
    );

  async function sendAll() {
    await stored.loaded;
    clearTimeout(retry);
    for (;;) {
      const { token } = session.get();
      const entry = entries().find(({ refusal }) => !refusal);
      if (!token || !entry) return;
      try {
        await send(entry, (endpoint, request, options) =>
          call(endpoint, request, { ...options, token }),
        );
        await remove(entry.id);
      } catch (error) {
        if (isTemporary(error)) return void (retry = setTimeout(flush, RETRY_MS));
        await markRefused(entry.id, error as Refusal);
      }
    }
  }

  function flush() {
    return (flushing ??= sendAll().finally(() => (flushing = undefined)));
  }

  const outbox = {
    entries,
    remove,
    flush,
    /** Resolves once the entry is on disk; it then leaves by itself. It takes the place of the entries that `replaces` picks. */
    async add(item: Item, replaces: (earlier: Item) => boolean = () => false) {
      const userId = session.get().user?.id;
      if (!userId) throw new Error("Only a known account can queue.");
      const entry = {
        id: randomId(),
        userId,
        queuedAt: new Date().toISOString(),
        item,
        refusal: null,
      };
      try {
        await stored.update((all) => [
          ...all.filter((earlier) => earlier.userId !== userId || !replaces(earlier.item)),
          entry,
        ]);
      } finally {
        void flush();
      }
      return entry.id;
    },
    /** The current account's entries, pending and refused. */
    useEntries() {
      const all = stored.use();
      const userId = session.use(({ user }) => user?.id);
      return useMemo(() => all.filter((entry) => entry.userId === userId), [all, userId]);
    },
  };
  outboxes.push(outbox);
  return outbox;
}

export const flushOutboxes = () => Promise.all(outboxes.map((outbox) => outbox.flush()));

export const countUnsent = () => outboxes.flatMap((outbox) => outbox.entries()).length;
