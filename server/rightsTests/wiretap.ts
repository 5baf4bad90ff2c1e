import { waitForBus } from "../testing/waitForBus";
import { type Role, roles } from "./roles";
import type { Scene } from "./scene";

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
    await waitForBus(scene.server);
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
