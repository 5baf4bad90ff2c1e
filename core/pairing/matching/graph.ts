import { Blossoms, NONE } from "./blossoms";

/** With whole costs every dual is a multiple of this, so no sum is ever rounded. */
export const DUAL_UNIT = 0.25;

/**
 * A complete graph with a matching, and the dual values that prove no matching is cheaper.
 *
 * The slack of an edge between two outermost nodes is its cost less the potentials of its ends,
 * and is never negative. Matched edges and the edges of rings are tight: they have no slack.
 */
export class Graph extends Blossoms {
  /** By vertex: its own dual plus those of the blossoms around it. */
  readonly potential: Float64Array;
  /** By blossom: its dual, never negative, and 0 when it is opened or closed. */
  readonly dual: Float64Array;
  /** The lowest vertex that has not been removed. */
  first = 0;

  constructor(
    size: number,
    readonly costs: Float64Array,
  ) {
    super(size);
    this.potential = new Float64Array(size);
    this.dual = new Float64Array(2 * size);
  }

  slack(v: number, w: number): number {
    return this.costs[v * this.size + w]! - this.potential[v]! - this.potential[w]!;
  }

  /**
   * Opens an unmatched blossom and gives up its dual, which only loosens the edges that leave it.
   * Returns that dual.
   */
  dissolve(blossom: number): number {
    const dual = this.dual[blossom]!;
    if (dual > 0) {
      for (let v = this.firstIn(blossom); v !== NONE; v = this.nextIn(blossom, v)) {
        this.potential[v]! -= dual;
      }
      this.dual[blossom] = 0;
    }
    this.open(blossom);
    return dual;
  }

  /** Takes out an unmatched base vertex, by giving all its edges infinite slack. */
  remove(v: number): void {
    while (this.top[v] !== v) this.dissolve(this.top[v]!);
    this.potential[v] = -Infinity;
    while (this.first < this.size && this.potential[this.first] === -Infinity) this.first++;
  }
}
