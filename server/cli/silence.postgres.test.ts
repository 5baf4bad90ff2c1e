import assert from "node:assert/strict";
import { type TestContext, describe, test } from "node:test";
import { api } from "../../core/contracts/api";
import { assertRefused } from "../testing/client";
import { byId } from "../testing/events";
import { eventually } from "../testing/eventually";
import { runningTable } from "../testing/runningTable";
import { useSilentProxy } from "../testing/silentProxy";
import { useProcess, useStorage } from "../testing/useProcess";

async function behindProxy(t: TestContext) {
  const storage = await useStorage(t);
  const proxy = await useSilentProxy(t, storage.DATABASE_URL ?? "");
  const server = await useProcess(t, { ...storage, DATABASE_URL: proxy.url });
  const { roundId, match, player } = await runningTable(server);
  const socket = await server.visitor.openSocket();
  await socket.subscribe({ roundId });
  const start = () => player.call(api.startMatch, byId(match.id));
  return { proxy, server, socket, start };
}

// These mostly wait for timeouts, so they wait together.
describe("PostgreSQL goes silent", { concurrency: true }, () => {
  test("as in a failover: more calls than the pool holds get 503, then all is live again", async (t) => {
    const { proxy, server, socket, start } = await behindProxy(t);
    proxy.silenceAll();
    const calls = Array.from({ length: 30 }, (_, index) =>
      index % 2 ? start() : server.visitor.call(api.getHealth),
    );
    await Promise.all(calls.map((call) => assertRefused(call, "unavailable", /database/)));

    proxy.heal();
    await socket.next("resync");
    await server.visitor.call(api.getHealth);
    await start();
    await socket.next("matchStarted");
  });

  test("on the listening connection alone: sockets are told to fetch what they missed", async (t) => {
    const { proxy, socket, start } = await behindProxy(t);
    proxy.silenceListeners();
    await start();
    assert.equal((await socket.next("resync", "matchStarted")).type, "resync");
  });

  test("in the middle of a write: it gets 503, and its tournament is not left locked", async (t) => {
    const { proxy, socket, start } = await behindProxy(t);
    proxy.silenceAt('update "matches"');
    await assertRefused(start(), "unavailable", /database/);
    proxy.heal();
    await eventually(start);
    await socket.next("matchStarted");
  });

  test("and the server still stops", async (t) => {
    const { proxy, server } = await behindProxy(t);
    proxy.silenceAll();
    assert.equal(await server.stop(), 0);
  });
});
