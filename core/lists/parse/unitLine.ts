import { findBattleSize } from "../names";
import { type Line, isSectionName } from "./lines";
import { type Price, anyPrice, bracketedPrice, lastNumber, setOffNumber } from "./price";
import { ATTACHMENT_KEY } from "./vocabulary";

/** A line that has the shape of a unit. A list's title has that shape too. */
export type UnitLine = {
  index: number;
  name: string;
  /** The models, where the line itself gives them. */
  count: number | null;
  points: number;
  /** Whether wargear follows on the same line. */
  equipped: boolean;
  /** What else the line says of the unit: its wargear, and tags such as `[WARLORD]`. */
  remarks: string[];
};

const NUMBERED_SLOT = /^\p{L}[\p{L} ]{0,24}\d{1,2} ?$/u;
const COUNT_BEFORE = /^(\d{1,4})(?: ?[x×] |[x×]| )(?=.)/i;
const COUNT_AFTER =
  / (?:[x×] ?|[([][x×]?(?=\d{1,2}(?: \p{L}+)?[)\]]$))(\d{1,3})(?:(?: \p{L}+)?[)\]])?$/iu;
/** `[WARLORD]` or a nickname. `[Legends]` is part of a datasheet's name. */
const TAG = / ?\[(?!legends\])[^[\]]*\]/gi;
const LEADING_TAG = /^\[[^\]]*\] /;
const WARGEAR_LINE = /^\d+ with /i;

/** Drops `Char1:` or `Troops:` from the front. */
function withoutSlot(text: string): string {
  const colon = text.indexOf(":");
  const slot = text.slice(0, Math.max(colon, 0));
  return NUMBERED_SLOT.test(slot) || isSectionName(slot) ? text.slice(colon + 1).trim() : text;
}

function nameAndCount(text: string): Pick<UnitLine, "name" | "count"> {
  const entry = withoutSlot(text).replace(LEADING_TAG, "");
  const counted = COUNT_BEFORE.exec(entry) ?? COUNT_AFTER.exec(entry);
  if (!counted) return { name: entry.replace(TAG, "").trim(), count: null };
  return { name: entry.replace(counted[0], "").trim(), count: Number(counted[1]) || null };
}

function unitLineAt(index: number, price: Price | null): UnitLine[] {
  if (!price || findBattleSize(price.before) || WARGEAR_LINE.test(price.before)) return [];
  const { name, count } = nameAndCount(price.before);
  if (name === "") return [];
  const equipped = price.after.startsWith(":");
  const tags = (price.before.match(TAG) ?? []).map((tag) => tag.trim().slice(1, -1));
  const remarks = [...tags, equipped ? price.after.slice(1).trim() : ""].filter(Boolean);
  return [{ index, name, count, points: price.points, equipped, remarks }];
}

/** `Leading: Nobz [105 pts]:` is the Nobz's entry, unless it only points to one elsewhere. */
function nestedUnits(lines: Line[], others: UnitLine[]): UnitLine[] {
  const listed = new Set(others.map(({ name, points }) => `${points} ${name}`));
  return lines
    .flatMap(({ field }, index) =>
      field && ATTACHMENT_KEY.test(field.key) ? unitLineAt(index, bracketedPrice(field.value)) : [],
    )
    .filter(({ name, points, equipped }) => equipped || !listed.has(`${points} ${name}`));
}

function unitLinesBy(lines: Line[], priceOf: (line: Line) => Price | null): UnitLine[] {
  const units = lines.flatMap((line, index) =>
    line.field || line.divider ? [] : unitLineAt(index, priceOf(line)),
  );
  if (units.length === 0) return [];
  return [...units, ...nestedUnits(lines, units)].sort((a, b) => a.index - b.index);
}

const isBare = (line: Line) => !line.bullet && !line.framed;

/** Exports are read the first way. The others are for lists typed by hand. */
const WAYS_TO_PRICE: ((line: Line) => Price | null)[] = [
  (line) => (isBare(line) ? line.price : null),
  (line) => (line.framed ? null : (anyPrice(line.text) ?? setOffNumber(line.text))),
  (line) => line.price,
];

/** The lines that could be units, under each way of reading them from strict to lenient. */
export function* unitLineReadings(lines: Line[]): Generator<UnitLine[]> {
  for (const priceOf of WAYS_TO_PRICE) yield unitLinesBy(lines, priceOf);
  // Any sentence may end in a number, but not line after line.
  const numbered = unitLinesBy(lines, (line) => lastNumber(line.text));
  if (numbered.length > 1) yield numbered;
}
