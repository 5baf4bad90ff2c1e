import { totalPoints } from "../content";
import type { Layout } from "./layout";

type Units = Layout["units"];

const MOST_UNITS_IN_A_SECTION = 30;

function sumsUnitsBelow(unit: Units[number], index: number, units: Units): boolean {
  if (unit.details.length > 0 || unit.equipped || unit.count !== null) return false;
  let left = unit.points;
  return units
    .slice(index + 1, index + 1 + MOST_UNITS_IN_A_SECTION)
    .some((below) => (left -= below.points) === 0);
}

/**
 * Drops headings of the player's own, such as `Warboss + Boyz (245 pts)` above those two units.
 * A real unit can cost the same as its neighbours, so this is done only to reach the stated total.
 */
export function withoutSubtotals(units: Units, statedTotal: number | undefined): Units {
  if (statedTotal === undefined || totalPoints({ units }) <= statedTotal) return units;
  const kept = units.filter((unit, index) => !sumsUnitsBelow(unit, index, units));
  return totalPoints({ units: kept }) === statedTotal ? kept : units;
}
