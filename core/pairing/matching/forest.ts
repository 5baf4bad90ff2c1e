import { type Blossoms, NONE } from "./blossoms";

// A label is also the direction in which the search moves a vertex's potential.
export const OUTER = 1;
export const INNER = -1;
export const UNREACHED = 0;

/**
 * Edmonds' alternating trees. Each grows from an unmatched node, its root, along edges that are
 * in turn unmatched and matched. A vertex is outer if rematching along its tree can leave it
 * unmatched in place of the root. The trees know nothing of costs: they follow the edges given.
 */
export class Forest {
  treeCount = 0;
  /** By vertex. */
  readonly label: Int8Array;
  /** The first `outerCount` entries are the outer vertices, oldest first. */
  readonly outer: Int32Array;
  outerCount = 0;
  /** How many outer vertices `takeOuter` has handed out. */
  private taken = 0;

  /** By vertex: the tree that it is in. */
  private readonly tree: Int32Array;
  /** By inner node: the edge that reached it, from an outer vertex to one of its own. */
  private readonly reachedFrom: Int32Array;
  private readonly reachedAt: Int32Array;
  /** By node: the latest climb towards a root that passed it. */
  private readonly lastClimb: Int32Array;
  private climbs = 0;

  constructor(private readonly graph: Blossoms) {
    const { size } = graph;
    this.label = new Int8Array(size);
    this.outer = new Int32Array(size);
    this.tree = new Int32Array(size);
    this.reachedFrom = new Int32Array(2 * size);
    this.reachedAt = new Int32Array(2 * size);
    this.lastClimb = new Int32Array(2 * size);
  }

  /** Starts afresh, with one tree at the unmatched node of each given vertex. */
  plant(roots: number[]): void {
    this.label.fill(UNREACHED);
    this.outerCount = this.taken = 0;
    this.treeCount = roots.length;
    for (const root of roots) this.mark(this.graph.top[root]!, OUTER, root);
  }

  isOuter(v: number): boolean {
    return this.label[v] === OUTER;
  }

  /** Hands out each vertex once after it has become outer; NONE when there is no new one. */
  takeOuter(): number {
    return this.taken < this.outerCount ? this.outer[this.taken++]! : NONE;
  }

  /** Takes the edge from outer `v` to `w`, which is in another node and is not inner. */
  follow(v: number, w: number): void {
    if (!this.isOuter(w)) this.extend(v, w);
    else if (this.tree[v] === this.tree[w]) this.contract(v, w);
    else this.augment(v, w);
  }

  /** Rematches along its tree so that outer `v` is unmatched in place of the root. */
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

  /** Opens an inner blossom, keeping in the tree the even way round from its entry to its base. */
  expand(blossom: number): void {
    const { graph } = this;
    const { top, next, previous, toNext, toPrevious } = graph;
    const base = graph.base[blossom]!;
    let from = this.reachedFrom[blossom]!;
    let at = this.reachedAt[blossom]!;
    this.mark(blossom, UNREACHED, NONE);
    graph.open(blossom);

    const forwards = top[graph.mateOf(top[at]!)] === next[top[at]!];
    while (top[at] !== top[base]) {
      const node = this.extend(from, at);
      from = forwards ? toNext[node]! : toPrevious[node]!;
      at = forwards ? toPrevious[next[node]!]! : toNext[previous[node]!]!;
    }
    this.attach(from, at);
  }

  /** Hangs the node of `w` below outer `v`, as an inner node. */
  private attach(v: number, w: number): void {
    const node = this.graph.top[w]!;
    this.reachedFrom[node] = v;
    this.reachedAt[node] = w;
    this.mark(node, INNER, this.tree[v]!);
  }

  /** Adds a matched pair of nodes below outer `v`, and returns the new outer one. */
  private extend(v: number, w: number): number {
    const { graph } = this;
    const node = graph.top[graph.mateOf(graph.top[w]!)]!;
    this.attach(v, w);
    this.mark(node, OUTER, this.tree[v]!);
    return node;
  }

  /** Matches the roots of two trees through the edge v–w, and fells those two trees alone. */
  private augment(v: number, w: number): void {
    const { graph, tree, label, outer, outerCount, taken } = this;
    this.expose(v);
    this.expose(w);
    graph.match(v, w);

    for (let x = 0; x < graph.size; x++) {
      if (tree[x] === tree[v] || tree[x] === tree[w]) label[x] = UNREACHED;
    }
    this.treeCount -= 2;
    this.outerCount = 0;
    for (let i = 0; i < outerCount; i++) {
      if (this.isOuter(outer[i]!)) outer[this.outerCount++] = outer[i]!;
      else if (i < taken) this.taken--;
    }
  }

  /** Makes an outer blossom of the odd ring that the edge v–w closes. */
  private contract(v: number, w: number): void {
    const { graph } = this;
    const stem = this.commonAncestor(graph.top[v]!, graph.top[w]!);
    this.linkBranch(v, stem, false);
    graph.link(v, w);
    this.linkBranch(w, stem, true);
    graph.close(stem);
  }

  /** Links the path between `v` and the stem into a ring, and makes its inner nodes outer. */
  private linkBranch(v: number, stem: number, upwards: boolean): void {
    const { graph, reachedFrom, reachedAt } = this;
    for (let node = graph.top[v]!; node !== stem; node = this.outerAbove(node)) {
      const base = graph.base[node]!;
      const mate = graph.mate[base]!;
      const inner = graph.top[mate]!;
      if (upwards) {
        graph.link(base, mate);
        graph.link(reachedAt[inner]!, reachedFrom[inner]!);
      } else {
        graph.link(mate, base);
        graph.link(reachedFrom[inner]!, reachedAt[inner]!);
      }
      this.mark(inner, OUTER, this.tree[v]!);
    }
  }

  private commonAncestor(first: number, second: number): number {
    const climb = ++this.climbs;
    let node = first;
    for (; node !== NONE; node = this.outerAbove(node)) this.lastClimb[node] = climb;
    for (node = second; this.lastClimb[node] !== climb;) node = this.outerAbove(node);
    return node;
  }

  private outerAbove(node: number): number {
    const { graph } = this;
    const mate = graph.mateOf(node);
    return mate === NONE ? NONE : graph.top[this.reachedFrom[graph.top[mate]!]!]!;
  }

  private mark(node: number, label: number, tree: number): void {
    const { graph } = this;
    for (let v = graph.firstIn(node); v !== NONE; v = graph.nextIn(node, v)) {
      this.label[v] = label;
      this.tree[v] = tree;
      if (label === OUTER) this.outer[this.outerCount++] = v;
    }
  }
}
