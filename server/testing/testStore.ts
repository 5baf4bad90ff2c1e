import { sql } from "kysely";
import { randomBytes, randomUUID } from "node:crypto";
import { tmpdir } from "node:os";
import { join } from "node:path";
import pg from "pg";
import { tablesOf } from "../db/copy";
import type { Db } from "../db/database";
import { IN_MEMORY, openSqlite } from "../db/sqlite";
import { type Store, type StoreLocation, openStore } from "../db/store";
import { createProcessBus } from "../live/bus";
import { readRows, replaceRows } from "./rows";

/** Set by `npm run test:postgres`, which runs the same tests on a throw-away PostgreSQL. */
export const testPostgresUrl = process.env.TEST_DATABASE_URL;

/** An empty database of the caller's own. */
export async function freshLocation(): Promise<StoreLocation> {
  if (!testPostgresUrl) return { kind: "memory" };
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  const admin = new pg.Client(testPostgresUrl);
  await admin.connect();
  await admin.query(`create database ${name}`);
  await admin.end();
  const url = new URL(testPostgresUrl);
  url.pathname = name;
  return { kind: "postgres", url: url.href, folder: join(tmpdir(), name) };
}

async function describe(db: Db) {
  const { rows: definitions } = await sql<{ sql: string }>`
    select sql from sqlite_master where sql is not null order by rowid`.execute(db);
  const tables = await tablesOf(db);
  return {
    definitions: definitions.map((each) => each.sql),
    tables,
    rows: await readRows(db, tables),
    applied: await readRows(db, ["kysely_migration", "kysely_migration_lock"]),
  };
}

let described: ReturnType<typeof describe> | undefined;

/** What the migrations make of an empty database. */
const migrated = () =>
  (described ??= openStore({ kind: "memory" }).then(({ db, close }) =>
    describe(db).finally(close),
  ));

/** Today's tables, each after those that it refers to. */
export const tableNames = async () => (await migrated()).tables;

async function copyInMemory(): Promise<Store> {
  const { definitions, applied } = await migrated();
  const db = openSqlite(IN_MEMORY);
  for (const definition of definitions) await sql.raw(definition).execute(db);
  await replaceRows(db, applied);
  return { db, bus: createProcessBus(), assertWorking() {}, close: () => db.destroy() };
}

/** Migrated databases to which no connection is left. */
const vacated: StoreLocation[] = [];

async function reuseOnPostgres(): Promise<Store> {
  const location = vacated.pop() ?? (await freshLocation());
  const store = await openStore(location);
  let closing: Promise<void> | undefined;
  const close = () => (closing ??= store.close().then(() => void vacated.push(location)));
  return { ...store, close };
}

/** A new installation's store. Migrating one would take longer than most tests. */
export async function freshStore() {
  const store = await (testPostgresUrl ? reuseOnPostgres() : copyInMemory());
  await replaceRows(store.db, (await migrated()).rows);
  await store.db
    .updateTable("installation")
    .set({ secret: randomBytes(32).toString("hex"), epoch: randomUUID() })
    .execute();
  return store;
}
