import { listLimits } from "../contracts/lists";
import type { ListContent } from "./content";
import type { ParsedList } from "./parse/result";

export const USUAL_POINTS_LIMIT = 2000;

const within = (value: number, least: number, most: number) =>
  Math.min(Math.max(Math.round(value) || least, least), most);

const asLine = (text: string | null) =>
  (text ?? "")
    .slice(0, listLimits.nameLength)
    .replace(/[\p{Cc}\p{Surrogate}]+/gu, " ")
    .trim();

/** What was read from a text of acceptable size, as a list that can always be saved. */
export function listFromText(text: string, read: ParsedList, untitled: string): ListContent {
  const faction = asLine(read.faction);
  return {
    name: asLine(read.name) || faction || untitled,
    faction,
    detachments: read.detachments.map(asLine).filter(Boolean).slice(0, listLimits.detachments),
    disposition: asLine(read.disposition),
    pointsLimit: within(read.pointsLimit || USUAL_POINTS_LIMIT, 1, listLimits.points),
    units: read.units.slice(0, listLimits.units).map((unit) => ({
      name: asLine(unit.name) || "?",
      count: within(unit.count, 1, listLimits.models),
      points: within(unit.points, 0, listLimits.points),
    })),
    rawText: text,
  };
}
