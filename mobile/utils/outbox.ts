import { z } from "zod";
import { type Refusal, errorDetailSchema } from "../../core/contracts/errors";
import { call, isTemporary } from "./api";
import { randomId } from "./randomId";
import { endTurn, takeTurn } from "./sendingTurn";
import { session } from "./session";
import { createUnsent } from "./unsent";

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

const flushes: (() => Promise<void>)[] = [];

/** A durable queue. Entries go in order, only under their own account, and at least once. */
export function createOutbox<Item>({ name, schema, send }: OutboxOptions<Item>) {
  const entrySchema = z.object({
    id: z.string(),
    userId: z.string(),
    queuedAt: z.string(),
    item: schema,
    refusal: errorDetailSchema.nullable(),
  }) as z.ZodType<OutboxEntry<Item>>;
  const stored = createUnsent(name, entrySchema);
  let flushing: Promise<void> | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;

  const remove = (id: string) => stored.remove((entry) => entry.id === id);
  const markRefused = (id: string, refusal: Refusal) =>
    stored.update((all) =>
      all.map((entry) => (entry.id === id ? { ...entry, refusal: refusal.toJSON() } : entry)),
    );

  const retryLater = () => void (retry = setTimeout(flush, RETRY_MS));

  async function sendAll() {
    await stored.loaded;
    clearTimeout(retry);
    for (;;) {
      const { token } = session.get();
      const entry = stored.own().find(({ refusal }) => !refusal);
      if (!token || !entry) return endTurn(name);
      if (!takeTurn(name)) return retryLater();
      try {
        await send(entry, (endpoint, request, options) =>
          call(endpoint, request, { ...options, token }),
        );
        await remove(entry.id);
      } catch (error) {
        if (isTemporary(error)) return retryLater();
        // If the mark can't be stored, the next start sends the entry and hears the refusal again.
        await markRefused(entry.id, error as Refusal).catch(() => {});
      }
    }
  }

  function flush() {
    return (flushing ??= sendAll().finally(() => (flushing = undefined)));
  }

  flushes.push(flush);

  return {
    /** The current account's entries, pending and refused. */
    entries: stored.own,
    useEntries: stored.useOwn,
    remove,
    flush,
    /** Resolves once the entry is on disk; it then leaves by itself. It takes the place of the entries that `replaces` picks. */
    async add(item: Item, replaces: (earlier: Item) => boolean = () => false) {
      const entry = { id: randomId(), queuedAt: new Date().toISOString(), item, refusal: null };
      await stored.add(entry, (earlier) => replaces(earlier.item)).finally(() => void flush());
      return entry.id;
    },
  };
}

export const flushOutboxes = () => Promise.all(flushes.map((flush) => flush()));
