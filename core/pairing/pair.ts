import { assessSeating, fieldWithout } from "./assess";
import { chooseBye } from "./bye";
import type { Field } from "./field";
import { avoidDeadEnd } from "./lookAhead";
import { firstCheapestMatching } from "./matching";
import type { Pairing, PairingInput } from "./types";

/**
 * The one right pairing of a round: the lowest penalty, then no dead end, the fewest clubmates, the
 * least movement between score groups, and the best-ranked opponent for each player from the top.
 * Tables come from the top too, and `a` is the better-ranked player.
 */
export function pairPlayers(input: PairingInput): Pairing {
  const bye = chooseBye(input.players);
  const field = fieldWithout(bye, input);
  const costs = tableCosts(field);
  const cheapest = firstCheapestMatching(field.size, costs);
  const tables = avoidDeadEnd(input, { field, costs, bye }, cheapest).map(([a, b]) => ({
    a: field.players[a]!.id,
    b: field.players[b]!.id,
  }));
  return assessSeating(field, { tables, bye });
}

/** One cost per possible table, in which each aim outweighs a whole round of those after it. */
function tableCosts(field: Field): Float64Array {
  const { size, groupCount } = field;
  const clubScale = (size / 2) * (groupCount - 1) ** 2 + 1;
  const penaltyScale = clubScale * (field.players.some(({ club }) => club) ? size / 2 + 1 : 1);
  const costs = new Float64Array(size * size);
  for (let a = 0; a < size; a++) {
    for (let b = 0; b < a; b++) {
      const cost =
        field.penalty(a, b) * penaltyScale +
        field.clubmates(a, b) * clubScale +
        field.movement(a, b);
      costs[a * size + b] = costs[b * size + a] = cost;
    }
  }
  return costs;
}
