import assert from "node:assert/strict";
import { test } from "node:test";
import { api } from "../../../core/contracts/api";
import type { Topic } from "../../../core/contracts/live";
import type { Client } from "../../testing/client";
import { byId, eventWithPlayers, inDays } from "../../testing/events";
import { matchAtTableOne } from "../../testing/matches";
import { publishNextRound } from "../../testing/rounds";
import type { TestServer } from "../../testing/testServer";
import { useServer } from "../../testing/useServer";
import { waitForBus } from "../../testing/waitForBus";

/** Gives a function that says which types of message the follower has had since it was last asked. */
async function listen(server: TestServer, person: Client, ...topics: Topic[]) {
  const socket = await person.openSocket();
  await waitForBus(server);
  for (const topic of topics) await socket.subscribe(topic);
  return async () => {
    await waitForBus(server);
    return (await socket.drain())
      .splice(0)
      .map(({ type }) => type)
      .filter((type) => type !== "notification");
  };
}

test("a change of the event reaches each entrant once, however they follow it", async (t) => {
  const server = await useServer(t);
  const { organizer, tournament, player } = await eventWithPlayers(server, ["Ann"]);
  const byAccount = await listen(server, player("Ann"), { account: true });
  const byBoth = await listen(
    server,
    player("Ann"),
    { account: true },
    { tournamentId: tournament.id },
  );
  const body = { listDeadline: inDays(9) };
  for (const expected of [["tournamentChanged"], []]) {
    await organizer.call(api.editTournament, { ...byId(tournament.id), body });
    assert.deepEqual([await byAccount(), await byBoth()], [expected, expected]);
  }
});

test("a new name reaches followers and shared replies, and an unchanged one sends nothing", async (t) => {
  const server = await useServer(t);
  const { ana, organizer, tournament, round } = await matchAtTableOne(server);
  const heard = await listen(server, server.visitor, { tournamentId: tournament.id });
  const names = async () =>
    (await server.visitor.call(api.getRound, byId(round.id))).matches
      .map(({ nameA }) => nameA)
      .sort();
  assert.deepEqual(await names(), ["Ana", "Cy"]);

  await ana.call(api.updateMe, { body: { displayName: "Ana", nationality: "GB", theme: "dark" } });
  assert.deepEqual(await heard(), []);
  await ana.call(api.updateMe, { body: { displayName: "Anna" } });
  assert.deepEqual(await heard(), ["playersChanged", "standingsUpdated"]);
  assert.deepEqual(await names(), ["Anna", "Cy"]);
  await organizer.call(api.updateMe, { body: { displayName: "Liv" } });
  assert.deepEqual(await heard(), ["tournamentChanged"]);

  await ana.call(api.deleteMe);
  assert.deepEqual(await heard(), ["playersChanged", "standingsUpdated"]);
  assert.deepEqual(await names(), ["Cy", "Deleted player"]);
  assert.deepEqual(await server.visitor.call(api.getAccountState, byId(ana.id)), { deleted: true });
  assert.deepEqual(await server.visitor.call(api.getAccountState, byId(organizer.id)), {
    deleted: false,
  });
});

test("a corrected walk-in reaches followers, and their table that has yet to start", async (t) => {
  const server = await useServer(t);
  const event = await eventWithPlayers(server, 1);
  const { organizer, tournament } = event;
  const { items } = await organizer.call(api.addWalkIns, {
    ...byId(tournament.id),
    body: { walkIns: [{ displayName: "Wal", faction: "Orks" }] },
  });
  const round = await publishNextRound(event);
  const heard = await listen(server, server.visitor, { tournamentId: tournament.id });
  await organizer.call(api.editWalkIn, {
    ...byId(items[0]?.id ?? ""),
    body: { displayName: "Walt", faction: "Necrons" },
  });
  assert.deepEqual(await heard(), ["matchUpdated", "playersChanged", "standingsUpdated"]);
  assert.match(
    JSON.stringify(await server.visitor.call(api.getRound, byId(round.id))),
    /"Walt".*"Necrons"/,
  );
});
