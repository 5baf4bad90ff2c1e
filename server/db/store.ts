import { mkdirSync } from "node:fs";
import { join } from "node:path";
import { type LiveBus, createProcessBus } from "../live/bus";
import { createPostgresBus } from "../live/postgresBus";
import { backUp, backupFileIn } from "./backUp";
import type { Db } from "./database";
import { appliedMigrations, migrate, migrations } from "./migrate";
import { openPostgres } from "./postgres";
import { IN_MEMORY, openSqlite } from "./sqlite";

/** `folder` holds the SQLite file, and with either engine the copies made before a migration. */
export type StoreLocation =
  | { kind: "memory" }
  | { kind: "sqlite"; folder: string }
  | { kind: "postgres"; url: string; folder: string };

/** A database, with the bus that reaches every process which shares it. */
export interface Store {
  db: Db;
  bus: LiveBus;
  close(): Promise<void>;
}

export const sqliteFileIn = (folder: string) => join(folder, "tournaments.sqlite");

export function openDatabase(location: StoreLocation): Db {
  if (location.kind === "postgres") return openPostgres(location.url);
  if (location.kind === "memory") return openSqlite(IN_MEMORY);
  mkdirSync(location.folder, { recursive: true, mode: 0o700 });
  return openSqlite(sqliteFileIn(location.folder));
}

export async function openStore(location: StoreLocation, known = migrations): Promise<Store> {
  const db = openDatabase(location);
  try {
    const applied = await appliedMigrations(db, known);
    if (applied.length < Object.keys(known).length) {
      if (applied.length > 0 && location.kind !== "memory") {
        await backUp(db, backupFileIn(location.folder, "before-upgrade"), known);
      }
      await migrate(db, known);
    }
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
