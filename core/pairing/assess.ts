import { chooseBye } from "./bye";
import { Field } from "./field";
import type { AssessedPairing, Pairing, PairingInput, Seating } from "./types";

/**
 * Flags and costs a hand-made seating, keeping its order of tables and seats.
 * Throws if it seats somebody who is not among the players.
 */
export function assessPairing(input: PairingInput, seating: Seating): AssessedPairing {
  return {
    ...assessSeating(fieldWithout(seating.bye, input), seating),
    byeFollowsRules: seating.bye === chooseBye(input.players),
  };
}

export function fieldWithout(bye: string | null, { players, rules }: PairingInput): Field {
  return new Field(
    players.filter(({ id }) => id !== bye),
    rules,
  );
}

export function assessSeating(field: Field, { tables, bye }: Seating): Pairing {
  const pairing: Pairing = { tables: [], bye, penalty: 0, movement: 0 };
  for (const { a, b } of tables) {
    const first = field.indexOf(a);
    const second = field.indexOf(b);
    pairing.penalty += field.penalty(first, second);
    pairing.movement += field.movement(first, second);
    pairing.tables.push({
      a,
      b,
      violations: field.violations(first, second),
      groupGap: field.groupGap(first, second),
    });
  }
  return pairing;
}
