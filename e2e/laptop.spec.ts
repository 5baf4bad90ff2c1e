import type { Page } from "@playwright/test";
import { rmSync } from "node:fs";
import { join } from "node:path";
import { api } from "../core/contracts/api";
import { screenPaths } from "../core/screenPaths";
import { byId } from "../server/testing/events";
import { runningTable } from "../server/testing/runningTable";
import {
  type ServerProcess,
  builtCommand,
  runCommand,
  scratchFolder,
  startServerProcess,
} from "../server/testing/serverProcess";
import { test as base, button, expect, field, goTo, text, wifi } from "./support";

interface Laptops {
  folder: string;
  /** The built command, on a data folder of this name. */
  start(name: string, port?: string): Promise<ServerProcess>;
}

const test = base.extend<{ laptops: Laptops }>({
  // eslint-disable-next-line no-empty-pattern
  async laptops({}, use) {
    const folder = scratchFolder();
    const started: ServerProcess[] = [];
    async function start(name: string, PORT = "0") {
      const server = await startServerProcess({ DATA_DIR: join(folder, name), PORT }, builtCommand);
      started.push(server);
      return server;
    }
    await use({ folder, start });
    await Promise.all(started.map((server) => server.stop()));
    rmSync(folder, { recursive: true });
  },
});

const STRANGER = "Another server answers at this address";

async function report(page: Page, { nameA, nameB }: { nameA: string; nameB: string | null }) {
  await button(page, "Report score").click();
  await field(page, `VP for ${nameA}`).fill("72");
  await field(page, `VP for ${nameB}`).fill("60");
  await button(page, "Send score").click();
}

test("an open app goes back with a restore, and stays live", async ({ laptops, device }) => {
  const site = await laptops.start("data");
  const { event, match, player } = await runningTable(site);
  const page = await device(player, screenPaths.match(match.id), { site });
  const env = { DATA_DIR: join(laptops.folder, "data") };
  const backup = join(laptops.folder, "backup.sqlite");
  await runCommand(["backup", backup], env);
  const confirm = () =>
    event.organizer.call(api.scoreMatch, { ...byId(match.id), body: { vpA: 80, vpB: 10 } });
  await confirm();
  await expect(text(page, /^Result confirmed/)).toBeVisible();

  await runCommand(["restore", backup], env);
  await expect(button(page, "Start game")).toBeVisible();
  await confirm();
  await expect(text(page, /^Result confirmed/)).toBeVisible();
});

test("another server at the address gets no token, and ours gets the score on its return", async ({
  laptops,
  device,
}) => {
  const site = await laptops.start("ours");
  const { match, player } = await runningTable(site);
  const page = await device(player, screenPaths.match(match.id), { site });
  await site.stop();
  await report(page, match);
  await expect(text(page, "Score pending")).toBeVisible();

  const frames: string[] = [];
  page.on("websocket", (line) =>
    line.on("framesent", ({ payload }) => frames.push(String(payload))),
  );
  const callsBefore = wifi(page).calls.length;
  const other = await laptops.start("other", site.port);
  await goTo(page, "/");
  await expect(text(page, STRANGER).first()).toBeVisible();
  await expect.poll(() => frames.length).toBeGreaterThan(1);
  await other.stop();
  expect(frames.filter((frame) => !frame.includes("ping"))).toEqual([]);
  expect(
    wifi(page)
      .calls.slice(callsBefore)
      .filter(({ headers }) => headers.authorization),
  ).toEqual([]);

  await laptops.start("ours", site.port);
  const stored = () => player.call(api.getMatch, byId(match.id));
  await expect.poll(async () => (await stored()).reportA).toEqual({ vpA: 72, vpB: 60 });
  await expect(text(page, STRANGER)).toHaveCount(0);
});

test("a browser can take a new installation for its server", async ({ laptops, device }) => {
  const site = await laptops.start("old");
  const { event, player } = await runningTable(site);
  const page = await device(player, "/", { site });
  await expect(text(page, event.tournament.name).first()).toBeVisible();
  await site.stop();
  await laptops.start("new", site.port);
  await button(page, "Use this server").click();
  await expect(button(page, "Sign in").first()).toBeVisible();
  await expect(text(page, event.tournament.name)).toHaveCount(0);
  await expect(text(page, STRANGER)).toHaveCount(0);
});

test("the Share sheet says how to open a server to phones", async ({ server, device }) => {
  const { event } = await runningTable(server);
  const page = await device(event.organizer);
  await goTo(page, screenPaths.event(event.tournament.id));
  await button(page, "Share").click();
  await expect(text(page, /npm run venue/)).toBeVisible();
});
