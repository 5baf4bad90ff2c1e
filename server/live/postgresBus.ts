import { sql } from "kysely";
import pg from "pg";
import { CONNECT_TIMEOUT_MS } from "../db/postgres";
import type { Envelope, LiveBus } from "./bus";

const CHANNEL = "live";
const MAX_PAYLOAD_BYTES = 7_999;
const RETRY_MS = 500;
/** This connection only listens, so nothing else would notice that it has died. */
const KEEP_ALIVE_MS = 10_000;

/** Few enough that their ids leave most of a payload to the message. */
const USERS_PER_PAYLOAD = 50;

function splitAudience(envelope: Envelope): Envelope[] {
  if (envelope.kind !== "direct") return [envelope];
  const parts = Math.ceil(envelope.userIds.length / USERS_PER_PAYLOAD);
  return Array.from({ length: parts }, (_, part) => ({
    ...envelope,
    userIds: envelope.userIds.slice(part * USERS_PER_PAYLOAD, (part + 1) * USERS_PER_PAYLOAD),
  }));
}

/** A message too large for NOTIFY is replaced by word to its own audience to fetch again. */
function toPayload(envelope: Envelope, index: number) {
  // PostgreSQL folds equal payloads of one transaction into one; the index keeps them apart.
  const payload = JSON.stringify({ ...envelope, index });
  return Buffer.byteLength(payload) <= MAX_PAYLOAD_BYTES
    ? payload
    : JSON.stringify({ ...envelope, index, kind: "resync", message: undefined });
}

/** NOTIFY is part of its transaction, so every process hears of commits only, and in their order. */
export async function createPostgresBus(connectionString: string): Promise<LiveBus> {
  const listeners: ((envelopes: Envelope[]) => void)[] = [];
  const deliver = (envelope: Envelope) => listeners.forEach((listener) => listener([envelope]));
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let closed = false;

  async function connect() {
    client = new pg.Client({
      connectionString,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEP_ALIVE_MS,
    });
    client.on("error", () => {}); // "end" follows
    client.on("notification", ({ payload }) => payload && deliver(JSON.parse(payload) as Envelope));
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    client.once("end", reconnectSoon);
  }

  function reconnectSoon() {
    if (closed) return;
    retry = setTimeout(
      () => connect().then(() => deliver({ kind: "resync" }), reconnectSoon),
      RETRY_MS,
    );
  }

  await connect();
  return {
    async stage(db, envelopes) {
      if (envelopes.length > 0) {
        const payloads = envelopes.flatMap(splitAudience).map(toPayload);
        await sql`select pg_notify(${CHANNEL}, payload) from unnest(${payloads}::text[]) as payload`.execute(
          db,
        );
      }
      return () => {};
    },
    listen: (listener) => listeners.push(listener),
    async close() {
      closed = true;
      clearTimeout(retry);
      await client.end();
    },
  };
}
