import { LRUCache } from "lru-cache";
import { promisify } from "node:util";
import { gzip } from "node:zlib";
import type { z } from "zod";
import type { Endpoint, ReplyOf } from "../../core/contracts/endpoint";

interface Entry {
  version: number | string;
  reply: Promise<object>;
}

/** Parsing strips every field that the contract does not name, so that none can leak. */
export const serializeReply = (schema: z.ZodType, reply: unknown) =>
  JSON.stringify(schema.parse(reply));

/**
 * A whole hall asks for the same round in the same second. A reply that is the same for all who may
 * see it is loaded, serialized and compressed once for each version of its tournament.
 */
export class SharedReplies {
  private readonly entries = new LRUCache<string, Entry>({ max: 200 });
  private readonly bodies = new WeakMap<object, { plain: string; gzipped: Buffer }>();

  /** Check the caller's right first. `load` must itself read all that the reply holds. */
  get<E extends Endpoint & { reply: z.ZodType<object> }, Reply extends ReplyOf<E> & object>(
    endpoint: E,
    id: string,
    { version }: Pick<Entry, "version">,
    load: () => Promise<Reply>,
  ) {
    const key = `${endpoint.path} ${id}`;
    let entry = this.entries.get(key);
    if (entry?.version !== version) {
      entry = { version, reply: load().then((reply) => this.encode(endpoint.reply, reply)) };
      this.entries.set(key, entry);
      entry.reply.catch(() => this.entries.delete(key));
    }
    return entry.reply as Promise<Reply>;
  }

  /** The ready bodies of a reply that came from `get`. */
  bodiesOf(reply: unknown) {
    return this.bodies.get(reply as object);
  }

  private async encode(schema: z.ZodType, reply: object) {
    const plain = serializeReply(schema, reply);
    this.bodies.set(reply, { plain, gzipped: await promisify(gzip)(plain) });
    return reply;
  }
}
