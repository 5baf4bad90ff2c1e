import type { Page } from "@playwright/test";
import { api } from "../core/contracts/api";
import { notificationTypeSchema } from "../core/contracts/notifications";
import { screenPaths } from "../core/screenPaths";
import type { Person } from "../server/testing/client";
import { byId } from "../server/testing/events";
import { matchAtTableOne } from "../server/testing/matches";
import { logOf } from "../server/testing/notifications";
import type { TestServer } from "../server/testing/testServer";
import { button, expect, goTo, signIn, test, text } from "./support";

/** Each has a switch that starts on. One more, for mail, starts off. */
const TYPES = notificationTypeSchema.options.length;

/** Signs in and waits until the device follows its account. Returns what its socket hears. */
async function signInAndListen(page: Page, person: Person) {
  const frames: string[] = [];
  page.on("websocket", (socket) =>
    socket.on("framereceived", ({ payload }) => frames.push(String(payload))),
  );
  await signIn(page, person);
  await expect.poll(() => frames.join()).toContain('"account":true');
  return frames;
}

test("with matchStarted off, an opponent's Start sends no push", async ({ server, device }) => {
  const { match, ana, bo, reload } = await matchAtTableOne(server);
  const anas = await device(null);
  const frames = await signInAndListen(anas, ana);
  await goTo(anas, "/settings");
  const saved = anas.waitForResponse("**/notification-prefs/matchStarted");
  await anas.getByRole("switch", { name: "Match started" }).click();
  await saved;

  const bos = await device(bo, screenPaths.match(match.id));
  await button(bos, "Start game").click();
  await expect.poll(async () => (await reload()).state).toBe("inPlay");

  // A later type still arrives, which shows that the earlier one was not merely slow.
  await bo.call(api.finishMatch, byId(match.id));
  await expect(anas.getByRole("alert")).toContainText("game finished");
  expect(frames.join()).not.toContain("game started");
  expect((await logOf(ana)).map(({ type }) => type)).not.toContain("matchStarted");

  await anas.reload();
  await expect(anas.getByRole("switch", { name: "Match started" })).not.toBeChecked();
  await expect(anas.getByRole("switch", { checked: true })).toHaveCount(TYPES - 1);
});

async function openAnasLog(server: TestServer, page: Page) {
  const table = await matchAtTableOne(server);
  await signInAndListen(page, table.ana);
  await goTo(page, "/notifications");
  return table;
}

test("a notification shows as a banner and in the log, and both open its subject", async ({
  server,
  device,
}) => {
  const page = await device(null);
  const { match, bo } = await openAnasLog(server, page);
  await bo.call(api.startMatch, byId(match.id));

  await page.getByRole("alert").getByText("game started").click();
  await expect(page).toHaveURL(screenPaths.match(match.id));
  await page.goBack();
  await expect(text(page, "Today")).toBeVisible();
  await button(page, /game started.*\d\d:\d\d/).click();
  await expect(page).toHaveURL(screenPaths.match(match.id));
});

test("a tap on Back while a banner covers it hides the banner, and opens nothing", async ({
  server,
  device,
}) => {
  const page = await device(null);
  const { match, bo } = await openAnasLog(server, page);
  const { x, y, width, height } = (await button(page, "Back").boundingBox())!;
  await bo.call(api.startMatch, byId(match.id));

  await button(page, "Hide this message").hover();
  await page.mouse.click(x + width / 2, y + height / 2);
  await expect(page.getByRole("alert")).toHaveCount(0);
  await expect(page).toHaveURL("/notifications");
});

test("a browser that blocks notifications says so above the switches", async ({
  server,
  device,
}) => {
  const page = await device(await server.signUp(), "/settings");
  const openWith = async (permission: NotificationPermission) => {
    await page.addInitScript(
      (value) => Object.defineProperty(Notification, "permission", { value, configurable: true }),
      permission,
    );
    await page.reload();
    await expect(page.getByRole("switch")).toHaveCount(TYPES + 1);
  };
  await openWith("default");
  await expect(text(page, "This browser blocks")).toBeHidden();
  await openWith("denied");
  await expect(text(page, "This browser blocks")).toBeVisible();
});
