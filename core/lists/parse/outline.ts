import type { Line } from "./lines";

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
const REMARK = /^(?:warlord$|attached to |leading |led by |supporting )/i;
/** One stray space is not a level. */
const INDENT_STEP = 2;

const isSubBullet = (line: Line) => /^(?:[◦○]|\. )/.test(line.bullet);
const isIndentedUnder = (line: Line, above: Line) => line.indent >= above.indent + INDENT_STEP;

function readEntry(line: Line): Entry | null {
  if (line.field || REMARK.test(line.text)) return null;
  const numberWith = NUMBER_WITH.exec(line.text);
  const counted = TIMES.exec(line.text) ?? numberWith;
  const [name = "", wargear] = line.text.slice(counted?.[0].length).split(":");
  // Only BattleScribe names a single model without a count and then lists its wargear.
  if (!counted && (!line.bullet || (wargear !== undefined && !line.bullet.startsWith("."))))
    return null;
  const equipped = wargear !== undefined || counted === numberWith;
  return {
    name,
    count: counted && Number(counted[1]),
    equipped: counted ? equipped : wargear !== undefined,
    line,
    children: [],
  };
}

export function readEntries(details: Line[]): Entry[] {
  return details.flatMap((line) => readEntry(line) ?? []);
}

/** Judged over the whole list, since a single model's wargear looks the same in every style. */
export function nestingOf(units: Entry[][]): Nesting {
  const somewhere = (test: (line: Line, above: Line) => boolean) =>
    units.some((entries) =>
      entries.some(({ line }, index) => {
        const above = entries[index - 1]?.line;
        return !!above?.bullet && test(line, above);
      }),
    );
  if (somewhere(isSubBullet)) return "bullets";
  if (somewhere((line, above) => !!line.bullet && isIndentedUnder(line, above))) return "indent";
  return somewhere((line) => !line.bullet) ? "pairs" : "none";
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
        (entry, parent) => isIndentedUnder(entry.line, parent.line),
      );
    case "pairs":
      return nestPairs(entries);
    case "none":
      return entries;
  }
}
