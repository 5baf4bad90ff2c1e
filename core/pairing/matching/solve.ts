import { NONE } from "./blossoms";
import type { Graph } from "./graph";
import type { Search } from "./search";

/**
 * Leaves a new graph with a cheapest perfect matching, and the duals that prove it.
 *
 * All unmatched vertices search at once and share each shift of the duals. Where many of them
 * lack the same kind of partner, that is far quicker than one search after another.
 */
export function solve(graph: Graph, search: Search): void {
  setPotentials(graph);
  search.start(matchGreedily(graph));
  while (search.forest.treeCount > 0) {
    if (!search.grow()) search.shiftDuals();
  }
}

/** Half the cost of each vertex's cheapest edge, which leaves no slack negative. */
function setPotentials({ size, costs, potential }: Graph): void {
  for (let v = 0; v < size; v++) {
    let cheapest = Infinity;
    for (let w = 0; w < size && cheapest > 0; w++) {
      if (costs[v * size + w]! < cheapest && w !== v) cheapest = costs[v * size + w]!;
    }
    potential[v] = cheapest / 2;
  }
}

/** Gives each vertex its first free partner along a tight edge. Returns those left without. */
function matchGreedily(graph: Graph): number[] {
  const { size, mate } = graph;
  const unmatched: number[] = [];
  for (let v = 0; v < size; v++) {
    for (let w = v + 1; w < size && mate[v] === NONE; w++) {
      if (mate[w] === NONE && graph.slack(v, w) === 0) graph.match(v, w);
    }
    if (mate[v] === NONE) unmatched.push(v);
  }
  return unmatched;
}
