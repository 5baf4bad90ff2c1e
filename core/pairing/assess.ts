import { chooseBye } from "./bye";
import { Pool } from "./pool";
import type { AssessedPairing, Pairing, PairingInput, Seating } from "./types";

/**
 * Flags and costs a hand-made seating, keeping its order of tables and seats.
 * Throws if it seats somebody who is not among the players.
 */
export function assessPairing(input: PairingInput, seating: Seating): AssessedPairing {
  return {
    ...assessSeating(poolWithout(seating.bye, input), seating),
    byeFollowsRules: seating.bye === chooseBye(input.players),
  };
}

export function poolWithout(bye: string | null, { players, rules }: PairingInput): Pool {
  return new Pool(
    players.filter(({ id }) => id !== bye),
    rules,
  );
}

export function assessSeating(pool: Pool, { tables, bye }: Seating): Pairing {
  const pairing: Pairing = { tables: [], bye, penalty: 0, movement: 0 };
  for (const { a, b } of tables) {
    const first = pool.indexOf(a);
    const second = pool.indexOf(b);
    pairing.penalty += pool.penalty(first, second);
    pairing.movement += pool.movement(first, second);
    pairing.tables.push({
      a,
      b,
      violations: pool.violations(first, second),
      groupGap: pool.groupGap(first, second),
    });
  }
  return pairing;
}
