import type { Page } from "@playwright/test";
import { api } from "../core/contracts/api";
import { screenPaths } from "../core/screenPaths";
import { Client } from "../server/testing/client";
import { byId, publishEvent } from "../server/testing/events";
import { listBody } from "../server/testing/lists";
import { matchAtTableOne } from "../server/testing/matches";
import type { TestServer } from "../server/testing/testServer";
import { button, expect, goTo, test, text, wifi } from "./support";

async function askForCode(page: Page) {
  await button(page, "Send code").click();
  await expect(text(page, "Check your mail")).toBeVisible();
}

const enterCode = (page: Page, server: TestServer, email: string) =>
  page.getByLabel("Code", { exact: true }).fill(server.codeFor(email));

/** Calls the server with the token that the device has last sent. */
function signedInOn(page: Page, server: TestServer) {
  const { headers } = wifi(page).calls.findLast((call) => call.headers.authorization)!;
  return new Client(server.url, headers.authorization!.replace("Bearer ", ""));
}

const storedOnDevice = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

test("a first sign-in asks for a name and a country, then returns to its screen", async ({
  server,
  device,
}) => {
  const page = await device(null, "/lists");
  await button(page, "Sign in").click();
  await page.getByLabel("E-mail address").fill(" Zoe@Example.com ");
  await askForCode(page);

  // A phone may drop the page while its owner reads their mail.
  await page.reload();
  await enterCode(page, server, "zoe@example.com");
  await page.getByLabel("Display name").fill("Zoë");
  await button(page, /^Nationality/).click();
  await page.getByRole("searchbox").fill("scotland");
  await button(page, "United Kingdom").click();
  await button(page, "Continue").click();

  await expect(text(page, "Build or import your first list.")).toBeVisible();
  await goTo(page, "/settings");
  await expect(button(page, /Zoë.*United Kingdom.*zoe@example.com/)).toBeVisible();
});

test("a visitor who taps Join signs in and is back at the event", async ({ server, device }) => {
  const { id } = await publishEvent(await server.signUp());
  const ana = await server.signUp("Ana");
  const page = await device(null, screenPaths.event(id));
  await button(page, /join$/i).click();
  await page.getByLabel("E-mail address").fill(ana.email);
  await askForCode(page);
  await enterCode(page, server, ana.email);

  await expect(page).toHaveURL(screenPaths.event(id));
  await button(page, "Join").click();
  await expect(button(page, "Submit list")).toBeVisible();
});

test("an ended sign-in offers the same address, and unsent work then goes out", async ({
  server,
  device,
}) => {
  const { match, ana, reload } = await matchAtTableOne(server);
  const page = await device(ana, screenPaths.match(match.id));
  wifi(page).cut({ only: /score$/ });
  await button(page, "Report score").click();
  await page.getByLabel("VP for Ana").fill("72");
  await page.getByLabel("VP for Bo").fill("60");
  await button(page, "Send score").click();
  await expect(text(page, "Score pending")).toBeVisible();

  await signedInOn(page, server).call(api.signOut);
  wifi(page).heal();
  await goTo(page, "/settings");
  await button(page, /Sign in again as/).click();
  await expect(page.getByLabel("E-mail address")).toHaveValue(ana.email);
  await askForCode(page);
  await enterCode(page, server, ana.email);
  await expect(button(page, "Delete account")).toBeVisible();
  await expect.poll(async () => (await reload()).reportA).toEqual({ vpA: 72, vpB: 60 });
});

test("signing out ends the token and leaves only the theme on the device", async ({
  server,
  device,
}) => {
  const ana = await server.signUp("Ana Alvarez");
  await ana.call(api.createList, { body: listBody() });
  const page = await device(ana, "/lists");
  await expect(text(page, "Silent Legion")).toBeVisible();
  await goTo(page, "/settings");
  await page.getByRole("tab", { name: "Dark" }).click();
  await expect.poll(() => page.evaluate(() => localStorage.getItem("cache"))).toContain(ana.email);

  const phone = signedInOn(page, server);
  await button(page, "Sign out").click();
  await button(page, "Sign out of this device").click();
  await expect(text(page, "Signed out")).toBeVisible();
  await expect.poll(async () => (await phone.send(api.getMe)).status).toBe(401);
  await expect.poll(() => storedOnDevice(page)).toContain("cache");
  const stored = await storedOnDevice(page);
  for (const personal of [ana.id, ana.email, ana.name, phone.token, "Silent Legion"]) {
    expect(stored).not.toContain(personal);
  }

  await page.reload();
  await goTo(page, "/settings");
  await expect(button(page, /^Sign in/)).toBeVisible();
  await expect(page.getByRole("main")).toHaveCSS("background-color", "rgb(24, 24, 27)");
});

test("a deleted player's result stays, without their name", async ({ server, device }) => {
  const { match, organizer, ana, bo } = await matchAtTableOne(server);
  await organizer.call(api.scoreMatch, { ...byId(match.id), body: { vpA: 72, vpB: 60 } });
  const deleteAccount = async (page: Page) => {
    await button(page, "Delete account").click();
    await button(page, "Delete my account").click();
  };

  const organizers = await device(organizer, "/settings");
  await deleteAccount(organizers);
  await expect(text(organizers, /Winter Open.*End or cancel it first/)).toBeVisible();

  const anas = await device(ana, "/settings");
  await deleteAccount(anas);
  await expect(text(anas, "Your account is deleted")).toBeVisible();
  expect(await storedOnDevice(anas)).not.toContain(ana.email);

  const bos = await device(bo, screenPaths.match(match.id));
  await expect(text(bos, "Deleted player").first()).toBeVisible();
  await expect(text(bos, "72").first()).toBeVisible();
  await expect(text(bos, /\bAna\b/)).toHaveCount(0);
});
