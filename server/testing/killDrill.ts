import assert from "node:assert/strict";
import { setTimeout as sleep } from "node:timers/promises";
import { api } from "../../core/contracts/api";
import { Refusal } from "../../core/contracts/errors";
import type { Match } from "../../core/contracts/matches";
import { type TestEvent, byId, eventWithPlayers, publishEvent } from "./events";
import { listBody } from "./lists";
import { bare } from "./rounds";
import { startServerProcess } from "./serverProcess";

const PLAYERS = 33;
const ROUNDS = 5;
const LONGEST_LIFE_MS = 500;

type Check = () => Promise<void>;

/** Repeats calls that a kill cut off, as the app does, and notes what each answer promised. */
class Ledger {
  readonly checks: Check[] = [];
  cutOff = 0;
  /** Pending while the server is down or being checked. */
  open: Promise<unknown> = Promise.resolve();

  async write<Reply>(call: () => Promise<Reply>, check?: (reply: Reply) => Promise<void>) {
    for (;;) {
      await this.open;
      try {
        const reply = await call();
        if (check) this.checks.push(() => check(reply));
        return reply;
      } catch (error) {
        if (error instanceof Refusal) throw error;
        this.cutOff++;
      }
    }
  }
}

async function playTable(ledger: Ledger, { organizer, player }: TestEvent, match: Match) {
  const stored = () => organizer.call(api.getMatch, byId(match.id));
  const score = { vpA: 40 + match.table, vpB: 50 };
  await ledger.write(
    () => player(match.playerAId).call(api.startMatch, byId(match.id)),
    async ({ startedAt }) => assert.equal((await stored()).startedAt, startedAt),
  );
  await ledger.write(
    () =>
      player(match.playerAId).call(api.scoreMatch, {
        ...byId(match.id),
        body: { ...score, reportId: `a${match.id}` },
      }),
    async () => assert.deepEqual((await stored()).reportA, score),
  );
  await ledger.write(
    () =>
      player(match.playerBId).call(api.scoreMatch, {
        ...byId(match.id),
        body: { ...score, reportId: `b${match.id}` },
      }),
    async (confirmed) => assert.deepEqual(await stored(), { ...confirmed, state: "confirmed" }),
  );
}

async function playEvent(ledger: Ledger, event: TestEvent) {
  const { organizer, tournament, players } = event;
  for (const player of players) {
    const registration = await ledger.write(
      () => player.call(api.join, byId(tournament.id)),
      async ({ id }) =>
        assert.equal((await player.call(api.getRegistration, byId(id))).status, "registered"),
    );
    const body = { ...listBody(), id: `list-${player.id}` };
    const list = await ledger.write(() => player.call(api.createList, { body }));
    await ledger.write(
      () => player.call(api.submitList, { ...byId(registration.id), body: { listId: list.id } }),
      async ({ id }) =>
        assert.equal(
          (await player.call(api.getRegistration, byId(id))).submittedHash,
          list.contentHash,
        ),
    );
  }
  for (let played = 0; played < ROUNDS; played++) {
    const { id } = await ledger.write(() => organizer.call(api.createRound, byId(tournament.id)));
    const state = async () => (await organizer.call(api.getRound, byId(id))).state;
    await ledger.write(() => organizer.call(api.generateRound, bare(id)));
    const { matches } = await ledger.write(
      () => organizer.call(api.publishRound, bare(id)),
      async () => assert.notEqual(await state(), "draft"),
    );
    const tables = matches.filter(({ playerBId }) => playerBId);
    await Promise.all(tables.map((match) => playTable(ledger, event, match)));
    await ledger.write(
      () => organizer.call(api.closeRound, byId(id)),
      async () => assert.equal(await state(), "closed"),
    );
  }
}

async function assertNoHalfRound({ organizer, tournament }: TestEvent) {
  const { items } = await organizer.call(api.listRounds, byId(tournament.id));
  for (const { id, state } of items) {
    const { matches } = await organizer.call(api.getRound, byId(id));
    if (state === "draft" && matches.length === 0) continue;
    const seated = matches.flatMap(({ playerAId, playerBId }) =>
      playerBId ? [playerAId, playerBId] : [playerAId],
    );
    assert.deepEqual([seated.length, new Set(seated).size], [PLAYERS, PLAYERS]);
  }
  const closed = items.filter(({ state }) => state === "closed").length;
  const begun = items.some(({ state }) => state !== "draft");
  const { state } = await organizer.call(api.getTournament, byId(tournament.id));
  assert.equal(state, closed === ROUNDS ? "completed" : begun ? "running" : "published");
}

/** Plays events without a pause while the server is killed at random moments. */
export async function runKillDrill(
  kills: number,
  ...[env, command]: Parameters<typeof startServerProcess>
) {
  let server = await startServerProcess(env, command);
  const ledger = new Ledger();
  let event = await eventWithPlayers(server, PLAYERS, { roundCount: ROUNDS });
  let killsLeft = kills;

  async function keepPlaying() {
    for (;;) {
      await playEvent(ledger, event);
      if (killsLeft === 0) return;
      const tournament = await ledger.write(() =>
        publishEvent(event.organizer, { roundCount: ROUNDS }),
      );
      event = { ...event, tournament };
    }
  }

  let checked = 0;
  async function killAndCheck() {
    await server.stop("SIGKILL");
    server = await startServerProcess({ ...env, PORT: server.port }, command);
    for (; checked < ledger.checks.length; checked++) await ledger.checks[checked]?.();
    await assertNoHalfRound(event);
  }

  async function keepKilling() {
    for (; killsLeft > 0; killsLeft--) {
      await sleep(Math.random() * LONGEST_LIFE_MS);
      await (ledger.open = killAndCheck());
    }
  }

  try {
    await Promise.all([keepPlaying(), keepKilling()]);
    for (const check of ledger.checks) await check();
    return { acknowledged: ledger.checks.length, cutOff: ledger.cutOff };
  } catch (error) {
    ledger.open = new Promise(() => {});
    killsLeft = 0;
    throw error;
  } finally {
    await server.stop("SIGKILL");
  }
}
