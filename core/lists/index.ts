export { listAsText } from "./asText";
export { canonicalListText, hashList } from "./canonical";
export {
  compareLists,
  type ListComparison,
  type ListFieldChange,
  type ListUnitChange,
} from "./compare";
export { compareListText, type ListTextLine } from "./compareText";
export { pointsOver, totalPoints, type ListContent, type ListUnit } from "./content";
export { BATTLE_SIZES, DISPOSITIONS, FACTION_GROUPS, FACTIONS, type Faction } from "./facts";
export { listFromText, USUAL_POINTS_LIMIT } from "./fromText";
export { isListTextTooLarge, MAX_LIST_TEXT_BYTES } from "./limits";
export { canonicalFaction, findFaction, nameKey } from "./names";
export { parseArmyList } from "./parse/parseArmyList";
export type { ListWarning, ParsedList } from "./parse/result";
export { asStored, withUnitLines } from "./unitLines";
export { findEarlierVersion, newVersionOf } from "./newVersion";
export type { Gear } from "./wargear";
