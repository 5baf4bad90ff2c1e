import assert from "node:assert/strict";
import { test } from "node:test";
import { api } from "../../../core/contracts/api";
import { terminalMailer } from "../../gateways/mail";
import { Client, assertRefused } from "../../testing/client";
import type { TestServer } from "../../testing/testServer";
import { useServer } from "../../testing/useServer";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "./allowances";

const email = "ada@example.com";

async function askForCode(server: TestServer) {
  await server.visitor.call(api.requestCode, { body: { email } });
  return server.codeFor(email);
}
const signIn = (server: TestServer, code: string) =>
  server.visitor.call(api.signIn, { body: { email, code } });

test("a code signs in once, however the address and the code are typed", async (t) => {
  const server = await useServer(t);
  const code = await askForCode(server);
  assert.equal(server.mailbox[0]?.summary, `Sign-in code for ${email}: ${code}`);
  const { user } = await server.visitor.call(api.signIn, {
    body: { email: " Ada@Example.COM ", code: `${code.slice(0, 3)} ${code.slice(3)}` },
  });
  assert.equal(user.email, email);
  assert.equal(user.named, false);
  await assertRefused(signIn(server, code), "wrongCode");
  assert.equal((await signIn(server, await askForCode(server))).user.id, user.id);
});

test("a code expires, and allows five tries even when they come at once", async (t) => {
  const server = await useServer(t);
  const expired = await askForCode(server);
  server.advanceClock(10 * MINUTE_MS);
  await assertRefused(signIn(server, expired), "wrongCode");

  const code = await askForCode(server);
  const guesses = await Promise.all(
    Array.from({ length: 12 }, () =>
      signIn(server, "guess").catch((error: Error) => error.message),
    ),
  );
  assert.equal(guesses.filter((message) => message === "That code is not right.").length, 5);
  await assertRefused(signIn(server, code), "wrongCode");
});

test("one address gets ten codes an hour", async (t) => {
  const server = await useServer(t);
  for (let sent = 0; sent < 10; sent++) await askForCode(server);
  await assertRefused(askForCode(server), "rateLimited");
  server.advanceClock(HOUR_MS);
  assert.ok(await signIn(server, await askForCode(server)));
});

test("neither codes nor tokens are stored as they are sent", async (t) => {
  const server = await useServer(t);
  const code = await askForCode(server);
  const stored = await server.context.db.selectFrom("signInCodes").selectAll().execute();
  assert.ok(!stored.flatMap(Object.values).includes(code));
  const { token } = await signIn(server, code);
  const sessions = await server.context.db.selectFrom("sessions").selectAll().execute();
  assert.equal(sessions.length, 1);
  assert.ok(!JSON.stringify(sessions).includes(token));
});

test("256 people behind one address all sign in", async (t) => {
  const server = await useServer(t);
  const hall = await Promise.all(Array.from({ length: 256 }, () => server.signUp()));
  assert.equal(new Set(hall.map(({ id }) => id)).size, 256);
});

test("a token lasts while it is used, and ends when idle or signed out", async (t) => {
  const server = await useServer(t);
  const [busy, idle] = [await server.signUp(), await server.signUp()];
  server.advanceClock(80 * DAY_MS);
  await busy.call(api.getMe);
  server.advanceClock(80 * DAY_MS);
  await assertRefused(idle.call(api.getMe), "unauthorized");

  const socket = await busy.openSocket();
  assert.equal((await socket.subscribe({ account: true })).type, "subscribed");
  await busy.call(api.signOut);
  assert.equal((await socket.next("error")).error.code, "unauthorized");
  await assertRefused(busy.call(api.getMe), "unauthorized");
  await assertRefused(new Client(server.url).call(api.getMe), "unauthorized");
});

test("the server says whether it mails its codes or prints them", async (t) => {
  const [mailing, printing] = [await useServer(t), await useServer(t, { mailer: terminalMailer })];
  assert.deepEqual(await mailing.visitor.call(api.getCodeDelivery), { mailed: true });
  assert.deepEqual(await printing.visitor.call(api.getCodeDelivery), { mailed: false });
});
