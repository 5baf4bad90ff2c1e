import { sql } from "kysely";
import assert from "node:assert/strict";
import { rmSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { scratchFolder } from "../testing/serverProcess";
import { IN_MEMORY, openSqlite } from "./sqlite";

test("a kept statement names its values rightly after its table has changed", async (t) => {
  const folder = scratchFolder();
  const [db, other] = [openSqlite(join(folder, "db")), openSqlite(join(folder, "db"))];
  t.after(async () => {
    await Promise.all([db.destroy(), other.destroy()]);
    rmSync(folder, { recursive: true });
  });
  const rows = async () => (await sql`select * from things`.execute(db)).rows;
  await sql`create table things as select 1 as a, 'two' as b`.execute(db);
  assert.deepEqual(await rows(), [{ a: 1, b: "two" }]);

  await sql`alter table things drop column a`.execute(db);
  await sql`alter table things add column c`.execute(db);
  assert.deepEqual(await rows(), [{ b: "two", c: null }]);
  await sql`alter table things add column d default 4`.execute(other);
  assert.deepEqual(await rows(), [{ b: "two", c: null, d: 4 }]);
});

test("a column's name stays a name, whatever it holds", async (t) => {
  const db = openSqlite(IN_MEMORY);
  t.after(() => db.destroy());
  const name = '": 0, [x]: `\\';
  const { rows } = await sql`select 1 as ${sql.id(name)}`.execute(db);
  assert.deepEqual(rows, [{ [name]: 1 }]);
});
