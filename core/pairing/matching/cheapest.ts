import { NONE } from "./blossoms";
import type { Graph } from "./graph";
import type { AlternatingTree } from "./tree";

/** Gives a new graph feasible potentials, and matches what they make tight at first sight. */
export function matchGreedily(graph: Graph): void {
  const { size, costs, potential, mate } = graph;
  for (let v = 0; v < size; v++) {
    let cheapest = Infinity;
    for (let w = 0; w < size; w++) {
      if (costs[v * size + w]! < cheapest && w !== v) cheapest = costs[v * size + w]!;
    }
    potential[v] = cheapest / 2;
  }
  for (let v = 0; v < size; v++) {
    for (let w = v + 1; w < size && mate[v] === NONE; w++) {
      if (mate[w] === NONE && graph.slack(v, w) === 0) graph.match(v, w);
    }
  }
}

/** Matches every unmatched node, which leaves a cheapest perfect matching. */
export function completeMatching(graph: Graph, tree: AlternatingTree): void {
  for (let v = graph.start; v < graph.size; v++) {
    if (graph.isRemoved(v) || graph.mateOf(graph.top[v]!) !== NONE) continue;
    tree.plant(v);
    while (tree.found === NONE) {
      if (!tree.grow()) tree.shiftDuals();
    }
    tree.augment();
  }
}
