import assert from "node:assert/strict";
import { test } from "node:test";
import { api } from "../../../core/contracts/api";
import type { RequestOf } from "../../../core/contracts/endpoint";
import { assertRefused } from "../../testing/client";
import { type TestEvent, byId, eventWithPlayers } from "../../testing/events";
import { generateNextRound, playRound, publishNextRound } from "../../testing/rounds";
import { useServer } from "../../testing/useServer";

type WalkIns = RequestOf<typeof api.addWalkIns>["body"]["walkIns"];

const addWalkIns = async ({ organizer, tournament }: TestEvent, walkIns: WalkIns) =>
  (await organizer.call(api.addWalkIns, { ...byId(tournament.id), body: { walkIns } })).items;

const named = (...names: string[]) => names.map((displayName) => ({ displayName }));

const rosterOf = ({ organizer, tournament }: TestEvent) =>
  organizer.call(api.getRoster, byId(tournament.id));

const standingOf = async ({ organizer, tournament }: TestEvent, id: string) =>
  (await organizer.call(api.getStandings, byId(tournament.id))).items.find(
    ({ playerId }) => playerId === id,
  );

test("a dropped player keeps their results, and returns when reinstated", async (t) => {
  const event = await eventWithPlayers(await useServer(t), 4);
  const winner = event.player((await playRound(event)).matches[0]!.playerAId);
  await winner.call(api.dropPlayer, byId(winner.registrationId));
  const standing = await standingOf(event, winner.id);
  assert.deepEqual([standing?.dropped, standing?.points], [true, 3]);
  assert.ok(!JSON.stringify(await generateNextRound(event)).includes(winner.id));

  await event.organizer.call(api.reinstatePlayer, byId(winner.registrationId));
  assert.ok(JSON.stringify(await generateNextRound(event)).includes(winner.id));
});

test("a drop leaves an unfinished match for the organizer to settle", async (t) => {
  const event = await eventWithPlayers(await useServer(t), 2);
  const round = await publishNextRound(event);
  await event.organizer.call(api.dropPlayer, byId(event.players[0]!.registrationId));
  assert.deepEqual(await event.organizer.call(api.getRound, byId(round.id)), round);
});

test("a late entry asks, is admitted within the limit, and starts on no points", async (t) => {
  const server = await useServer(t);
  const event = await eventWithPlayers(server, 2, { playerLimit: 2 });
  const { organizer, tournament, players } = event;
  const late = await server.signUp("Late");
  const ask = () => late.call(api.requestLateEntry, byId(tournament.id));
  await assertRefused(ask(), "conflict", /not closed/);
  await playRound(event);

  const { id } = await ask();
  assert.equal((await ask()).id, id);
  assert.equal((await rosterOf(event)).applicants[0]?.displayName, "Late");
  await assertRefused(organizer.call(api.admitLateEntry, byId(id)), "full");
  await organizer.call(api.dropPlayer, byId(players[0]!.registrationId));
  await organizer.call(api.admitLateEntry, byId(id));
  assert.equal((await standingOf(event, late.id))?.points, 0);
  await assertRefused(
    organizer.call(api.reinstatePlayer, byId(players[0]!.registrationId)),
    "full",
  );
});

test("nobody is admitted without asking, and a private event can't be asked", async (t) => {
  const server = await useServer(t);
  const { organizer, tournament, players } = await eventWithPlayers(server, 1);
  await players[0]!.call(api.withdraw, byId(players[0]!.registrationId));
  await assertRefused(
    organizer.call(api.admitLateEntry, byId(players[0]!.registrationId)),
    "conflict",
  );
  assert.equal((await organizer.call(api.getTournament, byId(tournament.id))).playerCount, 0);

  const hidden = await eventWithPlayers(server, 0, { access: "invite" });
  await assertRefused(
    players[0]!.call(api.requestLateEntry, byId(hidden.tournament.id)),
    "notFound",
  );
});

test("an event runs with walk-ins alone", async (t) => {
  const event = await eventWithPlayers(await useServer(t), 0, { roundCount: 1 });
  await addWalkIns(event, [
    { displayName: "Ann", faction: "tau", nationality: "de" },
    ...named("Bo"),
  ]);
  await playRound(event);
  const [ann] = (await rosterOf(event)).players;
  assert.deepEqual([ann?.faction, ann?.nationality, ann?.walkIn], ["T'au Empire", "DE", true]);
  await assertRefused(addWalkIns(event, named("Cy")), "conflict", /over/);
});

test("walk-ins are added all together or not at all", async (t) => {
  const event = await eventWithPlayers(await useServer(t), ["Ann"], { playerLimit: 3 });
  await assertRefused(addWalkIns(event, named("Bo", "Cy", "Di")), "full", /room for 2 of these 3/);
  await assertRefused(addWalkIns(event, named("Bo", " ann")), "conflict", /already in/);
  await Promise.allSettled([addWalkIns(event, named("Bo")), addWalkIns(event, named("Bo"))]);
  assert.deepEqual(
    (await rosterOf(event)).players.map(({ displayName }) => displayName),
    ["Ann", "Bo"],
  );
});

test("only a walk-in can be edited, and nobody is removed once paired", async (t) => {
  const event = await eventWithPlayers(await useServer(t), ["Ann"]);
  const { organizer } = event;
  const [bo, cy] = await addWalkIns(event, named("Bo", "Cy"));
  const body = { displayName: "Bob", faction: "Orks" };
  await organizer.call(api.editWalkIn, { ...byId(bo!.id), body });
  await organizer.call(api.removePlayer, byId(cy!.id));
  const { matches } = await publishNextRound(event);
  assert.deepEqual(matches.flatMap(({ nameA, nameB }) => [nameA, nameB]).sort(), ["Ann", "Bob"]);

  await assertRefused(organizer.call(api.removePlayer, byId(bo!.id)), "conflict", /Drop them/);
  const ann = byId(event.player("Ann").registrationId);
  await assertRefused(organizer.call(api.editWalkIn, { ...ann, body }), "conflict", /account/);
});

test("a player who is removed before they play leaves the standings and frees a seat", async (t) => {
  const event = await eventWithPlayers(await useServer(t), ["Ann", "Bo"], { playerLimit: 2 });
  const ann = event.player("Ann");
  const removed = await event.organizer.call(api.removePlayer, byId(ann.registrationId));
  assert.equal(removed.status, "withdrawn");
  assert.equal(await standingOf(event, ann.id), undefined);
  assert.equal((await addWalkIns(event, named("Cy"))).length, 1);
});

test("a player may drop themselves, and do nothing else to the roster", async (t) => {
  const server = await useServer(t);
  const { tournament, player } = await eventWithPlayers(server, ["Ann", "Bo"]);
  const own = byId(player("Ann").registrationId);
  const calls = [
    [api.getRoster, byId(tournament.id)],
    [api.addWalkIns, { ...byId(tournament.id), body: { walkIns: named("Cy") } }],
    [api.dropPlayer, byId(player("Bo").registrationId)],
    [api.reinstatePlayer, own],
    [api.admitLateEntry, own],
    [api.fixTable, { ...own, body: { table: 1 } }],
    [api.editWalkIn, { ...own, body: { displayName: "Cy" } }],
    [api.removePlayer, own],
  ] as const;
  for (const [endpoint, request] of calls) {
    assert.equal((await player("Ann").send(endpoint, request)).status, 403, endpoint.path);
    assert.equal((await server.visitor.send(endpoint, request)).status, 401, endpoint.path);
  }
});
