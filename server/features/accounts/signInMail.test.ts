import assert from "node:assert/strict";
import { Writable } from "node:stream";
import { type TestContext, test } from "node:test";
import type { SMTPServerOptions } from "smtp-server";
import { api } from "../../../core/contracts/api";
import { MAIL_CONNECTIONS } from "../../gateways/mail";
import { createSmtpMailer } from "../../gateways/smtp";
import { queueMail } from "../../jobs/mail";
import { assertRefused } from "../../testing/client";
import { dumpOf } from "../../testing/dump";
import { eventually } from "../../testing/eventually";
import { useSmtpServer } from "../../testing/smtpServer";
import { useServer } from "../../testing/useServer";
import { MINUTE_MS } from "../../time";
import { transact } from "../../work";

const ada = "ada@example.com";

async function serverWithMail(t: TestContext, options?: SMTPServerOptions) {
  const smtp = await useSmtpServer(t, options);
  const logged: string[] = [];
  const stream = new Writable({ write: (line, _, done) => (logged.push(String(line)), done()) });
  const server = await useServer(t, {
    mailer: createSmtpMailer(smtp.url, "events@example.org"),
    logger: { level: "info", stream },
  });
  const textFor = (email: string) => smtp.latestTo(email)?.text ?? "";
  /** Keeps the mail server from answering until the returned function is called. */
  function stall() {
    let resume = () => {};
    const resumed = new Promise<void>((resolve) => (resume = resolve));
    smtp.acknowledge = () => resumed;
    return resume;
  }
  return {
    smtp,
    server,
    logged,
    stall,
    ask: (email = ada) => server.visitor.call(api.requestCode, { body: { email } }),
    signIn: (code: string, email = ada) =>
      server.visitor.call(api.signIn, { body: { email, code } }),
    codeFor: (email = ada) => /\d{6}/.exec(textFor(email))?.[0] ?? "",
    linkFor: (email = ada) => new URL(/http\S+/.exec(textFor(email))?.[0] ?? ""),
  };
}

const codeIn = (link: URL) => new URLSearchParams(link.hash.slice(1)).get("code") ?? "";

test("256 people sign in at once through a mail server that takes 10 connections", async (t) => {
  const { smtp, server, ask, signIn, codeFor } = await serverWithMail(t, { maxClients: 10 });
  const hall = Array.from({ length: 256 }, (_, seat) => `seat${seat}@example.com`);
  await Promise.all(hall.map((email) => ask(email)));
  await server.settle();
  await Promise.all(hall.map((email) => signIn(codeFor(email), email)));
  assert.equal(smtp.received.length, 256);
  assert.ok(smtp.connections < 30, `${smtp.connections} connections`);
});

test("with slow mail the call still answers, and a code goes before waiting mail", async (t) => {
  const { smtp, server, stall, ask, signIn, codeFor } = await serverWithMail(t);
  const resume = stall();
  await transact(server.context, async (work) => {
    const mail = { to: "guest@example.com", subject: "Come", text: "Come", summary: "" };
    for (let queued = 0; queued < 60; queued++) await queueMail(work, mail);
  });
  await eventually(() => assert.equal(smtp.received.length, MAIL_CONNECTIONS));
  await ask();
  resume();
  await server.settle();
  assert.ok(smtp.received.findIndex(({ to }) => to === ada) < 30);
  assert.ok(await signIn(codeFor()));
});

test("a code that arrived works though the mail server never said so", async (t) => {
  const { server, stall, ask, signIn, codeFor } = await serverWithMail(t);
  const resume = stall();
  const asked = ask().catch(() => {});
  await eventually(() => assert.ok(codeFor()));
  const code = codeFor();
  await server.stop();
  await asked;
  resume();
  await server.resume();
  assert.ok(await signIn(code));
});

test("greylisting is no error, and the code follows, also over a restart", async (t) => {
  const { smtp, server, ask, signIn, codeFor } = await serverWithMail(t);
  smtp.greylisting = true;
  await ask();
  await server.stop();
  await server.resume();
  server.advanceClock(15 * MINUTE_MS);
  await server.settle();
  assert.deepEqual(smtp.received, []);

  smtp.greylisting = false;
  server.advanceClock(MINUTE_MS);
  await server.settle();
  assert.equal(smtp.received.length, 1);
  assert.ok(await signIn(codeFor()));
});

test("sends that fail say why, spend nothing and leave the earlier code working", async (t) => {
  const { smtp, ask, signIn, codeFor } = await serverWithMail(t);
  await ask();
  const arrived = codeFor();
  smtp.refused.add(ada);
  for (let tap = 0; tap < 12; tap++) await assertRefused(ask(), "invalid", /refuses this address/);
  smtp.refused.clear();
  await ask();
  assert.match(smtp.latestTo(ada)?.text ?? "", /^Your sign-in code is \d{6}\n/);

  await smtp.close();
  await assertRefused(ask(), "unavailable", /can't send mail/);
  assert.ok(await signIn(arrived));
});

test("a link survives previews and guesses, works once, and is in no log or table", async (t) => {
  const { server, logged, ask, signIn, codeFor, linkFor } = await serverWithMail(t);
  await ask();
  const link = linkFor();
  assert.equal(link.origin + link.pathname + link.search, `${server.url}/sign-in`);
  await fetch(link);
  for (let guess = 0; guess < 20; guess++) {
    await assertRefused(signIn("guess"), "wrongCode");
    await assertRefused(signIn("1".repeat(20)), "wrongCode");
  }
  await assertRefused(signIn(codeIn(link), "eve@example.com"), "wrongCode");
  const stored = JSON.stringify(await dumpOf(server.context.db));

  const uses = await Promise.allSettled([signIn(codeIn(link)), signIn(codeIn(link))]);
  assert.deepEqual(uses.map(({ status }) => status).sort(), ["fulfilled", "rejected"]);
  assert.ok(logged.length > 0);
  const secrets = new RegExp(`${codeIn(link)}|[" ]${codeFor()}\\b`);
  assert.doesNotMatch(stored + logged.join(""), secrets);
});
