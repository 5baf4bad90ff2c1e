import { NONE } from "./blossoms";
import { Forest, INNER, OUTER, UNREACHED } from "./forest";
import type { Graph } from "./graph";

/** Grows a forest along the graph's tight edges, and moves the duals to make more edges tight. */
export class Search {
  readonly forest: Forest;

  /**
   * By vertex: its nearest outer vertex in another node, and the slack to it. When that one is
   * felled or joins the same blossom, the slack is still a lower bound, so it is put right only
   * when it is about to decide something.
   */
  private readonly nearest: Int32Array;
  private readonly leastSlack: Float64Array;
  /** How far the duals can move, as of the last time that `grow` gave up. */
  private leeway = 0;

  constructor(private readonly graph: Graph) {
    this.forest = new Forest(graph);
    this.nearest = new Int32Array(graph.size);
    this.leastSlack = new Float64Array(graph.size);
  }

  start(roots: number[]): void {
    this.forest.plant(roots);
    this.leastSlack.fill(Infinity);
  }

  /** Takes one step that changes no dual. Returns false if there is none. */
  grow(): boolean {
    const { forest, graph } = this;
    const unscanned = forest.takeOuter();
    if (unscanned !== NONE) {
      this.scan(unscanned);
      return true;
    }
    const v = this.findBottleneck();
    if (this.leeway > 0) return false;
    if (forest.label[v] === INNER) forest.expand(graph.top[v]!);
    else forest.follow(this.nearest[v]!, v);
    return true;
  }

  /** Adds an unreached vertex to the forest ahead of its turn, if a tight edge leads to it. */
  reach(v: number): void {
    if (this.forest.label[v] !== UNREACHED) return;
    this.updateNearest(v);
    if (this.leastSlack[v] === 0) this.forest.follow(this.nearest[v]!, v);
  }

  /**
   * Once `grow` has given up: raises the outer nodes' duals and lowers the inner ones', until it
   * can go on or by `limit`, whichever is less. Returns how far they moved.
   */
  shiftDuals(limit = Infinity): number {
    const { leastSlack } = this;
    const { label } = this.forest;
    const { size, first, top, base, potential, dual } = this.graph;
    const shift = Math.min(limit, this.leeway);
    for (let v = first; v < size; v++) {
      const change = label[v]! * shift;
      leastSlack[v]! -= shift + change;
      if (change === 0) continue;
      potential[v]! += change;
      if (top[v] !== v && base[top[v]!] === v) dual[top[v]!]! += change;
    }
    return shift;
  }

  /** Looks along every edge of a vertex that has become outer, following the tight ones. */
  private scan(v: number): void {
    const { leastSlack, nearest, forest } = this;
    const { size, first, costs, potential, top } = this.graph;
    const row = v * size;
    const own = potential[v]!;
    for (let w = first; w < size; w++) {
      const slack = costs[row + w]! - own - potential[w]!;
      if ((slack >= leastSlack[w]! && slack > 0) || top[w] === top[v]) continue;
      leastSlack[w] = slack;
      nearest[w] = v;
      if (slack > 0 || forest.label[w] === INNER) continue;
      forest.follow(v, w);
      if (!forest.isOuter(v)) return;
    }
  }

  /** The vertex that leaves the duals the least room to move. Sets `leeway` to that room. */
  private findBottleneck(): number {
    const { size, first } = this.graph;
    let bottleneck = NONE;
    let leeway = Infinity;
    for (let v = first; v < size && leeway > 0; v++) {
      if (this.room(v) >= leeway) continue;
      if (this.forest.label[v] !== INNER) this.updateNearest(v);
      if (this.room(v) >= leeway) continue;
      bottleneck = v;
      leeway = this.room(v);
    }
    this.leeway = leeway;
    return bottleneck;
  }

  /** The shift at which an edge to `v` gets tight, or the dual of its inner blossom runs out. */
  private room(v: number): number {
    const { top, dual } = this.graph;
    const label = this.forest.label[v];
    if (label === INNER) return top[v] === v ? Infinity : dual[top[v]!]!;
    return label === OUTER ? this.leastSlack[v]! / 2 : this.leastSlack[v]!;
  }

  private updateNearest(v: number): void {
    const { graph, forest } = this;
    const { top } = graph;
    const bound = this.leastSlack[v]!;
    let nearest = this.nearest[v]!;
    if (forest.isOuter(nearest) && top[nearest] !== top[v] && graph.slack(v, nearest) === bound) {
      return;
    }

    const { outer, outerCount } = forest;
    const node = top[v];
    let least = Infinity;
    for (let i = 0; i < outerCount && least > 0; i++) {
      const w = outer[i]!;
      if (top[w] === node) continue;
      const slack = graph.slack(v, w);
      if (slack >= least) continue;
      least = slack;
      nearest = w;
    }
    this.leastSlack[v] = least;
    this.nearest[v] = nearest;
  }
}
