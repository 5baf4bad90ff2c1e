import assert from "node:assert/strict";
import { test } from "node:test";
import { api } from "../../../core/contracts/api";
import { Client, assertRefused } from "../../testing/client";
import { addGuest, addWalkIn, openDoor, passFor } from "../../testing/door";
import { dumpOf } from "../../testing/dump";
import { byId, eventWithPlayers } from "../../testing/events";
import { editList, noticesOf, registrationOf, submitNewList } from "../../testing/lists";
import { tally } from "../../testing/race";
import { playRound, publishNextRound } from "../../testing/rounds";
import { useServer } from "../../testing/useServer";
import { DAY_MS, HOUR_MS } from "../../time";

test("a guest submits a list, hears of their table, keeps score and reports", async (t) => {
  const server = await useServer(t);
  const event = await eventWithPlayers(server, ["Bo"]);
  const { organizer, tournament } = event;
  await addWalkIn(event, "Never scanned").then(({ id }) =>
    organizer.call(api.dropPlayer, byId(id)),
  );
  const ann = await addGuest(event, "Ann");
  assert.equal(ann.session.user.guestOf, tournament.id);

  const { list } = await submitNewList(ann);
  await editList(ann, list, { name: "Second thoughts" });
  assert.equal((await registrationOf(ann)).listChanged, true);
  const queue = await organizer.call(api.listReviewQueue, byId(tournament.id));
  assert.deepEqual(queue.items.map(({ displayName }) => displayName).sort(), ["Ann", "Bo"]);
  const body = { displayName: "Ann", faction: "Orks" };
  await assertRefused(
    organizer.call(api.editWalkIn, { ...byId(ann.registrationId), body }),
    "conflict",
    /list/,
  );

  const match = byId((await publishNextRound(event)).matches[0]!.id);
  assert.equal((await noticesOf(ann, "pairingsPublished")).length, 1);
  await ann.call(api.enterCell, {
    ...match,
    body: { side: "a", cell: "primary2", vp: 5, was: null },
  });
  const score = { ...match, body: { vpA: 72, vpB: 60 } };
  assert.equal((await ann.call(api.scoreMatch, score)).state, "reported");
  assert.deepEqual(await noticesOf(organizer, "resultConfirmNeeded"), []);
  assert.equal((await event.player("Bo").call(api.scoreMatch, score)).state, "confirmed");
});

test("of twenty who use one pass at once, accounts among them, one gets the seat", async (t) => {
  const server = await useServer(t);
  const event = await eventWithPlayers(server, 0);
  const pass = await passFor(event, (await addWalkIn(event, "Ann")).id);
  const callers = [
    await server.signUp(),
    await server.signUp(),
    ...Array<Client>(18).fill(server.visitor),
  ];
  assert.deepEqual(await tally(callers.map((caller) => caller.call(api.redeemPass, pass))), {
    ok: 1,
    wrongCode: 19,
  });
});

test("looking at a pass, showing it and printing it leave it as it is", async (t) => {
  const server = await useServer(t);
  const event = await eventWithPlayers(server, 0);
  const { organizer, tournament } = event;
  await addGuest(event, "Has a phone");
  const { id } = await addWalkIn(event, "<b>Ann</b>");
  const { link } = await organizer.call(api.getPass, byId(id));
  assert.equal(link?.url, `${server.url}/pass#${link?.code}`);

  const { content } = await organizer.call(api.printPasses, byId(tournament.id));
  assert.equal(content.match(/<svg/g)?.length, 1);
  assert.doesNotMatch(content, /<b>Ann|Has a phone/);
  const body = { code: ` ${link.code.toUpperCase()} ` };
  assert.equal((await server.visitor.call(api.previewPass, { body })).displayName, "<b>Ann</b>");
  await server.visitor.call(api.redeemPass, { body });
  assert.equal((await organizer.call(api.getPass, byId(id))).link, null);
  await assertRefused(server.visitor.call(api.previewPass, { body }), "wrongCode", /been used/);
});

test("an account has no pass, and no other code serves as one", async (t) => {
  const server = await useServer(t);
  const event = await eventWithPlayers(server, ["Bo"]);
  const account = event.player("Bo").registrationId;
  await assertRefused(event.organizer.call(api.issuePass, byId(account)), "conflict", /account/);
  await assertRefused(event.organizer.call(api.getPass, byId(account)), "conflict", /account/);

  const { code } = (await passFor(event, (await addWalkIn(event, "Ann")).id)).body;
  const other = (await addWalkIn(event, "Cy")).id;
  for (const wrong of [
    other + code.slice(32),
    other,
    code.slice(0, -1),
    (await openDoor(event)).code,
  ]) {
    await assertRefused(
      server.visitor.call(api.redeemPass, { body: { code: wrong } }),
      "wrongCode",
    );
  }
});

test("a new pass ends the earlier one and its sign-in, on a socket too", async (t) => {
  const server = await useServer(t);
  const event = await eventWithPlayers(server, 0, { access: "invite" });
  const ann = await addGuest(event, "Ann");
  const socket = await ann.openSocket();
  await socket.subscribe({ tournamentId: event.tournament.id });

  const unused = await passFor(event, ann.registrationId);
  assert.equal((await socket.next("error")).error.code, "unauthorized");
  await assertRefused(ann.call(api.getMe), "unauthorized");
  const latest = await passFor(event, ann.registrationId);
  await assertRefused(server.visitor.call(api.redeemPass, unused), "wrongCode");
  assert.equal((await server.visitor.call(api.redeemPass, latest)).user.id, ann.id);
});

test("a repeat gets the same pass and the same sign-in, and neither is stored", async (t) => {
  const server = await useServer(t);
  const event = await eventWithPlayers(server, 0);
  const seat = byId((await addWalkIn(event, "Ann")).id);
  const issue = async () => (await event.organizer.callWithKey("issue", api.issuePass, seat)).body;
  const { code = "" } = await issue();
  const use = async (key: string) =>
    (await server.visitor.callWithKey(key, api.redeemPass, { body: { code } })).body;
  const [{ token = "" }, twin] = await Promise.all([use("mine"), use("mine")]);
  assert.equal(twin.token, token);
  assert.equal((await use("another's")).error?.code, "wrongCode");
  assert.equal((await issue()).code, code);

  const ann = new Client(server.url, token);
  assert.equal((await ann.call(api.getMe)).displayName, "Ann");
  const stored = JSON.stringify(await dumpOf(server.context.db));
  assert.ok(!stored.includes(code.slice(32)) && !stored.includes(token));
  await ann.call(api.signOut);
  assert.equal((await use("mine")).error?.code, "wrongCode");
});

test("a pass and its sign-in last until three days after the event ends", async (t) => {
  const server = await useServer(t);
  const event = await eventWithPlayers(server, 0);
  const { organizer, tournament } = event;
  const ann = await addGuest(event, "Ann");
  const bo = await addWalkIn(event, "Bo");
  const unused = await passFor(event, bo.id);
  await playRound(event);
  await organizer.call(api.endEarly, byId(tournament.id));
  await organizer.call(api.resumeTournament, byId(tournament.id));
  server.advanceClock(10 * DAY_MS);
  await organizer.call(api.endEarly, byId(tournament.id));

  server.advanceClock(3 * DAY_MS - HOUR_MS);
  const socket = await ann.openSocket();
  await socket.subscribe({ account: true });
  await server.visitor.call(api.previewPass, unused);
  server.advanceClock(2 * HOUR_MS);
  await assertRefused(ann.call(api.getMe), "unauthorized");
  await assertRefused(server.visitor.call(api.redeemPass, unused), "deadline");
  await assertRefused((await server.signUp()).call(api.redeemPass, unused), "deadline");
  await assertRefused(organizer.call(api.issuePass, byId(bo.id)), "deadline");
  await server.settle();
  assert.equal((await socket.next("error")).error.code, "unauthorized");
});

test("a walk-in who is removed loses the pass and the sign-in", async (t) => {
  const server = await useServer(t);
  const event = await eventWithPlayers(server, 0);
  const ann = await addGuest(event, "Ann");
  const bo = await addWalkIn(event, "Bo");
  const pass = await passFor(event, bo.id);
  for (const id of [ann.registrationId, bo.id])
    await event.organizer.call(api.removePlayer, byId(id));
  await assertRefused(ann.call(api.getMe), "unauthorized");
  await assertRefused(server.visitor.call(api.redeemPass, pass), "wrongCode");
});

test("a guest who plays while staff correct their name meets no fault", async (t) => {
  const server = await useServer(t);
  const event = await eventWithPlayers(server, 1);
  const ann = await addGuest(event, "Ann");
  const seat = byId(ann.registrationId);
  const calls = Array.from({ length: 10 }, (_, turn) => [
    ann.call(api.setClub, { ...seat, body: { club: `Club ${turn}` } }),
    event.organizer.call(api.editWalkIn, { ...seat, body: { displayName: `Ann ${turn}` } }),
  ]);
  assert.deepEqual(await tally(calls.flat()), { ok: 20 });
});
