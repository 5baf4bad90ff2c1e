import assert from "node:assert/strict";
import { test } from "node:test";
import { api } from "../../../core/contracts/api";
import { terminalMailer } from "../../gateways/mail";
import { Client, assertRefused, signUpThrough } from "../../testing/client";
import { dumpOf } from "../../testing/dump";
import type { TestServer } from "../../testing/testServer";
import { useServer } from "../../testing/useServer";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../time";
import { transact } from "../../work";
import { countUse } from "./allowances";
import { removeExpiredSecrets } from "./housekeeping";
import { issueOperatorCode } from "./signInCodes";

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

test("a stranger who asks and guesses all day keeps nobody out, and has few guesses", async (t) => {
  const server = await useServer(t);
  let guessesThatCouldHit = 0;
  async function pester() {
    while (await askForCode(server).catch(() => "")) {
      for (let guess = 0; guess < 6; guess++) {
        const { message } = await signIn(server, "guess").then(
          () => assert.fail("A guess signed in."),
          (error: Error) => error,
        );
        if (message === "That code is not right.") guessesThatCouldHit++;
      }
    }
  }
  for (let hour = 0; hour < 5; hour++) {
    server.advanceClock(HOUR_MS);
    await pester();
  }
  assert.equal(guessesThatCouldHit, 30);
  assert.equal(server.mailbox.length, 33);

  server.advanceClock(14 * MINUTE_MS);
  await assertRefused(askForCode(server), "rateLimited", /Use the latest/);
  assert.ok(await signIn(server, server.codeFor(email)));
  assert.ok(await signIn(server, await askForCode(server)));
});

test("after ten codes and five wrong guesses, the owner asks once and is in", async (t) => {
  const server = await useServer(t);
  for (let sent = 0; sent < 10; sent++) await askForCode(server);
  for (let guess = 0; guess < 5; guess++) await assertRefused(signIn(server, "0"), "wrongCode");
  assert.ok(await signIn(server, await askForCode(server)));
});

test("a network that has used up its codes still gets them for accounts", async (t) => {
  const server = await useServer(t);
  await signIn(server, await askForCode(server));
  const network = { name: "codesByNetwork", limit: 0, periodMs: HOUR_MS };
  await transact(server.context, (work) => countUse(work, network, "127.0.0.1", 6000));
  for (const address of ["new@example.com", email]) {
    const asked = server.visitor.call(api.requestCode, { body: { email: address } });
    await assertRefused(asked, "rateLimited", /this network/);
  }
  await server.settle();
  assert.equal(server.codeFor("new@example.com"), "");
  assert.ok(await signIn(server, server.codeFor(email)));
});

test("the operator's code outlasts any guessing, works once and expires", async (t) => {
  const server = await useServer(t);
  const code = await issueOperatorCode(server.context.db, email);
  for (let guess = 0; guess < 40; guess++) await assertRefused(signIn(server, "0"), "wrongCode");
  assert.ok(await signIn(server, code));
  await assertRefused(signIn(server, code), "wrongCode");

  const late = await issueOperatorCode(server.context.db, email);
  server.advanceClock(HOUR_MS);
  await assertRefused(signIn(server, late), "wrongCode");
});

test("housekeeping forgets expired codes, and repeated calls after a week", async (t) => {
  const server = await useServer(t);
  const { db } = server.context;
  const { id: userId } = await server.signUp();
  await askForCode(server);
  const createdAt = new Date().toISOString();
  await db
    .insertInto("idempotencyKeys")
    .values({ userId, key: "key", requestHash: "hash", createdAt })
    .execute();
  async function rowsAfter(days: number) {
    server.advanceClock(days * DAY_MS);
    await removeExpiredSecrets(server.context);
    const { signInCodes, idempotencyKeys } = await dumpOf(db);
    return [signInCodes?.length, idempotencyKeys?.length];
  }
  assert.deepEqual(await rowsAfter(6), [0, 1]);
  assert.deepEqual(await rowsAfter(1), [0, 0]);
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
  const profile = { displayName: "Player", nationality: "GB" };
  const hall = await Promise.all(
    Array.from({ length: 256 }, (_, index) =>
      signUpThrough(server.visitor, `player${index}@example.com`, server.codeFor, profile),
    ),
  );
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
