import { firstCheapestMatching } from "./matching";
import type { Seats } from "./types";

type PlayedOn = ReadonlyMap<string, readonly number[]>;

interface Hall {
  /** Each player's earlier tables, if tables are to rotate. */
  playedOn?: PlayedOn;
  /** The numbers of games that stay where they are. */
  occupied?: readonly number[];
  /** Numbers to use before any other, in this order. */
  freed?: readonly number[];
}

/**
 * Gives each table its `number`, keeping their order and who plays whom.
 *
 * A table gets the lowest number fixed for one of its players, even one above the count of
 * tables. Where two tables claim one number, the earlier keeps it, and the later falls back on its
 * other player's number. The rest take the free numbers from 1 upwards.
 */
export function numberTables<Table extends Seats>(
  tables: readonly Table[],
  fixedTables: ReadonlyMap<string, number>,
  { playedOn, occupied = [], freed = [] }: Hall = {},
): (Table & { number: number })[] {
  const claims = tables.map(({ a, b }) =>
    [a, b].flatMap((id) => fixedTables.get(id) ?? []).sort((x, y) => x - y),
  );
  const granted = new Map<number, number>();
  const taken = new Set(occupied);
  for (const choice of [0, 1]) {
    claims.forEach((claim, index) => {
      const number = claim[choice];
      if (number === undefined || granted.has(index) || taken.has(number)) return;
      granted.set(index, number);
      taken.add(number);
    });
  }

  const waiting = tables.filter((_, index) => !granted.has(index));
  const free = freed.filter((number) => !taken.has(number));
  for (let number = 1; free.length < waiting.length; number++) {
    if (!taken.has(number) && !freed.includes(number)) free.push(number);
  }
  const given = playedOn ? rotate(waiting, free, playedOn) : free;
  let next = 0;
  return tables.map((table, index) => ({ ...table, number: granted.get(index) ?? given[next++]! }));
}

/**
 * A number for each table: as few players as possible return to one, and otherwise the first table
 * gets the first number possible, and so on. Tables and numbers are the two halves of one matching.
 */
function rotate(tables: readonly Seats[], numbers: number[], playedOn: PlayedOn) {
  const half = numbers.length;
  const size = 2 * half;
  const sameHalf = size + 1;
  const costs = new Float64Array(size * size);
  for (let row = 0; row < size; row++) {
    const start = row * size + (row < half ? 0 : half);
    costs.fill(sameHalf, start, start + half);
  }
  const places = new Map(numbers.map((number, index) => [number, half + index]));
  tables.forEach(({ a, b }, row) => {
    for (const number of [a, b].flatMap((id) => [...new Set(playedOn.get(id))])) {
      const place = places.get(number);
      if (place !== undefined) costs[place * size + row] = ++costs[row * size + place]!;
    }
  });
  return firstCheapestMatching(size, costs).map(([, place]) => numbers[place - half]!);
}
