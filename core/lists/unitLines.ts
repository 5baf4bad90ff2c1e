import { isSameJson } from "../isSameJson";
import type { ListContent, ListUnit } from "./content";
import { unitsFromText } from "./fromText";
import { figuresOf, matchUnits } from "./matchUnits";
import { readArmyList } from "./parse/parseArmyList";

// A unit's lines are stored only once an edit leaves the pasted text unable to tell whose they are,
// as when one of two twins is removed. So a list that is put back as it was gets its old hash back,
// and lists stored with no lines have theirs all the same.

type WithUnits = Pick<ListContent, "units" | "rawText">;

/** The units of a text, each with its lines. */
export function readUnits(text: string): ListUnit[] {
  const { list, unitLines } = readArmyList(text);
  return unitsFromText(list.units, unitLines);
}

export const withoutLines = ({ lines, ...unit }: ListUnit) => unit;

const haveSameLines = (one: ListUnit, other: ListUnit | undefined) =>
  isSameJson(one.lines ?? [], other?.lines ?? []);

function withLinesOfText({ units, rawText }: WithUnits): ListUnit[] {
  const originals = readUnits(rawText);
  const originalOf = matchUnits(originals, units);
  const kept = new Set(originalOf.values());
  const lost = new Map(
    originals.filter((unit) => !kept.has(unit)).map((unit) => [figuresOf(unit), unit]),
  );
  return units.map((unit) => {
    const original = originalOf.get(unit);
    const lostTwin = original && lost.get(figuresOf(original));
    // No wargear is better than a twin's.
    const isSure = original?.lines?.length && (!lostTwin || haveSameLines(lostTwin, original));
    return isSure ? { ...unit, lines: original.lines } : unit;
  });
}

/** The list with each unit's own lines, whether they are stored or stand in its text. */
export function withUnitLines<List extends WithUnits>(list: List): List {
  const isComplete = list.rawText === "" || list.units.some(({ lines }) => lines);
  return isComplete ? list : { ...list, units: withLinesOfText(list) };
}

/** The inverse of `withUnitLines`: the list as it is saved. */
export function asStored<List extends WithUnits>(list: List): List {
  if (!list.units.some(({ lines }) => lines)) return list;
  const bare = { ...list, units: list.units.map(withoutLines) };
  const implied = withUnitLines(bare).units;
  if (list.units.every((unit, index) => haveSameLines(unit, implied[index]))) return bare;
  return { ...list, units: list.units.map((unit) => ({ ...unit, lines: unit.lines ?? [] })) };
}
