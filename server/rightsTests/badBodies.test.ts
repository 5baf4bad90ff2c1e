import assert from "node:assert/strict";
import { test } from "node:test";
import { fillPath } from "../../core/contracts/endpoint";
import { errorReplySchema } from "../../core/contracts/errors";
import { clientFrameSchema } from "../../core/contracts/live";
import { limits } from "../limits";
import { odditiesOf, withField } from "./oddities";
import { useScenes } from "./scene";
import { calls, make } from "./table";

const JSON_TYPE = "application/json";

const unreadable: [type: string, body: BodyInit][] = [
  [JSON_TYPE, "{"],
  [JSON_TYPE, '{"__proto__":{"admin":true}}'],
  [JSON_TYPE, '{"constructor":{"prototype":{"admin":true}}}'],
  [JSON_TYPE, "[".repeat(50_000) + "]".repeat(50_000)],
  [JSON_TYPE, new Uint8Array([0xff, 0xfe, 0x7b, 0x00])],
  ["text/plain", "{}"],
  ["application/x-www-form-urlencoded", "name=x"],
  ["multipart/form-data; boundary=x", "--x--"],
  ["nonsense", "{}"],
];

test("a body that isn't a JSON object is refused by every call that reads one", async (t) => {
  const scene = await (await useScenes(t, "open"))("none");
  for (const { name, endpoint } of calls.filter(({ endpoint }) => endpoint.body)) {
    const path = fillPath(endpoint.path, { id: "x", pieceId: "x", type: "matchStarted" });
    for (const [type, body] of unreadable) {
      const response = await fetch(`${scene.server.url}/api${path}`, {
        method: endpoint.method,
        headers: { "content-type": type, authorization: `Bearer ${scene.organizer.token}` },
        body,
      });
      const { error } = errorReplySchema.parse(await response.json());
      assert.deepEqual([response.status, error.field], [400, "body"], `${name}: ${error.message}`);
    }
  }
  assert.equal("admin" in {}, false);
});

test("odd messages on a socket are answered, and leave it following", async (t) => {
  const scene = await (await useScenes(t, "open"))("playing");
  const valid = { type: "subscribe", roundId: scene.roundId, token: scene.organizer.token };
  const frames = odditiesOf(clientFrameSchema, valid)
    .map(([path, value]) => JSON.stringify(withField(valid, path, value)) ?? "")
    .filter((frame) => Buffer.byteLength(frame) <= limits.socketFrameBytes);
  const raw = [
    "{",
    "\0",
    '{"__proto__":{"type":"ping"}}',
    "[".repeat(2000),
    Buffer.from([0xff, 0]),
  ];
  const waiting = [...new Set(frames), ...raw];

  const followers = [];
  while (waiting.length > 0) {
    const client = await scene.organizer.openSocket();
    await client.subscribe({ tournamentId: scene.tournament.id });
    for (const frame of waiting.splice(0, limits.socketFramesPerHeartbeat / 2)) {
      client.socket.send(frame);
      const answer = await client.next("subscribed", "error");
      if (answer.type === "error") assert.notEqual(answer.error.code, "internal", String(frame));
    }
    followers.push(client);
  }
  await make(scene, "startMatch");
  for (const client of followers) await client.next("matchStarted");
});
