import { type ListContent, type ListUnit, totalPoints } from "./content";
import { figuresOf } from "./matchUnits";
import { canonicalFaction, nameKey } from "./names";
import { parseArmyList } from "./parse/parseArmyList";
import { withUnitLines } from "./unitLines";

export type ListText = {
  /** What an organizer or opponent should read as the list. */
  text: string;
  /** The list was pasted and has since been edited, so `text` is written from its fields and its units' lines. */
  originalOutdated: boolean;
};

function writeList(list: ListContent): string {
  const header = [
    ["List name", list.name],
    ["Faction", list.faction],
    ...list.detachments.map((name, index) => [`Detachment ${index + 1}`, name]),
    ["Disposition", list.disposition],
    ["Points limit", String(list.pointsLimit)],
    ["Total", `${totalPoints(list)} points`],
  ].flatMap(([label, value]) => (value ? [`${label}: ${value}`] : []));
  const units = withUnitLines(list).units.flatMap(({ count, name, points, lines = [] }) => [
    `${count}x ${name} (${points} points)`,
    ...lines.map((line) => `  ${line}`),
  ]);
  return [...header, "", ...units].join("\n").trimEnd();
}

const inAnyOrder = (keys: string[]) => keys.sort().join("\n");
const unitsKey = (units: ListUnit[]) => inAnyOrder(units.map(figuresOf));
const detachmentsKey = (names: string[]) => inAnyOrder(names.map(nameKey));

/** Filling in a header field that the original left open does not contradict it. */
function contradictsOriginal(list: ListContent): boolean {
  const original = parseArmyList(list.rawText);
  const contradicts = (stated: string | null, now: string) => !!stated && stated !== now;
  return (
    list.units.some(({ lines }) => lines) ||
    unitsKey(original.units) !== unitsKey(list.units) ||
    contradicts(nameKey(original.faction ?? ""), nameKey(canonicalFaction(list.faction))) ||
    contradicts(detachmentsKey(original.detachments), detachmentsKey(list.detachments)) ||
    contradicts(nameKey(original.disposition ?? ""), nameKey(list.disposition))
  );
}

export function listAsText(list: ListContent): ListText {
  const pasted = list.rawText.trim() !== "";
  if (pasted && !contradictsOriginal(list)) return { text: list.rawText, originalOutdated: false };
  return { text: writeList(list), originalOutdated: pasted };
}
