import assert from "node:assert/strict";
import { test } from "node:test";
import { api } from "../../../core/contracts/api";
import { sideOf } from "../../../core/matches/sides";
import { type Person, assertRefused } from "../../testing/client";
import { eventWithPlayers } from "../../testing/events";
import { finishRound, generateNextRound, playRound, publishNextRound } from "../../testing/rounds";
import { useServer } from "../../testing/useServer";

const runningFor = async (person: Person) => (await person.call(api.listRunningEvents)).items;

test("a running event is listed with the caller's table in its latest public round", async (t) => {
  const server = await useServer(t);
  const event = await eventWithPlayers(server, 4, { roundCount: 2 });
  const player = event.player("Player 1");
  assert.deepEqual(await runningFor(player), []);

  await playRound(event);
  await generateNextRound(event);
  assert.equal((await runningFor(player))[0]?.round.number, 1);

  const second = await publishNextRound(event);
  const [running, ...others] = await runningFor(player);
  assert.deepEqual(others, []);
  assert.equal(running?.round.id, second.id);
  assert.deepEqual(
    running.match,
    second.matches.find((match) => sideOf(match, player.id)),
  );
  assert.equal((await runningFor(event.organizer))[0]?.match, null);

  await finishRound(event, second);
  assert.deepEqual(await runningFor(player), []);
});

test("other people's events are not listed, and a visitor is refused", async (t) => {
  const server = await useServer(t);
  await publishNextRound(await eventWithPlayers(server, 2));
  assert.deepEqual(await runningFor(await server.signUp()), []);
  await assertRefused(server.visitor.call(api.listRunningEvents), "unauthorized");
});
