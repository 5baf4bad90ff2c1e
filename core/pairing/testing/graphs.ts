import { type Draw, shuffled } from "./random";

type Cost = (v: number, w: number) => number;

/** Kinds of cost, most of them full of ties and odd rings, which is where matching is hard. */
export const COST_KINDS: Record<string, (size: number, draw: Draw) => Cost> = {
  "few values": (_, draw) => () => draw(4),
  "few free edges": (size, draw) => () => (draw(size) < 3 ? 0 : 1 + draw(2)),
  "huge values": (_, draw) => () => draw(3) * 2 ** 36 + draw(5),
  "all different": (_, draw) => () => draw(1_000_000),
  "points on a grid": (size, draw) => {
    const [x, y] = [0, 1].map(() => Array.from({ length: size }, () => draw(8)));
    return (v, w) => Math.abs(x![v]! - x![w]!) + Math.abs(y![v]! - y![w]!);
  },
  "nested odd clusters": (size, draw) => {
    const place = shuffled([...Array(size).keys()], draw);
    const apart = (v: number, w: number) =>
      [3, 9, 27].filter((span) => Math.floor(place[v]! / span) !== Math.floor(place[w]! / span));
    return (v, w) => 3 * apart(v, w).length + Number(draw(4) === 0);
  },
};

export function costMatrix(size: number, cost: Cost): Float64Array {
  const costs = new Float64Array(size * size);
  for (let v = 0; v < size; v++) {
    for (let w = 0; w < v; w++) costs[v * size + w] = costs[w * size + v] = cost(v, w);
  }
  return costs;
}

/**
 * The first cheapest matching by dynamic programming over the set of vertices already taken,
 * among matchings in which no partners are more than `reach` (at most 30) apart.
 */
export function matchBySubsets(size: number, costs: Float64Array, reach: number) {
  type Best = { cost: number; pairs: [number, number][] };
  const known = Array.from({ length: size }, () => new Map<number, Best>());

  // Bit i of `taken` stands for vertex v + i.
  const bestFrom = (v: number, taken: number): Best => {
    if (v === size) return { cost: 0, pairs: [] };
    if (taken & 1) return bestFrom(v + 1, taken >> 1);
    let best = known[v]!.get(taken);
    if (best) return best;
    best = { cost: Infinity, pairs: [] };
    for (let step = 1; step <= reach && v + step < size; step++) {
      if (taken & (1 << step)) continue;
      const rest = bestFrom(v + 1, (taken | (1 << step)) >> 1);
      const cost = costs[v * size + v + step]! + rest.cost;
      if (cost < best.cost) best = { cost, pairs: [[v, v + step], ...rest.pairs] };
    }
    known[v]!.set(taken, best);
    return best;
  };
  return bestFrom(0, 0).pairs;
}
