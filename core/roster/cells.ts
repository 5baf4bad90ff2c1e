import { spotCountry } from "./findCountry";
import { factionCalled, guessFaction } from "./guessFaction";

const QUOTED = /"((?:[^"]|"")*)"/;
const LIST_MARKER = /^ *(?:#?\d{1,3} ?[.):] *|#\d{1,3} +|[-*•–] +)(?=\S)/;
const FLAG = /[\u{1F1E6}-\u{1F1FF}]{2}/u;
const NOTHING = /^(?:[-–—?.]*|n\/a|none|null|unknown|tb[acd])$/i;

const FIRM = [/\t/, /;/, /\|/];
const LOOSE = [/,/, / [-–—/] /, /: /, / {3,}/];

/** The firmest separator on a line is its only one, so that "Smith, Ann<tab>Orks" keeps its comma. */
const SEPARATORS = [...FIRM, new RegExp(LOOSE.map(({ source }) => source).join("|"))];

function tidy(cell: string) {
  const text = cell.replace(/\s+/g, " ").trim();
  const unquoted = new RegExp(`^${QUOTED.source}$`).exec(text)?.[1]?.replaceAll('""', '"') ?? text;
  return NOTHING.test(unquoted.trim()) ? "" : unquoted.trim();
}

const mask = (text: string) =>
  text.replace(new RegExp(`${QUOTED.source}|\\([^()]*\\)`, "g"), (part) => "_".repeat(part.length));

/** The one separator of a header, which is then the only one of the lines under it. */
export const separatorOf = (header: string) =>
  [...FIRM, ...LOOSE].find((candidate) => candidate.test(mask(header.replace(LIST_MARKER, ""))));

/** A pasted line as its cells, empty ones included. */
export function splitCells(line: string, preferred?: RegExp): string[] {
  const text = line.replace(LIST_MARKER, "");
  const masked = mask(text);
  const separator = [preferred, ...SEPARATORS].find((candidate) => candidate?.test(masked));
  if (!separator) return [tidy(text)];

  const cells: string[] = [];
  let start = 0;
  for (const { index, 0: found } of masked.matchAll(new RegExp(separator, "g"))) {
    cells.push(text.slice(start, index));
    start = index + found.length;
  }
  return [...cells, text.slice(start)].map(tidy);
}

/** After a first name, these are likelier the rest of it than an army. */
const ALSO_A_NAME =
  /^(?:guard|marine|eldar|krieg|templar|ultra|agent|nid|cron|sob|d[ae]{1,2}mon)$/i;

const isFact = (text: string) => !!(guessFaction(text) ?? spotCountry(text));

/** Takes apart "Ann (Orks, DE)", "🇩🇪 Ann" and "Ann Orks DE". A nickname in brackets stays. */
export function peelFacts(cell: string): string[] {
  const facts: string[] = [];
  const rest = cell
    .replace(/[([]([^()[\]]*)[)\]]/g, (brackets, inside: string) => {
      const parts = splitCells(inside);
      if (!parts.every(isFact)) return brackets;
      facts.push(...parts);
      return "";
    })
    .replace(FLAG, (flag) => (facts.push(flag), ""));

  const words = tidy(rest).split(" ");
  for (let start = 1; start < words.length; start++) {
    for (let end = words.length; end > start; end--) {
      const faction = words.slice(start, end).join(" ");
      const country = words.slice(end).join(" ");
      if (
        factionCalled(faction) &&
        !ALSO_A_NAME.test(faction) &&
        (!country || spotCountry(country))
      ) {
        return [words.slice(0, start).join(" "), faction, country, ...facts].filter(Boolean);
      }
    }
  }
  return [words.join(" "), ...facts].filter(Boolean);
}

const E_MAIL = /[<(]?[^\s,;|<>()@]{1,64}@[^\s,;|<>()@]{1,200}\.\p{L}{2,}[>)]?/gu;
const OTHER_ADDRESS = /^(?:https?:\/\/\S+|www\.\S+|\+?[\d ()./-]{7,})$/i;

/** A way to reach somebody is neither their name nor their army. */
export const withoutAddress = (cell: string) =>
  OTHER_ADDRESS.test(cell) ? "" : cell.replace(E_MAIL, "").trim();
