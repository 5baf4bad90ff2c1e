import assert from "node:assert/strict";
import { test } from "node:test";
import { api } from "../../core/contracts/api";
import { errorReplySchema } from "../../core/contracts/errors";
import { routes } from "../routes";
import { byId, eventWithPlayers, tournamentBody } from "../testing/events";
import type { Reply } from "../testing/exchange";
import { useServer } from "../testing/useServer";

const refusalOf = async (response: Reply) => ({
  status: response.status,
  ...errorReplySchema.parse(await response.json()).error,
});

test("every contract has one route, and is in the OpenAPI document", async (t) => {
  const server = await useServer(t);
  const response = await fetch(`${server.url}/api/openapi.json`);
  const { paths } = (await response.json()) as { paths: Record<string, Record<string, unknown>> };
  for (const [name, endpoint] of Object.entries(api)) {
    assert.equal(routes.filter((route) => route.endpoint === endpoint).length, 1, name);
    const path = `/api${endpoint.path.replace(/:(\w+)/g, "{$1}")}`;
    assert.ok(paths[path]?.[endpoint.method.toLowerCase()], name);
  }
  assert.equal((await fetch(`${server.url}/api/docs`)).status, 200);
});

test("bad input is refused with its field named", async (t) => {
  const person = await (await useServer(t)).signUp();
  const faults = {
    playerLimit: 257,
    name: "a\0b",
    startAt: "tomorrow",
    description: "\ud800",
    roundCount: 1.5,
  };
  for (const [field, value] of Object.entries(faults)) {
    const body = { ...tournamentBody(), [field]: value };
    const refusal = await refusalOf(await person.send(api.createTournament, { body }));
    assert.deepEqual([refusal.status, refusal.code, refusal.field], [400, "invalid", field]);
    assert.match(refusal.message, new RegExp(`^${field}: `));
  }
  const huge = { ...tournamentBody(), description: "x".repeat(200_000) };
  assert.equal(
    (await refusalOf(await person.send(api.createTournament, { body: huge }))).code,
    "tooLarge",
  );
});

test("broken JSON and unknown calls get typed errors, and an empty body is no fault", async (t) => {
  const server = await useServer(t);
  const { organizer, tournament } = await eventWithPlayers(server, 0);
  const post = (path: string, body?: string) =>
    fetch(`${server.url}/api${path}`, {
      method: "POST",
      headers: { "content-type": "application/json", authorization: `Bearer ${organizer.token}` },
      body,
    });
  assert.equal((await refusalOf(await post("/tournaments", "{"))).code, "invalid");
  assert.equal((await refusalOf(await post("/nothing"))).code, "notFound");
  assert.equal((await refusalOf(await post("/tournaments/%zz/publish"))).code, "invalid");
  assert.equal((await post(`/tournaments/${tournament.id}/registrations`)).status, 200);
  assert.equal((await organizer.call(api.getTournament, byId(tournament.id))).playerCount, 1);
});

test("replies, refusals and pages carry the security headers", async (t) => {
  const { url } = await useServer(t);
  for (const path of ["/api/health", "/api/me", "/nothing"]) {
    const { headers } = await fetch(url + path);
    assert.equal(headers.get("x-content-type-options"), "nosniff", path);
    assert.match(headers.get("content-security-policy") ?? "", /script-src 'self'/, path);
  }
});
