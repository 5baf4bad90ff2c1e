import type { Faction } from "../facts";
import { findFaction } from "../names";

const SEGMENT_BREAK = / [-–—|](?: |$)/;
const GROUP_PREFIX = /^(?:imperium|chaos|xenos)$/i;

/** A chapter says more than `Space Marines`, wherever the two stand. Otherwise the first counts. */
export function mostSpecific(factions: Faction[]): Faction | undefined {
  const [first] = factions;
  if (first?.name !== first?.group) return first;
  return factions.find(({ name, group }) => group === first?.group && name !== group) ?? first;
}

/** Finds the faction in `Xenos - Orks - My list` or `My list - Orks - War Horde`. */
export function splitAtFaction(text: string) {
  const segments = text.split(SEGMENT_BREAK).filter(Boolean);
  const factions = segments.map(findFaction);
  const prefixed = GROUP_PREFIX.test(segments[0] ?? "");
  let end = prefixed ? factions.findIndex(Boolean) : factions.map(Boolean).lastIndexOf(true);
  if (end < 0) return null;
  while (factions[end + 1]) end++;
  let start = end;
  while (factions[start - 1] || GROUP_PREFIX.test(segments[start - 1] ?? "")) start--;

  const named = factions.slice(start, end + 1).filter((faction) => faction !== undefined);
  const faction = mostSpecific(named.reverse());
  if (!faction) return null;
  return { before: segments.slice(0, start), faction, after: segments.slice(end + 1) };
}

/** Every known faction in a value such as `Imperium - Adeptus Astartes (Blood Angels)`. */
export function factionsIn(value: string): Faction[] {
  return value.split(/[,/()[\]]/).flatMap((part) => splitAtFaction(part.trim())?.faction ?? []);
}
