import assert from "node:assert/strict";
import type { Round } from "../../core/contracts/rounds";
import type { Standing } from "../../core/contracts/standings";
import type { PairingPlayer } from "../../core/pairing";
import { pairByBacktracking } from "../../core/pairing/testing/backtracking";
import { type EventRecord, gamesOf, recount } from "./record";

const LARGEST_EXHAUSTIVE_FIELD = 14;

export function checkStandings(record: EventRecord, standings: Standing[]) {
  const served = standings.map(
    (row) =>
      [
        row.playerId,
        [row.rank, row.points, row.strengthOfSchedule, row.vpDifference, row.averageVp],
      ] as const,
  );
  assert.equal(standings.length, record.players.length, "one row a player");
  assert.deepEqual(new Map(served), recount(record), "the standings equal the recount");
  const ranks = standings.map(({ rank }) => rank);
  assert.deepEqual(
    ranks,
    ranks.toSorted((a, b) => a - b),
    "the standings come best first",
  );
}

export const seatsOf = ({ matches }: Round) =>
  matches.map(({ playerAId: a, playerBId: b }) => ({ a, b }));

export function checkSeating(record: EventRecord, round: Round) {
  const seated = seatsOf(round).flatMap(({ a, b }) => (b ? [a, b] : [a]));
  const active = record.players.filter(({ dropped }) => !dropped).map(({ id }) => id);
  assert.deepEqual(seated.toSorted(), active.toSorted(), "everyone active is seated once");
  assert.equal(round.matches.length, Math.ceil(active.length / 2), "one bye at most");
  const tables = new Set(round.matches.map(({ table }) => table));
  assert.equal(tables.size, round.matches.length, "each table has a number of its own");
}

function contenders(record: EventRecord, standings: Standing[]): PairingPlayer[] {
  return standings.flatMap(({ playerId: id, points }) => {
    const { dropped, faction, nationality } = record.players.find((player) => player.id === id)!;
    const met = gamesOf(record, id).map(({ opponent }) => opponent);
    const opponents = met.filter((opponent) => opponent !== null);
    const byes = met.length - opponents.length;
    return dropped ? [] : { id, points, faction, nationality, opponents, byes };
  });
}

/** Compares a generated round with a search through every pairing. Returns which check it ran. */
export function checkPairing(record: EventRecord, standings: Standing[], round: Round) {
  const players = contenders(record, standings);
  const bestFor = (ids: (string | null)[]) =>
    pairByBacktracking({
      players: players.filter(({ id }) => ids.includes(id)),
      rules: record.rules,
    });
  const tables = seatsOf(round).flatMap(({ a, b }) =>
    b ? { ids: [a, b], penalty: bestFor([a, b]).penalty } : [],
  );
  const assertUnavoidable = (some: typeof tables) =>
    assert.equal(
      some.reduce((total, { penalty }) => total + penalty, 0),
      bestFor(some.flatMap(({ ids }) => ids)).penalty,
      "no violation is avoidable",
    );

  if (players.length > LARGEST_EXHAUSTIVE_FIELD) {
    const broken = tables.filter(({ penalty }) => penalty > 0);
    for (const one of broken) {
      for (const other of tables) if (other !== one) assertUnavoidable([one, other]);
    }
    return broken.length > 0 ? "no exchange between two tables helps" : "no rule is broken";
  }
  assertUnavoidable(tables);
  if (round.number > 1) {
    const best = bestFor(players.map(({ id }) => id));
    assert.deepEqual(
      tables.map(({ ids }) => ids.join()).sort(),
      best.tables.map(({ a, b }) => [a, b].join()).sort(),
      "the round is the one right pairing",
    );
  }
  return "exhaustive search agrees";
}
