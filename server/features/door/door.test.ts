import assert from "node:assert/strict";
import { test } from "node:test";
import { api } from "../../../core/contracts/api";
import { Client, assertRefused } from "../../testing/client";
import { addGuest, openDoor } from "../../testing/door";
import { byId, eventWithPlayers, publishEvent } from "../../testing/events";
import { tally } from "../../testing/race";
import { playRound } from "../../testing/rounds";
import { useServer } from "../../testing/useServer";

const joining = (code: string, displayName: string) => ({
  body: { code, displayName, faction: "tau" },
});

test("the door gives a seat for a name, also in a private event that has begun", async (t) => {
  const server = await useServer(t);
  const event = await eventWithPlayers(server, 0, {
    access: "invite",
    priceMinor: 2000,
    currency: "EUR",
  });
  const { organizer, tournament } = event;
  for (const name of ["Bo", "Cy"]) await addGuest(event, name);
  await playRound(event);
  const { code, url } = await openDoor(event);
  assert.equal(url, `${server.url}/door#${code}`);

  const { token } = await server.visitor.call(api.joinAsGuest, joining(code, "Ann"));
  const seen = await new Client(server.url, token).call(api.getTournament, byId(tournament.id));
  assert.equal(seen.myRegistration?.paymentStatus, "pending");
  const [ann] = (await organizer.call(api.getRoster, byId(tournament.id))).players;
  assert.deepEqual([ann?.faction, ann?.checkedIn, ann?.owesTicket], ["T'au Empire", true, true]);
  assert.equal((await organizer.call(api.getPass, byId(ann!.registrationId))).link, null);
  await assertRefused(
    server.visitor.call(api.joinAsGuest, joining(code, " ANN ")),
    "conflict",
    /already has a seat/,
  );
});

test("of twenty who go for the last seat, through the door or by Join, one gets it", async (t) => {
  const server = await useServer(t);
  const event = await eventWithPlayers(server, 1, { playerLimit: 2 });
  const { code } = await openDoor(event);
  const [one, other] = [await server.signUp(), await server.signUp()];
  const calls = [
    one.call(api.join, byId(event.tournament.id)),
    other.call(api.arrive, { body: { code } }),
    ...Array.from({ length: 18 }, (_, n) =>
      server.visitor.call(api.joinAsGuest, joining(code, `Guest ${n}`)),
    ),
  ];
  assert.deepEqual(await tally(calls), { ok: 1, full: 19 });
});

test("a whole hall joins from one address", async (t) => {
  const server = await useServer(t);
  const { code } = await openDoor(await eventWithPlayers(server, 0));
  const calls = Array.from({ length: 256 }, async (_, n) => {
    await server.visitor.call(api.previewDoor, { body: { code } });
    await server.visitor.call(api.joinAsGuest, joining(code, `Guest ${n}`));
  });
  assert.deepEqual(await tally(calls), { ok: 256 });
});

test("closing the door ends its code for good, and so does the event's end", async (t) => {
  const server = await useServer(t);
  const event = await eventWithPlayers(server, 0);
  const id = byId(event.tournament.id);
  const first = await openDoor(event);
  assert.deepEqual(await openDoor(event), first);
  const { token } = await server.visitor.call(api.joinAsGuest, joining(first.code, "Ann"));
  await event.organizer.call(api.closeDoor, id);
  const second = await openDoor(event);
  await assertRefused(server.visitor.call(api.joinAsGuest, joining(first.code, "Bo")), "wrongCode");
  await new Client(server.url, token).call(api.getMe);

  await event.organizer.call(api.cancelTournament, id);
  await assertRefused(
    server.visitor.call(api.joinAsGuest, joining(second.code, "Bo")),
    "wrongCode",
  );
  await assertRefused(openDoor(event), "conflict");
});

test("a repeat gets the same seat, though the door has closed since", async (t) => {
  const server = await useServer(t);
  const event = await eventWithPlayers(server, 0);
  const { code } = await openDoor(event);
  const join = async (key: string, name: string) =>
    (await server.visitor.callWithKey(key, api.joinAsGuest, joining(code, name))).body;
  const key = "a key of this phone's own";
  const [first, twin] = await Promise.all([join(key, "Ann"), join(key, "Ann")]);
  assert.ok(first.token);
  assert.equal(twin.token, first.token);
  const [bo, cy] = [await join("1", "Bo"), await join("1", "Cy")];
  assert.ok(bo.token && cy.token && bo.token !== cy.token, "a guessable key gives no other's seat");
  await event.organizer.call(api.closeDoor, byId(event.tournament.id));
  const preview = async (key: string) =>
    (await server.visitor.callWithKey(key, api.previewDoor, { body: { code } })).body;
  assert.equal((await preview(key)).error, undefined);
  assert.equal((await preview("a key of another phone")).error?.code, "wrongCode");
  assert.equal((await join(key, "Ann")).token, first.token);
});

test("the door's code checks in whoever has a seat, and seats an account that has none", async (t) => {
  const server = await useServer(t);
  const event = await eventWithPlayers(server, ["Bo", "Di"], { access: "open" });
  const { organizer, tournament } = event;
  const body = { code: (await openDoor(event)).code, faction: "orks" };
  for (const person of [
    await addGuest(event, "Ann"),
    event.player("Bo"),
    await server.signUp("Cy"),
  ]) {
    await person.call(api.arrive, { body });
    assert.equal((await person.call(api.arrive, { body })).checkedIn, true);
  }
  await organizer.call(api.dropPlayer, byId(event.player("Di").registrationId));
  await assertRefused(event.player("Di").call(api.arrive, { body }), "conflict", /dropped/);
  const elsewhere = await addGuest({ organizer, tournament: await publishEvent(organizer) }, "Ed");
  await assertRefused(elsewhere.call(api.arrive, { body }), "forbidden");
  assert.equal((await organizer.call(api.getTournament, byId(tournament.id))).playerCount, 3);
});

test("a freed seat is for the first on the waitlist, who can take it at the door", async (t) => {
  const server = await useServer(t);
  const event = await eventWithPlayers(server, ["Bo", "Cy"], { playerLimit: 2 });
  const { code } = await openDoor(event);
  const first = await server.signUp("Di");
  await first.call(api.joinWaitlist, byId(event.tournament.id));
  await event.organizer.call(api.removePlayer, byId(event.player("Cy").registrationId));
  await assertRefused(server.visitor.call(api.joinAsGuest, joining(code, "Ann")), "full");
  assert.equal((await first.call(api.arrive, { body: { code } })).status, "registered");
});
