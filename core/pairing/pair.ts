import { assessSeating, poolWithout } from "./assess";
import { chooseBye } from "./bye";
import { avoidDeadEnd } from "./lookAhead";
import { firstCheapestMatching } from "./matching";
import type { Pool } from "./pool";
import type { Pairing, PairingInput } from "./types";

/**
 * The one right pairing of a round: the lowest penalty, then no dead end, the fewest clubmates, the
 * least movement between score groups, and the best-ranked opponent for each player from the top.
 * Tables come from the top too, and `a` is the better-ranked player.
 */
export function pairPlayers(input: PairingInput): Pairing {
  const bye = chooseBye(input.players);
  const pool = poolWithout(bye, input);
  const costs = tableCosts(pool);
  const cheapest = firstCheapestMatching(pool.size, costs);
  const tables = avoidDeadEnd(input, { pool, costs, bye }, cheapest).map(([a, b]) => ({
    a: pool.players[a]!.id,
    b: pool.players[b]!.id,
  }));
  return assessSeating(pool, { tables, bye });
}

/** One cost per possible table, in which each aim outweighs a whole round of those after it. */
function tableCosts(pool: Pool): Float64Array {
  const { size, groupCount } = pool;
  const clubScale = (size / 2) * (groupCount - 1) ** 2 + 1;
  const penaltyScale = clubScale * (pool.players.some(({ club }) => club) ? size / 2 + 1 : 1);
  const costs = new Float64Array(size * size);
  for (let a = 0; a < size; a++) {
    for (let b = 0; b < a; b++) {
      const cost =
        pool.penalty(a, b) * penaltyScale + pool.clubmates(a, b) * clubScale + pool.movement(a, b);
      costs[a * size + b] = costs[b * size + a] = cost;
    }
  }
  return costs;
}
