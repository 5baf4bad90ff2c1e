import { mkdirSync } from "node:fs";
import { join } from "node:path";
import { type LiveBus, createProcessBus } from "../live/bus";
import { createPostgresBus } from "../live/postgresBus";
import type { Db } from "./database";
import { migrate } from "./migrate";
import { openPostgres } from "./postgres";
import { IN_MEMORY, openSqlite } from "./sqlite";

export type StoreLocation =
  { kind: "memory" } | { kind: "sqlite"; folder: string } | { kind: "postgres"; url: string };

/** A database, with the bus that reaches every process which shares it. */
export interface Store {
  db: Db;
  bus: LiveBus;
  close(): Promise<void>;
}

function openDatabase(location: StoreLocation): Db {
  if (location.kind === "postgres") return openPostgres(location.url);
  if (location.kind === "memory") return openSqlite(IN_MEMORY);
  mkdirSync(location.folder, { recursive: true, mode: 0o700 });
  return openSqlite(join(location.folder, "tournaments.sqlite"));
}

export async function openStore(location: StoreLocation): Promise<Store> {
  const db = openDatabase(location);
  try {
    await migrate(db);
    const bus =
      location.kind === "postgres" ? await createPostgresBus(location.url) : createProcessBus();
    return {
      db,
      bus,
      async close() {
        await bus.close();
        await db.destroy();
      },
    };
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
