import Database from "better-sqlite3";
import { sql } from "kysely";
import assert from "node:assert/strict";
import { existsSync, readFileSync, renameSync, rmSync, statSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { api } from "../../core/contracts/api";
import { openSqlite } from "../db/sqlite";
import { byId } from "../testing/events";
import { eventually } from "../testing/eventually";
import { runningTable } from "../testing/runningTable";
import { runCommand } from "../testing/serverProcess";
import { through, useFolder, useLaptop, useProcess } from "../testing/useProcess";

test("a second server on a folder is refused and told of the first, until that is killed", async (t) => {
  const { server, storage } = await useLaptop(t);
  const lock = join(storage.DATA_DIR, "server.lock");
  rmSync(lock);
  await eventually(() => assert.ok(existsSync(lock)));
  for (const PORT of ["0", server.port]) {
    const { status, output } = await runCommand([], { ...storage, PORT });
    assert.equal(status, 1);
    assert.ok(output.includes(`in use by the server at ${server.url} (process ${server.pid})`));
  }
  await server.stop("SIGKILL");
  await (await useProcess(t, storage)).visitor.call(api.getHealth);
});

const losses: Record<string, (folder: string, file: string, elsewhere: string) => void> = {
  "its folder is deleted": (folder) => rmSync(folder, { recursive: true }),
  "its folder is moved": (folder, _, elsewhere) => renameSync(folder, join(elsewhere, "trash")),
  "its -wal file is deleted": (_, file) => rmSync(`${file}-wal`),
};
for (const [when, lose] of Object.entries(losses)) {
  test(`when ${when}, the server takes no more scores and saves those it took`, async (t) => {
    const { server, storage, file } = await useLaptop(t);
    const { match, player } = await runningTable(server);
    const report = (vpA: number) =>
      player.call(api.scoreMatch, { ...byId(match.id), body: { vpA, vpB: 50 } });
    await report(70);

    // A server that ran meanwhile could write its lock into the half-deleted folder.
    server.child.kill("SIGSTOP");
    try {
      lose(storage.DATA_DIR, file, useFolder(t));
    } finally {
      server.child.kill("SIGCONT");
    }
    await assert.rejects(report(80));
    assert.equal(await server.exited, 1);
    assert.match(server.output(), /deleted, moved or replaced.*start the server again/);

    const again = through(await useProcess(t, storage), player);
    assert.deepEqual((await again.call(api.getMatch, byId(match.id))).reportA, {
      vpA: 70,
      vpB: 50,
    });
  });
}

test("a write waits for another program's lock, while reads and sockets go on", async (t) => {
  const { server, file } = await useLaptop(t);
  const { roundId, match, player } = await runningTable(server);
  const other = new Database(file);
  t.after(() => other.close());

  other.exec("begin immediate");
  const starting = player.call(api.startMatch, byId(match.id));
  const socket = await server.visitor.openSocket();
  await socket.subscribe({ roundId });
  await server.visitor.call(api.getHealth);
  assert.equal((await player.call(api.getMatch, byId(match.id))).state, "waiting");
  other.exec("rollback");
  assert.equal((await starting).state, "inPlay");
  await socket.next("matchStarted");
});

test("a deleted account's address is in none of the database's files", async (t) => {
  const { server, file } = await useLaptop(t);
  const person = await server.signUp();
  const found = () =>
    [file, `${file}-wal`].some((each) => readFileSync(each).includes(person.email));
  assert.ok(found());
  await person.call(api.deleteMe);
  await eventually(() => assert.ok(!found()));
});

test("in a lull, the database's main file catches up", async (t) => {
  const { server, file } = await useLaptop(t);
  const { email } = await server.signUp();
  await eventually(() => assert.equal(statSync(`${file}-wal`).size, 0));
  assert.ok(readFileSync(file).includes(email));
});

test("a commit is flushed through the drive's cache on macOS too", async (t) => {
  const db = openSqlite(join(useFolder(t), "any.sqlite"));
  t.after(() => db.destroy());
  assert.deepEqual((await sql`pragma synchronous`.execute(db)).rows, [{ synchronous: 2 }]);
  assert.deepEqual((await sql`pragma fullfsync`.execute(db)).rows, [{ fullfsync: 1 }]);
});
