import assert from "node:assert/strict";
import { type TestContext, test } from "node:test";
import { api } from "../../core/contracts/api";
import type { Refusal } from "../../core/contracts/errors";
import { assertRefused } from "../testing/client";
import { byId, eventWithPlayers } from "../testing/events";
import { startPostgres } from "../testing/postgresServer";
import { playRound, publishNextRound } from "../testing/rounds";
import { runningTable } from "../testing/runningTable";
import { type ServerProcess, runCommand } from "../testing/serverProcess";
import { through, useProcess, useStorage } from "../testing/useProcess";

/** Both start in the same instant, so they also race to create the tables. */
const twoServers = (t: TestContext, env: Record<string, string | undefined>) =>
  Promise.all([useProcess(t, env), useProcess(t, env)]);

test("a tap on one server reaches a socket on the other, and outlives the first", async (t) => {
  const [one, other] = await twoServers(t, await useStorage(t));
  const { roundId, match, player } = await runningTable(one);
  const socket = await other.visitor.openSocket();
  await socket.subscribe({ roundId });

  await player.call(api.startMatch, byId(match.id));
  await one.stop("SIGKILL");
  assert.equal((await socket.next("matchStarted")).match.id, match.id);
  assert.equal((await through(other, player).call(api.getMatch, byId(match.id))).state, "inPlay");
});

test("the last seat goes once, and tries at a code are counted across servers", async (t) => {
  const [one, other] = await twoServers(t, await useStorage(t));
  const { tournament } = await eventWithPlayers(one, 1, { playerLimit: 2 });
  const rivals = await Promise.all(
    Array.from({ length: 20 }, (_, index) => (index % 2 ? one : other).signUp()),
  );
  const outcomes = await Promise.all(
    rivals.map((rival) =>
      rival.call(api.join, byId(tournament.id)).then(
        ({ status }) => status,
        ({ code }: Refusal) => code,
      ),
    ),
  );
  assert.deepEqual(outcomes.sort(), [...Array(19).fill("full"), "registered"]);

  const body = { email: "ada@example.com", code: "guess" };
  await one.visitor.call(api.requestCode, { body });
  for (const server of [one, other, one, other, one]) {
    await assertRefused(server.visitor.call(api.signIn, { body }), "wrongCode", /not right/);
  }
  await assertRefused(other.visitor.call(api.signIn, { body }), "wrongCode", /no longer works/);
});

test("when PostgreSQL crashes, calls say so; once it is back, all is there and live again", async (t) => {
  const postgres = await startPostgres();
  t.after(postgres.remove);
  const [one, other] = await twoServers(t, {
    ...(await useStorage(t)),
    DATABASE_URL: postgres.url,
  });
  const { roundId, match, player } = await runningTable(one);
  const socket = await other.visitor.openSocket();
  await socket.subscribe({ roundId });
  await player.call(api.startMatch, byId(match.id));

  postgres.crash();
  await assertRefused(player.call(api.finishMatch, byId(match.id)), "unavailable", /database/);
  await assertRefused(other.visitor.call(api.getHealth), "unavailable");

  postgres.start();
  await socket.next("resync");
  assert.equal((await other.visitor.call(api.getMatch, byId(match.id))).state, "inPlay");
  await player.call(api.finishMatch, byId(match.id));
  assert.equal((await socket.next("matchFinished")).match.id, match.id);
});

test("an event moves from SQLite to PostgreSQL and goes on, but never onto other data", async (t) => {
  const storage = await useStorage(t);
  const onSqlite = await useProcess(t, { DATA_DIR: storage.DATA_DIR });
  const event = await eventWithPlayers(onSqlite, 5);
  await playRound(event);
  const ranking = async ({ visitor }: ServerProcess) =>
    (await visitor.call(api.getStandings, byId(event.tournament.id))).items;
  const before = await ranking(onSqlite);
  await onSqlite.stop();

  assert.equal((await runCommand(["move-to-postgres"], storage)).status, 0);
  const onPostgres = await useProcess(t, storage);
  assert.deepEqual(await ranking(onPostgres), before);
  const next = await publishNextRound({
    ...event,
    organizer: through(onPostgres, event.organizer),
  });
  assert.equal(next.number, 2);
  assert.match((await runCommand(["move-to-postgres"], storage)).output, /already holds data/);
});
