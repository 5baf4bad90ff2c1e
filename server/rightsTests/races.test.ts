import assert from "node:assert/strict";
import { test } from "node:test";
import { api } from "../../core/contracts/api";
import { Refusal, statusOfError } from "../../core/contracts/errors";
import { seededDraw, shuffled } from "../../core/pairing/testing/random";
import type { Db } from "../db/database";
import { dumpOf } from "../testing/dump";
import { byId, tournamentBody } from "../testing/events";
import { listBody } from "../testing/lists";
import { Scene, useScenes } from "./scene";
import { type CallName, callOf, calls, make } from "./table";

const RUNS = Number(process.env.RACE_RUNS ?? 3);

const writes = calls.filter(
  ({ name, endpoint }) => endpoint.method !== "GET" && name !== "signOut",
);

/** Another call may well have taken away what this one needs. That is a refusal, never a fault. */
async function statusOf(scene: Scene, name: CallName) {
  try {
    return (await make(scene, name, callOf(name).at === "none" ? "player" : undefined)).status;
  } catch (error) {
    if (error instanceof Refusal) return statusOfError[error.code];
    throw error;
  }
}

async function assertNobodySitsTwice(db: Db) {
  const matches = await db.selectFrom("matches").selectAll().execute();
  const seats = matches.flatMap(({ roundId, playerAId, playerBId }) =>
    [playerAId, playerBId].map((playerId) => `${roundId} ${playerId}`),
  );
  assert.equal(new Set(seats).size, seats.length);
}

test("writes of every kind at once, to two events with the same people, meet no fault", async (t) => {
  const setScene = await useScenes(t, "open");
  for (let seed = 1; seed <= RUNS; seed++) {
    for (const stage of ["joined", "paired", "playing"] as const) {
      const first = await setScene(stage);
      const second = await new Scene(first.server, "open", first.cast).advanceTo(stage);
      const jobs = [first, second].flatMap((scene) =>
        writes
          .filter(({ name, at }) => scene.has(at) && name !== "setSwaps")
          .map(({ name }) => ({ scene, name })),
      );
      const chosen = shuffled(jobs, seededDraw(seed)).slice(0, 60);
      const statuses = await Promise.all(chosen.map(({ scene, name }) => statusOf(scene, name)));
      const faults = chosen.filter((_, index) => (statuses[index] ?? 0) >= 500);
      assert.deepEqual(
        faults.map(({ name }) => name),
        [],
        `seed ${seed}, ${stage}`,
      );
      await assertNobodySitsTwice(first.server.context.db);
    }
  }
});

test("a call that was under way when its account was deleted leaves nothing behind", async (t) => {
  const setScene = await useScenes(t, "open");
  for (let run = 0; run < RUNS; run++) {
    const scene = await setScene("published");
    const { outsider } = scene.cast;
    const [deleted] = await Promise.all([
      outsider.send(api.deleteMe),
      outsider.send(api.createList, { body: listBody() }),
      outsider.send(api.join, byId(scene.tournament.id)),
      outsider.send(api.createTournament, { body: tournamentBody() }),
    ]);
    // An organizer can't leave, so the new tournament may have come first.
    if (deleted.status === 409) continue;
    const {
      lists = [],
      tournaments = [],
      registrations = [],
    } = await dumpOf(scene.server.context.db);
    const left = [...lists, ...tournaments, ...registrations].filter(
      (row) => row.includes(outsider.id) && !row.includes("withdrawn"),
    );
    assert.deepEqual(left, []);
  }
});
