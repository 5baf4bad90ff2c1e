import assert from "node:assert/strict";
import { measureSchema } from "../../core/contracts/formats";
import type { Round } from "../../core/contracts/rounds";
import type { Standing } from "../../core/contracts/standings";
import { pairByBacktracking } from "../../core/pairing/testing/backtracking";
import { type EventRecord, type RecordedGame, gamesOf, recount } from "./record";

export const LARGEST_EXHAUSTIVE_POOL = 14;

export function checkStandings(record: EventRecord, standings: Standing[]) {
  const served = standings.map(
    (row) =>
      [
        row.playerId,
        Object.fromEntries(
          [...measureSchema.options, "rank" as const].map((name) => [name, row[name]]),
        ),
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

export const toRecordedGames = ({ matches }: Round): RecordedGame[] =>
  matches.map(({ id, table, playerAId: a, playerBId: b }) => ({
    id,
    table,
    a,
    b,
    ...(!b && { result: "bye" }),
  }));

export function checkSeating(record: EventRecord, round: Round) {
  const seated = seatsOf(round).flatMap(({ a, b }) => (b ? [a, b] : [a]));
  const active = record.players.filter(({ dropped }) => !dropped).map(({ id }) => id);
  assert.deepEqual(seated.toSorted(), active.toSorted(), "everyone active is seated once");
  assert.equal(round.matches.length, Math.ceil(active.length / 2), "one bye at most");
  const tables = new Set(round.matches.map(({ table }) => table));
  assert.equal(tables.size, round.matches.length, "each table has a number of its own");
}

/**
 * The active players as the next round finds them. A lower `place` comes earlier in the pairing
 * order, and players on one place are left to a lot.
 */
export function contenders(record: EventRecord) {
  const standings = recount(record);
  const played = record.rounds.length;
  return record.players.flatMap(({ id, dropped, faction, nationality, club }) => {
    if (dropped) return [];
    const standing = standings.get(id)!;
    const games = gamesOf(record, id);
    const opponents = games.flatMap(({ opponent }) => opponent ?? []);
    const points = standing[record.ranking[0]!];
    const path = record.rounds.map((_, at) => games.find(({ round }) => round === at)?.halves ?? 0);
    const places = {
      standings: standing.rank,
      winPath: -points * 3 ** played - parseInt(`0${path.toReversed().join("")}`, 3),
      random: -points,
    };
    return {
      ...{ id, points, faction, nationality, opponents },
      byes: games.length - opponents.length + (games[0]?.round ?? played),
      club: played === 0 ? club?.toLowerCase() : null,
      place: places[record.pairingOrder],
    };
  });
}

export const asPairs = (tables: readonly { a: string; b: string | null }[]) =>
  tables.flatMap(({ a, b }) => (b ? [a, b].sort().join() : [])).sort();

/**
 * Compares a generated round with a search through every pairing. The server's `order` settles only
 * what the rules leave to a lot. Returns which check it ran.
 */
export function checkPairing(record: EventRecord, order: string[], round: Round) {
  const players = contenders(record).sort((a, b) => order.indexOf(a.id) - order.indexOf(b.id));
  const places = players.map(({ place }) => place);
  assert.deepEqual(
    places,
    places.toSorted((a, b) => a - b),
    "players come in the format's order",
  );
  const { rules } = record;

  if (players.length <= LARGEST_EXHAUSTIVE_POOL) {
    const lookAhead = { rounds: record.roundCount - round.number };
    const best = pairByBacktracking({ players, rules, lookAhead });
    assert.deepEqual(asPairs(seatsOf(round)), asPairs(best.tables), "the one right pairing");
    return "exhaustive search agrees";
  }

  const leastPenalty = (ids: string[]) =>
    pairByBacktracking({ players: players.filter(({ id }) => ids.includes(id)), rules }).penalty;
  const tables = seatsOf(round).flatMap(({ a, b }) =>
    b ? { ids: [a, b], penalty: leastPenalty([a, b]) } : [],
  );
  const broken = tables.filter(({ penalty }) => penalty > 0);
  for (const one of broken) {
    for (const other of tables.filter((each) => each !== one)) {
      const least = leastPenalty([...one.ids, ...other.ids]);
      assert.equal(one.penalty + other.penalty, least, "no violation is avoidable");
    }
  }
  return broken.length > 0 ? "no exchange between two tables helps" : "no rule is broken";
}

const MOST_TABLES_PERMUTED = 7;

/** Among the tables that nobody is fixed to, no other numbering sends fewer players back to one. */
export function checkRotation(record: EventRecord, { matches }: Round) {
  const isFixed = (id: string) => record.players.some((each) => each.id === id && each.fixedTable);
  const tables = matches.flatMap(({ table, playerAId: a, playerBId: b }) => {
    if (!b || isFixed(a) || isFixed(b)) return [];
    const earlier = [a, b].map((id) => gamesOf(record, id).filter(({ opponent }) => opponent));
    const returning = (number: number) =>
      earlier.filter((own) => own.some((game) => game.table === number)).length;
    return { table, returning };
  });
  type Tables = typeof tables;
  const fewest = ([first, ...rest]: Tables, numbers: number[]): number =>
    first
      ? Math.min(
          ...numbers.map(
            (each, at) => first.returning(each) + fewest(rest, numbers.toSpliced(at, 1)),
          ),
        )
      : 0;
  const groups =
    tables.length <= MOST_TABLES_PERMUTED
      ? [tables]
      : tables
          .filter(({ table, returning }) => returning(table) > 0)
          .flatMap((one) => tables.filter((other) => other !== one).map((other) => [one, other]));
  for (const group of groups) {
    const given = group.reduce((total, { table, returning }) => total + returning(table), 0);
    assert.equal(
      given,
      fewest(
        group,
        group.map(({ table }) => table),
      ),
      "no return is avoidable",
    );
  }
}
