import { NONE } from "./blossoms";
import type { Graph } from "./graph";

// A label is also the direction in which the vertex's potential moves.
const OUTER = 1;
const INNER = -1;
const UNREACHED = 0;

/**
 * Edmonds' search from one unmatched node, along edges that are tight and alternately unmatched
 * and matched. A vertex is outer if rematching along the tree can leave it the unmatched one.
 */
export class AlternatingTree {
  /** An unmatched vertex that the tree has reached, or NONE. */
  found = NONE;

  private readonly label: Int8Array;
  /** By vertex: its least slack to an outer vertex of another node, and that vertex. */
  private readonly leastSlack: Float64Array;
  private readonly nearest: Int32Array;
  /** By inner node: the edge that reached it, from an outer vertex to one of its own. */
  private readonly reachedFrom: Int32Array;
  private readonly reachedAt: Int32Array;
  /** The outer vertices, of which the first `scanned` have had their edges looked at. */
  private readonly outer: Int32Array;
  private outerCount = 0;
  private scanned = 0;
  private readonly visits: Int32Array;
  private visit = 0;

  constructor(private readonly graph: Graph) {
    const { size } = graph;
    this.label = new Int8Array(size);
    this.leastSlack = new Float64Array(size);
    this.nearest = new Int32Array(size);
    this.outer = new Int32Array(size);
    this.reachedFrom = new Int32Array(2 * size);
    this.reachedAt = new Int32Array(2 * size);
    this.visits = new Int32Array(2 * size);
  }

  /** Starts afresh from the unmatched node that holds `root`. */
  plant(root: number): void {
    this.label.fill(UNREACHED);
    this.leastSlack.fill(Infinity);
    this.outerCount = this.scanned = 0;
    this.found = NONE;
    this.markOuter(this.graph.top[root]!);
  }

  isOuter(v: number): boolean {
    return this.label[v] === OUTER;
  }

  /** Grows a little without changing a dual. Returns false if it can't. */
  grow(): boolean {
    if (this.scanned === this.outerCount) return this.followUp();
    this.scan(this.outer[this.scanned++]!);
    return true;
  }

  /** Moves the duals until the tree can grow again, by `limit` at most. Returns how far. */
  shiftDuals(limit = Infinity): number {
    const { label, leastSlack, graph } = this;
    const { size, top, base, potential, dual } = graph;
    let shift = limit;
    for (let v = graph.start; v < size; v++) {
      let room = leastSlack[v]!;
      if (label[v] === OUTER) room /= 2;
      else if (label[v] === INNER) room = top[v] === v ? Infinity : dual[top[v]!]!;
      if (room < shift) shift = room;
    }
    for (let v = graph.start; v < size; v++) {
      const change = label[v]! * shift;
      potential[v]! += change;
      leastSlack[v]! -= shift + change;
      if (base[top[v]!] === v) dual[top[v]!]! += change;
    }
    return shift;
  }

  /** Matches the root and the vertex that was found, by rematching along the path between. */
  augment(): void {
    const end = this.nearest[this.found]!;
    this.expose(end);
    this.graph.match(end, this.found);
  }

  /** Rematches along the tree so that outer vertex `v` is unmatched in place of the root. */
  expose(v: number): void {
    const { graph } = this;
    let above = graph.mateOf(graph.top[v]!);
    graph.rebase(v, NONE);
    while (above !== NONE) {
      const inner = graph.top[above]!;
      const from = this.reachedFrom[inner]!;
      above = graph.mateOf(graph.top[from]!);
      graph.match(from, this.reachedAt[inner]!);
    }
  }

  private scan(v: number): void {
    const { leastSlack, nearest, graph } = this;
    const { size, costs, potential, top } = graph;
    const row = v * size;
    const own = potential[v]!;
    for (let w = graph.start; w < size; w++) {
      const slack = costs[row + w]! - own - potential[w]!;
      if ((slack >= leastSlack[w]! && slack !== 0) || top[w] === top[v]) continue;
      leastSlack[w] = slack;
      nearest[w] = v;
      if (slack === 0 && this.label[w] !== INNER) {
        this.follow(v, w);
        if (this.found !== NONE) return;
      }
    }
  }

  /** Acts on the edges that have become tight, and the inner blossoms whose dual has run out. */
  private followUp(): boolean {
    const { label, leastSlack, nearest, graph } = this;
    const { size, top, dual } = graph;
    let acted = false;
    for (let v = graph.start; v < size && this.found === NONE; v++) {
      if (label[v] === INNER) {
        if (top[v] === v || dual[top[v]!]! > 0) continue;
        this.expand(top[v]!);
      } else {
        if (leastSlack[v]! > 0) continue;
        if (top[nearest[v]!] === top[v]) this.renewNearest(v);
        else this.follow(nearest[v]!, v);
      }
      acted = true;
    }
    return acted;
  }

  /** Looks again for an outer vertex's nearest, after a blossom has swallowed the two. */
  private renewNearest(v: number): void {
    const { outer, graph } = this;
    let least = Infinity;
    for (let i = 0; i < this.outerCount; i++) {
      const w = outer[i]!;
      if (graph.top[w] === graph.top[v]) continue;
      const slack = graph.slack(v, w);
      if (slack >= least) continue;
      least = slack;
      this.nearest[v] = w;
    }
    this.leastSlack[v] = least;
  }

  /** Takes the tight edge from outer `v` to `w`, which is in another node and not inner. */
  private follow(v: number, w: number): void {
    if (this.isOuter(w)) this.contract(v, w);
    else if (this.graph.mateOf(this.graph.top[w]!) === NONE) this.found = w;
    else this.markOuter(this.attach(v, w));
  }

  /** Hangs the node of `w` below outer `v` as an inner node. Returns the node matched to it. */
  private attach(v: number, w: number): number {
    const { graph } = this;
    const node = graph.top[w]!;
    this.reachedFrom[node] = v;
    this.reachedAt[node] = w;
    this.relabel(node, INNER);
    return graph.top[graph.mateOf(node)]!;
  }

  /** Makes an outer blossom of the odd ring that the edge v–w closes. */
  private contract(v: number, w: number): void {
    const { graph } = this;
    const stem = this.commonAncestor(graph.top[v]!, graph.top[w]!);
    graph.link(v, w);
    this.linkBranch(v, stem, false);
    this.linkBranch(w, stem, true);
    graph.dual[graph.close(stem)] = 0;
  }

  /** Links the path from `v` up to the stem into a ring, and makes its inner nodes outer. */
  private linkBranch(v: number, stem: number, upwards: boolean): void {
    const { graph } = this;
    for (let node = graph.top[v]!; node !== stem; node = this.outerAbove(node)) {
      const base = graph.base[node]!;
      const mate = graph.mate[base]!;
      const inner = graph.top[mate]!;
      if (upwards) {
        graph.link(base, mate);
        graph.link(this.reachedAt[inner]!, this.reachedFrom[inner]!);
      } else {
        graph.link(mate, base);
        graph.link(this.reachedFrom[inner]!, this.reachedAt[inner]!);
      }
      this.markOuter(inner);
    }
  }

  /** Opens an inner blossom, keeping in the tree the even way round from its entry to its base. */
  private expand(blossom: number): void {
    const { graph } = this;
    const { top, toNext, toPrevious } = graph;
    const base = graph.base[blossom]!;
    let from = this.reachedFrom[blossom]!;
    let at = this.reachedAt[blossom]!;
    this.relabel(blossom, UNREACHED);
    graph.open(blossom);

    const forwards = top[graph.mateOf(top[at]!)] === graph.next[top[at]!];
    while (top[at] !== top[base]) {
      const node = this.attach(from, at);
      this.markOuter(node);
      from = forwards ? toNext[node]! : toPrevious[node]!;
      at = forwards ? toPrevious[graph.next[node]!]! : toNext[graph.previous[node]!]!;
    }
    this.attach(from, at);
  }

  private commonAncestor(first: number, second: number): number {
    const visit = ++this.visit;
    for (let node = first; node !== NONE; node = this.outerAbove(node)) this.visits[node] = visit;
    let node = second;
    while (this.visits[node] !== visit) node = this.outerAbove(node);
    return node;
  }

  private outerAbove(node: number): number {
    const { graph } = this;
    const mate = graph.mateOf(node);
    return mate === NONE ? NONE : graph.top[this.reachedFrom[graph.top[mate]!]!]!;
  }

  private markOuter(node: number): void {
    const { graph } = this;
    for (let v = graph.firstIn(node); v !== NONE; v = graph.nextIn(node, v)) {
      this.label[v] = OUTER;
      this.outer[this.outerCount++] = v;
    }
  }

  private relabel(node: number, label: number): void {
    const { graph } = this;
    for (let v = graph.firstIn(node); v !== NONE; v = graph.nextIn(node, v)) this.label[v] = label;
  }
}
