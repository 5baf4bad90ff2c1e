import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";
import type { ListContent } from "./content";

/** Stored hashes depend on this form, so a change to how any stored list is written needs a new number. */
const FORM_VERSION = 1;

const LINE_END = /\r\n?|\n/;
const LONE_SURROGATE = /[\uD800-\uDFFF]/gu;
/** No language stacks this many accents, and sorting such a run takes quadratic time. */
const ENDLESS_ACCENTS = /(\p{M}{100,})/u;

function composed(text: string): string {
  return text
    .split(ENDLESS_ACCENTS)
    .map((part, index) => (index % 2 === 0 ? part.normalize("NFC") : part))
    .join("");
}

function canonicalString(text: string): string {
  // Phones, servers and databases each encode half a surrogate pair in their own way.
  return composed(text.replace(LONE_SURROGATE, "\uFFFD"))
    .split(LINE_END)
    .map((line) => line.trimEnd())
    .join("\n")
    .trimEnd();
}

/** The list without the differences that are not changes: line ends, trailing space, composition. */
export function canonicalContent(list: ListContent): ListContent {
  return {
    name: canonicalString(list.name),
    faction: canonicalString(list.faction),
    detachments: list.detachments.map(canonicalString),
    disposition: canonicalString(list.disposition),
    pointsLimit: list.pointsLimit,
    units: list.units.map(({ name, count, points, lines }) => ({
      name: canonicalString(name),
      count,
      points,
      ...(lines && { lines: lines.map(canonicalString) }),
    })),
    rawText: canonicalString(list.rawText),
  };
}

export function canonicalLines(text: string): string[] {
  const canonical = canonicalString(text);
  return canonical === "" ? [] : canonical.split("\n");
}

/** The text that is hashed. JSON keeps the fields apart, whatever they contain. */
export function canonicalListText(content: ListContent): string {
  const list = canonicalContent(content);
  return JSON.stringify([
    FORM_VERSION,
    list.name,
    list.faction,
    list.detachments,
    list.disposition,
    list.pointsLimit,
    list.units.map((unit) => [
      unit.name,
      unit.count,
      unit.points,
      ...(unit.lines ? [unit.lines] : []),
    ]),
    list.rawText,
  ]);
}

/** The SHA-256 of the canonical text in UTF-8, as lower-case hex. */
export function hashList(content: ListContent): string {
  return bytesToHex(sha256(utf8ToBytes(canonicalListText(content))));
}
