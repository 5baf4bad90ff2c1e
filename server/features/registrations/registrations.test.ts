import assert from "node:assert/strict";
import { test } from "node:test";
import { api } from "../../../core/contracts/api";
import { assertRefused } from "../../testing/client";
import { byId, eventWithPlayers } from "../../testing/events";
import { eventually } from "../../testing/eventually";
import { tally } from "../../testing/race";
import { publishNextRound } from "../../testing/rounds";
import { pay } from "../../testing/tickets";
import { useServer } from "../../testing/useServer";
import { DAY_MS } from "../../time";

test("of twenty who join at once for the last seat, one gets it", async (t) => {
  const server = await useServer(t);
  const { tournament } = await eventWithPlayers(server, 1, { playerLimit: 2 });
  const crowd = await Promise.all(Array.from({ length: 20 }, () => server.signUp()));
  const endings = await tally(crowd.map((each) => each.call(api.join, byId(tournament.id))));
  assert.deepEqual(endings, { ok: 1, full: 19 });
});

test("two taps on Join make one registration", async (t) => {
  const server = await useServer(t);
  const { tournament } = await eventWithPlayers(server, 1, { playerLimit: 2 });
  const ann = await server.signUp();
  const tap = () => ann.call(api.join, byId(tournament.id));
  const [first, second] = await Promise.all([tap(), tap()]);
  assert.equal(first.id, second.id);
});

test("registration closes at its deadline", async (t) => {
  const server = await useServer(t);
  const { tournament } = await eventWithPlayers(server, 0);
  const ann = await server.signUp();
  server.advanceClock(5 * DAY_MS + 1000);
  await assertRefused(ann.call(api.join, byId(tournament.id)), "deadline");
});

test("the list of players follows joins and new names", async (t) => {
  const server = await useServer(t);
  const { tournament, player } = await eventWithPlayers(server, ["Bob"]);
  const names = async () =>
    (await server.visitor.call(api.listPlayers, byId(tournament.id))).items.map(
      ({ displayName }) => displayName,
    );
  assert.deepEqual(await names(), ["Bob"]);
  await (await server.signUp("Ann")).call(api.join, byId(tournament.id));
  assert.deepEqual(await names(), ["Ann", "Bob"]);
  await player("Bob").call(api.updateMe, { body: { displayName: "Rob" } });
  assert.deepEqual(await names(), ["Ann", "Rob"]);
});

test("withdrawing frees the seat until play begins", async (t) => {
  const server = await useServer(t);
  const event = await eventWithPlayers(server, ["Ann", "Bob"], { playerLimit: 2 });
  const [ann, bob] = [event.player("Ann"), event.player("Bob")];
  await assertRefused(bob.call(api.withdraw, byId(ann.registrationId)), "forbidden");
  await assertRefused(bob.call(api.getRegistration, byId(ann.registrationId)), "forbidden");

  await ann.call(api.withdraw, byId(ann.registrationId));
  await (await server.signUp()).call(api.join, byId(event.tournament.id));
  await assertRefused(ann.call(api.join, byId(event.tournament.id)), "full", /^Tournament full\.$/);
  await publishNextRound(event);
  await assertRefused(bob.call(api.withdraw, byId(bob.registrationId)), "conflict", /Drop/);
});

test("the organizer answers requests, within the limit", async (t) => {
  const server = await useServer(t);
  const { organizer, tournament, player } = await eventWithPlayers(server, ["Ann", "Bob", "Cat"], {
    access: "request",
    playerLimit: 2,
  });
  const at = byId(tournament.id);
  const of = (name: string) => byId(player(name).registrationId);
  await player("Ann").call(api.join, at);
  assert.equal((await organizer.call(api.getTournament, at)).playerCount, 0);
  const notices = await organizer.call(api.listNotifications, { query: {} });
  assert.equal(notices.items.filter(({ type }) => type === "joinRequest").length, 3);

  await assertRefused(player("Ann").call(api.listJoinRequests, at), "forbidden");
  await assertRefused(player("Ann").call(api.approveJoinRequest, of("Ann")), "forbidden");
  await assertRefused(player("Ann").call(api.rejectJoinRequest, of("Bob")), "forbidden");

  await organizer.call(api.rejectJoinRequest, of("Cat"));
  await player("Cat").call(api.withdraw, of("Cat"));
  await assertRefused(player("Cat").call(api.join, at), "forbidden", /declined/);
  assert.equal((await organizer.call(api.approveJoinRequest, of("Ann"))).status, "registered");
  await organizer.call(api.approveJoinRequest, of("Bob"));
  await assertRefused(organizer.call(api.approveJoinRequest, of("Cat")), "full");

  const { items } = await organizer.call(api.listJoinRequests, at);
  assert.deepEqual(
    items.map((each) => [each.displayName, each.rejected]),
    [["Cat", true]],
  );
  await eventually(() =>
    assert.equal(server.mailbox.filter(({ subject }) => /approved/.test(subject)).length, 2),
  );
});

test("a player pays only once approved, and may do so after the deadline", async (t) => {
  const server = await useServer(t);
  const { organizer, player } = await eventWithPlayers(server, ["Ann"], {
    access: "request",
    priceMinor: 1500,
    currency: "GBP",
    payment: "gateway",
  });
  await assertRefused(pay(player("Ann")), "conflict");
  await organizer.call(api.approveJoinRequest, byId(player("Ann").registrationId));
  server.advanceClock(6 * DAY_MS);
  assert.equal((await pay(player("Ann"))).registration.paymentStatus, "paid");
});

test("an account that goes leaves unstarted events and drops from running ones", async (t) => {
  const server = await useServer(t);
  const running = await eventWithPlayers(server, ["Ann", "Bob"]);
  await publishNextRound(running);
  const ann = running.player("Ann");
  const { organizer, tournament } = await eventWithPlayers(server, 0);
  await organizer.call(api.invite, { ...byId(tournament.id), body: { addresses: ann.email } });
  const upcoming = await ann.call(api.join, byId(tournament.id));

  await ann.call(api.deleteMe);
  assert.equal((await organizer.call(api.getRegistration, byId(upcoming.id))).status, "withdrawn");
  assert.equal(
    (await running.organizer.call(api.getRegistration, byId(ann.registrationId))).dropped,
    true,
  );
  assert.deepEqual((await organizer.call(api.listInvitations, byId(tournament.id))).items, []);
});
