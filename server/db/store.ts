import { randomUUID } from "node:crypto";
import { type LiveBus, createProcessBus } from "../live/bus";
import { createPostgresBus } from "../live/postgresBus";
import { backUp } from "./backUp";
import type { Db } from "./database";
import { FileWatch, idOfFile } from "./fileWatch";
import { backupFileIn, sqliteFileIn } from "./files";
import { type Migrations, appliedMigrations, migrate, migrations } from "./migrate";
import { openPostgres } from "./postgres";
import { relayingBus } from "./relay";
import { IN_MEMORY, openSqlite } from "./sqlite";
import { openInFolder } from "./sqliteFile";

/** `folder` holds the SQLite file, and with either engine the backups. */
export type StoreLocation =
  | { kind: "memory" }
  | { kind: "sqlite"; folder: string }
  | { kind: "postgres"; url: string; folder: string };

/** A command may take its time, and has no sockets of its own to send live messages to. */
export type StoreUser = "server" | "command";

/** A database, with the bus that reaches every process which shares it. */
export interface Store {
  db: Db;
  bus: LiveBus;
  /** On a SQLite file. */
  watch?: FileWatch;
  /** Throws while writes or live messages are known not to get through. */
  assertWorking(): void;
  close(): Promise<void>;
}

async function upgrade(db: Db, folder: string, known: Migrations) {
  const applied = await appliedMigrations(db, known);
  if (applied.length === Object.keys(known).length) return;
  if (applied.length > 0) await backUp(db, backupFileIn(folder, "before-upgrade"), known);
  await migrate(db, known);
}

/** A file that somebody copied into place may be older than what devices hold. */
async function noticeCopy(db: Db, fileId = "") {
  await db
    .updateTable("installation")
    .set({ fileId, epoch: randomUUID() })
    .where("fileId", "is distinct from", fileId)
    .execute();
}

async function openSqliteStore(folder: string, user: StoreUser, known: Migrations): Promise<Store> {
  const watch = new FileWatch(sqliteFileIn(folder));
  const db = await openInFolder(folder, known, { everyPage: user === "server", supervisor: watch });
  try {
    await upgrade(db, folder, known);
    if (user === "server") await noticeCopy(db, idOfFile(watch.file));
  } catch (error) {
    await db.destroy();
    throw error;
  }
  watch.start();
  return {
    db,
    bus: user === "server" ? createProcessBus() : relayingBus,
    watch,
    assertWorking: () => watch.beforeWrite(),
    close: () => db.destroy(),
  };
}

async function openPostgresStore(
  { url, folder }: { url: string; folder: string },
  user: StoreUser,
  known: Migrations,
): Promise<Store> {
  const patient = openPostgres(url, { patient: true });
  await upgrade(patient.db, folder, known).finally(patient.close);
  const pool = openPostgres(url, { patient: user === "command" });
  const bus = await createPostgresBus(url, pool.dropConnections);
  return {
    db: pool.db,
    bus,
    assertWorking: bus.assertListening,
    close: async () => void (await Promise.all([bus.close(), pool.close()])),
  };
}

export async function openStore(
  location: StoreLocation,
  { user = "server", known = migrations }: { user?: StoreUser; known?: Migrations } = {},
): Promise<Store> {
  if (location.kind === "postgres") return openPostgresStore(location, user, known);
  if (location.kind === "sqlite") return openSqliteStore(location.folder, user, known);
  const db = openSqlite(IN_MEMORY);
  await migrate(db, known);
  return { db, bus: createProcessBus(), assertWorking() {}, close: () => db.destroy() };
}
