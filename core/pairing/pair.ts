import { assessSeating, fieldWithout } from "./assess";
import { chooseBye } from "./bye";
import type { Field } from "./field";
import { firstCheapestMatching } from "./matching";
import type { Pairing, PairingInput } from "./types";

/**
 * The one right pairing of a round: the lowest penalty, then the least movement between score
 * groups, then the best-ranked opponent possible for each player from the top.
 * Tables come from the top too, and `a` is the better-ranked player.
 */
export function pairPlayers(input: PairingInput): Pairing {
  const bye = chooseBye(input.players);
  const field = fieldWithout(bye, input);
  const tables = firstCheapestMatching(field.size, tableCosts(field)).map(([a, b]) => ({
    a: field.players[a]!.id,
    b: field.players[b]!.id,
  }));
  return assessSeating(field, { tables, bye });
}

/** One cost per possible table, in which a point of penalty outweighs any round's movement. */
function tableCosts(field: Field): Float64Array {
  const { size, groupCount } = field;
  const penaltyScale = (size / 2) * (groupCount - 1) ** 2 + 1;
  const costs = new Float64Array(size * size);
  for (let a = 0; a < size; a++) {
    for (let b = 0; b < a; b++) {
      const cost = field.penalty(a, b) * penaltyScale + field.movement(a, b);
      costs[a * size + b] = costs[b * size + a] = cost;
    }
  }
  return costs;
}
