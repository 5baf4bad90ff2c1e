import { randomUUID } from "node:crypto";
import { EventEmitter, once } from "node:events";
import type { LiveBus } from "../live/bus";
import { transact } from "../work";
import { type Role, roles } from "./roles";
import type { Scene } from "./scene";

const tappedBuses = new WeakSet<LiveBus>();
const rechecks = new EventEmitter();

/** PostgreSQL delivers after the call has answered, and in order: a marker shows when it has. */
async function waitForBus({ server: { context } }: Scene) {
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

/** A socket for each role, which asks to follow all that it could, and keeps the raw frames. */
export async function wiretap(scene: Scene, listeners: readonly Role[] = roles) {
  const taps = await Promise.all(
    listeners.map(async (role) => {
      const client = await scene.as(role).openSocket();
      const texts: string[] = [];
      client.socket.on("message", (data) => texts.push(String(data)));
      await client.subscribe({ account: true });
      return { role, client, texts };
    }),
  );

  /** What each role has heard since the last time. */
  async function take() {
    await scene.settled();
    await waitForBus(scene);
    for (const { client } of taps) await client.drain();
    const heard = taps.map(({ role, texts }) => [role, texts.splice(0)]);
    return Object.fromEntries(heard) as Record<Role, string[]>;
  }

  /** Forgets the answers, which repeat the ids that were asked for. */
  async function followEvent() {
    const { tournament, roundId } = scene;
    for (const { client } of taps) {
      if (tournament.id) await client.subscribe({ tournamentId: tournament.id });
      if (roundId) await client.subscribe({ roundId });
    }
    await take();
  }

  await followEvent();
  return { take, followEvent, close: () => taps.forEach(({ client }) => client.socket.close()) };
}
