import assert from "node:assert/strict";
import { test } from "node:test";
import { api } from "../../../core/contracts/api";
import { Client, assertRefused } from "../../testing/client";
import { addGuest, addWalkIn, passFor } from "../../testing/door";
import { dumpOf } from "../../testing/dump";
import { byId, eventWithPlayers } from "../../testing/events";
import { editList, submitNewList } from "../../testing/lists";
import { bare, generateNextRound, playGames } from "../../testing/rounds";
import type { TestServer } from "../../testing/testServer";
import { useServer } from "../../testing/useServer";

async function signInFrom(server: TestServer, device: Client, email: string) {
  await device.call(api.requestCode, { body: { email } });
  return device.call(api.signIn, { body: { email, code: server.codeFor(email) } });
}

test("an account that opens a pass takes the seat, its results, its lists and its season", async (t) => {
  const server = await useServer(t);
  const event = await eventWithPlayers(server, ["Bo"], { roundCount: 4 });
  const { organizer, tournament } = event;
  const guest = await addGuest(event, "Ann");
  const { list } = await submitNewList(guest);
  for (const vp of [70, 80, 90]) await playGames(event, [["Ann", "Bo", vp, 10]]);
  const draft = await generateNextRound(event);
  const leaders = async () =>
    (await server.visitor.call(api.getLeaderboard, { query: {} })).items.map((row) => [
      row.displayName,
      row.points,
    ]);
  assert.deepEqual(await leaders(), [["Bo", 0]]);

  const ann = await server.signUp("Ann Weber");
  const pass = await passFor(event, guest.registrationId);
  assert.equal((await ann.callWithKey("first", api.redeemPass, pass)).body.token, ann.token);
  assert.equal((await ann.callWithKey("first", api.redeemPass, pass)).body.token, ann.token);
  await assertRefused(server.visitor.call(api.redeemPass, pass), "wrongCode");
  await assertRefused(organizer.call(api.issuePass, byId(guest.registrationId)), "conflict");

  assert.deepEqual(await leaders(), [
    ["Ann Weber", 9],
    ["Bo", 0],
  ]);
  const [first] = (await ann.call(api.getStandings, byId(tournament.id))).items;
  assert.deepEqual([first?.playerId, first?.points], [ann.id, 9]);
  await editList(ann, list, { name: "Now in my account" });
  assert.equal((await ann.call(api.getRegistration, byId(guest.registrationId))).listChanged, true);
  const { matches } = await organizer.call(api.publishRound, bare(draft.id));
  await ann.call(api.startMatch, byId(matches[0]!.id));

  await server.settle();
  const { allowances, ...stored } = await dumpOf(server.context.db);
  assert.deepEqual(
    Object.values(stored)
      .flat()
      .filter((row) => row.includes(guest.id)),
    [],
  );
});

test("an account that has a seat leaves the pass unused, and can take it after withdrawing", async (t) => {
  const server = await useServer(t);
  const event = await eventWithPlayers(server, 0);
  const walkIn = await addWalkIn(event, "Ann");
  const ann = await server.signUp("Ann");
  const own = await ann.call(api.join, byId(event.tournament.id));
  const pass = await passFor(event, walkIn.id);
  await assertRefused(ann.call(api.redeemPass, pass), "conflict", /already have a seat/);

  await event.organizer.call(api.addPlayerNote, { ...byId(own.id), body: { text: "Came late" } });
  await ann.call(api.withdraw, byId(own.id));
  await ann.call(api.redeemPass, pass);
  const { players } = await event.organizer.call(api.getRoster, byId(event.tournament.id));
  assert.deepEqual(
    players.map(({ playerId, registrationId, walkIn, noteCount }) => [
      playerId,
      registrationId,
      walkIn,
      noteCount,
    ]),
    [[ann.id, walkIn.id, false, 1]],
  );
});

test("a guest who signs in brings their seat and their name into the new account", async (t) => {
  const server = await useServer(t);
  const event = await eventWithPlayers(server, 0);
  const guest = await addGuest(event, "Ann");
  const { token, user } = await signInFrom(server, guest, "ann@example.com");
  assert.deepEqual([user.displayName, user.guestOf], ["Ann", null]);
  const seat = await new Client(server.url, token).call(
    api.getRegistration,
    byId(guest.registrationId),
  );
  assert.equal(seat.userId, user.id);
  await assertRefused(guest.call(api.getMe), "unauthorized");
});

test("signing in moves no seat to an account that has one, nor by a pass that has ended", async (t) => {
  const server = await useServer(t);
  const event = await eventWithPlayers(server, ["Bo"]);
  const guest = await addGuest(event, "Ann");
  await signInFrom(server, guest, event.player("Bo").email);
  await passFor(event, guest.registrationId);
  await signInFrom(server, guest, "finder@example.com");
  const seat = await event.organizer.call(api.getRegistration, byId(guest.registrationId));
  assert.equal(seat.userId, guest.id);
});

test("a ticket that the account had paid for its removed seat pays for the one that it takes", async (t) => {
  const server = await useServer(t);
  const event = await eventWithPlayers(server, ["Ann"], { priceMinor: 2000, currency: "EUR" });
  const { organizer, tournament } = event;
  const ann = event.player("Ann");
  const walkIn = await addWalkIn(event, "Ann W.");
  const pass = await passFor(event, walkIn.id);
  await assertRefused(ann.call(api.redeemPass, pass), "conflict", /already have a seat/);
  await organizer.call(api.markTicketPaid, byId(ann.registrationId));
  await organizer.call(api.removePlayer, byId(ann.registrationId));

  await ann.call(api.redeemPass, pass);
  await server.settle();
  const { items } = await organizer.call(api.listTickets, byId(tournament.id));
  assert.deepEqual(
    items.map(({ registration }) => [registration.id, registration.paymentStatus]),
    [[walkIn.id, "paid"]],
  );
});
