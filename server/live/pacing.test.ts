import assert from "node:assert/strict";
import type { Writable } from "node:stream";
import { test } from "node:test";
import { setImmediate as nextTurn } from "node:timers/promises";
import type { WebSocket } from "ws";
import { BUSY_RATE, PACE_MS, Pacing } from "./pacing";
import { frameWriter } from "./wire";

/** A socket's writes, each as the one-letter messages that it held. */
function listen() {
  const writes: string[] = [];
  const write = (bytes: Buffer) => writes.push(String(bytes).replace(/[^a-z]/g, ""));
  const socket = { readyState: 1, OPEN: 1 } as WebSocket;
  return { writes, send: frameWriter(socket, { write } as unknown as Writable) };
}

test("an event that has the server to itself never waits, nor does one beside a quiet one", () => {
  const [pacing, hall, neighbour] = [new Pacing(), {}, {}];
  pacing.deliveryFor(neighbour, BUSY_RATE / 2);
  for (let i = 0; i < 100; i++) assert.equal(pacing.deliveryFor(hall, BUSY_RATE), undefined);
});

test("beside a busy event news leaves together, in order, and urgent news takes it along", async (t) => {
  t.mock.timers.enable({ apis: ["setTimeout"] });
  const [pacing, hall] = [new Pacing(), {}];
  pacing.deliveryFor({}, BUSY_RATE * 1e9);
  const [watcher, player] = [listen(), listen()];
  function tellHall(text: string) {
    const delivery = pacing.deliveryFor(hall, 2);
    for (const { send } of [watcher, player]) send(Buffer.from(text), delivery);
  }

  tellHall("a");
  player.send(Buffer.from("b"));
  await nextTurn();
  tellHall("c");
  await nextTurn();
  assert.deepEqual([watcher.writes, player.writes], [[], ["ab"]]);
  t.mock.timers.tick(PACE_MS);
  assert.deepEqual([watcher.writes, player.writes], [["ac"], ["ab", "c"]]);
  tellHall("d");
  t.mock.timers.tick(PACE_MS);
  assert.deepEqual(watcher.writes, ["ac", "d"]);
});
