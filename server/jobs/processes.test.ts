import assert from "node:assert/strict";
import { test } from "node:test";
import { api } from "../../core/contracts/api";
import { MAIL_CONNECTIONS } from "../gateways/mail";
import { eventually } from "../testing/eventually";
import { useSmtpServer } from "../testing/smtpServer";
import { useProcess, useStorage } from "../testing/useProcess";

test("a server stops with mail stuck in its queue, and the next one sends all of it", async (t) => {
  const smtp = await useSmtpServer(t);
  smtp.acknowledge = () => new Promise(() => {});
  const settings = { ...(await useStorage(t)), SMTP_URL: smtp.url, LOG_LEVEL: "info" };
  const first = await useProcess(t, settings);
  const emails = Array.from({ length: 20 }, (_, seat) => `seat${seat}@example.com`);
  await Promise.all(
    emails.map((email) => first.visitor.call(api.requestCode, { body: { email } })),
  );
  await eventually(() => assert.equal(smtp.received.length, MAIL_CONNECTIONS));
  assert.equal(await first.stop(), 0);

  smtp.acknowledge = () => Promise.resolve();
  const second = await useProcess(t, settings);
  // Those that the mail server never acknowledged go again.
  await eventually(() => assert.equal(smtp.received.length, emails.length + MAIL_CONNECTIONS));
  for (const email of emails) {
    const code = /#code=(\d+)/.exec(smtp.latestTo(email)?.text ?? "")?.[1] ?? "";
    await second.visitor.call(api.signIn, { body: { email, code } });
    assert.ok(!(first.output() + second.output()).includes(code));
  }
});
