import { randomUUID } from "node:crypto";
import { EventEmitter, once } from "node:events";
import type { LiveBus } from "../live/bus";
import { transact } from "../work";
import type { TestServer } from "./testServer";

const tappedBuses = new WeakSet<LiveBus>();
const rechecks = new EventEmitter();

/** PostgreSQL delivers after the call has answered, and in order: a marker shows when it has. */
export async function waitForBus({ context }: TestServer) {
  if (!tappedBuses.has(context.bus)) {
    tappedBuses.add(context.bus);
    context.bus.listen((envelopes) => {
      for (const each of envelopes) if (each.kind === "recheck") rechecks.emit(`${each.userId}`);
    });
  }
  const userId = randomUUID();
  await Promise.all([
    once(rechecks, userId),
    transact(context, async (work) => work.recheckFollowers({ userId })),
  ]);
}
