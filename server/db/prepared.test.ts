import { sql } from "kysely";
import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { freshLocation } from "../testing/testStore";
import type { Row } from "./database";
import { InsertWatch, prepared } from "./prepared";
import { type Store, openStore } from "./store";

let store: Store;
before(async () => (store = await openStore(await freshLocation())));
after(() => store.close());

const rowsNamed = (prefix: string, count: number) =>
  Array.from({ length: count }, (_, used) => ({ key: `${prefix}${used}`, used, resetsAt: "'?" }));

const insert = prepared((db, rows: Row<"allowances">[]) =>
  db.insertInto("allowances").values(rows),
);

test("a prepared query is built once for each shape, and takes each call's own values", async () => {
  const { db } = store;
  let builds = 0;
  const select = prepared((db, keys: string[], least: number | null) => {
    builds++;
    const all = db.selectFrom("allowances").select("used").where("key", "in", keys).orderBy("used");
    return least === null ? all : all.where("used", ">=", least).where("resetsAt", "!=", "fixed");
  });
  const usedOf = async (keys: string[], least: number | null) =>
    (await select(db, keys, least)).map(({ used }) => used);
  await insert(db, rowsNamed("a", 100));

  assert.deepEqual(await usedOf(["a1", "a2"], 0), [1, 2]);
  assert.deepEqual(await usedOf(["a3", "a4"], 4), [4]);
  assert.equal(builds, 1);
  assert.deepEqual(await usedOf(["a3", "a4"], null), [3, 4]);
  assert.deepEqual(await usedOf(["a5", "a6", "a7"], 6), [6, 7]);
  assert.equal(builds, 3);
  const everyKey = rowsNamed("a", 100).map(({ key }) => key);
  assert.deepEqual(await usedOf(everyKey, 98), [98, 99]);
  assert.deepEqual(await usedOf(everyKey, 99), [99]);
  assert.equal(builds, 4);
  const tooManyToKeep = rowsNamed("a", 20_000).map(({ key }) => key);
  assert.deepEqual(await usedOf(tooManyToKeep, 99), [99]);
});

test("a query that would bake a value into its text fails", async () => {
  const select = prepared((db, word: string) =>
    db
      .selectFrom("allowances")
      .select(sql`1`.as("one"))
      .where("key", "like", `${word}%`),
  );
  await assert.rejects(select(store.db, "a"), TypeError);
});

test("a watch sees each insert once, prepared or not, and no other caller's", async () => {
  const seen: unknown[] = [];
  const watch = new InsertWatch(store.db, (table, values) => seen.push([table, values.length]));
  await store.db
    .withPlugin(watch)
    .transaction()
    .execute(async (db) => {
      await insert(db, rowsNamed("b", 2));
      await insert(db, rowsNamed("c", 100));
      await db.insertInto("allowances").values(rowsNamed("d", 1)).execute();
    });
  await insert(store.db, rowsNamed("e", 2));
  assert.deepEqual(seen, [
    ["allowances", 6],
    ["allowances", 300],
    ["allowances", 3],
  ]);
});
