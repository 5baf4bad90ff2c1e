import { sql } from "kysely";
import { setTimeout as pause } from "node:timers/promises";
import pg from "pg";
import { Lines, silence, unlessLate } from "../db/postgres";
import type { Envelope, LiveBus } from "./bus";

const CHANNEL = "live";
const MAX_PAYLOAD_BYTES = 7_999;
const RETRY_MS = 500;
/** This connection only listens, so nothing else would notice that it has gone silent. */
const HEARTBEAT_MS = 2000;
const SILENCE_MS = 5000;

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

/**
 * NOTIFY is part of its transaction, so every process hears of commits only, and in their order.
 * `onSilence` is told when a heartbeat goes unanswered: other connections are then likely dead too.
 */
export async function createPostgresBus(
  connectionString: string,
  onSilence: () => void,
): Promise<LiveBus & { assertListening(): void }> {
  const listeners: ((envelopes: Envelope[]) => void)[] = [];
  const deliver = (envelope: Envelope) => listeners.forEach((listener) => listener([envelope]));
  const lines = new Lines();
  let listening: pg.Client | undefined;
  let closed = false;

  async function connect() {
    const client = new pg.Client({ connectionString, stream: lines.open });
    client.on("error", () => {}); // "end" follows
    client.on("notification", ({ payload }) => payload && deliver(JSON.parse(payload) as Envelope));
    const ready = client.connect().then(() => client.query(`listen ${CHANNEL}`));
    await unlessLate(ready, SILENCE_MS, lines.cut).catch((error: unknown) => {
      lines.cut();
      throw error;
    });
    listening = client;
    client.once("end", () => void reconnect());
    void keepAsking(client);
  }

  async function keepAsking(client: pg.Client) {
    const giveUp = () => (lines.cut(), onSilence());
    while (listening === client) {
      await unlessLate(client.query("select"), SILENCE_MS, giveUp).catch(() => {});
      await pause(HEARTBEAT_MS, undefined, { ref: false });
    }
  }

  async function reconnect() {
    listening = undefined;
    while (!listening) {
      await pause(RETRY_MS, undefined, { ref: false });
      if (closed) return;
      await connect().catch(() => {});
    }
    deliver({ kind: "resync" });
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
    assertListening() {
      if (!listening) throw silence();
    },
    async close() {
      closed = true;
      if (listening) await lines.closeBy(listening.end());
      else lines.cut();
    },
  };
}
