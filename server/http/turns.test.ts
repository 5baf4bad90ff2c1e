import assert from "node:assert/strict";
import { once } from "node:events";
import { type ClientRequest, type IncomingMessage, request } from "node:http";
import { type TestContext, test } from "node:test";
import { z } from "zod";
import { api } from "../../core/contracts/api";
import { limits } from "../limits";
import type { Person } from "../testing/client";
import { eventually } from "../testing/eventually";
import { listBody } from "../testing/lists";
import { useServer } from "../testing/useServer";
import { handle } from "./route";

const probe = {
  method: "GET",
  path: "/probe",
  summary: "Does what the test wants",
  auth: "optional",
  reply: z.object({ text: z.string() }),
} as const;

async function serverWithProbe(t: TestContext, answer: () => Promise<string>) {
  const callers: (string | undefined)[] = [];
  const route = handle(probe, async ({ user }) => {
    callers.push(user?.id);
    return { text: await answer() };
  });
  const server = await useServer(t, { demoRoutes: [route] });
  return { server, callers, greedy: await server.signUp(), other: await server.signUp() };
}

function open(t: TestContext, person: Person, path: string, headers = {}, method = "GET") {
  const call: ClientRequest = request(`${person.baseUrl}/api${path}`, {
    method,
    agent: false,
    headers: { authorization: `Bearer ${person.token}`, ...headers },
  });
  call.on("error", () => {});
  t.after(() => call.destroy());
  return call;
}

test("another account's call goes ahead of one account's long queue", async (t) => {
  let finish = () => {};
  const finished = new Promise<string>((resolve) => (finish = () => resolve("")));
  const { callers, greedy, other } = await serverWithProbe(t, () => finished);
  const flood = Array.from({ length: 200 }, () => greedy.call(probe));
  await eventually(() => assert.ok(callers.length >= limits.callsPerCaller));
  const single = other.call(probe);
  await eventually(() => assert.ok(callers.includes(other.id)));
  assert.ok(callers.indexOf(other.id) < 100);

  // Calls that hang give up their places.
  await eventually(() => assert.ok(callers.length > 2 * limits.callsPerCaller));
  finish();
  await Promise.all([single, ...flood]);
});

test("an account that reads no replies gets no more of them, until it does", async (t) => {
  // Larger than what the system's buffers take off the server's hands.
  const large = "x".repeat(32 * 1024 * 1024);
  const { callers, greedy, other } = await serverWithProbe(t, async () =>
    callers.length === 1 ? large : "",
  );
  const [unread] = (await once(open(t, greedy, probe.path).end(), "response")) as [IncomingMessage];
  const next = greedy.call(probe);
  for (let calls = 0; calls < 5; calls++) await other.call(probe);
  assert.equal(callers.filter((id) => id === greedy.id).length, 1);
  unread.destroy();
  await next;
});

test("uploads that stall hold back the account's large ones alone, until they end", async (t) => {
  const { greedy, other } = await serverWithProbe(t, async () => "");
  const headers = { "content-type": "application/json", "content-length": 1_500_000 };
  const stalled = [];
  for (let count = 0; count < 6; count++) {
    const upload = open(t, greedy, "/lists", { ...headers, expect: "100-continue" }, "POST");
    await once(upload, "continue");
    await greedy.call(api.getMe);
    stalled.push(upload);
  }
  const body = listBody({ rawText: "x".repeat(100_000) });
  const waiting = greedy.call(api.createList, { body });
  await other.call(api.createList, { body });
  await greedy.call(api.createList, { body: listBody() });
  assert.equal((await greedy.call(api.listLists, { query: {} })).items.length, 1);
  stalled.forEach((upload) => upload.destroy());
  await waiting;
});
