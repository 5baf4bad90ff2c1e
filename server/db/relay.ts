import { sql } from "kysely";
import type { Envelope, LiveBus } from "../live/bus";
import type { Db } from "./database";

// SQLite has no NOTIFY. A command leaves its live messages in a table, in its own transaction.

export const relayingBus: LiveBus = {
  async stage(db, envelopes) {
    if (envelopes.length > 0) {
      const position = sql<number>`(select count(*) from "relayedEnvelopes")`;
      await db
        .insertInto("relayedEnvelopes")
        .values({ position, envelopes: JSON.stringify(envelopes) })
        .execute();
    }
    return () => {};
  },
  listen() {},
  async close() {},
};

export const hasRelayed = async (db: Db) =>
  (await db.selectFrom("relayedEnvelopes").select("position").limit(1).execute()).length > 0;

export async function takeRelayed(db: Db) {
  const rows = await db.deleteFrom("relayedEnvelopes").returningAll().execute();
  return rows
    .sort((a, b) => a.position - b.position)
    .flatMap(({ envelopes }) => JSON.parse(envelopes) as Envelope[]);
}
