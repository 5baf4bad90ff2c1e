import assert from "node:assert/strict";
import { type TestContext, test } from "node:test";
import { api } from "../../../core/contracts/api";
import { entryStatus } from "../../../core/events/entry";
import { Client, assertRefused } from "../../testing/client";
import { byId, publishEvent, tournamentBody } from "../../testing/events";
import { eventually } from "../../testing/eventually";
import { mailsOf } from "../../testing/notifications";
import { useServer } from "../../testing/useServer";
import { DAY_MS } from "../../time";
import { transact } from "../../work";
import { openSession } from "../accounts/sessions";

async function invitational(t: TestContext, access: "invite" | "request" = "invite") {
  const server = await useServer(t);
  const organizer = await server.signUp("Olivia");
  const at = byId((await publishEvent(organizer, { access })).id);
  return {
    server,
    organizer,
    at,
    ann: await server.signUp("Ann"),
    invite: (addresses: string) => organizer.call(api.invite, { ...at, body: { addresses } }),
    invitations: async () => (await organizer.call(api.listInvitations, at)).items,
  };
}

test("only the invited address sees and joins an invite-only event", async (t) => {
  const { server, at, ann, invite, invitations } = await invitational(t);
  const stranger = await server.signUp();
  await invite(`Ann <${ann.email.toUpperCase()}>`);

  await assertRefused(stranger.call(api.getTournament, at), "notFound");
  await assertRefused(server.visitor.call(api.listPlayers, at), "notFound");
  await assertRefused(stranger.call(api.join, at), "invalidInvite");

  const mine = await ann.call(api.listTournaments, { query: { scope: "mine" } });
  assert.deepEqual(
    mine.items.map(({ id, invited }) => [id, invited]),
    [[at.params.id, true]],
  );
  assert.equal(
    (await ann.call(api.listNotifications, { query: {} })).items[0]?.type,
    "inviteReceived",
  );
  assert.equal((await ann.call(api.join, at)).status, "registered");
  assert.equal((await invitations())[0]?.status, "accepted");
});

test("an invitation stands in for approval", async (t) => {
  const { at, ann, invite } = await invitational(t, "request");
  await invite(ann.email);
  assert.equal((await ann.call(api.join, at)).status, "registered");
});

test("a paste invites each address once, and names what it couldn't read", async (t) => {
  const { invite } = await invitational(t);
  await invite("bob@example.com");
  assert.deepEqual(await invite("Team list\nBob@example.com, cat@example.com\ncat@example.com"), {
    invited: ["cat@example.com"],
    alreadyInvited: ["bob@example.com"],
    unreadable: ["Team list"],
  });
});

test("a revoked invitation shuts its holder out, on an open socket too", async (t) => {
  const { organizer, at, ann, invite, invitations } = await invitational(t);
  await invite(ann.email);
  const socket = await ann.openSocket();
  assert.equal((await socket.subscribe({ tournamentId: at.params.id })).type, "subscribed");
  const invitation = byId((await invitations())[0]?.id ?? "");

  await assertRefused(ann.call(api.revokeInvitation, invitation), "forbidden");
  await assertRefused(ann.call(api.listInvitations, at), "forbidden");
  await assertRefused(
    ann.call(api.invite, { ...at, body: { addresses: "a@example.com" } }),
    "forbidden",
  );

  await organizer.call(api.revokeInvitation, invitation);
  assert.equal((await socket.next("error")).error.code, "notFound");
  await assertRefused(ann.call(api.join, at), "invalidInvite");
});

test("invitations expire at the deadline, and a later one allows a late entry", async (t) => {
  const { server, at, ann, invite, invitations } = await invitational(t);
  await invite(ann.email);
  server.advanceClock(6 * DAY_MS);
  assert.equal((await invitations())[0]?.status, "expired");
  await assertRefused(ann.call(api.join, at), "deadline");
  await invite(ann.email);
  assert.equal((await invitations())[0]?.status, "sent");
  assert.equal((await ann.call(api.requestLateEntry, at)).status, "requested");
});

test("the token is in no reply and no mail", async (t) => {
  const { server, organizer, at, invite } = await invitational(t);
  await invite("bob@example.com");
  const { token } = await server.context.db
    .selectFrom("invitations")
    .select("token")
    .executeTakeFirstOrThrow();
  const reply = await (await organizer.send(api.listInvitations, at)).text();
  assert.ok(!(reply + JSON.stringify(server.mailbox)).includes(token));
});

test("one account can't cause more than 1,000 mails a day", async (t) => {
  const { invite, invitations } = await invitational(t);
  await invite("bob@example.com");
  const many = Array.from({ length: 1000 }, (_, index) => `p${index}@example.com`).join("\n");
  await assertRefused(invite(many), "rateLimited", /1,000/);
  assert.equal((await invitations()).length, 1);
});

test("a removed player can't come back on the old invitation, but keeps the row", async (t) => {
  const { organizer, at, ann, invite } = await invitational(t);
  await organizer.call(api.editTournament, {
    ...at,
    body: { venue: "My kitchen", description: "Ring twice" },
  });
  await invite(ann.email);
  await organizer.call(api.removePlayer, byId((await ann.call(api.join, at)).id));

  await assertRefused(ann.call(api.join, at), "invalidInvite");
  await assertRefused(ann.call(api.getTournament, at), "notFound");
  const [row] = (await ann.call(api.listTournaments, { query: { scope: "mine" } })).items;
  assert.deepEqual(
    [row?.myRegistration?.seatLoss, row?.shutOut, row?.venue, row?.description],
    ["removed", true, null, ""],
  );
  await invite(ann.email);
  assert.equal((await ann.call(api.join, at)).status, "registered");
});

test("an invitee who withdrew can be invited again, or have the invitation revoked", async (t) => {
  const { organizer, at, ann, invite, invitations } = await invitational(t);
  const joinAndLeave = async () => ann.call(api.withdraw, byId((await ann.call(api.join, at)).id));
  await invite(ann.email);
  await joinAndLeave();
  assert.deepEqual((await invite(ann.email)).invited, [ann.email]);
  assert.equal(entryStatus(await ann.call(api.getTournament, at)), "invited");

  await joinAndLeave();
  const [invitation] = await invitations();
  assert.equal(invitation?.left, true);
  await organizer.call(api.revokeInvitation, byId(invitation.id));
  await assertRefused(ann.call(api.join, at), "invalidInvite");
});

test("an invitation to a draft says that it isn't open, and Publish sends word", async (t) => {
  const server = await useServer(t);
  const organizer = await server.signUp("Olivia");
  const at = byId((await organizer.call(api.createTournament, { body: tournamentBody() })).id);
  const bob = { email: "bob@example.com" };
  await organizer.call(api.invite, { ...at, body: { addresses: bob.email } });
  assert.match((await mailsOf(server, bob))[0]?.text ?? "", /not opened yet/);
  await organizer.call(api.publishTournament, at);
  await organizer.call(api.publishTournament, at);
  const [, ...later] = await mailsOf(server, bob);
  assert.deepEqual(
    later.map(({ text }) => /To take your seat/.test(text)),
    [true],
  );
});

test("invitations that a stop cut off go out after the next start", async (t) => {
  const delivered = new Set<string>();
  let room = Infinity;
  const server = await useServer(t, {
    mailer: {
      send: ({ to }) =>
        room-- > 0 ? Promise.resolve(void delivered.add(to)) : new Promise(() => {}),
    },
  });
  const { token } = await transact(server.context, (work) =>
    openSession(work, "olivia@example.com"),
  );
  const organizer = new Client(server.url, token);
  const at = byId((await organizer.call(api.createTournament, { body: tournamentBody() })).id);
  const addresses = Array.from({ length: 40 }, (_, index) => `p${index}@example.com`).join("\n");

  room = 10;
  await organizer.call(api.invite, { ...at, body: { addresses } });
  await eventually(() => assert.equal(delivered.size, 10));
  await server.stop();
  room = Infinity;
  await server.resume();
  await server.settle();
  assert.equal(delivered.size, 40);
  const { items } = await organizer.call(api.listInvitations, at);
  assert.deepEqual(new Set(items.map(({ mail }) => mail)), new Set(["delivered"]));
});
