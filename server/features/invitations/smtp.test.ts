import assert from "node:assert/strict";
import { test } from "node:test";
import { api } from "../../../core/contracts/api";
import { createSmtpMailer } from "../../gateways/smtp";
import { signUpThrough } from "../../testing/client";
import { byId, publishEvent } from "../../testing/events";
import { eventually } from "../../testing/eventually";
import { useSmtpServer } from "../../testing/smtpServer";
import { useServer } from "../../testing/useServer";

test("codes and invitations go out by SMTP, and a mail that fails can be sent again", async (t) => {
  const { latestTo, refused, url } = await useSmtpServer(t);
  const server = await useServer(t, {
    mailer: createSmtpMailer(url, "events@example.org"),
    publicUrl: () => "https://events.example.org",
  });
  const codeFor = (email: string) => /\d{6}/.exec(latestTo(email)?.text ?? "")?.[0] ?? "";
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
  const mail = latestTo("ann@example.com");
  assert.equal(mail?.subject, "You're invited to Größe <b>Cup</b>");
  assert.equal(mail.html, false);
  assert.ok(mail.text?.includes("Olívia invites you"));
  assert.ok(mail.text?.includes(`https://events.example.org/events/${id}`));

  refused.clear();
  assert.deepEqual((await invite()).invited, ["bob@example.com"]);
  await eventually(async () => assert.deepEqual(await mailStates(), ["delivered", "delivered"]));
});
