import type { ListUnit } from "../content";
import { nameKey } from "../names";
import type { Layout } from "./layout";
import { type Entry, type Nesting, nestingOf, outline, readEntries } from "./outline";
import { withoutBrackets } from "./price";
import { RANKS } from "./vocabulary";

const QUALIFIER = / (?:with|w\/|on|in|of|avec|mit) /i;

/** The words that say what something is, in the singular: `Boyz with Shootas` gives `boy`. */
function nouns(name: string): string[] {
  const [head = ""] = withoutBrackets(name).split(QUALIFIER, 1);
  return head.split(" ").map((word) => nameKey(word).replace(/(?:ies|ves|e?s|[zyef])$/, ""));
}

const RANK_NOUNS = new Set([...RANKS].flatMap(nouns));

const sum = (entries: Entry[], countOf = (entry: Entry) => entry.count ?? 1) =>
  entries.reduce((total, entry) => total + countOf(entry), 0);

function countModels(unitName: string, entries: Entry[], nesting: Nesting): number {
  const unitNouns = new Set(nouns(unitName));
  // `Scout` is a model of a Scout Squad, while `Scout sniper rifle` is not.
  const isNamedAsModel = (entry: Entry) => {
    const noun = nouns(entry.name).at(-1) ?? "";
    return noun !== "" && (unitNouns.has(noun) || RANK_NOUNS.has(noun));
  };
  const hasWargear = (entry: Entry) => entry.equipped || entry.children.length > 0;
  const isSureModel = (entry: Entry) =>
    (entry.count !== null && hasWargear(entry)) || isNamedAsModel(entry);

  const top = outline(entries, nesting);
  // An entry with no count may be a weapon option with parts; it is a model only among others.
  if (!top.some(isSureModel) && !top.some((entry) => entry.children.some(isNamedAsModel))) return 1;
  const models = top.filter(
    (entry, index) =>
      isSureModel(entry) ||
      hasWargear(entry) ||
      entry.name.includes(" w/ ") ||
      // With no nesting left, a squad still begins with its leader.
      (nesting === "none" && index === 0 && top.length > 2 && entry.count === 1),
  );
  // BattleScribe may group models under an option's name.
  return sum(models, (entry) => entry.count ?? (sum(entry.children.filter(isNamedAsModel)) || 1));
}

/** Gives each unit its number of models, from its own line or from the lines under it. */
export function withModelCounts(units: Layout["units"]): ListUnit[] {
  const entriesByUnit = units.map((unit) => readEntries(unit.details));
  const nesting = nestingOf(entriesByUnit);
  return units.map(({ name, count, points, details }, index) => {
    const entries = entriesByUnit[index] ?? [];
    // Ironbuilt keeps all wargear on a `Weapons:` line, which leaves only models.
    const onlyModels = details.some((line) => !line.bullet && line.field?.key === "weapons");
    const models = count ?? (onlyModels ? sum(entries) : countModels(name, entries, nesting));
    return { name, count: Math.max(models, 1), points };
  });
}
