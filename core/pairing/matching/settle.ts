import { NONE } from "./blossoms";
import type { Graph } from "./graph";
import type { AlternatingTree } from "./tree";

/**
 * Finds the lowest partner that `v` has in any cheapest matching, and removes the two. The graph
 * holds a cheapest perfect matching before and after.
 *
 * Without `v`, one node is left unmatched. Once the tree from it has won back the duals that were
 * lost with the blossoms around `v`, the possible partners are exactly the outer vertices with a
 * tight edge to `v`: for any other, a further shift would prove that the pair costs more.
 */
export function settle(graph: Graph, tree: AlternatingTree, v: number): number {
  const widow = graph.mateOf(graph.top[v]!);
  graph.rebase(widow, NONE);
  graph.rebase(v, NONE);

  let hope = firstTight(graph, v);
  let lostDuals = 0;
  while (graph.top[v] !== v) {
    const dual = graph.dual[graph.top[v]!]!;
    graph.dissolve(graph.top[v]!);
    lostDuals += dual;
    hope = Math.min(hope, firstTight(graph, v));
  }
  const own = graph.potential[v]!;
  graph.remove(v);

  tree.plant(widow);
  while (lostDuals > 0) {
    if (!tree.grow()) lostDuals -= tree.shiftDuals(lostDuals);
  }
  const isPartner = (w: number) =>
    tree.isOuter(w) && graph.costs[v * graph.size + w] === own + graph.potential[w]!;
  while (!isPartner(hope) && tree.grow());

  let partner = hope;
  while (!isPartner(partner)) partner++;
  tree.expose(partner);
  graph.remove(partner);
  return partner;
}

function firstTight(graph: Graph, v: number): number {
  let w = graph.start;
  while (w < graph.size && (graph.top[w] === graph.top[v] || graph.slack(v, w) !== 0)) w++;
  return w;
}
