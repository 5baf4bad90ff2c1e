import type { ListUnit } from "./content";
import { nameKey } from "./names";

/** A key that two versions of one unit share, or nothing if it can't tell. */
type Likeness = (unit: ListUnit) => string | undefined;

export const figuresOf = ({ count, points, name }: ListUnit) =>
  `${count} ${points} ${nameKey(name)}`;
const linesOf = ({ lines = [] }: ListUnit) => lines.map((line) => line.trim()).join("\n");

/** From the closest match to the loosest. */
const BY_NAME: Likeness[] = [
  (unit) => `${figuresOf(unit)}\n${linesOf(unit)}`,
  (unit) => (unit.lines?.length ? `${nameKey(unit.name)}\n${linesOf(unit)}` : undefined),
  figuresOf,
  (unit) => `${unit.count} ${nameKey(unit.name)}`,
  (unit) => nameKey(unit.name),
];

/** For a list and the text that it was read from, where a name may have been put right. */
export const EVEN_IF_RENAMED: Likeness[] = [...BY_NAME, (unit) => linesOf(unit) || undefined];

/** For each later unit that has one, the earlier unit that it continues. */
export function matchUnits(before: ListUnit[], after: ListUnit[], likenesses = BY_NAME) {
  const earlierOf = new Map<ListUnit, ListUnit>();
  const unmatched = new Set([...before].reverse());
  for (const likeness of likenesses) {
    const candidates = new Map<string | undefined, ListUnit[]>();
    for (const unit of unmatched) {
      const key = likeness(unit);
      const alike = candidates.get(key);
      if (alike) alike.push(unit);
      else if (key !== undefined) candidates.set(key, [unit]);
    }
    for (const unit of after) {
      const earlier = earlierOf.has(unit) ? undefined : candidates.get(likeness(unit))?.pop();
      if (!earlier) continue;
      earlierOf.set(unit, earlier);
      unmatched.delete(earlier);
    }
  }
  return earlierOf;
}
