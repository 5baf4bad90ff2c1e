import type { Page } from "@playwright/test";
import { readdirSync } from "node:fs";
import { screenPaths } from "../core/screenPaths";
import { matchAtTableOne } from "../server/testing/matches";
import { button, expect, field, goTo, signIn, tab, test, text } from "./support";
import { VENUE_HOST } from "./support/chromium";

const LATER = /\/laterViews-\w+\.js/;
const SCREENS = /\/App-\w+\.js/;
const STILL_LOADING = /has yet to download/;

/** A first visit's 550 KB, less a 256-player round's replies. */
const MAX_FILE_BYTES = 527_000;

test("the round shows within the first visit's bytes, with no other view", async ({
  server,
  devices,
}) => {
  const { tournament } = await matchAtTableOne(server);
  const page = await devices.add({ host: VENUE_HOST });
  for (const putOff of [LATER, /\.ttf$/]) await page.route(putOff, () => {});
  await page.goto(screenPaths.eventPage(tournament.id, "live"), { waitUntil: "commit" });
  await expect(text(page, /^Ana/).first()).toBeVisible();
  await expect(page.getByRole("progressbar", { name: "Loading" })).toHaveCount(0);

  const files = await page.evaluate(() =>
    (performance.getEntriesByType("resource") as PerformanceResourceTiming[])
      .filter(({ name }) => !name.includes("/api/"))
      .map(({ encodedBodySize }) => encodedBodySize),
  );
  const bytes = files.reduce((sum, size) => sum + size);
  expect(bytes).toBeGreaterThan(100_000);
  expect(bytes, "name the new views in mobile/web/laterViews.ts").toBeLessThan(MAX_FILE_BYTES);
});

const routes = readdirSync(new URL("../mobile/app", import.meta.url), { recursive: true })
  .map((file) => `/${String(file).replaceAll("\\", "/")}`)
  .filter((file) => /(?<!_layout)\.tsx$/.test(file))
  .map((file) => file.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, "") || "/");

/** As the browser's Forward button does: no tap leads on from a screen that has no data. */
const jumpTo = (page: Page, path: string) =>
  page.evaluate((address) => {
    history.pushState(null, "", address);
    dispatchEvent(new PopStateEvent("popstate"));
  }, path);

test("after a first visit on plain http, every screen opens offline", async ({
  server,
  devices,
}) => {
  const { tournament, organizer, ana, match } = await matchAtTableOne(server);
  const page = await devices.add({ host: VENUE_HOST });
  const later = page.waitForEvent("requestfinished", (request) => LATER.test(request.url()));
  await page.goto("/");
  await later;
  await signIn(page, organizer);
  await goTo(page, screenPaths.eventPage(tournament.id, "live"));
  await expect(text(page, /^Ana/).first()).toBeVisible();
  await page.context().setOffline(true);

  for (const route of routes) {
    await test.step(route, async () => {
      const path = route
        .replace("events/[id]", `events/${tournament.id}`)
        .replace("matches/[id]", `matches/${match.id}`)
        .replace("+not-found", "nowhere")
        .replaceAll(/\[\w+\]/g, ana.registrationId);
      await jumpTo(page, path);
      const title = page.getByRole("main").getByRole("heading").first();
      await expect(title).not.toHaveText(/^(Loading|Something went wrong)$/);
      // The seat leads on to the round, but only if the event was read before the line went.
      const end = route === "/sign-in" ? "/" : path.replace(/seat$/, "(seat|live)");
      await expect(page).toHaveURL(new RegExp(`:\\d+${end}$`));
    });
  }
});

test("a screen and a sheet wait for code that failed to download, and then open", async ({
  server,
  devices,
}) => {
  const page = await devices.add({ host: VENUE_HOST });
  await page.route(SCREENS, (route) => route.abort(), { times: 2 });
  await page.route(LATER, (route) => route.abort());
  const { tournament } = await matchAtTableOne(server);
  await page.goto(screenPaths.event(tournament.id));
  await button(page, "Share").click();
  await expect(page.getByRole("dialog")).toContainText(STILL_LOADING);
  await button(page, "Close").click();
  await button(page, "Back").click();
  await tab(page, "Stats").click();
  await expect(text(page, STILL_LOADING)).toBeVisible();

  await page.unroute(LATER);
  await expect(page.getByRole("heading", { name: "Stats" })).toBeVisible();
});

test("a download that stalls is raced by another", async ({ devices }) => {
  const page = await devices.add({ host: VENUE_HOST });
  await page.clock.install();
  await page.route(LATER, () => {}, { times: 1 });
  const stalled = page.waitForRequest(LATER);
  await page.goto("/sign-in", { waitUntil: "commit" });
  await stalled;
  await page.clock.fastForward(21_000);
  await expect(field(page, "E-mail address")).toBeVisible();
});

test("a page whose code an upgrade has removed reloads where it is", async ({
  server,
  devices,
}) => {
  const page = await devices.add({ host: VENUE_HOST });
  let hasReloaded = false;
  await page.route(LATER, (route) =>
    hasReloaded ? route.continue() : route.fulfill({ status: 404 }),
  );
  await page.route("/", async (route) => {
    const body = (await (await fetch(server.url)).text()).replace(LATER, "/laterViews-0.js");
    await route.fulfill({ body, contentType: "text/html" });
  });
  await page.goto("/sign-in", { waitUntil: "commit" });
  await page.waitForRequest((request) => request.isNavigationRequest());
  hasReloaded = true;
  await expect(field(page, "E-mail address")).toBeVisible();
});
