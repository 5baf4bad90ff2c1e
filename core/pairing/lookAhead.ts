import type { Pool } from "./pool";
import { LOOK_AHEAD_PLAYERS, RemainingRounds, firstOf } from "./remainingRounds";
import type { PairingInput, Seating, Seats } from "./types";

type Pairs = [number, number][];

/** The rounds after this one, if the input asks to look at them and the pool is small enough. */
function futureOf({ players, rules, lookAhead }: PairingInput, bye: string | null) {
  if (!lookAhead || lookAhead.rounds < 1) return undefined;
  const everyone = [...players, ...(lookAhead.seatedElsewhere ?? [])];
  const avoidsRepeats = rules.some(({ rule, enabled }) => enabled && rule === "repeat");
  if (!avoidsRepeats || everyone.length > LOOK_AHEAD_PLAYERS) return undefined;

  const indexOf = (id: string) => everyone.findIndex((player) => player.id === id);
  const unmet = everyone.map((one) =>
    everyone.reduce((set, other, index) => {
      const met = one.opponents.includes(other.id) || other.opponents.includes(one.id);
      return one === other || met ? set : set | (1 << index);
    }, 0),
  );
  const byes = everyone.map(({ id, byes }) => byes + Number(id === bye));
  const remaining = new RemainingRounds(lookAhead.rounds, byes);
  return {
    indexOf,
    isOpenAfter(pairs: Pairs) {
      const left = [...unmet];
      for (const [a, b] of pairs) {
        left[a]! &= ~(1 << b);
        left[b]! &= ~(1 << a);
      }
      return remaining.canBePlayed(left);
    },
  };
}

/** Whether a later round must have a repeat once this seating is played. */
export function isDeadEnd(input: PairingInput, { tables, bye }: Seating) {
  const future = futureOf(input, bye);
  if (!future) return false;
  const toPair = ({ a, b }: Seats): Pairs[number] => [future.indexOf(a), future.indexOf(b)];
  return !future.isOpenAfter(tables.map(toPair));
}

/** Every way to seat the pool at no more than this penalty: the cheapest first, then from the top. */
function pairingsWithin(pool: Pool, costs: Float64Array, penalty: number) {
  const found: { pairs: Pairs; cost: number }[] = [];
  const pairs: Pairs = [];
  const extend = (unseated: number, cost: number, allowance: number) => {
    if (unseated === 0) return void found.push({ pairs: [...pairs], cost });
    const a = firstOf(unseated);
    for (let b = a + 1; b < pool.size; b++) {
      if (!(unseated & (1 << b)) || pool.penalty(a, b) > allowance) continue;
      pairs.push([a, b]);
      const rest = unseated & ~(1 << a) & ~(1 << b);
      extend(rest, cost + costs[a * pool.size + b]!, allowance - pool.penalty(a, b));
      pairs.pop();
    }
  };
  extend(2 ** pool.size - 1, 0, penalty);
  return found.sort((one, other) => one.cost - other.cost).map((each) => each.pairs);
}

/** `best`, unless it is a dead end and another pairing of the same penalty is not. */
export function avoidDeadEnd(
  input: PairingInput,
  { pool, costs, bye }: { pool: Pool; costs: Float64Array; bye: string | null },
  best: Pairs,
): Pairs {
  const future = futureOf(input, bye);
  if (!future) return best;
  const places = pool.players.map(({ id }) => future.indexOf(id));
  const isOpen = (pairs: Pairs) =>
    future.isOpenAfter(pairs.map(([a, b]) => [places[a]!, places[b]!]));
  if (isOpen(best) || !future.isOpenAfter([])) return best;
  const penalty = best.reduce((sum, [a, b]) => sum + pool.penalty(a, b), 0);
  return pairingsWithin(pool, costs, penalty).find(isOpen) ?? best;
}
