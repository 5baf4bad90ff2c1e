import type { ListUnit } from "./content";
import { nameKey } from "./names";
import { type Line, readLines } from "./parse/lines";
import { withoutBrackets } from "./parse/price";
import { ATTACHMENT, ATTACHMENT_KEY, ENHANCEMENT_KEY, WARLORD_KEY } from "./parse/vocabulary";

/** A model, a weapon, an enhancement or a unit that is led, with how many of it a unit has. */
export type Gear = { name: string; count: number };

/** "and" also stands inside names, such as `Claws and teeth`, where no capital follows it. */
const BETWEEN_ITEMS = /[,:;] | (?:with|w\/|avec|mit) | (?:and|et|und|&) (?=[\p{Lu}\d])/u;
const COUNT_BEFORE = /^(\d{1,3})(?: ?[x×] ?| |$)/i;
const COUNT_AFTER = / [x×](\d{1,3})$/i;

function gearOn({ text, field }: Line): Gear[] {
  const whole = withoutBrackets(text);
  const isOneThing =
    ATTACHMENT.test(text) ||
    (!!field && (ENHANCEMENT_KEY.test(field.key) || ATTACHMENT_KEY.test(field.key)));
  if (isOneThing) return [{ name: whole, count: 1 }];

  // `9 with Crowbar, Rivet gun` gives each of them to nine models.
  let bearers = 1;
  return withoutBrackets(field ? field.value : text)
    .split(BETWEEN_ITEMS)
    .flatMap((item) => {
      const counted = COUNT_BEFORE.exec(item) ?? COUNT_AFTER.exec(item);
      const name = item.replace(counted?.[0] ?? "", "").trim();
      const count = Number(counted?.[1] ?? 1);
      if (name === "" && counted) bearers = count;
      return nameKey(name) === "" ? [] : { name, count: count * bearers };
    });
}

/** By key, so that a builder's own order and grouping make no difference. */
function gearOf({ lines = [] }: ListUnit): Map<string, Gear> {
  const gear = new Map<string, Gear>();
  for (const { name, count } of readLines(lines.join("\n")).flatMap(gearOn)) {
    const key = nameKey(name);
    gear.set(key, { name, count: count + (gear.get(key)?.count ?? 0) });
  }
  return gear;
}

export const isWarlord = (unit: ListUnit) =>
  [...gearOf(unit)].some(([key]) => WARLORD_KEY.test(key));

const beyond = (some: Map<string, Gear>, others: Map<string, Gear>): Gear[] =>
  [...some]
    .filter(([key]) => !WARLORD_KEY.test(key))
    .map(([key, { name, count }]) => ({ name, count: count - (others.get(key)?.count ?? 0) }))
    .filter(({ count }) => count > 0);

/** What a unit has lost and gained between two versions, the Warlord's title apart. */
export function compareGear(before: ListUnit, after: ListUnit) {
  const [earlier, later] = [gearOf(before), gearOf(after)];
  return { lost: beyond(earlier, later), gained: beyond(later, earlier) };
}
