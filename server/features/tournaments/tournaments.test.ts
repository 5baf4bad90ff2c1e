import assert from "node:assert/strict";
import { test } from "node:test";
import { api } from "../../../core/contracts/api";
import { assertRefused } from "../../testing/client";
import { byId, eventWithPlayers, inDays, publishEvent, tournamentBody } from "../../testing/events";
import { playRound } from "../../testing/rounds";
import { useServer } from "../../testing/useServer";

test("creation takes any dates, and names a setting that makes no sense", async (t) => {
  const organizer = await (await useServer(t)).signUp();
  const create = (overrides: Parameters<typeof tournamentBody>[0]) =>
    organizer.call(api.createTournament, { body: tournamentBody(overrides) });
  const lenient = await create({ startAt: inDays(-3), priceMinor: 500, currency: " eur" });
  assert.deepEqual([lenient.state, lenient.currency], ["draft", "EUR"]);

  const faults = [
    ["timeZone", { timeZone: "Mars/Olympus" }],
    ["currency", { priceMinor: 500 }],
    ["currency", { currency: "ABC" }],
    ["scoring.draw", { scoring: { win: 1, draw: 2, loss: 0, byeVp: 60 } }],
    ["playerLimit", { playerLimit: 257 }],
  ] as const;
  for (const [field, overrides] of faults)
    await assert.rejects(create(overrides), { code: "invalid", field });
});

test("an edit changes what it names and nothing else", async (t) => {
  const organizer = await (await useServer(t)).signUp();
  const before = await publishEvent(organizer, {
    description: "Bring dice.",
    venue: "Town Hall",
    timeZone: "Europe/Oslo",
    scoring: { win: 20, draw: 10, loss: 0, byeVp: 80 },
    priceMinor: 900,
    currency: "NOK",
  });
  const body = { name: "Summer Open", startAt: "2031-06-07T08:00:00.000Z" };
  const after = await organizer.call(api.editTournament, { ...byId(before.id), body });
  assert.deepEqual(after, { ...before, ...body, seasonId: after.seasonId });
  assert.notEqual(after.seasonId, before.seasonId);
  await assertRefused(
    organizer.call(api.editTournament, { ...byId(before.id), body: { currency: null } }),
    "invalid",
  );
});

test("an edit can't contradict what has happened, and new scoring moves the standings", async (t) => {
  const event = await eventWithPlayers(await useServer(t), 4);
  const at = byId(event.tournament.id);
  const edit = (body: object) => event.organizer.call(api.editTournament, { ...at, body });
  await assertRefused(edit({ playerLimit: 3 }), "conflict", /4 seats are taken/);
  await edit({ playerLimit: 4 });

  await playRound(event);
  await assertRefused(edit({ roundCount: 1 }), "conflict", /end the tournament/);
  await edit({ roundCount: 2, scoring: { win: 5, draw: 2, loss: 1, byeVp: 60 } });
  assert.deepEqual(
    (await event.organizer.call(api.getStandings, at)).items.map(({ points }) => points),
    [5, 5, 1, 1],
  );

  await playRound(event);
  await assertRefused(edit({ roundCount: 1 }), "conflict", /is over/);
  await assertRefused(event.organizer.call(api.cancelTournament, at), "conflict");
});

test("making an event invite-only ends a visitor's live updates", async (t) => {
  const server = await useServer(t);
  const { organizer, tournament } = await eventWithPlayers(server, 0);
  const socket = await server.visitor.openSocket();
  await socket.subscribe({ tournamentId: tournament.id });
  await organizer.call(api.editTournament, { ...byId(tournament.id), body: { access: "invite" } });
  assert.equal((await socket.next("error")).error.code, "notFound");
});

test("a draft stays private until it is published or deleted", async (t) => {
  const server = await useServer(t);
  const [organizer, stranger] = [await server.signUp(), await server.signUp()];
  const at = byId((await organizer.call(api.createTournament, { body: tournamentBody() })).id);
  await assertRefused(stranger.call(api.join, at), "notFound");
  await assertRefused(stranger.call(api.deleteDraftTournament, at), "notFound");
  await assertRefused(organizer.call(api.cancelTournament, at), "conflict");
  await organizer.call(api.deleteDraftTournament, at);
  await assertRefused(organizer.call(api.getTournament, at), "notFound");
});

test("only the organizer edits, publishes or cancels, and a cancelled event stays so", async (t) => {
  const { organizer, tournament, player } = await eventWithPlayers(await useServer(t), ["Ann"]);
  const at = byId(tournament.id);
  const rename = { ...at, body: { name: "Mine" } };
  await assertRefused(player("Ann").call(api.editTournament, rename), "forbidden");
  await assertRefused(player("Ann").call(api.publishTournament, at), "forbidden");
  await assertRefused(player("Ann").call(api.cancelTournament, at), "forbidden");
  await assertRefused(organizer.call(api.deleteDraftTournament, at), "conflict");

  await organizer.call(api.cancelTournament, at);
  await assertRefused(organizer.call(api.publishTournament, at), "conflict");
  await assertRefused(organizer.call(api.editTournament, rename), "conflict");
});
