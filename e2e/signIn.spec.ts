import type { Page } from "@playwright/test";
import { api } from "../core/contracts/api";
import { issueOperatorCode } from "../server/features/accounts/signInCodes";
import type { TestServer } from "../server/testing/testServer";
import { button, expect, field, tab, test, text, wifi } from "./support";

async function mailedLink(server: TestServer, email: string) {
  await server.visitor.call(api.requestCode, { body: { email } });
  const { pathname, hash } = new URL(/http\S+/.exec(server.mailbox.at(-1)?.text ?? "")?.[0] ?? "");
  return pathname + hash;
}

async function enterAddress(page: Page, email: string) {
  await button(page, "Sign in").click();
  await field(page, "E-mail address").fill(email);
}

test("a link gets the owner past a stranger, once, and only at a tap", async ({
  server,
  devices,
}) => {
  const email = "ada+40k@example.com";
  const link = await mailedLink(server, email);
  for (let guess = 0; guess < 6; guess++) {
    await server.visitor.send(api.signIn, { body: { email, code: "guess" } });
  }
  const [preview, phone] = [await devices.add(), await devices.add()];
  await preview.goto(link);
  await expect(text(preview, `This signs you in on this device as ${email}.`)).toBeVisible();

  const requested: string[] = [];
  phone.on("request", (request) => requested.push(request.url().split("#")[0] ?? ""));
  await phone.goto(link);
  await button(phone, "Sign in").click();
  await expect(field(phone, "Display name")).toBeVisible();
  await phone.reload();
  await expect(field(phone, "Display name")).toBeVisible();
  expect(requested.join()).not.toMatch(/\d{20}/);

  await button(preview, "Sign in").click();
  await expect(text(preview, "This code no longer works. Ask for a new one.")).toBeVisible();
  await button(preview, "Get a new code").click();
  await expect(field(preview, "E-mail address")).toHaveValue(email);
});

test("somebody else's link doesn't replace a sign-in", async ({ server, device }) => {
  const page = await device(await server.signUp("Ana"));
  await page.goto(await mailedLink(server, "eve@example.com"));
  await expect(text(page, "This link is for another address")).toBeVisible();
  await button(page, "Stay signed in").click();
  await tab(page, "Profile").click();
  await expect(text(page, "Ana")).toBeVisible();
});

test("the terminal's whole line is a code, also when the reply was lost", async ({
  server,
  device,
}) => {
  const page = await device(null, "/profile");
  await enterAddress(page, "player2@example.com");
  wifi(page).loseReplies({ only: /auth\/code/, times: 1 });
  await button(page, "Send code").click();
  await expect.poll(() => server.mailbox.length).toBe(1);
  await button(page, "I have a code").click();
  await field(page, "Code").fill(server.mailbox[0]?.summary ?? "");
  await expect(field(page, "Display name")).toBeVisible();
});

test("the operator's long code is typed digit by digit", async ({ server, device }) => {
  const page = await device(null, "/profile");
  await enterAddress(page, "ada@example.com");
  await button(page, "I have a code").click();
  const code = await issueOperatorCode(server.context.db, "ada@example.com");
  await field(page, "Code").pressSequentially(code);
  await expect(field(page, "Display name")).toBeVisible();
});
