import { type ParsedMail, simpleParser } from "mailparser";
import assert from "node:assert/strict";
import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { type TestContext, test } from "node:test";
import { SMTPServer } from "smtp-server";
import { api } from "../../../core/contracts/api";
import { createSmtpMailer } from "../../gateways/smtp";
import { signUpThrough } from "../../testing/client";
import { byId, publishEvent } from "../../testing/events";
import { eventually } from "../../testing/eventually";
import { useServer } from "../../testing/useServer";

/** A real mail server on loopback, which turns away the addresses in `refused`. */
async function useSmtpServer(t: TestContext) {
  const inbox = new Map<string, ParsedMail>();
  const refused = new Set<string>();
  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, answer) =>
      answer(refused.has(address) ? new Error("No such mailbox") : null),
    onData: (stream, { envelope }, answer) =>
      void simpleParser(stream).then((mail) => {
        envelope.rcptTo.forEach(({ address }) => inbox.set(address, mail));
        answer();
      }, answer),
  });
  const listener = smtp.listen(0, "127.0.0.1");
  await once(listener, "listening");
  t.after(() => new Promise<void>((resolve) => smtp.close(resolve)));
  return { inbox, refused, url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}` };
}

test("codes and invitations go out by SMTP, and a mail that fails can be sent again", async (t) => {
  const { inbox, refused, url } = await useSmtpServer(t);
  const server = await useServer(t, {
    mailer: createSmtpMailer(url, "events@example.org"),
    publicUrl: () => "https://events.example.org",
  });
  const codeFor = (email: string) => /\d{6}/.exec(inbox.get(email)?.text ?? "")?.[0] ?? "";
  const organizer = await signUpThrough(server.visitor, "olivia@example.com", codeFor, {
    displayName: "Olívia",
    nationality: "PT",
  });
  const { id } = await publishEvent(organizer, { name: "Größe <b>Cup</b>", access: "invite" });
  const invite = () =>
    organizer.call(api.invite, {
      ...byId(id),
      body: { addresses: "ann@example.com\nbob@example.com" },
    });
  const mailStates = async () =>
    (await organizer.call(api.listInvitations, byId(id))).items.map(({ mail }) => mail);

  refused.add("bob@example.com");
  await invite();
  await eventually(async () => assert.deepEqual(await mailStates(), ["delivered", "failed"]));
  const mail = inbox.get("ann@example.com");
  assert.equal(mail?.subject, "You're invited to Größe <b>Cup</b>");
  assert.equal(mail.html, false);
  assert.ok(mail.text?.includes("Olívia invites you"));
  assert.ok(mail.text?.includes(`https://events.example.org/events/${id}`));

  refused.clear();
  assert.deepEqual((await invite()).invited, ["bob@example.com"]);
  await eventually(async () => assert.deepEqual(await mailStates(), ["delivered", "delivered"]));
});
