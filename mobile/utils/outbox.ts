import { z } from "zod";
import { Refusal, errorDetailSchema } from "../../core/contracts/errors";
import { type CallOptions, Unreachable, isTemporary } from "./api";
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
  /** What the server said when it last failed to take the entry, which is still being tried. */
  trouble?: string;
}

interface OutboxOptions<Item> {
  name: string;
  schema: z.ZodType<Item>;
  /** Entries about one subject go in order. One that keeps failing holds up no other subject. */
  subjectOf(item: Item): string;
  /** `options` has the token of the account that queued the entry, and the entry's own key. */
  send(entry: OutboxEntry<Item>, options: CallOptions): Promise<unknown>;
}

const flushes: (() => Promise<void>)[] = [];

/** A durable queue. Entries go only under their own account, and at least once. */
export function createOutbox<Item>({ name, schema, subjectOf, send }: OutboxOptions<Item>) {
  const entrySchema = z.object({
    id: z.string(),
    userId: z.string(),
    queuedAt: z.string(),
    item: schema,
    refusal: errorDetailSchema.nullable(),
    trouble: z.string().optional(),
  }) as z.ZodType<OutboxEntry<Item>>;
  const stored = createUnsent(name, entrySchema);
  let flushing: Promise<void> | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;

  const remove = (id: string) => stored.remove((entry) => entry.id === id);
  // If a mark can't be stored, the next start sends the entry and hears the same again.
  const mark = (id: string, fields: Partial<OutboxEntry<Item>>) =>
    stored
      .update((all) => all.map((entry) => (entry.id === id ? { ...entry, ...fields } : entry)))
      .catch(() => {});

  const retryLater = () => void (retry = setTimeout(() => void flush(), RETRY_MS));

  /** By subject, the longest ago first. They take turns, behind those that haven't failed. */
  const failed = new Set<string>();

  function nextEntry(skipped: Set<string>) {
    const waiting = stored.own().filter(({ refusal }) => !refusal);
    const subjects = new Set(waiting.map(({ item }) => subjectOf(item)));
    const next = [...[...subjects].filter((subject) => !failed.has(subject)), ...failed].find(
      (subject) => subjects.has(subject) && !skipped.has(subject),
    );
    return waiting.find(({ item }) => subjectOf(item) === next);
  }

  async function sendAll() {
    await stored.loaded;
    clearTimeout(retry);
    const skipped = new Set<string>();
    for (;;) {
      const { token } = session.get();
      const entry = nextEntry(skipped);
      if (!token || !entry) return skipped.size > 0 ? retryLater() : endTurn(name);
      if (!takeTurn(name)) return retryLater();
      const subject = subjectOf(entry.item);
      failed.delete(subject);
      try {
        await send(entry, { token, idempotencyKey: entry.id });
        await remove(entry.id);
      } catch (error) {
        if (!isTemporary(error)) {
          await mark(entry.id, { refusal: (error as Refusal).toJSON() });
          continue;
        }
        failed.add(subject);
        skipped.add(subject);
        if (error instanceof Unreachable) return retryLater();
        const isServersFault = error instanceof Refusal && error.code !== "unauthorized";
        if (isServersFault && !entry.trouble) await mark(entry.id, { trouble: error.message });
      }
    }
  }

  function flush() {
    return (flushing ??= sendAll().finally(() => (flushing = undefined)));
  }

  flushes.push(flush);

  return {
    /** The current account's entries, pending and refused. */
    own: stored.own,
    useOwn: stored.useOwn,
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
