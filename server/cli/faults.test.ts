import { sql } from "kysely";
import assert from "node:assert/strict";
import { once } from "node:events";
import { type IncomingMessage, request } from "node:http";
import { test } from "node:test";
import { api } from "../../core/contracts/api";
import { Person, assertRefused } from "../testing/client";
import { tournamentBody } from "../testing/events";
import { runKillDrill } from "../testing/killDrill";
import { listBody } from "../testing/lists";
import { sourceCommand } from "../testing/serverProcess";
import { useFolder, useProcess, useStorage } from "../testing/useProcess";
import { useServer } from "../testing/useServer";

test("every acknowledged write outlives a kill, and no round is half published", async (t) => {
  const { acknowledged } = await runKillDrill(4, await useStorage(t));
  assert.ok(acknowledged > 300);
});

test("SIGTERM lets a call in flight finish, and keeps what it wrote", async (t) => {
  const storage = await useStorage(t);
  const server = await useProcess(t, storage);
  const organizer = await server.signUp();
  const socket = await organizer.openSocket();

  const body = JSON.stringify(tournamentBody({ name: "Last Stand" }));
  const call = request(`${server.url}/api/tournaments`, {
    method: "POST",
    agent: false,
    headers: {
      authorization: `Bearer ${organizer.token}`,
      "content-type": "application/json",
      "content-length": body.length,
      expect: "100-continue",
    },
  });
  await once(call, "continue");
  const exited = server.stop("SIGTERM");
  await once(socket.socket, "close");
  const [response] = (await once(call.end(body), "response")) as [IncomingMessage];
  response.resume();
  assert.equal(response.statusCode, 200);
  assert.equal(await exited, 0);

  const again = new Person((await useProcess(t, storage)).url, organizer.session);
  const { items } = await again.call(api.listTournaments, { query: { scope: "organizing" } });
  assert.deepEqual(
    items.map(({ name }) => name),
    ["Last Stand"],
  );
});

test("stopping npm stops the server, though the shell between them passes no signal on", async (t) => {
  const env = { DATA_DIR: useFolder(t), npm_lifecycle_event: "start" };
  const server = await useProcess(t, env, ["sh", "-c", '"$@"; true', "sh", ...sourceCommand]);
  await server.stop("SIGTERM");
  await assert.rejects(fetch(server.url));
});

test("a full disk is named, saves nothing by halves, and heals once there is room", async (t) => {
  const server = await useServer(t, {
    location: { kind: "sqlite", folder: useFolder(t) },
    logger: false,
  });
  const player = await server.signUp();
  const body = listBody({ rawText: "Warriors\n".repeat(20_000) });

  // SQLite raises the same error past this size as on a full disk.
  await sql`pragma max_page_count = 1`.execute(server.context.db);
  await assertRefused(player.call(api.createList, { body }), "unavailable", /disk is full/);
  assert.deepEqual((await player.call(api.listLists)).items, []);

  await sql`pragma max_page_count = 1000000`.execute(server.context.db);
  await player.call(api.createList, { body });
  assert.equal((await player.call(api.listLists)).items.length, 1);
});
