import { randomUUID } from "node:crypto";
import { tmpdir } from "node:os";
import { join } from "node:path";
import pg from "pg";
import { tablesOf } from "../db/copy";
import { type StoreLocation, openStore } from "../db/store";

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

let knownTables: string[] | undefined;

/** Today's tables, each after those that it refers to. */
export async function tableNames() {
  if (knownTables) return knownTables;
  const store = await openStore({ kind: "memory" });
  return (knownTables = await tablesOf(store.db).finally(store.close));
}
