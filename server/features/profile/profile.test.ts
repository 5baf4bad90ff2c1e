import assert from "node:assert/strict";
import { test } from "node:test";
import { api } from "../../../core/contracts/api";
import { assertRefused } from "../../testing/client";
import { byId, eventWithPlayers } from "../../testing/events";
import { playRound } from "../../testing/rounds";
import { useServer } from "../../testing/useServer";

test("a new name shows in the standings at once, and followers are told", async (t) => {
  const server = await useServer(t);
  const event = await eventWithPlayers(server, ["Ana", "Bo"]);
  await playRound(event);
  const names = async () => {
    const { items } = await server.visitor.call(api.getStandings, byId(event.tournament.id));
    return items.map(({ displayName }) => displayName).sort();
  };
  assert.deepEqual(await names(), ["Ana", "Bo"]);
  const socket = await server.visitor.openSocket();
  await socket.subscribe({ tournamentId: event.tournament.id });

  await event.player("Ana").call(api.updateMe, { body: { displayName: " Anna " } });
  await socket.next("playersChanged");
  assert.deepEqual(await names(), ["Anna", "Bo"]);
});

test("a profile takes only a real country, and keeps what a change leaves out", async (t) => {
  const server = await useServer(t);
  const ana = await server.signUp("Ana", "es");
  await assertRefused(ana.call(api.updateMe, { body: { nationality: "XX" } }), "invalid");
  await assertRefused(server.visitor.call(api.updateMe, { body: {} }), "unauthorized");
  const changed = await ana.call(api.updateMe, { body: { theme: "dark" } });
  assert.deepEqual(changed, { ...ana.session.user, nationality: "ES", theme: "dark" });
});

test("an edit doesn't replace a name that it hadn't seen", async (t) => {
  const ana = await (await useServer(t)).signUp("Ana");
  const rename = (displayName: string) =>
    ana.call(api.updateMe, { body: { displayName, was: { displayName: "Ana" } } });
  await rename("Anna");
  await assertRefused(rename("Annie"), "stale");
  assert.equal((await rename("Anna")).displayName, "Anna");
});
