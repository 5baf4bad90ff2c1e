import assert from "node:assert/strict";
import { readdirSync } from "node:fs";
import { type TestContext, test } from "node:test";
import { demoRoutes, stageDemo } from ".";
import { api } from "../../core/contracts/api";
import { type DemoFeature, demoApi } from "../../core/contracts/demo";
import { type Client, Person } from "../testing/client";
import { byId } from "../testing/events";
import { sourceCommand } from "../testing/serverProcess";
import { useFolder, useProcess } from "../testing/useProcess";
import { useServer } from "../testing/useServer";

async function eventsOf(visitor: Client, role: "organizer" | "player") {
  const person = new Person(
    visitor.baseUrl,
    await visitor.call(demoApi.signIn, { body: { role } }),
  );
  const scope = role === "organizer" ? "organizing" : "mine";
  return (await person.call(api.listTournaments, { query: { scope } })).items;
}

test("the demo has events in every state and a changed list, and stores nothing", async (t) => {
  const DATA_DIR = useFolder(t);
  const { visitor } = await useProcess(t, { DATA_DIR }, [...sourceCommand, "demo"]);
  const states = (await eventsOf(visitor, "organizer")).map(({ state }) => state);
  assert.deepEqual(states.sort(), ["completed", "published", "published", "running", "running"]);
  const changed = (await eventsOf(visitor, "player")).filter(
    (each) => each.myRegistration?.listChanged,
  );
  assert.deepEqual(
    changed.map(({ name }) => name),
    ["Northern Skirmish"],
  );
  assert.deepEqual(readdirSync(DATA_DIR), []);
});

async function useDemo(t: TestContext) {
  const server = await useServer(t, { demoRoutes });
  const tick = await stageDemo(server.context);
  const { visitor } = server;
  return {
    visitor,
    async ticks(count: number, until = async () => false) {
      for (let done = 0; done < count && !(await until()); done++) await tick();
    },
    async tryFeature(feature: DemoFeature) {
      const { session, path } = await visitor.call(demoApi.tryFeature, { body: { feature } });
      const person = new Person(visitor.baseUrl, session);
      return { person, event: byId(path.split("/")[2] ?? "") };
    },
  };
}

test("the live event keeps scorecards, calls a judge and, left alone, plays to its end", async (t) => {
  const { visitor, ticks, tryFeature } = await useDemo(t);
  const { event } = await tryFeature("liveRound");
  const { person: organizer } = await tryFeature("pairing");
  const round = (await visitor.call(api.listRounds, event)).items.at(-1)!;
  const { scores } = await visitor.call(api.getRunningScores, byId(round.id));
  assert.ok(Object.keys(scores).length >= 6);
  assert.equal((await organizer.call(api.listJudgeCalls, event)).items.length, 1);

  const isOver = async () => (await visitor.call(api.getTournament, event)).state === "completed";
  await ticks(500, isOver);
  assert.ok(await isOver());
  assert.notDeepEqual((await tryFeature("liveRound")).event, event);
});

test("a visitor's draft is never published for them", async (t) => {
  const { ticks, tryFeature } = await useDemo(t);
  const { event } = await tryFeature("liveRound");
  const { person: organizer, event: toPair } = await tryFeature("pairing");
  const states = async (of: typeof event) =>
    (await organizer.call(api.listRounds, of)).items.map(({ state }) => state);
  await ticks(200, async () => (await states(event)).at(-1) === "closed");
  const { round } = await organizer.call(api.pairNextRound, { ...event, body: {} });
  await ticks(40);
  assert.equal((await organizer.call(api.getRound, byId(round.id))).version, round.version);
  assert.deepEqual(await states(event), ["closed", "closed", "closed", "draft"]);
  assert.deepEqual(await states(toPair), ["closed", "closed"]);
});

test("the changed list is there again for the next visitor", async (t) => {
  const { tryFeature } = await useDemo(t);
  const changedOf = async (player: Person) =>
    (await player.call(api.listEventEntries)).items.filter((each) => each.registration.listChanged);
  const { person } = await tryFeature("changedList");
  const { id, listId } = (await changedOf(person))[0]!.registration;
  await person.call(api.submitList, { ...byId(id), body: { listId: listId! } });
  assert.deepEqual(await changedOf(person), []);

  const again = await changedOf((await tryFeature("changedList")).person);
  assert.deepEqual(
    again.map(({ registration }) => registration.id),
    [id],
  );
});

test("the demo plays on when its player is deleted, and brings them back", async (t) => {
  const { visitor, ticks, tryFeature } = await useDemo(t);
  const { person, event } = await tryFeature("liveRound");
  await person.call(api.deleteMe);
  const hasMovedOn = async () => (await visitor.call(api.listRounds, event)).items.length > 3;
  await ticks(200, hasMovedOn);
  assert.ok(await hasMovedOn());

  const { person: player } = await tryFeature("liveRound");
  assert.equal((await player.call(api.getMe)).displayName, "Alex Marlowe");
  assert.ok((await player.call(api.listRunningEvents)).items[0]?.match);
  await tryFeature("changedList");
  const { items } = await player.call(api.listEventEntries);
  assert.ok(items.some(({ registration }) => registration.listChanged));
});
