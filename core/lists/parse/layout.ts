import { totalPoints } from "../content";
import { findBattleSize, findFaction } from "../names";
import { splitAtFaction } from "./faction";
import type { Line } from "./lines";
import { type UnitLine, unitLineReadings } from "./unit-line";
import { DETACHMENT_POINTS } from "./vocabulary";

/** A list cut into the lines above its first unit, and each unit with the lines under it. */
export type Layout = { header: Line[]; units: (UnitLine & { details: Line[] })[] };

/** A price below this is never taken for a whole army's by its size alone. */
export const SMALLEST_ARMY = 500;

function statesHeaderFact(line: Line): boolean {
  if (line.field) return line.field.label !== "note" && line.field.label !== "total";
  if (line.bullet) return false;
  return (
    DETACHMENT_POINTS.test(line.text) ||
    !!findFaction(line.text) ||
    !!findBattleSize(line.price?.before ?? line.text)
  );
}

function isSurelyUnit(unit: UnitLine, lines: Line[]): boolean {
  const next = lines[unit.index + 1];
  const hasModels = !!next && /^\d+ ?x /i.test(next.text);
  // A title may be anything, such as `3x Riptide (2000 points)`, so a large price proves nothing.
  if (unit.points >= SMALLEST_ARMY) return next?.bullet === "•" && (hasModels || !!next.field);
  return hasModels || unit.equipped || unit.count !== null || !!lines[unit.index - 1]?.divider;
}

/** Drops the title and any priced prose from the front. */
function withoutTitles(candidates: UnitLine[], lines: Line[]): UnitLine[] {
  const firstSure = candidates.find((unit) => isSurelyUnit(unit, lines));
  const above = lines.slice(0, (firstSure ?? candidates.at(-1))?.index);
  const lastFact = above.map(statesHeaderFact).lastIndexOf(true);

  let pointsBelow = totalPoints({ units: candidates });
  const first = candidates.findIndex((unit) => {
    pointsBelow -= unit.points;
    if (unit === firstSure) return true;
    const costsAnArmy = unit.points >= SMALLEST_ARMY && unit.points >= pointsBelow * 0.9;
    return unit.index > lastFact && !costsAnArmy && !splitAtFaction(unit.name);
  });
  return first < 0 ? [] : candidates.slice(first);
}

function findUnitLines(lines: Line[]): UnitLine[] {
  for (const candidates of unitLineReadings(lines)) {
    const units = candidates.length > 0 ? withoutTitles(candidates, lines) : [];
    if (units.length > 0) return units;
  }
  return [];
}

export function untilDivider(lines: Line[]): Line[] {
  const end = lines.findIndex((line) => line.divider);
  return end < 0 ? lines : lines.slice(0, end);
}

export function readLayout(lines: Line[]): Layout {
  const units = findUnitLines(lines);
  return {
    header: lines.slice(0, units[0]?.index),
    units: units.map((unit, position) => ({
      ...unit,
      details: untilDivider(lines.slice(unit.index + 1, units[position + 1]?.index)),
    })),
  };
}
