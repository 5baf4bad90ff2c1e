import { isSameJson } from "../isSameJson";
import type { ListContent, ListUnit } from "./content";
import { listFromText } from "./fromText";
import { EVEN_IF_RENAMED, matchUnits } from "./matchUnits";
import { canonicalFaction, nameKey } from "./names";
import { readLines } from "./parse/lines";
import { parseArmyList } from "./parse/parseArmyList";
import { FOOTER } from "./parse/vocabulary";
import { asStored, readUnits, withUnitLines } from "./unitLines";

/** A text's lines down to the exporter's footer, which names a version that changes by itself. */
function bodyOf(text: string) {
  const lines = readLines(text);
  const lastPriced = lines.map(({ price }) => price !== null).lastIndexOf(true);
  const footer = lines.findIndex((line, index) => index > lastPriced && FOOTER.test(line.text));
  return lines.slice(0, footer < 0 ? undefined : footer).map(({ bullet, text }) => bullet + text);
}

/** What the new text changes is taken from it. The rest stays as the player has corrected it. */
const merge = <Value>(read: Value, corrected: Value, reread: Value) =>
  isSameJson(read, reread) ? corrected : reread;

function mergeUnits(list: ListContent, text: string): ListUnit[] {
  const [read, corrected, reread] = [
    readUnits(list.rawText),
    withUnitLines(list).units,
    readUnits(text),
  ];
  const readAs = matchUnits(read, corrected, EVEN_IF_RENAMED);
  const correctionOf = new Map([...readAs].map(([unit, original]) => [original, unit]));
  const originalOf = matchUnits(read, reread);

  const fromText = reread.flatMap((unit) => {
    const original = originalOf.get(unit);
    const own = original && correctionOf.get(original);
    if (!own) return isSameJson(original, unit) ? [] : unit;
    return {
      ...unit,
      name: merge(original.name, own.name, unit.name),
      count: merge(original.count, own.count, unit.count),
      points: merge(original.points, own.points, unit.points),
    };
  });
  // A unit that was added by hand stays, until the text has it too.
  const byHand = corrected.filter((unit) => !readAs.has(unit));
  const nowInText = matchUnits(
    reread.filter((unit) => !originalOf.has(unit)),
    byHand,
  );
  return [...fromText, ...byHand.filter((unit) => !nowInText.has(unit))];
}

export type NewVersion = {
  list: ListContent;
  /** The text says what the list's own says, and `list` is the list as it was. */
  isSame: boolean;
  /** The same without the player's corrections to its units. Null if there are none to keep. */
  uncorrected: ListContent | null;
};

/** A list with a new text in place of its own. What the text leaves out stays as it was. */
export function newVersionOf(list: ListContent, text: string): NewVersion {
  const hasText = list.rawText.trim() !== "";
  if (hasText && isSameJson(bodyOf(list.rawText), bodyOf(text))) {
    return { list, isSame: true, uncorrected: null };
  }

  const [read, reread] = [parseArmyList(list.rawText), parseArmyList(text)];
  const pasted = listFromText(text, reread, list.name);
  function field<Field extends keyof ListContent & keyof typeof read>(name: Field) {
    const stated = reread[name];
    const isSilent = !stated || isSameJson(stated, []) || isSameJson(stated, read[name]);
    return isSilent ? list[name] : pasted[name];
  }
  const uncorrected = {
    ...pasted,
    // A name that the player typed outlasts a title that an exporter made up.
    name: read.name === list.name ? field("name") : list.name,
    faction: field("faction"),
    detachments: field("detachments"),
    disposition: field("disposition"),
    pointsLimit: field("pointsLimit"),
  };
  const merged = hasText
    ? asStored({ ...uncorrected, units: mergeUnits(list, text) })
    : uncorrected;
  return {
    list: merged,
    isSame: false,
    uncorrected: isSameJson(merged.units, uncorrected.units) ? null : uncorrected,
  };
}

const factionKey = ({ faction }: ListContent) => nameKey(canonicalFaction(faction));

/** The list that a paste most likely updates: of its faction, with its name or half its units. */
export function findEarlierVersion<List extends ListContent>(lists: List[], pasted: ListContent) {
  const [best] = lists
    .filter((list) => factionKey(list) === factionKey(pasted))
    .map((list) => ({
      list,
      named: Number(nameKey(list.name) === nameKey(pasted.name)),
      share: matchUnits(list.units, pasted.units).size / (list.units.length || 1),
    }))
    .filter(({ named, share }) => named || share >= 0.5)
    .sort((a, b) => b.named - a.named || b.share - a.share);
  return best?.list;
}
