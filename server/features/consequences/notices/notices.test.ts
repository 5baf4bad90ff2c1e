import assert from "node:assert/strict";
import { test } from "node:test";
import { api } from "../../../../core/contracts/api";
import type { TournamentChange } from "../../../../core/contracts/tournaments";
import { entryStatus } from "../../../../core/events/entry";
import type { Person } from "../../../testing/client";
import { assertRefused } from "../../../testing/client";
import { type TestEvent, byId, eventWithPlayers, inDays } from "../../../testing/events";
import { noticesOf } from "../../../testing/lists";
import { matchAtTableOne } from "../../../testing/matches";
import { logOf, mailsOf, setPref } from "../../../testing/notifications";
import { bare, publishNextRound, takeBack } from "../../../testing/rounds";
import type { TestServer } from "../../../testing/testServer";
import { paidEvent, pay } from "../../../testing/tickets";
import { useServer } from "../../../testing/useServer";
import { MINUTE_MS } from "../../../time";

const subjectsOf = async (server: TestServer, person: Person) =>
  (await mailsOf(server, person)).map(({ subject }) => subject);

const mineOf = async (person: Person) =>
  (await person.call(api.listTournaments, { query: { scope: "mine" } })).items;

const edit = ({ organizer, tournament }: TestEvent, body: TournamentChange) =>
  organizer.call(api.editTournament, { ...byId(tournament.id), body });

test("a moved start, venue or deadline is told and mailed, unless switched off", async (t) => {
  const server = await useServer(t);
  const event = await eventWithPlayers(server, ["Ann", "Bob", "Cat"], {
    timeZone: "Australia/Sydney",
  });
  const [ann, bob, cat] = [event.player("Ann"), event.player("Bob"), event.player("Cat")];
  await cat.call(api.withdraw, byId(cat.registrationId));
  await edit(event, { description: "Bring dice", playerLimit: 8 });
  assert.deepEqual(await logOf(ann), []);

  await edit(event, { startAt: "2098-07-04T23:30:00Z", venue: "Guild Hall" });
  const [mail] = await mailsOf(server, ann);
  assert.match(
    mail?.text ?? "",
    /starts on Sat,? 5 July 2098\D+0?9:30 \S+\. The venue is now Guild Hall\./,
  );
  await setPref(bob, "eventChanged", false);
  await edit(event, { listDeadline: inDays(9) });
  await edit(event, { registrationDeadline: inDays(8) });
  for (const [person, count] of [
    [ann, 3],
    [bob, 1],
    [cat, 0],
    [event.organizer, 0],
  ] as const) {
    assert.equal((await noticesOf(person, "eventChanged")).length, count, person.name);
    assert.equal((await mailsOf(server, person)).length, count, person.name);
  }

  await publishNextRound(event);
  await edit(event, { venue: "Upstairs" });
  assert.equal((await noticesOf(ann, "eventChanged")).length, 4);
  assert.equal((await mailsOf(server, ann)).length, 3);
});

test("an event can't mail its players a move more than 30 times a day", async (t) => {
  const event = await eventWithPlayers(await useServer(t), 0);
  for (let move = 1; move <= 30; move++) await edit(event, { venue: `Hall ${move}` });
  await assertRefused(edit(event, { venue: "Hall 31" }), "rateLimited");
  await edit(event, { description: "Still editable" });
});

test("a declined player is told, and keeps the event with the reason", async (t) => {
  const server = await useServer(t);
  const { organizer, player } = await eventWithPlayers(server, ["Ann"], { access: "request" });
  await organizer.call(api.rejectJoinRequest, byId(player("Ann").registrationId));
  const news = ["Your request to join Winter Open was declined"];
  assert.deepEqual(await noticesOf(player("Ann"), "seatChanged"), news);
  assert.deepEqual(await subjectsOf(server, player("Ann")), news);
  assert.deepEqual((await mineOf(player("Ann"))).map(entryStatus), ["rejected"]);
});

test("a seat that is refunded, removed or lost says so; one that was given up doesn't", async (t) => {
  const event = await paidEvent(t, ["Ann", "Bob", "Cat", "Dan"]);
  const { server, organizer, player } = event;
  const seatOf = (name: string) => byId(player(name).registrationId);
  for (const name of ["Ann", "Bob", "Dan"]) await pay(player(name));
  await organizer.call(api.refundTicket, seatOf("Ann"));
  await organizer.call(api.removePlayer, seatOf("Bob"));
  await player("Dan").call(api.withdraw, seatOf("Dan"));
  server.advanceClock(16 * MINUTE_MS);
  await server.settle();
  await edit(event, { priceMinor: null });

  const story = async (name: string) => [
    ...(await mineOf(player(name))).map(({ myRegistration }) => myRegistration?.seatLoss),
    ...(await subjectsOf(server, player(name))),
  ];
  assert.deepEqual(await story("Ann"), ["refunded", "Your ticket for Winter Open is refunded"]);
  assert.deepEqual(await story("Bob"), ["removed", "You were removed from Winter Open"]);
  assert.deepEqual(await story("Cat"), [
    "lapsed",
    "Your seat at Winter Open is no longer held",
    "You have lost your seat at Winter Open",
  ]);
  assert.deepEqual(await story("Dan"), []);
  assert.equal((await player("Ann").call(api.join, event.at)).seatLoss, null);
});

test("a round that is taken back takes its notifications with it", async (t) => {
  const server = await useServer(t);
  const event = await matchAtTableOne(server);
  await event.organizer.call(api.startClock, bare(event.round.id));
  await event.score(event.bo, 10, 20);
  await takeBack(event, event.round);
  assert.deepEqual(
    (await logOf(event.ana)).map(({ title }) => title),
    ["Round 1 was taken back"],
  );
});

test("a player who asks for it is mailed their table, and its take-back", async (t) => {
  const server = await useServer(t);
  const event = await eventWithPlayers(server, ["Ann", "Bob"]);
  await setPref(event.player("Ann"), "tableByMail", true);
  await setPref(event.player("Ann"), "pairingsPublished", false);
  const round = await publishNextRound(event);
  await server.settle();
  await takeBack(event, round);
  assert.deepEqual(await subjectsOf(server, event.player("Ann")), [
    "Round 1: table 1 against Bob",
    "Round 1 was taken back",
  ]);
  assert.deepEqual(await subjectsOf(server, event.player("Bob")), []);
});

test("a drop is told to the opponent and the staff, if a game is left to play", async (t) => {
  const server = await useServer(t);
  const event = await matchAtTableOne(server);
  const { ana, bo, organizer, match } = event;
  await ana.call(api.dropPlayer, byId(ana.registrationId));
  const news = [`Table ${match.table}: Ana has dropped`];
  for (const reader of [bo, organizer])
    assert.deepEqual(await noticesOf(reader, "playerDropped"), news);
  assert.deepEqual(await noticesOf(event.player("Cy"), "playerDropped"), []);

  await event.score(organizer, 0, 60);
  await organizer.call(api.dropPlayer, byId(bo.registrationId));
  assert.deepEqual(await noticesOf(ana, "playerDropped"), []);
  assert.deepEqual(await noticesOf(bo, "seatChanged"), ["You were dropped from Winter Open"]);
});

test("staff hear of a deleted player's game, and of the score that waits for them", async (t) => {
  const { ana, bo, organizer, match, score } = await matchAtTableOne(await useServer(t));
  await ana.call(api.deleteMe);
  for (const reader of [bo, organizer]) {
    assert.deepEqual(await noticesOf(reader, "playerDropped"), [
      `Table ${match.table}: a player has deleted their account`,
    ]);
  }
  await score(bo, 0, 60);
  assert.deepEqual(await noticesOf(organizer, "resultConfirmNeeded"), [
    `Table ${match.table}: confirm the score`,
  ]);
});
