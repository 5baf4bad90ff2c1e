import { readFileSync, readdirSync, writeFileSync } from "node:fs";
import { gunzipSync } from "node:zlib";
import type { Session } from "../core/contracts/accounts";
import { api } from "../core/contracts/api";
import { screenPaths } from "../core/screenPaths";
import { untyped } from "../server/db/copy";
import { replaceData, withBackup } from "../server/db/restore";
import { openSqlite } from "../server/db/sqlite";
import { Person } from "../server/testing/client";
import { byId } from "../server/testing/events";
import { expect, goTo, test } from "./support";
import { listRow } from "./support/lists";

interface Recorded {
  madeAt: string;
  matchId: string;
  /** What the device had yet to send of that match's scorecard. */
  card?: Record<string, unknown>;
  replies: { id: string; standings: Record<string, unknown> }[];
  storage: Record<string, string> & { session: string };
}

const fixtures = new URL("fixtures/", import.meta.url);
const unpack = (path: string) => gunzipSync(readFileSync(new URL(path, fixtures)));

for (const release of readdirSync(fixtures)) {
  test(`what release ${release} stored opens whole, on the server and on a device`, async ({
    server,
    devices,
  }, info) => {
    const recorded = JSON.parse(String(unpack(`${release}/device.json.gz`))) as Recorded;
    const file = info.outputPath("database.sqlite");
    writeFileSync(file, unpack(`${release}/database.sqlite.gz`));
    const { db, bus } = server.context;
    await withBackup(file, (backup) => replaceData({ db, bus }, backup));
    server.advanceClock(Date.parse(recorded.madeAt) - Date.now());

    const original = openSqlite(file);
    for (const { name } of await original.introspection.getTables()) {
      const rows = await untyped(original).selectFrom(name).selectAll().execute();
      expect(await untyped(db).selectFrom(name).selectAll().execute(), name).toMatchObject(
        // A restore moves these two on, so that open apps fetch again.
        rows.map(({ version, epoch, ...row }) => row),
      );
    }
    await original.destroy();
    for (const { id, standings } of recorded.replies) {
      expect(await server.visitor.call(api.getStandings, byId(id))).toMatchObject(standings);
    }

    // Under any other name, the device would rightly take the test's proxy for a relay.
    const page = await devices.add({ host: "localhost" }, recorded.storage);
    await page.goto("/");
    await goTo(page, screenPaths.lists);
    await expect(listRow(page, "Half-written")).toBeVisible();
    await expect(listRow(page, "Spring Offensive")).toBeVisible();

    const player = new Person(server.url, JSON.parse(recorded.storage.session).state as Session);
    await expect
      .poll(() => player.call(api.getMatch, byId(recorded.matchId)))
      .toMatchObject({ state: "reported", vpA: 72, vpB: 60 });
    expect(await player.call(api.getScorecard, byId(recorded.matchId))).toMatchObject(
      recorded.card ?? {},
    );
    await expect
      .poll(async () => JSON.stringify(await player.call(api.listLists)))
      .toContain("Unsent Unit");
    expect(await page.evaluate(() => Object.keys(localStorage).join())).not.toContain("unreadable");
  });
}
