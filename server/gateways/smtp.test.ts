import assert from "node:assert/strict";
import { test } from "node:test";
import { useSmtpServer } from "../testing/smtpServer";
import { MailNotSent } from "./mail";
import { createSmtpMailer, isOnThisComputer } from "./smtp";

const from = "events@example.org";
const mail = { to: "ada@example.com", subject: "Hello", text: "Hello", summary: "" };
const withPassword = (url: string) => url.replace("//", "//club:secret@");
/** Treats the test's server as one on the internet. */
const remoteMailer = (url: string) => createSmtpMailer(withPassword(url), from, false);

test("only a mail server on this computer may go without TLS", () => {
  const local = ["localhost:25", "a:b@127.0.0.1", "127.8.9.10:25", "[::1]:25"];
  const remote = ["mail.example", "192.168.1.2", "localhost.example", "127.0.0.1.example"];
  for (const host of [...local, ...remote, "localhost:x@mail.example"]) {
    assert.equal(isOnThisComputer(`smtp://${host}`), local.includes(host), host);
  }
});

test("a server without STARTTLS gets no password and no mail, unless it is local", async (t) => {
  const smtp = await useSmtpServer(t);
  for (const url of [smtp.url, `${smtp.url}?ignoreTLS=true`]) {
    await assert.rejects(
      remoteMailer(url).send(mail),
      (error) => error instanceof MailNotSent && /offers no TLS/.test(error.message),
    );
  }
  assert.deepEqual([smtp.passwords, smtp.received], [[], []]);
  await createSmtpMailer(withPassword(smtp.url), from).send(mail);
  assert.equal(smtp.received.length, 1);
});

test("STARTTLS needs a certificate that holds, and then carries the password", async (t) => {
  const smtp = await useSmtpServer(t, { disabledCommands: [] });
  await assert.rejects(remoteMailer(smtp.url).send(mail), /certificate/);
  assert.deepEqual(smtp.passwords, []);

  await remoteMailer(`${smtp.url}?tls.rejectUnauthorized=false`).send(mail);
  assert.deepEqual(smtp.passwords, [{ password: "secret", encrypted: true }]);
  await createSmtpMailer(smtp.url, from).send(mail);
  assert.equal(smtp.received.length, 2);
});

test("a server that takes two connections gets all of a burst, and is asked for few more", async (t) => {
  const smtp = await useSmtpServer(t, { maxClients: 2 });
  const mailer = createSmtpMailer(smtp.url, from);
  await Promise.all(Array.from({ length: 40 }, () => mailer.send(mail)));
  assert.equal(smtp.received.length, 40);
  assert.ok(smtp.connections <= 10, `${smtp.connections} connections`);
});
