import assert from "node:assert/strict";
import { readdirSync } from "node:fs";
import { test } from "node:test";
import { demoRoutes, stageDemo } from ".";
import { api } from "../../core/contracts/api";
import { demoApi } from "../../core/contracts/demo";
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
  assert.deepEqual(states.sort(), ["completed", "published", "published", "running"]);
  const changed = (await eventsOf(visitor, "player")).filter(
    (each) => each.myRegistration?.listChanged,
  );
  assert.deepEqual(
    changed.map(({ name }) => name),
    ["Northern Skirmish"],
  );
  assert.deepEqual(readdirSync(DATA_DIR), []);
});

test("left alone, the running event plays to its end", async (t) => {
  const server = await useServer(t, { demoRoutes });
  const tick = await stageDemo(server.context);
  const running = (await eventsOf(server.visitor, "player")).find(
    ({ state }) => state === "running",
  );
  const state = async () =>
    (await server.visitor.call(api.getTournament, byId(running?.id ?? ""))).state;
  for (let ticks = 0; ticks < 500 && (await state()) === "running"; ticks++) await tick();
  assert.equal(await state(), "completed");
});
