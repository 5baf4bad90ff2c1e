import { listLimits } from "../contracts/lists";
import type { ListContent, ListUnit } from "./content";
import type { ParsedList } from "./parse/result";

export const USUAL_POINTS_LIMIT = 2000;

const within = (value: number, least: number, most: number) =>
  Math.min(Math.max(Math.round(value) || least, least), most);

const asLine = (text: string | null) =>
  (text ?? "")
    .slice(0, listLimits.nameLength)
    .replace(/[\p{Cc}\p{Surrogate}]+/gu, " ")
    .trim();

/** Within the limits of a stored list. */
export const unitsFromText = (units: ListUnit[], unitLines: string[][] = []): ListUnit[] =>
  units.slice(0, listLimits.units).map((unit, index) => {
    const lines = (unitLines[index] ?? [])
      .slice(0, listLimits.linesPerUnit)
      .map((line) => line.slice(0, listLimits.lineLength).replace(/[\0\p{Surrogate}]/gu, ""));
    return {
      name: asLine(unit.name) || "?",
      count: within(unit.count, 1, listLimits.models),
      points: within(unit.points, 0, listLimits.points),
      ...(lines.length > 0 && { lines }),
    };
  });

/** What was read from a text of acceptable size, as a list that can always be saved. */
export function listFromText(text: string, read: ParsedList, untitled: string): ListContent {
  const faction = asLine(read.faction);
  return {
    name: asLine(read.name) || faction || untitled,
    faction,
    detachments: read.detachments.map(asLine).filter(Boolean).slice(0, listLimits.detachments),
    disposition: asLine(read.disposition),
    pointsLimit: within(read.pointsLimit || USUAL_POINTS_LIMIT, 1, listLimits.points),
    units: unitsFromText(read.units),
    rawText: text,
  };
}
