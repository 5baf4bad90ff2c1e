import { Graph } from "./graph";
import { Search } from "./search";
import { settle } from "./settle";
import { solve } from "./solve";

/**
 * The cheapest way to pair up an even number of vertices. Among equally cheap ways, vertex 0 gets
 * the lowest partner possible, then the lowest vertex left, and so on; pairs come in that order.
 *
 * `costs` is a symmetric `size` × `size` matrix, row by row, of whole numbers from 0 up. The
 * answer is exact while `size` times the largest cost is below 2⁵⁰, and takes polynomial time.
 */
export function firstCheapestMatching(size: number, costs: Float64Array): [number, number][] {
  const graph = new Graph(size, costs);
  const search = new Search(graph);
  solve(graph, search);

  const pairs: [number, number][] = [];
  while (graph.first < size) {
    const v = graph.first;
    pairs.push([v, settle(graph, search, v)]);
  }
  return pairs;
}
