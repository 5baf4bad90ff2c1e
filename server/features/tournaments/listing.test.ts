import assert from "node:assert/strict";
import { type TestContext, test } from "node:test";
import { api } from "../../../core/contracts/api";
import type { RequestOf } from "../../../core/contracts/endpoint";
import { type Client, assertRefused } from "../../testing/client";
import { byId, eventWithPlayers, inDays, publishEvent, tournamentBody } from "../../testing/events";
import { playRound } from "../../testing/rounds";
import { useServer } from "../../testing/useServer";

type Query = RequestOf<typeof api.listTournaments>["query"];

/** The names on every page. */
async function names(client: Client, query: Query = {}): Promise<string[]> {
  const { items, nextCursor } = await client.call(api.listTournaments, { query });
  const rest = nextCursor ? await names(client, { ...query, cursor: nextCursor }) : [];
  return [...items.map(({ name }) => name), ...rest];
}

async function calendar(t: TestContext) {
  const server = await useServer(t);
  const organizer = await server.signUp();
  await playRound(
    await eventWithPlayers(server, 2, { name: "Done", roundCount: 1, startAt: inDays(-1) }),
  );
  await playRound(await eventWithPlayers(server, 2, { name: "Running", startAt: inDays(0) }));
  for (const overrides of [
    { name: "Forgotten", startAt: inDays(-30) },
    { name: "Soon", startAt: inDays(2), venue: "Café Zürich" },
    { name: "Private", access: "invite" },
    { name: "Later", startAt: inDays(40), format: "online", access: "request" },
  ] as const) {
    server.advanceClock(1000);
    await publishEvent(organizer, overrides);
  }
  await organizer.call(api.createTournament, { body: tournamentBody({ name: "Draft" }) });
  await organizer.call(
    api.cancelTournament,
    byId((await publishEvent(organizer, { name: "Off" })).id),
  );
  return { server, organizer, visitor: server.visitor };
}

test("Discover shows public events, finished ones last, whatever the size of a page", async (t) => {
  const { visitor } = await calendar(t);
  for (const limit of [1, 2, 50]) {
    assert.deepEqual(await names(visitor, { limit }), [
      "Later",
      "Soon",
      "Forgotten",
      "Running",
      "Done",
    ]);
    assert.deepEqual(await names(visitor, { limit, order: "soonest" }), [
      "Running",
      "Soon",
      "Later",
      "Done",
      "Forgotten",
    ]);
  }
  await assertRefused(names(visitor, { cursor: "elsewhere~1" }), "invalid");
});

test("filters and search narrow it", async (t) => {
  const { visitor } = await calendar(t);
  assert.deepEqual(await names(visitor, { format: "online" }), ["Later"]);
  assert.deepEqual(await names(visitor, { from: inDays(1), to: inDays(7) }), ["Soon"]);
  assert.deepEqual(await names(visitor, { state: "completed" }), ["Done"]);
  assert.deepEqual(await names(visitor, { search: "ZURICH  soo" }), ["Soon"]);
  assert.deepEqual(await names(visitor, { search: "s_on%" }), []);
  assert.deepEqual(await names(visitor, { search: "private" }), []);
});

test("events that start together are neither lost nor repeated between pages", async (t) => {
  const organizer = await (await useServer(t)).signUp();
  const startAt = inDays(3);
  for (const name of "ABCDE") await publishEvent(organizer, { name, startAt });
  assert.equal((await names(organizer, { order: "soonest", limit: 2 })).sort().join(""), "ABCDE");
});

test("Mine and Organizing are the caller's own", async (t) => {
  const { server, organizer, visitor } = await calendar(t);
  const ann = await server.signUp();
  const { items } = await organizer.call(api.listTournaments, { query: { scope: "organizing" } });
  assert.deepEqual(items.map(({ name }) => name).sort(), [
    "Draft",
    "Forgotten",
    "Later",
    "Off",
    "Private",
    "Soon",
  ]);
  const at = (name: string) => byId(items.find((each) => each.name === name)?.id ?? "");

  await ann.call(api.join, at("Soon"));
  await ann.call(api.join, at("Later"));
  await ann.call(api.withdraw, byId((await ann.call(api.join, at("Forgotten"))).id));
  assert.deepEqual(await names(ann, { scope: "mine" }), ["Later", "Soon"]);
  await organizer.call(api.editTournament, { ...at("Later"), body: { access: "invite" } });
  assert.deepEqual(await names(ann, { scope: "mine" }), ["Soon"]);
  assert.deepEqual(await names(ann, { scope: "organizing" }), []);
  await assertRefused(names(visitor, { scope: "mine" }), "unauthorized");
});
