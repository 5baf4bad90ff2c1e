import assert from "node:assert/strict";
import { type TestContext, test } from "node:test";
import { api } from "../../../core/contracts/api";
import { byId, eventWithPlayers } from "../../testing/events";
import { createTestListSource } from "../../testing/listSource";
import { publishSeating } from "../../testing/rounds";
import { useServer } from "../../testing/useServer";
import { MINUTE_MS } from "../../time";

/** Bo, the second-listed player, has a connected account. */
async function connectedMatch(t: TestContext) {
  const { listImports, remote } = createTestListSource();
  const time = { now: Date.now() };
  const server = await useServer(t, { listImports, clock: { now: () => new Date(time.now) } });
  const event = await eventWithPlayers(server, ["Ana", "Bo"]);
  const [ana, bo] = [event.player("Ana"), event.player("Bo")];
  await bo.call(api.connectListAccount);
  const { matches } = await publishSeating(event, [["Ana", "Bo"]]);

  async function score(person: typeof event.organizer, vpA: number, vpB: number) {
    await person.call(api.scoreMatch, { ...byId(matches[0]?.id ?? ""), body: { vpA, vpB } });
    await server.settle();
  }
  async function states() {
    const { items, failed } = await bo.call(api.listSyncedResults);
    return [...items.map(({ state }) => state), failed];
  }
  const received = () => remote.results.map((it) => `${it.outcome} ${it.vp}–${it.opponentVp}`);
  return { server, time, remote, organizer: event.organizer, ana, bo, score, states, received };
}

test("a result goes back once it is confirmed, once, and again if corrected", async (t) => {
  const { organizer, ana, bo, score, states, received } = await connectedMatch(t);
  await score(ana, 60, 72);
  assert.deepEqual(received(), []);

  await score(bo, 60, 72);
  await score(organizer, 60, 72);
  await bo.call(api.retrySyncedResults);
  assert.deepEqual(received(), ["win 72–60"]);
  assert.deepEqual(await states(), ["sent", 0]);
  assert.deepEqual((await ana.call(api.listSyncedResults)).items, []);

  await score(organizer, 80, 72);
  assert.deepEqual(received(), ["win 72–60", "loss 72–80"]);
});

test("a failure shows, and two taps on Retry send it once", async (t) => {
  const { remote, organizer, bo, score, states, received } = await connectedMatch(t);
  remote.down = true;
  await score(organizer, 50, 50);
  await bo.call(api.retrySyncedResults);
  assert.deepEqual(await states(), ["failed", 1]);

  remote.down = false;
  await Promise.all([bo.call(api.retrySyncedResults), bo.call(api.retrySyncedResults)]);
  assert.deepEqual(received(), ["draw 50–50"]);
  assert.deepEqual(await states(), ["sent", 0]);
});

test("a failure is tried again with no tap, also after a restart", async (t) => {
  const { server, time, remote, organizer, score, states, received } = await connectedMatch(t);
  remote.down = true;
  await score(organizer, 50, 50);
  await score(organizer, 50, 60);
  await server.stop();
  remote.down = false;
  time.now += MINUTE_MS;
  await server.resume();
  await server.settle();
  assert.deepEqual(received(), ["win 60–50"]);
  assert.deepEqual(await states(), ["sent", 0]);
});

test("nothing is sent after a disconnection", async (t) => {
  const { organizer, bo, score, received } = await connectedMatch(t);
  await bo.call(api.disconnectListAccount);
  await score(organizer, 72, 60);
  assert.deepEqual(received(), []);
});
