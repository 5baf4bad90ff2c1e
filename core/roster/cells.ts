import { findFaction } from "../lists/names";
import { spotCountry } from "./findCountry";

const QUOTED = /"((?:[^"]|"")*)"/;
const LIST_MARKER = /^ *(?:#?\d{1,3} ?[.):] *|#\d{1,3} +|[-*•–] +)(?=\S)/;
const FLAG = /[\u{1F1E6}-\u{1F1FF}]{2}/u;
const NOTHING = /^(?:[-–—?.]*|n\/a|none|null|unknown|tb[acd])$/i;

/** The firmest separator on a line is its only one, so that "Smith, Ann<tab>Orks" keeps its comma. */
const SEPARATORS = [/\t/, /;/, /\|/, /,| [-–—/] |: | {3,}/];

function tidy(cell: string) {
  const text = cell.replace(/\s+/g, " ").trim();
  const unquoted = new RegExp(`^${QUOTED.source}$`).exec(text)?.[1]?.replaceAll('""', '"') ?? text;
  return NOTHING.test(unquoted.trim()) ? "" : unquoted.trim();
}

/** A pasted line as its cells, empty ones included. */
export function splitCells(line: string): string[] {
  const text = line.replace(LIST_MARKER, "");
  const masked = text.replace(new RegExp(`${QUOTED.source}|\\([^()]*\\)`, "g"), (part) =>
    "_".repeat(part.length),
  );
  const separator = SEPARATORS.find((candidate) => candidate.test(masked));
  if (!separator) return [tidy(text)];

  const cells: string[] = [];
  let start = 0;
  for (const { index, 0: found } of masked.matchAll(new RegExp(separator, "g"))) {
    cells.push(text.slice(start, index));
    start = index + found.length;
  }
  return [...cells, text.slice(start)].map(tidy);
}

const isFact = (text: string) => !!(findFaction(text) ?? spotCountry(text));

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
      if (findFaction(faction) && (!country || spotCountry(country))) {
        return [words.slice(0, start).join(" "), faction, country, ...facts].filter(Boolean);
      }
    }
  }
  return [words.join(" "), ...facts].filter(Boolean);
}
