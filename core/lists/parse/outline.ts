import type { Line } from "./lines";
import { ATTACHMENT } from "./vocabulary";

/** A model or a piece of wargear under a unit. Exports rarely say which. */
export type Entry = {
  name: string;
  count: number | null;
  /** Wargear follows on the same line. */
  equipped: boolean;
  line: Line;
  children: Entry[];
};

/** How a list shows that wargear belongs to a model. */
export type Nesting =
  /** By `◦` under `•`, or `. .` under `.`. */
  | "bullets"
  | "indent"
  /** The indent was lost in pasting; a model and its first piece of wargear are bulleted. */
  | "pairs"
  | "none";

const TIMES = /^(\d{1,3}) ?[x×] ?(?=\S)/i;
/** WarOrgan's `9 Boyz with Choppa and Slugga`. */
const NUMBER_WITH = /^(\d{1,3}) (?=(?:(?! and )[^,]){1,60} with )/i;
const WARLORD = /^warlord$/i;
/** `B: 1 mauler chainblade, 7 chainblades` names a choice of models. */
const OPTION_LETTER = /^[a-d]$/i;

const isSubBullet = (line: Line) => /^(?:[◦○]|\. )/.test(line.bullet);
/** Levels are two spaces apart, so one stray space changes nothing. */
const levelOf = (line: Line) => Math.floor(line.indent / 2);
const isIndentedUnder = (line: Line, above: Line) => levelOf(line) > levelOf(above);

function readEntry(line: Line): Entry | null {
  if (line.field || WARLORD.test(line.text) || ATTACHMENT.test(line.text)) return null;
  const numberWith = NUMBER_WITH.exec(line.text);
  const counted = TIMES.exec(line.text) ?? numberWith;
  const [name = "", wargear] = line.text.slice(counted?.[0].length).split(":");
  const equipped = wargear !== undefined || numberWith !== null;
  // With no count, `Mark of Chaos: Khorne` is a remark. Only BattleScribe writes a model that way.
  const remark = equipped && !line.bullet.startsWith(".") && !OPTION_LETTER.test(name);
  if (!counted && (!line.bullet || remark)) return null;
  return { name, count: counted && Number(counted[1]), equipped, line, children: [] };
}

export function readEntries(details: Line[]): Entry[] {
  return details.flatMap((line) => readEntry(line) ?? []);
}

/** Judged over the whole list, since a single model's wargear looks the same in every style. */
export function nestingOf(units: Entry[][]): Nesting {
  const steps = units.flatMap((entries) =>
    entries.flatMap(({ line }, index) => {
      const above = entries[index - 1]?.line;
      return above?.bullet ? { line, deeper: isIndentedUnder(line, above) } : [];
    }),
  );
  if (steps.some(({ line }) => isSubBullet(line))) return "bullets";
  // Wargear goes on without a bullet only further in. One exception may be a player's note.
  if (steps.filter(({ line, deeper }) => !line.bullet && !deeper).length > 1) return "pairs";
  return steps.some(({ deeper }) => deeper) ? "indent" : "none";
}

function nestWhere(entries: Entry[], isChild: (entry: Entry, parent: Entry) => boolean): Entry[] {
  const top: Entry[] = [];
  for (const entry of entries) {
    const parent = top.at(-1);
    if (parent && isChild(entry, parent)) parent.children.push(entry);
    else top.push(entry);
  }
  return top;
}

/** Pairs from the end, because wargear of the unit as a whole comes before its models. */
function nestPairs(entries: Entry[]): Entry[] {
  const counted = entries.filter((entry) => entry.count !== null);
  const top: Entry[] = [];
  for (let entry = counted.pop(); entry; entry = counted.pop()) {
    if (!entry.line.bullet) continue;
    const model = counted.at(-1)?.line.bullet ? counted.pop() : undefined;
    top.push(model ? { ...model, children: [entry] } : entry);
  }
  return top.reverse();
}

/** The unit's top-level entries, each with everything that stands under it. */
export function outline(entries: Entry[], nesting: Nesting): Entry[] {
  switch (nesting) {
    case "bullets":
      return nestWhere(entries, ({ line }) => isSubBullet(line));
    case "indent":
      return nestWhere(
        entries.filter(({ line }) => line.bullet),
        (entry, parent) =>
          !(entry.equipped && parent.equipped) && isIndentedUnder(entry.line, parent.line),
      );
    case "pairs":
      return nestPairs(entries);
    case "none":
      return entries;
  }
}
