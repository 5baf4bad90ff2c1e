import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { type TestContext, test } from "node:test";
import { publishEvent } from "../testing/events";
import { useServer } from "../testing/useServer";
import { type Work, transact } from "../work";

const small = { type: "roundTakenBack", roundId: "last" } as const;
const oversized = { ...small, roundId: "漢".repeat(3000) };

/** The organizer and a visitor follow one tournament, and a stranger follows another. */
async function threeFollowers(t: TestContext) {
  const server = await useServer(t);
  const organizer = await server.signUp();
  const [here, elsewhere] = [await publishEvent(organizer), await publishEvent(organizer)];
  const follow = async (client: typeof server.visitor, tournamentId: string) => {
    const socket = await client.openSocket();
    await socket.subscribe({ tournamentId });
    return socket;
  };
  const sockets = [
    await follow(organizer, here.id),
    await follow(server.visitor, here.id),
    await follow(server.visitor, elsewhere.id),
  ];

  /** Whether each of the three gets a frame of this type from what `send` sends. */
  async function whoHears(type: string, send: (work: Work) => void) {
    await transact(server.context, async (work) => {
      send(work);
      for (const { id } of [here, elsewhere]) work.broadcast(id, small);
    });
    await Promise.all(sockets.map((socket) => socket.next(small.type)));
    return sockets.map(({ frames }) => frames.splice(0).some((frame) => frame.type === type));
  }
  return { userId: organizer.id, id: here.id, whoHears };
}

test("a message too large for NOTIFY makes only its own audience fetch again", async (t) => {
  const { userId, id, whoHears } = await threeFollowers(t);
  const direct = await whoHears("resync", (work) => work.sendTo([userId], oversized, id));
  assert.deepEqual(direct, [true, false, false]);
  const broadcast = await whoHears("resync", (work) => work.broadcast(id, oversized));
  assert.deepEqual(broadcast, [true, true, false]);
});

test("a message to a whole roster arrives as itself", async (t) => {
  const { userId, id, whoHears } = await threeFollowers(t);
  const roster = [...Array.from({ length: 256 }, () => randomUUID()), userId];
  const heard = await whoHears("terrainChanged", (work) =>
    work.sendTo(roster, { type: "terrainChanged" }, id),
  );
  assert.deepEqual(heard, [true, false, false]);
});
