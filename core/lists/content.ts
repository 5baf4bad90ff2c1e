/** One datasheet entry: `count` is its models and `points` the cost of the whole unit. */
export type ListUnit = {
  name: string;
  count: number;
  points: number;
  /** Its wargear, enhancement and the like. Read them through `withUnitLines`. */
  lines?: string[];
};

/** Everything that a submitted list is judged on. An empty faction or disposition means none. */
export type ListContent = {
  name: string;
  faction: string;
  detachments: string[];
  disposition: string;
  pointsLimit: number;
  units: ListUnit[];
  /** The pasted original; empty for a list made in the builder. */
  rawText: string;
};

export function totalPoints(list: { units: readonly Pick<ListUnit, "points">[] }): number {
  return list.units.reduce((sum, unit) => sum + unit.points, 0);
}

/** By how much the list exceeds its limit, or 0 when it fits. */
export function pointsOver(list: Pick<ListContent, "units" | "pointsLimit">): number {
  return Math.max(0, totalPoints(list) - list.pointsLimit);
}
