import assert from "node:assert/strict";
import { once } from "node:events";
import { request } from "node:http";
import { json } from "node:stream/consumers";
import { test } from "node:test";
import { api } from "../../core/contracts/api";
import { errorReplySchema } from "../../core/contracts/errors";
import { limits } from "../limits";
import { Client } from "../testing/client";
import type { Reply } from "../testing/exchange";
import { listBody } from "../testing/lists";
import { lower, useServer } from "../testing/useServer";
import { useScenes } from "./scene";
import { calls } from "./table";

/** Calls until the first refusal for rate, checks it, and returns how many calls came before. */
async function flood(send: () => Promise<Reply>) {
  for (let sent = 0; sent < 100; sent++) {
    const response = await send();
    const text = await response.text();
    if (response.status !== 429) continue;
    assert.equal(errorReplySchema.parse(JSON.parse(text)).error.code, "rateLimited");
    assert.match(response.headers.get("retry-after") ?? "", /^[1-9]\d*$/);
    return sent;
  }
  assert.fail("Nothing was refused.");
}

test("a body over its limit is refused before it has been sent", async (t) => {
  const { server, organizer } = await (await useScenes(t, "open"))("none");
  for (const { name, endpoint } of calls.filter(({ endpoint }) => endpoint.body)) {
    const upload = request(`${server.url}/api${endpoint.path}`, {
      method: endpoint.method,
      headers: {
        authorization: `Bearer ${organizer.token}`,
        "content-type": "application/json",
        "content-length": (endpoint.bodyLimit ?? limits.bodyBytes) + 1,
      },
    });
    upload.flushHeaders();
    const [response] = await once(upload, "response");
    assert.equal(errorReplySchema.parse(await json(response)).error.code, "tooLarge", name);
    upload.destroy();
  }
});

test("a huge array is refused by its length, without a look at its items", async (t) => {
  const person = await (await useServer(t)).signUp();
  const response = await person.send(api.createList, {
    body: { ...listBody(), units: Array(700_000).fill(0) },
  });
  assert.equal(errorReplySchema.parse(await response.json()).error.field, "units");
});

test("an account at its limit takes nothing from others at the same address", async (t) => {
  lower(t, limits, { requestsPerAccountPerMinute: 20, requestsPerAddressPerMinute: 30 });
  const server = await useServer(t);
  const [greedy, neighbour] = [await server.signUp(), await server.signUp()];
  assert.equal(await flood(() => greedy.send(api.getMe)), 20);
  for (let more = 0; more < 30; more++) assert.equal(await flood(() => greedy.send(api.getMe)), 0);
  assert.equal((await neighbour.send(api.getMe)).status, 200);
  assert.equal((await server.visitor.send(api.listTournaments)).status, 200);
});

test("visitors and wrong tokens count for their address, and shut no player out", async (t) => {
  lower(t, limits, { requestsPerAddressPerMinute: 30 });
  const server = await useServer(t);
  const player = await server.signUp();
  const guesser = new Client(server.url, "guessed");
  assert.equal(await flood(() => guesser.send(api.getMe)), 30);
  assert.equal(await flood(() => server.visitor.send(api.listTournaments)), 0);
  for (const path of ["/api/openapi.json", "/api/docs", "/events"]) {
    assert.equal(await flood(() => fetch(server.url + path)), 0, path);
  }
  await assert.rejects(server.visitor.openSocket(), /429/);
  assert.equal((await player.send(api.listTournaments)).status, 200);
});

test("an allowance that is used up says when it comes back", async (t) => {
  const { visitor } = await useServer(t);
  const askFor = (email: string) => visitor.send(api.requestCode, { body: { email } });
  assert.equal(await flood(() => askFor("ana@example.com")), 11);
  assert.equal((await askFor("bo@example.com")).status, 204);
});

test("a forwarded address counts only behind a trusted proxy", async (t) => {
  lower(t, limits, { requestsPerAddressPerMinute: 5 });
  for (const proxies of [0, 1]) {
    const { url } = await useServer(t, { trustProxy: (_address, hop) => hop < proxies });
    const from = (forwarded: string) =>
      fetch(`${url}/api/health`, { headers: { "x-forwarded-for": forwarded } });
    let claimed = 0;
    assert.equal(await flood(() => from(`198.51.100.${++claimed}, 192.0.2.1`)), 5);
    assert.equal((await from("192.0.2.2")).status, proxies === 1 ? 200 : 429);
  }
});

test("a socket that sends too much is closed, and others go on", async (t) => {
  const { visitor } = await useServer(t);
  const [large, chatty, quiet] = [
    await visitor.openSocket(),
    await visitor.openSocket(),
    await visitor.openSocket(),
  ];
  const closings = [large, chatty].map(async ({ socket }) => (await once(socket, "close"))[0]);
  large.socket.send("x".repeat(limits.socketFrameBytes + 1));
  for (let sent = 0; sent <= limits.socketFramesPerHeartbeat; sent++) chatty.socket.send("{}");
  assert.deepEqual(await Promise.all(closings), [1009, 1008]);
  assert.deepEqual(await quiet.drain(), []);
});
