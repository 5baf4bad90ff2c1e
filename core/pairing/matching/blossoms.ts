export const NONE = -1;

/**
 * A matching, together with the nested odd rings (blossoms) that are contracted in it.
 *
 * A node is a vertex (below `size`) or a blossom. Only outermost nodes are matched, each at one
 * vertex, its base. The pairs inside a blossom follow from its base, so they are worked out only
 * when it is opened.
 */
export class Blossoms {
  /** By vertex: the outermost node that holds it. */
  readonly top: Int32Array;
  /** By outermost node: the vertex at which it is matched, or is left unmatched. */
  readonly base: Int32Array;
  /** By base vertex: its partner, or NONE. */
  readonly mate: Int32Array;

  /** By node in a ring: its neighbours, and its own vertices on the edges to them. */
  readonly next: Int32Array;
  readonly previous: Int32Array;
  readonly toNext: Int32Array;
  readonly toPrevious: Int32Array;

  /** A node's vertices are a stretch of one linked list, from its first to its last. */
  private readonly firstVertex: Int32Array;
  private readonly lastVertex: Int32Array;
  private readonly vertexAfter: Int32Array;
  private readonly firstChild: Int32Array;
  private readonly spareNodes: number[] = [];

  constructor(readonly size: number) {
    const byNode = () => new Int32Array(2 * size);
    this.top = new Int32Array(size);
    this.mate = new Int32Array(size).fill(NONE);
    this.vertexAfter = new Int32Array(size);
    this.base = byNode();
    this.next = byNode();
    this.previous = byNode();
    this.toNext = byNode();
    this.toPrevious = byNode();
    this.firstVertex = byNode();
    this.lastVertex = byNode();
    this.firstChild = byNode();
    for (let v = 0; v < size; v++) {
      this.top[v] = this.base[v] = this.firstVertex[v] = this.lastVertex[v] = v;
      this.spareNodes.push(size + v);
    }
  }

  /** The vertex to which an outermost node is matched, or NONE. */
  mateOf(node: number): number {
    return this.mate[this.base[node]!]!;
  }

  firstIn(node: number): number {
    return this.firstVertex[node]!;
  }

  /** The node's vertex after `v`, or NONE. */
  nextIn(node: number, v: number): number {
    return v === this.lastVertex[node] ? NONE : this.vertexAfter[v]!;
  }

  match(v: number, w: number): void {
    this.rebase(v, w);
    this.rebase(w, v);
  }

  /** Makes `v` the base of its outermost node, with the given partner or NONE. */
  rebase(v: number, partner: number): void {
    this.base[this.top[v]!] = v;
    this.mate[v] = partner;
  }

  /** Records the edge v–w as one step of a ring that is about to be closed. */
  link(v: number, w: number): void {
    const from = this.top[v]!;
    const to = this.top[w]!;
    this.next[from] = to;
    this.toNext[from] = v;
    this.previous[to] = from;
    this.toPrevious[to] = w;
  }

  /** Contracts the linked ring through `stem` into a new blossom, with the stem's base. */
  close(stem: number): void {
    const blossom = this.spareNodes.pop()!;
    let last = this.lastVertex[stem]!;
    for (let child = this.next[stem]!; child !== stem; child = this.next[child]!) {
      this.vertexAfter[last] = this.firstIn(child);
      last = this.lastVertex[child]!;
    }
    this.firstVertex[blossom] = this.firstIn(stem);
    this.lastVertex[blossom] = last;
    this.firstChild[blossom] = stem;
    this.base[blossom] = this.base[stem]!;
    this.makeOutermost(blossom);
  }

  /** Undoes an outermost blossom: one child takes over its base, and the others pair up. */
  open(blossom: number): void {
    const { next } = this;
    const first = this.firstChild[blossom]!;
    let child = first;
    do {
      this.makeOutermost(child);
      child = next[child]!;
    } while (child !== first);

    const base = this.base[blossom]!;
    const stem = this.top[base]!;
    this.base[stem] = base;
    for (child = next[stem]!; child !== stem; child = next[next[child]!]!) {
      this.match(this.toNext[child]!, this.toPrevious[next[child]!]!);
    }
    this.spareNodes.push(blossom);
  }

  private makeOutermost(node: number): void {
    for (let v = this.firstIn(node); v !== NONE; v = this.nextIn(node, v)) this.top[v] = node;
  }
}
