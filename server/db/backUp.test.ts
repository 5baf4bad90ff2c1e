import Database from "better-sqlite3";
import assert from "node:assert/strict";
import { readdirSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { type TestContext, test } from "node:test";
import { api } from "../../core/contracts/api";
import { Person } from "../testing/client";
import { dumpOf } from "../testing/dump";
import { byId, eventWithPlayers } from "../testing/events";
import { submitNewList } from "../testing/lists";
import { finishRound, playRound, publishNextRound } from "../testing/rounds";
import { runCommand } from "../testing/serverProcess";
import { freshLocation } from "../testing/testStore";
import { useFolder, useProcess, useStorage } from "../testing/useProcess";
import { useServer } from "../testing/useServer";
import { backUp } from "./backUp";
import { type Migrations, appliedMigrations, migrations } from "./migrate";
import { replaceData, withBackup } from "./restore";
import { openSqlite } from "./sqlite";
import { openStore } from "./store";

async function storedLocation(t: TestContext) {
  const [location, folder] = [await freshLocation(), useFolder(t)];
  return location.kind === "postgres"
    ? { ...location, folder }
    : ({ kind: "sqlite", folder } as const);
}

test("a backup holds every row, and restores into an empty database", async (t) => {
  const server = await useServer(t);
  const event = await eventWithPlayers(server, 5);
  for (const player of event.players) await submitNewList(player);
  await playRound(event);
  const file = join(useFolder(t), "backup.sqlite");
  await backUp(server.context.db, file);

  const empty = await openStore(await freshLocation());
  t.after(() => empty.close());
  await withBackup(file, (backup) => replaceData(empty, backup));
  assert.deepEqual(await dumpOf(empty.db), await dumpOf(server.context.db));
  await assert.rejects(backUp(server.context.db, file), /exists/);
});

test("both commands work while the event runs, and restored data outranks what devices hold", async (t) => {
  const storage = await useStorage(t);
  const server = await useProcess(t, storage);
  const event = await eventWithPlayers(server, 4);
  const round = await publishNextRound(event);
  const file = join(useFolder(t), "backup.sqlite");
  assert.equal((await runCommand(["backup", file], storage)).status, 0);
  const later = await finishRound(event, round);

  const { status, output } = await runCommand(["restore", file], storage);
  assert.equal(status, 0);
  const restored = await server.visitor.call(api.getRound, byId(round.id));
  assert.deepEqual(
    restored.matches.map(({ state }) => state),
    ["waiting", "waiting"],
  );
  assert.ok(restored.version > later.version);
  assert.ok(
    restored.matches.every(
      ({ version }, index) => version > (later.matches[index]?.version ?? Infinity),
    ),
  );
  const standings = await server.visitor.call(api.getStandings, byId(event.tournament.id));
  assert.ok(standings.items.every(({ points }) => points === 0));

  const beforeRestore = /until now is in (.+)/.exec(output)?.[1] ?? "";
  await runCommand(["restore", beforeRestore], storage);
  const organizer = new Person(server.url, event.organizer.session);
  assert.equal((await organizer.call(api.getRound, byId(round.id))).state, "closed");
});

test("a file that is no backup is refused", async (t) => {
  for (const content of ["", "not a database, though long enough to look like a header"]) {
    const file = join(useFolder(t), "wrong.sqlite");
    writeFileSync(file, content);
    await assert.rejects(
      withBackup(file, async () => assert.fail("opened")),
      /not a Tournament Manager backup/,
    );
  }
});

const nextRelease = (fails: boolean): Migrations => ({
  ...migrations,
  "999": {
    async up(db) {
      await db.schema.createTable("later").addColumn("id", "text").execute();
      if (fails) throw new Error("Broken migration");
    },
  },
});

test("a database is copied before a migration, and then refused by the older release", async (t) => {
  const location = await storedLocation(t);
  const server = await useServer(t, { location });
  await eventWithPlayers(server, 2);
  const before = await dumpOf(server.context.db);

  await (await openStore(location, { known: nextRelease(false) })).close();
  const [name = ""] = readdirSync(join(location.folder, "backups"));
  const copy = openSqlite(join(location.folder, "backups", name));
  t.after(() => copy.destroy());
  assert.deepEqual(await dumpOf(copy), before);
  await assert.rejects(openStore(location), /newer release/);
});

test("a failed migration leaves the database as it was", async (t) => {
  const location = await storedLocation(t);
  await (await openStore(location)).close();
  await assert.rejects(openStore(location, { known: nextRelease(true) }), /Broken migration/);

  const { db, close } = await openStore(location);
  t.after(close);
  assert.deepEqual(await appliedMigrations(db), Object.keys(migrations));
  assert.ok(!("later" in (await dumpOf(db))));
});

test("a backup larger than the heap is restored, and made", async (t) => {
  const folder = useFolder(t);
  const [large, again] = [join(folder, "large.sqlite"), join(folder, "again.sqlite")];
  const server = await useServer(t);
  const { id } = await server.signUp();
  await backUp(server.context.db, large);
  const database = new Database(large);
  database
    .prepare(
      `with recursive n(i) as (select 1 union all select i + 1 from n where i < 500)
       insert into notifications (id, userId, type, title, body, path, createdAt)
       select i, ?, 'pairing', '', hex(randomblob(100000)), '', '2027' from n`,
    )
    .run(id);
  database.close();

  const storage = { ...(await useStorage(t)), NODE_OPTIONS: "--max-old-space-size=80" };
  assert.equal((await runCommand(["restore", large], storage)).status, 0);
  assert.equal((await runCommand(["backup", again], storage)).status, 0);
  assert.ok(statSync(again).size > 100_000_000);
});
