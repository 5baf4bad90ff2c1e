import assert from "node:assert/strict";
import { type TestContext, test } from "node:test";
import { api } from "../../../core/contracts/api";
import { MINUTE_MS, timeLeftMs } from "../../../core/rounds/clock";
import { assertRefused } from "../../testing/client";
import { byId, eventWithPlayers } from "../../testing/events";
import { bare, finishRound, generateNextRound, publishNextRound } from "../../testing/rounds";
import { useServer } from "../../testing/useServer";

async function openRound(t: TestContext) {
  const server = await useServer(t);
  const event = await eventWithPlayers(server, 3);
  const round = await publishNextRound(event);
  const minutesLeft = async () => {
    const { clock } = await server.visitor.call(api.getRound, byId(round.id));
    return clock && Math.round(timeLeftMs(clock, +server.context.clock.now()) / MINUTE_MS);
  };
  return { server, event, organizer: event.organizer, round, minutesLeft };
}

test("the organizer starts, pauses, extends and resumes the clock, and followers hear it", async (t) => {
  const { server, organizer, round, minutesLeft } = await openRound(t);
  const socket = await server.visitor.openSocket();
  await socket.subscribe({ roundId: round.id });

  const started = await organizer.call(api.startClock, {
    ...byId(round.id),
    body: { minutes: 150 },
  });
  assert.deepEqual((await socket.next("roundChanged")).round, started);
  assert.equal(started.version, round.version + 1);

  server.advanceClock(30 * MINUTE_MS);
  await organizer.call(api.pauseClock, byId(round.id));
  server.advanceClock(45 * MINUTE_MS);
  assert.equal(await minutesLeft(), 120);

  await organizer.call(api.extendClock, { ...byId(round.id), body: { minutes: 10 } });
  await organizer.call(api.startClock, bare(round.id));
  server.advanceClock(5 * MINUTE_MS);
  assert.equal(await minutesLeft(), 125);
});

test("players at a table are told once that the round is starting", async (t) => {
  const { server, event, organizer, round } = await openRound(t);
  const start = () => organizer.call(api.startClock, bare(round.id));
  await Promise.all([start(), start()]);
  await organizer.call(api.pauseClock, byId(round.id));
  await start();

  const [game] = round.matches;
  const notices = await server.context.db
    .selectFrom("notifications")
    .select(["userId", "body"])
    .where("type", "=", "roundStarting")
    .execute();
  assert.deepEqual(
    notices.map(({ userId, body }) => `${event.player(userId).name}: ${body}`).sort(),
    [
      `${game?.nameA}: Winter Open: table 1 against ${game?.nameB}.`,
      `${game?.nameB}: Winter Open: table 1 against ${game?.nameA}.`,
    ].sort(),
  );
});

test("an extension that is sent twice adds its minutes once", async (t) => {
  const { organizer, round, minutesLeft } = await openRound(t);
  const { version } = await organizer.call(api.startClock, bare(round.id));
  const extend = () =>
    organizer.call(api.extendClock, { ...byId(round.id), body: { minutes: 15, version } });
  await extend();
  await assertRefused(extend(), "stale");
  assert.equal(await minutesLeft(), 195);
});

test("only the organizer touches the clock", async (t) => {
  const { server, event, organizer, round } = await openRound(t);
  await organizer.call(api.startClock, bare(round.id));
  const request = { ...byId(round.id), body: { minutes: 5 } };
  for (const endpoint of [api.startClock, api.pauseClock, api.extendClock]) {
    await assertRefused(event.player("Player 1").call(endpoint, request), "forbidden");
    await assertRefused(server.visitor.call(endpoint, request), "unauthorized");
  }
});

test("only the round being played has a clock, and it must be started first", async (t) => {
  const { event, organizer, round } = await openRound(t);
  await assertRefused(
    organizer.call(api.pauseClock, byId(round.id)),
    "conflict",
    /Start the clock/,
  );
  const noTime = { ...byId(round.id), body: { minutes: 0 } };
  await assertRefused(organizer.call(api.startClock, noTime), "invalid", /minutes/i);

  await finishRound(event, round);
  for (const { id } of [round, await generateNextRound(event)]) {
    await assertRefused(organizer.call(api.startClock, bare(id)), "conflict", /being played/);
  }
});
