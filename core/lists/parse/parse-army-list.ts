import { MAX_LIST_TEXT_BYTES, isListTextTooLarge } from "../limits";
import { findFaction } from "../names";
import type { ParsedList } from "./result";

const UNIT = /^(?:(\d+)x )?(\w.{0,80}) \((\d+) ?(?:points|pts)\)/i;

export function parseArmyList(text: string): ParsedList {
  const list = { name: "", faction: null, detachments: [], disposition: null, pointsLimit: null };
  if (isListTextTooLarge(text))
    return { ...list, units: [], warnings: [{ code: "tooLarge", maxBytes: MAX_LIST_TEXT_BYTES }] };
  const lines = text.split("\n");
  const units = lines.flatMap((line) => {
    const [, count = 1, name, points] = UNIT.exec(line) ?? [];
    return name ? [{ name, count: Number(count), points: Number(points) }] : [];
  });
  const faction = lines.map(findFaction).find(Boolean)?.name ?? null;
  return { ...list, faction, units, warnings: units.length ? [] : [{ code: "noUnits" }] };
}
