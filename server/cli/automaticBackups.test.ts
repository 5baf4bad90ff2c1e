import assert from "node:assert/strict";
import {
  copyFileSync,
  existsSync,
  mkdirSync,
  readdirSync,
  rmSync,
  utimesSync,
  writeFileSync,
} from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { api } from "../../core/contracts/api";
import { backupFolderIn, sqliteFileIn } from "../db/files";
import type { Client } from "../testing/client";
import { byId, eventWithPlayers } from "../testing/events";
import { eventually } from "../testing/eventually";
import { playRound, publishNextRound } from "../testing/rounds";
import { runCommand } from "../testing/serverProcess";
import { through, useFolder, useLaptop, useProcess, useStorage } from "../testing/useProcess";
import { NEWEST_KEPT, automaticBackupsIn, thinOut } from "./backupShelf";

const hasBackups = (shelf: string, count: number) =>
  eventually(async () => assert.equal((await automaticBackupsIn(shelf)).length, count));

test("each closed round is backed up, also to a stick, and a spare laptop carries on from it", async (t) => {
  const stick = join(useFolder(t), "stick");
  const storage = { ...(await useStorage(t)), BACKUP_DIR: join(stick, "backups") };
  const server = await useProcess(t, storage);
  const event = await eventWithPlayers(server, 4);
  await playRound(event);
  await hasBackups(backupFolderIn(storage.DATA_DIR), 1);
  assert.equal(server.output().match(/Is it plugged in/g)?.length, 1);
  assert.ok(!existsSync(stick));

  mkdirSync(stick);
  await hasBackups(storage.BACKUP_DIR, 1);
  await playRound(event);
  await hasBackups(storage.BACKUP_DIR, 2);
  const ranking = async (client: Client) =>
    (await client.call(api.getStandings, byId(event.tournament.id))).items;
  const before = await ranking(server.visitor);
  await server.stop("SIGKILL");

  const spareStorage = { DATA_DIR: join(useFolder(t), "data") };
  assert.equal((await runCommand(["restore", storage.BACKUP_DIR], spareStorage)).status, 0);
  const spare = await useProcess(t, spareStorage);
  assert.deepEqual(await ranking(spare.visitor), before);
  const next = await publishNextRound({ ...event, organizer: through(spare, event.organizer) });
  assert.equal(next.number, 3);
});

test("a backup that fails harms no round, and is made up for at the next start", async (t) => {
  const { server, storage, file } = await useLaptop(t);
  const shelf = backupFolderIn(storage.DATA_DIR);
  writeFileSync(shelf, "in the way");
  await playRound(await eventWithPlayers(server, 2));
  await eventually(() => assert.match(server.output(), /automatic backup failed/));
  await server.stop();
  rmSync(shelf);

  const DATA_DIR = useFolder(t);
  copyFileSync(file, sqliteFileIn(DATA_DIR));
  await useProcess(t, { DATA_DIR });
  await hasBackups(backupFolderIn(DATA_DIR), 1);
});

test("the newest backups stay, with each recent day's last and all that the operator made", async (t) => {
  const shelf = useFolder(t);
  const nameOf = (day: number, hour: number, reason = "automatic") =>
    `2027-03-${day}T${hour}-00-00-000Z-${reason}.sqlite`;
  const hours = Array.from({ length: 12 }, (_, index) => 10 + index);
  const own = [nameOf(10, 10, "backup"), nameOf(10, 10, "before-upgrade"), "holiday.jpg"];
  const [abandoned = "", underWay = ""] = [20, 21].map(
    (hour) => `${nameOf(17, hour)}.${crypto.randomUUID()}.partial`,
  );
  const all = [11, 12, 13, 14, 15, 16, 17].flatMap((day) => hours.map((hour) => nameOf(day, hour)));
  for (const name of [...all, ...own, abandoned, underWay]) writeFileSync(join(shelf, name), "");
  utimesSync(join(shelf, abandoned), 0, 0);

  await thinOut(shelf);
  const lastOfDays = [13, 14, 15, 16].map((day) => nameOf(day, 21));
  assert.deepEqual(
    readdirSync(shelf).sort(),
    [...own, underWay, ...lastOfDays, ...all.slice(-NEWEST_KEPT)].sort(),
  );
});
