import { canonicalContent } from "./canonical";
import { type ListContent, type ListUnit, totalPoints } from "./content";

const HEADER_FIELDS = ["name", "faction", "detachments", "disposition", "pointsLimit"] as const;
export type ListHeaderField = (typeof HEADER_FIELDS)[number];

export type ListFieldChange = {
  [Field in ListHeaderField]: {
    field: Field;
    before: ListContent[Field];
    after: ListContent[Field];
  };
}[ListHeaderField];

export type ListUnitChange = { before: ListUnit; after: ListUnit };

export type ListComparison = {
  /** True exactly when the two lists have the same hash. */
  same: boolean;
  fields: ListFieldChange[];
  added: ListUnit[];
  removed: ListUnit[];
  /** Units that kept their name and changed their models or points. */
  changed: ListUnitChange[];
  /** Whether the units that both versions have stand in another order. */
  reordered: boolean;
  /** The later total minus the earlier one. */
  pointsDifference: number;
  textChanged: boolean;
};

/** What makes two units the same entry, from the closest match to the loosest. */
const LIKENESSES: ((unit: ListUnit) => string)[] = [
  (unit) => `${unit.count} ${unit.points} ${unit.name}`,
  (unit) => `${unit.count} ${unit.name}`,
  (unit) => unit.name,
];

/** For each later unit that has one, the earlier unit that it continues. */
function matchUnits(before: ListUnit[], after: ListUnit[]): Map<ListUnit, ListUnit> {
  const earlierOf = new Map<ListUnit, ListUnit>();
  const unmatched = new Set([...before].reverse());
  for (const likeness of LIKENESSES) {
    const candidates = new Map<string, ListUnit[]>();
    for (const unit of unmatched) {
      const alike = candidates.get(likeness(unit));
      if (alike) alike.push(unit);
      else candidates.set(likeness(unit), [unit]);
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

/** Whether `part` appears within `whole` in order, so that twins never look swapped. */
function isSubsequence(part: ListUnit[], whole: ListUnit[]): boolean {
  let found = 0;
  for (const unit of whole) if (unit.name === part[found]?.name) found++;
  return found === part.length;
}

const differ = (a: unknown, b: unknown) => JSON.stringify(a) !== JSON.stringify(b);

function compareUnits(before: ListUnit[], after: ListUnit[]) {
  const earlierOf = matchUnits(before, after);
  const continued = new Set(earlierOf.values());
  const added = after.filter((unit) => !earlierOf.has(unit));
  const removed = before.filter((unit) => !continued.has(unit));
  const changed = after.flatMap((unit) => {
    const earlier = earlierOf.get(unit);
    return earlier && differ(earlier, unit) ? [{ before: earlier, after: unit }] : [];
  });

  const stayed = before.filter((unit) => continued.has(unit));
  const arrived = after.filter((unit) => earlierOf.has(unit));
  const reordered =
    added.length + removed.length + changed.length === 0
      ? differ(before, after)
      : !isSubsequence(stayed, after) && !isSubsequence(arrived, before);
  return { added, removed, changed, reordered };
}

export function compareLists(earlier: ListContent, later: ListContent): ListComparison {
  const before = canonicalContent(earlier);
  const after = canonicalContent(later);
  return {
    same: !differ(before, after),
    fields: HEADER_FIELDS.filter((field) => differ(before[field], after[field])).map(
      (field) => ({ field, before: before[field], after: after[field] }) as ListFieldChange,
    ),
    ...compareUnits(before.units, after.units),
    pointsDifference: totalPoints(after) - totalPoints(before),
    textChanged: before.rawText !== after.rawText,
  };
}
