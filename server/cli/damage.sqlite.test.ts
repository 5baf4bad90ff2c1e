import Database from "better-sqlite3";
import assert from "node:assert/strict";
import {
  closeSync,
  openSync,
  readdirSync,
  rmSync,
  statSync,
  truncateSync,
  writeSync,
} from "node:fs";
import { type TestContext, test } from "node:test";
import { api } from "../../core/contracts/api";
import { backupFolderIn } from "../db/files";
import { assertRefused } from "../testing/client";
import { byId } from "../testing/events";
import { eventually } from "../testing/eventually";
import { runningTable } from "../testing/runningTable";
import { runCommand } from "../testing/serverProcess";
import { through, useLaptop, useProcess } from "../testing/useProcess";

const PAGE_BYTES = 4096;

function zeroPage(file: string, page: number) {
  const fd = openSync(file, "r+");
  writeSync(fd, Buffer.alloc(PAGE_BYTES), 0, PAGE_BYTES, (page - 1) * PAGE_BYTES);
  closeSync(fd);
}

function withDatabase<Result>(file: string, use: (database: Database.Database) => Result) {
  const database = new Database(file);
  try {
    return use(database);
  } finally {
    database.close();
  }
}

const pageOfMatches = (file: string) =>
  withDatabase(file, (database) =>
    database.prepare("select rootpage from sqlite_master where name = 'matches'").pluck().get(),
  ) as number;

async function backedUpTable(t: TestContext) {
  const laptop = await useLaptop(t);
  const table = await runningTable(laptop.server);
  const backup = /to (.+)/.exec((await runCommand(["backup"], laptop.storage)).output)?.[1] ?? "";
  return { ...laptop, ...table, backup };
}

const damages: Record<string, (file: string) => void> = {
  "a zeroed page": (file) => zeroPage(file, pageOfMatches(file)),
  "a zeroed header": (file) => zeroPage(file, 1),
  "an emptied file": (file) => truncateSync(file, 0),
  "half a file": (file) => truncateSync(file, statSync(file).size / 2),
  "a missing file": (file) => rmSync(file),
  "a file that was copied without its -wal": (file) => {
    rmSync(file);
    withDatabase(file, (database) => database.pragma("journal_mode = WAL"));
  },
};

test("damage stops the start with advice, and following it brings the event back", async (t) => {
  const { server, storage, file, backup, match, player } = await backedUpTable(t);
  await server.stop();
  for (const [name, damage] of Object.entries(damages)) {
    damage(file);
    const start = await runCommand([], storage);
    assert.equal(start.status, 1, name);
    assert.match(start.output, /^The database \S+ is (damaged|missing)/, name);
    assert.ok(start.output.includes(`restore "${backup}"`), name);
    assert.equal((await runCommand(["restore", backup], storage)).status, 0, name);
  }
  const names = readdirSync(backupFolderIn(storage.DATA_DIR));
  assert.equal(names.filter((name) => name.endsWith("-damaged.sqlite")).length, 5);
  await through(await useProcess(t, storage), player).call(api.startMatch, byId(match.id));
});

test("damage under a running server is reported, and a restore mends it with no restart", async (t) => {
  const { server, storage, file, backup, roundId, match, player } = await backedUpTable(t);
  const socket = await server.visitor.openSocket();
  await socket.subscribe({ roundId });
  await eventually(() => assert.equal(statSync(`${file}-wal`).size, 0));
  zeroPage(file, pageOfMatches(file));
  // Another program's write makes the server read its pages afresh.
  withDatabase(file, (database) => database.exec("update users set theme = 'dark'"));

  await assertRefused(player.call(api.getMatch, byId(match.id)), "unavailable", /damaged/);
  await assertRefused(server.visitor.call(api.getHealth), "unavailable", /damaged/);
  const rename = () => player.call(api.updateMe, { body: { displayName: "Ada" } });
  await assertRefused(rename(), "unavailable", /damaged/);
  await eventually(() => assert.ok(server.output().includes(`restore "${backup}"`)));

  const { status, output } = await runCommand(["restore", backup], storage);
  assert.match(output, /set aside/);
  assert.equal(status, 0);
  await socket.next("resync");
  await server.visitor.call(api.getHealth);
  await player.call(api.startMatch, byId(match.id));
  await socket.next("matchStarted");
});

test("a damaged backup is refused, and the database stays", async (t) => {
  const { server, storage, backup, match, player } = await backedUpTable(t);
  zeroPage(backup, pageOfMatches(backup));
  const { status, output } = await runCommand(["restore", backup], storage);
  assert.deepEqual([status, output.includes(backup)], [1, true]);
  await through(server, player).call(api.startMatch, byId(match.id));
});
