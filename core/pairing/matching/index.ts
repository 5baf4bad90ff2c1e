import { completeMatching, matchGreedily } from "./cheapest";
import { Graph } from "./graph";
import { settle } from "./settle";
import { AlternatingTree } from "./tree";

/**
 * The cheapest way to pair up an even number of vertices. Among equally cheap ways, vertex 0 gets
 * the lowest partner possible, then the lowest vertex left, and so on; pairs come in that order.
 *
 * `costs` is a symmetric `size` × `size` matrix of whole numbers, row by row.
 */
export function firstCheapestMatching(size: number, costs: Float64Array): [number, number][] {
  const graph = new Graph(size, costs);
  const tree = new AlternatingTree(graph);
  matchGreedily(graph);
  completeMatching(graph, tree);

  const pairs: [number, number][] = [];
  while (graph.start < size) {
    const v = graph.start;
    pairs.push([v, settle(graph, tree, v)]);
  }
  return pairs;
}
