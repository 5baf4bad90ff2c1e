import assert from "node:assert/strict";
import { once } from "node:events";
import { type TestContext, test } from "node:test";
import WebSocket from "ws";
import { limits } from "../limits";
import { publishEvent } from "../testing/events";
import { lower, useServer } from "../testing/useServer";
import { DAY_MS } from "../time";
import { transact } from "../work";
import { BEATS_BETWEEN_CHECKS } from "./connection";

/** A server whose sockets' hearts beat when the test says so. */
async function useBeatingServer(t: TestContext) {
  const timers = t.mock.method(globalThis, "setInterval");
  const server = await useServer(t);
  function beat() {
    const hearts = timers.mock.calls.filter(
      (call) => call.arguments[1] === limits.socketHeartbeatMs,
    );
    for (const heart of hearts) {
      clearInterval(heart.result);
      (heart.arguments[0] as () => void)();
    }
  }
  return { server, beat };
}

test("a bad frame is answered with its fault, and the socket goes on", async (t) => {
  const socket = await (await useServer(t)).visitor.openSocket();
  const faults: [string | Buffer, RegExp][] = [
    ["hello", /JSON/],
    [Buffer.from([0xff, 0]), /JSON/],
    ["null", /message/i],
    ['{"type":"dance"}', /type/i],
    ['{"type":"subscribe"}', /roundId/],
    ['{"type":"subscribe","roundId":7}', /round ?Id/i],
    ['{"type":"subscribe","roundId":"missing"}', /doesn't exist/],
  ];
  for (const [frame, fault] of faults) {
    socket.socket.send(frame);
    assert.match((await socket.next("error")).error.message, fault);
  }
  assert.deepEqual(await socket.drain(), []);
});

test("an oversized frame or a flood of them closes the socket", async (t) => {
  const { visitor } = await useServer(t);
  const { socket: large } = await visitor.openSocket();
  large.send("x".repeat(limits.socketFrameBytes + 1));
  await once(large, "close");

  const { socket: chatty } = await visitor.openSocket();
  for (let sent = 0; sent <= limits.socketFramesPerHeartbeat; sent++)
    chatty.send('{"type":"ping"}');
  const [code] = await once(chatty, "close");
  assert.equal(code, 1008);
});

test("a socket past the server's limit is turned away, and the others go on", async (t) => {
  lower(t, limits, { sockets: 1 });
  const first = await (await useServer(t)).visitor.openSocket();
  assert.equal((await once(new WebSocket(first.socket.url), "close"))[0], 1013);
  assert.deepEqual(await first.drain(), []);
});

test("a socket that was turned away and never answers takes no place", async (t) => {
  lower(t, limits, { sockets: 1 });
  const { visitor } = await useServer(t);
  const { socket: first } = await visitor.openSocket();
  const silent = new WebSocket(first.url).on("open", () => silent.pause());
  await once(silent, "open");
  first.close();
  await once(first, "close");
  try {
    assert.deepEqual(await (await visitor.openSocket()).drain(), []);
  } finally {
    silent.terminate();
  }
});

test("a socket follows a limited number of topics", async (t) => {
  const organizer = await (await useServer(t)).signUp();
  const socket = await organizer.openSocket();
  const followAnother = async () =>
    (await socket.subscribe({ tournamentId: (await publishEvent(organizer)).id })).type;
  await socket.subscribe({ account: true });
  for (let count = 1; count < limits.subscriptionsPerSocket; count++) {
    assert.equal(await followAnother(), "subscribed");
  }
  assert.equal(await followAnother(), "error");
  assert.equal((await socket.subscribe({ account: true })).type, "subscribed");
});

test("the heartbeat drops silent and idle sockets, and keeps a quiet follower", async (t) => {
  const { server, beat } = await useBeatingServer(t);
  const { id: tournamentId } = await publishEvent(await server.signUp());
  const follower = await server.visitor.openSocket();
  await follower.subscribe({ tournamentId });
  const idle = await server.visitor.openSocket();
  const silent = new WebSocket(follower.socket.url, { autoPong: false });
  await once(silent, "open");
  silent.send(JSON.stringify({ type: "subscribe", tournamentId }));
  await once(silent, "message");
  const dropped = Promise.all([once(idle.socket, "close"), once(silent, "close")]);

  beat();
  // A pong to our own ping shows that the server has read ours, and counts as no message.
  for (const { socket } of [follower, idle]) {
    for (let trip = 0; trip < 2; trip++) {
      socket.ping();
      await once(socket, "pong");
    }
  }
  beat();
  await dropped;
  await follower.drain();
});

test("a sign-in that has run out loses its subscriptions", async (t) => {
  const { server, beat } = await useBeatingServer(t);
  const socket = await (await server.signUp()).openSocket();
  await socket.subscribe({ account: true });
  server.advanceClock(1000 * DAY_MS);
  for (let count = 0; count < BEATS_BETWEEN_CHECKS; count++) {
    beat();
    await once(socket.socket, "ping");
    await socket.drain();
  }
  assert.equal((await socket.next("error")).error.code, "unauthorized");
});

test("a client that stops reading is dropped, and the others lose nothing", async (t) => {
  const server = await useServer(t);
  const { id: tournamentId } = await publishEvent(await server.signUp());
  const [slow, quick] = [await server.visitor.openSocket(), await server.visitor.openSocket()];
  await Promise.all([slow.subscribe({ tournamentId }), quick.subscribe({ tournamentId })]);
  slow.socket.pause();

  // 24 MB, which is well past what the system's own buffers take.
  const [batches, batchSize] = [100, 40];
  const message = { type: "roundTakenBack", roundId: "x".repeat(6000) } as const;
  for (let batch = 0; batch < batches; batch++) {
    await transact(server.context, async (work) => {
      for (let count = 0; count < batchSize; count++) work.broadcast(tournamentId, message);
    });
    for (let count = 0; count < batchSize; count++) await quick.next("roundTakenBack");
  }
  slow.socket.resume();
  await once(slow.socket, "close");
  assert.ok(slow.frames.length < batches * batchSize);
});
