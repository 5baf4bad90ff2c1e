import { POINTS_WORD } from "./vocabulary";

/** `2000`, `2,000`, `2.000`, `2 000` or `2'000`. */
const NUMBER = String.raw`\d{1,3}[,.'’ ]\d{3}|\d{1,6}`;
const ANY_NUMBER = new RegExp(NUMBER, "g");

/** `(85 Points)`, `[85pts]` or `[4 PL, 85pts]`. Not `(+20 pts)`, which a unit's cost holds already. */
const BRACKETED = new RegExp(
  String.raw`[([] ?(?:-?\d{1,3} ?[a-z]{2}, ){0,2}(${NUMBER}) ?${POINTS_WORD}\.?(?:, [^()[\]]{1,40}| limit)? ?[)\]]`,
  "i",
);
/** As people type it: `Boyz - 85 pts`, `Boyz 85pts (+5)` or `Boyz (85)`; or `Boyz85 Points`, off a web page. */
const HANDWRITTEN = new RegExp(
  String.raw`(?: ?[-–—:=,] | |^|(?<=[a-zà-ÿ)]))(\d{1,2}[,.]\d{3}|\d{1,4}) ?${POINTS_WORD}\.?(?= ?[([][^()[\]]{1,60}[)\]]$| [-–—] |: |$)| ?[([](\d{2,4})[)\]]$`,
  "i",
);

/** With no word for points: `Boyz - 85`, or only `Boyz 85`. */
const SET_OFF_NUMBER = / ?[-–—:=] ?(\d{2,4})$/;
const LAST_NUMBER = / (\d{2,4})$/;

/** A price below this is never taken for a whole army's by its size alone. */
export const SMALLEST_ARMY = 500;

export type Price = { before: string; points: number; after: string };

const toNumber = (digits: string) => Number(digits.replace(/\D/g, ""));

export function numbersIn(text: string): number[] {
  return (text.match(ANY_NUMBER) ?? []).map(toNumber);
}

const priceReader = (pattern: RegExp) => (text: string) => {
  const match = pattern.exec(text);
  if (!match) return null;
  return {
    before: text.slice(0, match.index).trimEnd(),
    points: toNumber(match[1] ?? match[2] ?? ""),
    after: text.slice(match.index + match[0].length).trimStart(),
  } satisfies Price;
};

export const bracketedPrice = priceReader(BRACKETED);
const handwrittenPrice = priceReader(HANDWRITTEN);

export const anyPrice = (text: string) => bracketedPrice(text) ?? handwrittenPrice(text);

export const setOffNumber = priceReader(SET_OFF_NUMBER);
export const lastNumber = priceReader(LAST_NUMBER);

export function withoutBrackets(text: string): string {
  return text.replace(/ ?(?:\([^()]*\)|\[[^[\]]*\])/g, "").trim();
}
