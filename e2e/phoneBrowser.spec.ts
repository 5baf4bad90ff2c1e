import { devices as models } from "@playwright/test";
import { screenPaths } from "../core/screenPaths";
import { eventWithPlayers } from "../server/testing/events";
import { button, expect, test } from "./support";
import { VENUE_HOST } from "./support/chromium";

const android = { userAgent: models["Pixel 7"].userAgent, hasTouch: true };

test("on plain http, Copy link copies from inside its sheet", async ({ server, device }) => {
  const { tournament } = await eventWithPlayers(server, 0);
  const path = screenPaths.event(tournament.id);
  const page = await device(null, path, { host: VENUE_HOST });
  await button(page, "Share").click();
  await button(page, "Copy link").click();
  await expect(page.getByRole("alert")).toHaveText("Copied");

  await button(page, "Close").click();
  await button(page, "Back").click();
  await page.getByRole("searchbox").press("ControlOrMeta+v");
  await expect(page.getByRole("searchbox")).toHaveValue(server.url + path);
});

test("a phone's browser offers the app, with the server and the screen", async ({
  server,
  devices,
}) => {
  const { tournament } = await eventWithPlayers(server, 0);
  const path = screenPaths.event(tournament.id);
  const page = await devices.add(android);
  await page.goto(path);
  const leaving = page.evaluate<string>(`new Promise((resolve) =>
    navigation.addEventListener("navigate", (event) => {
      if (event.destination.sameDocument) return;
      event.preventDefault();
      resolve(event.destination.url);
    }))`);
  await button(page, "Open in the app").click();
  const link = new URL(await leaving);
  expect(`${link.protocol}//${link.host}`).toBe("tournaments://open");
  const { origin } = new URL(page.url());
  expect(Object.fromEntries(link.searchParams)).toEqual({ server: origin, path });

  await button(page, "Stay in the browser").click();
  await expect(button(page, "Open in the app")).toBeHidden();
  await page.goto("/settings");
  await expect(button(page, /^Open in the app/)).toHaveCount(1);
  await expect(button(page, "Stay in the browser")).toBeHidden();
});

test("the page has what a home screen needs", async ({ devices }) => {
  const page = await devices.add();
  await page.goto("/events/new");
  const fetchLinked = async (rel: string) =>
    page.request.get((await page.locator(`link[rel=${rel}]`).getAttribute("href")) ?? "");
  const manifest = await (await fetchLinked("manifest")).json();
  expect(manifest).toMatchObject({ start_url: "/", display: "standalone" });
  const icons = [await fetchLinked("apple-touch-icon")];
  for (const { src } of manifest.icons) icons.push(await page.request.get(src));
  expect(icons.map((icon) => icon.headers()["content-type"])).toEqual(Array(3).fill("image/png"));
});
