import { NONE } from "./blossoms";
import { DUAL_UNIT, type Graph } from "./graph";
import type { Search } from "./search";

/**
 * Finds the lowest partner that `v` has in any cheapest matching, and removes the two. The graph
 * holds a cheapest perfect matching before and after.
 *
 * A tight edge isn't enough, since the rest must stay as cheap. Without `v`, one node is left
 * unmatched. Once a tree from it has won back the duals that went with the blossoms around `v`,
 * the possible partners are exactly the outer vertices with a tight edge to `v`: for any other,
 * one more shift of the duals would prove that the pair costs more.
 */
export function settle(graph: Graph, search: Search, v: number): number {
  const { forest } = search;
  const { abandoned, lostDuals, candidate } = detach(graph, v);
  const potential = graph.potential[v]!;
  graph.remove(v);

  search.start([abandoned]);
  for (let owed = lostDuals; owed > 0;) {
    if (!search.grow()) owed -= search.shiftDuals(owed);
  }

  const isPossible = (w: number) =>
    forest.isOuter(w) && graph.costs[v * graph.size + w] === potential + graph.potential[w]!;

  // Most often the candidate's partner can simply take the abandoned vertex.
  if (!forest.isOuter(candidate)) search.reach(graph.mateOf(graph.top[candidate]!));
  while (!isPossible(candidate) && search.grow());
  let partner = candidate;
  while (!isPossible(partner)) partner++;

  // Loosens the tight edges just shown to be of no use, so that they mislead no later vertex.
  if (partner !== candidate) search.shiftDuals(DUAL_UNIT);

  forest.expose(partner);
  graph.remove(partner);
  return partner;
}

/**
 * Unmatches `v` and dissolves the blossoms around it. The candidate is the lowest vertex whose
 * edge to `v` was tight: no lower one can be its partner.
 */
function detach(graph: Graph, v: number) {
  const abandoned = graph.mateOf(graph.top[v]!);
  graph.rebase(abandoned, NONE);
  graph.rebase(v, NONE);

  let lostDuals = 0;
  let candidate = lowestTight(graph, v, graph.size);
  while (graph.top[v] !== v) {
    lostDuals += graph.dissolve(graph.top[v]!);
    candidate = lowestTight(graph, v, candidate);
  }
  return { abandoned, lostDuals, candidate };
}

/** The lowest vertex of another node with a tight edge to `v`, or `limit` if none is below it. */
function lowestTight(graph: Graph, v: number, limit: number): number {
  let w = graph.first;
  while (w < limit && (graph.top[w] === graph.top[v] || graph.slack(v, w) !== 0)) w++;
  return w;
}
