import { isSameJson } from "../isSameJson";
import { canonicalContent } from "./canonical";
import { type ListContent, type ListUnit, totalPoints } from "./content";
import { matchUnits } from "./matchUnits";
import { withUnitLines, withoutLines } from "./unitLines";
import { type Gear, compareGear, isWarlord } from "./wargear";

const HEADER_FIELDS = ["name", "faction", "detachments", "disposition", "pointsLimit"] as const;
export type ListHeaderField = (typeof HEADER_FIELDS)[number];

export type ListFieldChange = {
  [Field in ListHeaderField]: {
    field: Field;
    before: ListContent[Field];
    after: ListContent[Field];
  };
}[ListHeaderField];

export type ListUnitChange = { before: ListUnit; after: ListUnit; lost: Gear[]; gained: Gear[] };

export type ListComparison = {
  /** True exactly when the two lists have the same hash. */
  same: boolean;
  fields: ListFieldChange[];
  added: ListUnit[];
  removed: ListUnit[];
  /** Units that kept their name and changed their models, points or wargear. */
  changed: ListUnitChange[];
  /** By name, where the title went to another unit. Empty for none. */
  warlord: { before: string; after: string } | null;
  /** Whether the units that both versions have stand in another order. */
  reordered: boolean;
  /** The later total minus the earlier one. */
  pointsDifference: number;
  textChanged: boolean;
};

/** Whether `part` appears within `whole` in order, so that twins never look swapped. */
function isSubsequence(part: ListUnit[], whole: ListUnit[]): boolean {
  let found = 0;
  for (const unit of whole) if (unit.name === part[found]?.name) found++;
  return found === part.length;
}

function compareUnits(before: ListUnit[], after: ListUnit[]) {
  const earlierOf = matchUnits(before, after);
  const continued = new Set(earlierOf.values());
  const added = after.filter((unit) => !earlierOf.has(unit));
  const removed = before.filter((unit) => !continued.has(unit));
  const changed = after.flatMap((unit) => {
    const earlier = earlierOf.get(unit);
    if (!earlier || isSameJson(earlier, unit)) return [];
    const { lost, gained } = compareGear(earlier, unit);
    const isChanged =
      lost.length + gained.length > 0 || !isSameJson(withoutLines(earlier), withoutLines(unit));
    return isChanged ? [{ before: earlier, after: unit, lost, gained }] : [];
  });

  const [former, warlord] = [before.find(isWarlord), after.find(isWarlord)];
  const keepsTitle = warlord ? !!former && earlierOf.get(warlord) === former : !former;

  const stayed = before.filter((unit) => continued.has(unit));
  const arrived = after.filter((unit) => earlierOf.has(unit));
  const reordered =
    added.length + removed.length + changed.length === 0
      ? !isSameJson(before.map(withoutLines), after.map(withoutLines))
      : !isSubsequence(stayed, after) && !isSubsequence(arrived, before);
  const names = { before: former?.name ?? "", after: warlord?.name ?? "" };
  return { added, removed, changed, reordered, warlord: keepsTitle ? null : names };
}

export function compareLists(earlier: ListContent, later: ListContent): ListComparison {
  const before = canonicalContent(earlier);
  const after = canonicalContent(later);
  const units = compareUnits(withUnitLines(before).units, withUnitLines(after).units);
  const onlyLinesDiffer =
    !isSameJson(before.units, after.units) &&
    isSameJson(before.units.map(withoutLines), after.units.map(withoutLines));
  return {
    same: isSameJson(before, after),
    fields: HEADER_FIELDS.filter((field) => !isSameJson(before[field], after[field])).map(
      (field) => ({ field, before: before[field], after: after[field] }) as ListFieldChange,
    ),
    ...units,
    pointsDifference: totalPoints(after) - totalPoints(before),
    textChanged: before.rawText !== after.rawText || onlyLinesDiffer,
  };
}
