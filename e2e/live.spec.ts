import type { Page } from "@playwright/test";
import { api } from "../core/contracts/api";
import type { Match } from "../core/contracts/matches";
import { findOwnMatch } from "../core/live/tables";
import { screenPaths } from "../core/screenPaths";
import { type TestEvent, byId, eventWithPlayers } from "../server/testing/events";
import { finishRound, publishNextRound } from "../server/testing/rounds";
import type { TestServer } from "../server/testing/testServer";
import { button, expect, test, text, wifi } from "./support";

async function openRound(server: TestServer, players: number) {
  const event = await eventWithPlayers(server, players);
  const round = await publishNextRound(event);
  const table = (number: number) => round.matches[number - 1]!;
  return { event, round, table, path: screenPaths.eventPage(event.tournament.id, "live") };
}

const start = ({ organizer }: TestEvent, { id }: Match) => organizer.call(api.startMatch, byId(id));

const report = ({ player }: TestEvent, match: Match, playerId: string | null, vpA = 72) =>
  player(playerId).call(api.scoreMatch, { ...byId(match.id), body: { vpA, vpB: 60 } });

const row = (page: Page, table: number) => button(page, new RegExp(`^Table ${table},`));

const expectConnection = (page: Page, status: RegExp) =>
  expect(page.getByRole("status", { name: /^Connection:/ })).toHaveText(status, {
    timeout: 30_000,
  });

/** Counts the page's loads from now on. */
function watchReloads(page: Page) {
  const loads: unknown[] = [];
  page.on("load", (load) => loads.push(load));
  return loads;
}

test("Start on one device shows the table in play on another", async ({ server, device }) => {
  const { event, table, path } = await openRound(server, 4);
  const watcher = await device(event.player(table(2).playerAId), path);
  const player = await device(event.player(table(1).playerAId), path);
  await expectConnection(watcher, /Live/);
  await expect(row(watcher, 1)).toContainText("Waiting");

  await button(player, "Start game").click();
  await expect(button(player, "Finish game")).toBeVisible();
  await expect(row(watcher, 1)).toContainText("In play");
  await expect(text(watcher, "1 in play · 1 waiting")).toBeVisible();
});

test("results reach a device without its fetching the round again", async ({ server, device }) => {
  const { event, round, table, path } = await openRound(server, 4);
  const page = await device(null, path);
  await expectConnection(page, /Live/);
  await start(event, table(1));
  await expect(row(page, 1)).toContainText("In play");
  wifi(page).cut({ only: new RegExp(`/rounds/${round.id}$`) });

  await report(event, table(2), table(2).playerBId);
  await expect(row(page, 2)).toHaveAccessibleName(/72 against .* 60, Finished, unconfirmed$/);
  await report(event, table(2), table(2).playerAId);
  await expect(row(page, 2)).toHaveAccessibleName(/72 against .* 60, Final$/);
});

test("a device that is cut off while five tables change catches up by itself", async ({
  server,
  device,
}) => {
  const { event, table, path } = await openRound(server, 12);
  const page = await device(event.player(table(6).playerAId), path);
  await expectConnection(page, /Live/);
  await expect(row(page, 1)).toContainText("Waiting");
  const reloads = watchReloads(page);

  await page.context().setOffline(true);
  await expectConnection(page, /Offline/);
  await expect(text(page, /^As of /)).toBeVisible();
  await Promise.all([1, 2].map((number) => start(event, table(number))));
  await Promise.all(
    [3, 4, 5].map((number) => report(event, table(number), table(number).playerAId)),
  );
  await Promise.all([4, 5].map((number) => report(event, table(number), table(number).playerBId)));
  await expect(row(page, 1)).toContainText("Waiting");

  await page.context().setOffline(false);
  const states = ["In play", "In play", "unconfirmed", "Final", "Final", "Waiting"];
  for (const [index, state] of states.entries()) {
    await expect(row(page, index + 1)).toContainText(state);
  }
  await expectConnection(page, /Live/);
  await expect(text(page, /^As of /)).toHaveCount(0);
  expect(reloads).toEqual([]);
});

test("devices come through a restart of the server in mid-round", async ({ server, device }) => {
  const { event, table, path } = await openRound(server, 6);
  const pages = [await device(event.player(table(1).playerAId), path), await device(null, path)];
  await start(event, table(1));
  for (const page of pages) await expect(row(page, 1)).toContainText("In play");
  const reloads = pages.map(watchReloads);

  await server.stop();
  for (const page of pages) await expectConnection(page, /Reconnecting|Offline/);
  await server.resume();
  await report(event, table(2), table(2).playerAId);
  for (const page of pages) {
    await expectConnection(page, /Live/);
    await expect(row(page, 2)).toContainText("unconfirmed");
  }
  await start(event, table(3));
  for (const page of pages) await expect(text(page, "2 in play · 0 waiting")).toBeVisible();
  expect(reloads.flat()).toEqual([]);
});

test("a running event appears on the Events tab, and each new round arrives by itself", async ({
  server,
  device,
}) => {
  const event = await eventWithPlayers(server, 4);
  const player = event.player("Player 1");
  const page = await device(player);
  await expect(text(page, "Winter Open").first()).toBeVisible();

  const first = await publishNextRound(event);
  await button(page, /Table \d against Player.*Round 1/).click();
  await expect(button(page, /^Your table: /)).toBeVisible();

  await finishRound(event, first);
  const own = findOwnMatch((await publishNextRound(event)).matches, player.id);
  await expect(button(page, new RegExp(`^Your table: ${own?.table},`))).toContainText(
    "New: round 2",
  );
  await expect(page.getByRole("alert")).toContainText(
    new RegExp(`table ${own?.table} against`, "i"),
  );

  await button(page, /^Round 1 · Finished · (Win|Loss)$/).click();
  await expect(row(page, 1)).toContainText("Final");
});

test("the round clock reads the same on a device whose own clock is wrong", async ({
  server,
  device,
}) => {
  const { event, path } = await openRound(server, 2);
  server.advanceClock(-5 * 3_600_000);
  const organizer = await device(event.organizer, path);
  const player = await device(event.player("Player 1"), path);

  await button(organizer, "Start clock").click();
  await button(organizer, "2 h 30 min").click();
  await organizer.getByRole("dialog").getByRole("button", { name: "Start clock" }).click();
  await expect(player.getByRole("timer")).toHaveText(/^2:2\d:\d\dleft in the round$/);

  await button(organizer, "Pause clock").click();
  await button(organizer, "Resume clock").waitFor();
  await button(organizer, "Change time").click();
  await button(organizer, "30 min").click();
  await button(organizer, "Add time").click();
  await expect(player.getByRole("timer")).toHaveText(/^2:5\d:\d\dPaused$/);
  await expect(organizer.getByRole("timer")).toHaveText(
    (await player.getByRole("timer").textContent()) ?? "",
  );
});

test("the organizer finds a mismatch and settles it from its row", async ({ server, device }) => {
  const { event, table, path } = await openRound(server, 6);
  const disputed = table(2);
  await report(event, disputed, disputed.playerAId, 72);
  await report(event, disputed, disputed.playerBId, 27);
  const visitor = await device(null, path);
  await expect(row(visitor, 2)).toContainText("no score yet");

  const page = await device(event.organizer, path);
  await button(page, /^Mismatch\s*1$/).click();
  await expect(row(page, 1)).toBeHidden();
  await button(page, "Settle table 2").click();
  await page.getByLabel(`VP for ${disputed.nameA}`).fill("72");
  await page.getByLabel(`VP for ${disputed.nameB}`).fill("60");
  await button(page, "Confirm result").click();

  await expect(text(page, "No tables here")).toBeVisible();
  await expect(row(visitor, 2)).toContainText("Final");
});

test("your table stays pinned as you scroll, and a report on it moves no row", async ({
  server,
  device,
}) => {
  const { event, table, path } = await openRound(server, 40);
  const own = table(1);
  const page = await device(event.player(own.playerAId), path);
  const pinned = button(page, /^Open your match/);
  await expectConnection(page, /Live/);
  await expect(pinned).toBeHidden();
  await row(page, 1).hover();
  await page.mouse.wheel(0, 700);
  await expect(pinned).toContainText("Waiting");
  await row(page, 12).hover();
  const before = await row(page, 12).boundingBox();

  await report(event, own, own.playerBId);
  await expect(pinned).toContainText("Confirm score");
  await row(page, 12).hover();
  expect(await row(page, 12).boundingBox()).toEqual(before);

  await page.mouse.wheel(0, -2000);
  await expect(pinned).toBeHidden();
  await expect(button(page, "Confirm score")).toBeInViewport();
  await page.mouse.wheel(0, 900);
  await pinned.click();
  await expect(page).toHaveURL(screenPaths.match(own.id));
});

test("seven tables show beside your own, and stay under a finger as its card grows", async ({
  server,
  device,
}) => {
  const { event, table, path } = await openRound(server, 20);
  const own = table(1);
  const page = await device(event.player(own.playerAId), path);
  await expectConnection(page, /Live/);
  await expect(row(page, 7)).toBeInViewport({ ratio: 1 });
  const before = await row(page, 5).boundingBox();

  const finger = [{ identifier: 1, pageX: 200, pageY: 600 }];
  await row(page, 5).dispatchEvent("touchstart", { touches: finger, changedTouches: finger });
  await report(event, own, own.playerBId);
  await expect(row(page, 1)).toContainText("Finished");
  expect(await row(page, 5).boundingBox()).toEqual(before);
  await row(page, 5).dispatchEvent("touchcancel", { changedTouches: finger });
  await expect(button(page, "Confirm score")).toBeInViewport({ ratio: 1 });
});

for (const reducedMotion of ["no-preference", "reduce"] as const) {
  test(`with motion at ${reducedMotion}, a changed row is highlighted, and then no longer`, async ({
    server,
    device,
  }) => {
    const { event, table, path } = await openRound(server, 4);
    const page = await device(null, path, { reducedMotion });
    await expectConnection(page, /Live/);
    await expect(row(page, 1)).toContainText("Waiting");
    const shown = page.waitForFunction(
      `document.querySelector("[data-testid=highlight]")?.style.opacity === "1"`,
    );
    await start(event, table(1));
    await shown;
    const highlight = page.getByTestId("highlight").first();
    await expect(highlight).toHaveCSS("opacity", "0");
  });
}
