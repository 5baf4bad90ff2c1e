import { nameKey } from "../names";
import type { Layout } from "./layout";
import { type Entry, type Nesting, nestingOf, outline, readEntries } from "./outline";
import { withoutBrackets } from "./price";
import { GROUPS, RANKS } from "./vocabulary";

const QUALIFIER = / (?:with|w\/|on|in|of|avec|mit) /i;

/** The words that say what something is, in the singular: `Boyz with Shootas` gives `boy`. */
function nouns(name: string): string[] {
  const [head = ""] = withoutBrackets(name).split(QUALIFIER, 1);
  return head.split(" ").map((word) => nameKey(word).replace(/(?:ies|ves|e?s|[zyef])$/, ""));
}

const RANK_NOUNS = new Set(RANKS.flatMap(nouns));
const GROUP_NOUNS = new Set(GROUPS.flatMap(nouns));

const sum = (entries: Entry[], countOf = (entry: Entry) => entry.count ?? 1) =>
  entries.reduce((total, entry) => total + countOf(entry), 0);

const hasWargear = (entry: Entry) => entry.equipped || entry.children.length > 0;
const isVariant = (entry: Entry) => / w\/ /i.test(entry.name);
const isSeveral = (entry: Entry) => (entry.count ?? 1) > 1;

/** `Scout` is a model of a Scout Squad, while `Scout sniper rifle` is not. */
function nameTestFor(unitName: string): (entry: Entry) => boolean {
  const unitNouns = new Set(nouns(unitName));
  return (entry) => {
    const noun = nouns(entry.name).at(-1) ?? "";
    return noun !== "" && (unitNouns.has(noun) || RANK_NOUNS.has(noun));
  };
}

/** With no nesting left, a squad is still a leader and then troopers, each above their wargear. */
function modelsByPlace(entries: Entry[], known: Set<Entry>): Entry[] {
  const [first, second] = entries;
  const leader = first && second && !isSeveral(first) && !known.has(second) ? first : undefined;
  const troopers = [...known].some(isSeveral)
    ? undefined
    : entries.find((entry, index) => isSeveral(entry) && entry.count === entries[index + 1]?.count);
  return [leader, troopers].filter((entry) => entry !== undefined);
}

const isPlural = (name: string) => /[sz]$/i.test(withoutBrackets(name));

/** `3x Nurgling Swarm` opens Nurglings, above as many of its weapon. `2x Wagon cannon` is no model. */
function opensSquad(unitName: string, [first, second]: Entry[]): Entry[] {
  if (!first || !isSeveral(first) || first.count !== second?.count || !isPlural(unitName))
    return [];
  return nouns(unitName).some((noun) => nouns(first.name).includes(noun)) ? [first] : [];
}

/** `Nobz` and `Scout Squad`, but also `Motards de Guerre` and `Sisters of Battle Squad`. */
const isGroupName = (name: string) =>
  name
    .split(/ (?:of|d[eu]s?) /i)
    .some((part) => isPlural(part) || nouns(part).some((noun) => GROUP_NOUNS.has(noun)));

/** `Zzap gun` in a Gun Wagon: it only ends in a word of its unit, whose name is one model's. */
function namesakeWeapons(unitName: string, entries: Entry[]): Entry[] {
  const unitNouns = nouns(unitName);
  if (isGroupName(unitName) || entries.some(hasWargear)) return [];
  return entries.filter(({ name }) => {
    const own = nouns(name);
    return unitNouns.includes(own.at(-1) ?? "") && !unitNouns.includes(own[0] ?? "");
  });
}

type ModelCount = { count: number; isGuess: boolean };

function countModels(unitName: string, entries: Entry[], nesting: Nesting): ModelCount {
  const isNamedAsModel = nameTestFor(unitName);
  // BattleScribe and ListForge may group models under an option's name.
  const modelsUnder = (entry: Entry) =>
    entry.children.filter((child) => isNamedAsModel(child) || isVariant(child));

  const outlined = outline(entries, nesting);
  const weapons = namesakeWeapons(unitName, outlined);
  const top = outlined.filter((entry) => !weapons.includes(entry));
  const sure = new Set(
    top.filter(
      (entry) =>
        (entry.count !== null && hasWargear(entry)) ||
        isNamedAsModel(entry) ||
        modelsUnder(entry).length > 0,
    ),
  );
  const isFlat = nesting === "none";
  // With no nesting left, `4x Veteran Guard` in Wolf Guard looks just like such a weapon.
  const mayBeModels = isFlat && weapons.some(isSeveral);
  if (sure.size === 0) {
    const count = (isFlat && sum(opensSquad(unitName, top))) || 1;
    const hidesSquad = isFlat && count === 1 && isPlural(unitName) && top.some(isSeveral);
    return { count, isGuess: mayBeModels || hidesSquad };
  }

  // An entry with no count may be a weapon with parts, so it is a model only beside sure ones.
  const likely = top.filter((entry) => hasWargear(entry) || isVariant(entry));
  // `9x Fire Warriors` follow a `Fire Warrior Shas'ui`.
  const leadersNouns = new Set([...sure].flatMap(({ name }) => nouns(name)));
  const troopers = top.filter(
    (entry) => isSeveral(entry) && leadersNouns.has(nouns(entry.name).at(-1) ?? ""),
  );
  const placed = isFlat && likely.length === 0 ? modelsByPlace(top, sure) : [];
  const models = [...new Set([...sure, ...likely, ...troopers, ...placed])];
  return {
    count: sum(models, (entry) => entry.count ?? (sum(modelsUnder(entry)) || 1)),
    isGuess: mayBeModels || placed.some((entry) => isSeveral(entry) && !troopers.includes(entry)),
  };
}

/** Each unit's number of models, from its own line or from the lines under it. */
export function modelCounts(units: Layout["units"]): ModelCount[] {
  const entriesByUnit = units.map((unit) => readEntries(unit.details));
  const nesting = nestingOf(entriesByUnit);
  return units.map(({ name, count, details }, index) => {
    const entries = entriesByUnit[index] ?? [];
    // Ironbuilt keeps all wargear on a `Weapons:` line, which leaves only models.
    const onlyModels = details.some((line) => !line.bullet && line.field?.key === "weapons");
    if (count === null && !onlyModels) return countModels(name, entries, nesting);
    return { count: count ?? sum(entries), isGuess: false };
  });
}
