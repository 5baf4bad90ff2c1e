import { canonicalLines } from "../canonical";
import { findFaction, nameKey } from "../names";
import { type Price, SMALLEST_ARMY, anyPrice, bracketedPrice, withoutBrackets } from "./price";
import { FOOTER, LABEL_BY_KEY, type Label, PLACEHOLDER, SECTION_KEY } from "./vocabulary";

/** One line of a pasted list, with its decoration taken off and noted. */
export type Line = {
  text: string;
  indent: number;
  /** The list marker, such as `•`, `◦` or `. .`; empty without one. */
  bullet: string;
  /** Set off like a heading: `## …`, `+ … +`, `── … ──`. */
  framed: boolean;
  price: Price | null;
  /** For `Label: value` with a label that we know. */
  field: { label: Label; key: string; value: string } | null;
  /** A section's heading or the export's footer: the end of whatever came before. */
  divider: boolean;
};

const INVISIBLE = /[\uFEFF\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060]/g;
// eslint-disable-next-line no-control-regex -- lists posted on Discord are coloured this way
const COLOUR_CODE = /\u001B\[[\d;]{0,20}m/gi;
const OTHER_LINE_ENDS = /[\v\f\u0085\u2028\u2029]/g;
const CHAT_MARKUP = /```(?:[a-z]{1,12}$)?|`|\*\*|^(?:> ?){1,3}|^\s{0,20}\| /gi;
const BULLET = /^(?:[•◦▪‣●○■·↳]|(?:\. ){0,5}\.(?= )|[-*–&](?= ))/;
const FRAME_CHARACTERS = "+#=-─━═—_~ ";
const TAB_WIDTH = 4;
const LONGEST_HEADING = 60;

function indentOf(raw: string): number {
  const margin = raw.slice(0, raw.length - raw.trimStart().length);
  return margin.replaceAll("\t", " ".repeat(TAB_WIDTH)).length;
}

function withoutFrame(text: string): string {
  let start = 0;
  let end = text.length;
  while (start < end && FRAME_CHARACTERS.includes(text.charAt(start))) start++;
  while (start > 0 && end > start && FRAME_CHARACTERS.includes(text.charAt(end - 1))) end--;
  return text.slice(start, end);
}

/** `Total 1035 pts` needs no colon. */
function bareTotalOf(text: string): Line["field"] {
  const [, words = "", value = ""] = /^(\D{1,30})(\d.*)$/.exec(text) ?? [];
  const key = nameKey(words);
  return LABEL_BY_KEY.get(key) === "total" ? { label: "total", key, value } : null;
}

function rosterOf(text: string): Line["field"] {
  const colon = text.indexOf(":");
  if (colon < 0) return bareTotalOf(text);
  if (colon > LONGEST_HEADING) return null;
  const key = nameKey(withoutBrackets(text.slice(0, colon)));
  const label = LABEL_BY_KEY.get(key.replace(/\d/g, ""));
  const value = text.slice(colon + 1).trim();
  return label ? { label, key, value: PLACEHOLDER.test(value) ? "" : value } : null;
}

export function isSectionName(text: string): boolean {
  return text.length <= LONGEST_HEADING && SECTION_KEY.test(nameKey(text).replace(/\d/g, ""));
}

function readLine(raw: string): Line | null {
  const plain = raw.replace(CHAT_MARKUP, "");
  const spaced = plain.trim().replace(/\s+/g, " ");
  const bullet = BULLET.exec(spaced)?.[0] ?? "";
  const text = bullet ? spaced.slice(bullet.length).trimStart() : withoutFrame(spaced);
  if (text === "") return null;
  const price = bracketedPrice(text);
  return {
    text,
    indent: indentOf(plain),
    bullet,
    framed: !bullet && text !== spaced,
    price,
    field: rosterOf(text),
    divider: !bullet && (isSectionName(price?.before ?? text) || FOOTER.test(text)),
  };
}

/** A narrow screen wraps a title, and a web page sets a unit's price on a line of its own. */
function isPriceOf(above: Line, line: Line): boolean {
  const price = anyPrice(line.text);
  if (!price || price.before !== "" || price.after !== "") return false;
  if (above.bullet || above.field || above.divider || anyPrice(above.text)) return false;
  return !findFaction(above.text) && (line.bullet === "-" || price.points < SMALLEST_ARMY);
}

function withPricesRejoined(lines: Line[]): Line[] {
  const joined: Line[] = [];
  for (const line of lines) {
    const above = joined.at(-1);
    const whole =
      above && isPriceOf(above, line) && readLine(`${above.text} ${line.bullet} ${line.text}`);
    if (whole) joined[joined.length - 1] = { ...whole, indent: above.indent, framed: above.framed };
    else joined.push(line);
  }
  return joined;
}

/** Blank lines and rules are dropped, so nothing that follows can depend on them. */
export function readLines(text: string): Line[] {
  const visible = text
    .replace(INVISIBLE, "")
    .replace(COLOUR_CODE, "")
    .replace(OTHER_LINE_ENDS, "\n");
  return withPricesRejoined(canonicalLines(visible).flatMap((raw) => readLine(raw) ?? []));
}

export function untilDivider(lines: Line[]): Line[] {
  const end = lines.findIndex((line) => line.divider);
  return end < 0 ? lines : lines.slice(0, end);
}
