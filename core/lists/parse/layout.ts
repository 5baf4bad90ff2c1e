import { totalPoints } from "../content";
import { findBattleSize, findFaction } from "../names";
import { splitAtFaction } from "./faction";
import { type Line, untilDivider } from "./lines";
import { SMALLEST_ARMY } from "./price";
import { type UnitLine, unitLineReadings } from "./unitLine";
import { DETACHMENT_POINTS } from "./vocabulary";

/** A list cut into the lines above its first unit, and each unit with the lines under it. */
export type Layout = { header: Line[]; units: (UnitLine & { details: Line[] })[] };

/** A line that costs this share of all the lines below it is their total, give or take an edit. */
const ARMY_SHARE = 0.9;

function statesHeaderFact(line: Line): boolean {
  if (line.field) return line.field.label !== "note" && line.field.label !== "total";
  if (line.bullet) return false;
  return (
    DETACHMENT_POINTS.test(line.text) ||
    !!findFaction(line.text) ||
    !!findBattleSize(line.price?.before ?? line.text)
  );
}

/** Whether the line is a unit's own: a model, wargear or a remark, rather than a player's note. */
function describesUnit(line: Line | undefined): boolean {
  if (!line || line.bullet === "-") return false;
  return /^(?:\d+ ?x |warlord$)/i.test(line.text) || line.field?.label === "note";
}

function isSurelyUnit(unit: UnitLine, lines: Line[], belowHeader: boolean): boolean {
  const next = lines[unit.index + 1];
  const bulleted = next?.bullet === "•";
  const counted = unit.count !== null;
  if (belowHeader && (counted || unit.equipped || lines[unit.index - 1]?.divider)) return true;
  if (unit.points < SMALLEST_ARMY)
    return counted || unit.equipped || bulleted || describesUnit(next);
  // A title may be anything, such as `3x Riptide (2000 points)` with the player's name under it.
  return (counted && unit.equipped) || (bulleted && describesUnit(next));
}

/** Drops the title and any priced prose from the front. */
function withoutTitles(candidates: UnitLine[], lines: Line[]): UnitLine[] {
  if (candidates.length === 0) return [];
  const facts = lines.map(statesHeaderFact);
  const firstFact = facts.indexOf(true);
  const firstSure = candidates.find((unit) =>
    isSurelyUnit(unit, lines, firstFact >= 0 && unit.index > firstFact),
  );
  let headerEnd = facts.lastIndexOf(true, (firstSure ?? candidates.at(-1))?.index);

  let pointsBelow = totalPoints({ units: candidates });
  for (const unit of candidates) {
    if (unit === firstSure) break;
    pointsBelow -= unit.points;
    const costsAnArmy = unit.points >= SMALLEST_ARMY && unit.points >= pointsBelow * ARMY_SHARE;
    // Where no unit is sure, a costly one at the end must not pass for a title.
    const mayBeTitle = firstSure !== undefined || unit === candidates[0];
    if (mayBeTitle && (costsAnArmy || splitAtFaction(unit.name)))
      headerEnd = Math.max(headerEnd, unit.index);
  }
  return candidates.filter((unit) => unit.index > headerEnd);
}

function findUnitLines(lines: Line[]): UnitLine[] {
  for (const candidates of unitLineReadings(lines)) {
    const units = withoutTitles(candidates, lines);
    if (units.length > 0) return units;
  }
  return [];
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
