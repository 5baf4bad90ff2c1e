import { diffChars } from "diff";
import { DISPOSITIONS } from "../facts";
import { findDisposition, nameKey } from "../names";
import { withoutBrackets } from "./price";

const CHOICE = /[,;/|]| (?:or|ou|oder) /i;
/** Letters added or left out. Some builders have shipped `Distruption`. */
const MAX_TYPOS = 2;
const ENGLISH_KEYS = DISPOSITIONS.map(({ name }) => ({ name, key: nameKey(name) }));

function englishName(text: string): string | undefined {
  const key = nameKey(text);
  const isNear = (known: { key: string }) =>
    diffChars(known.key, key, { maxEditLength: MAX_TYPOS }) !== undefined;
  return (findDisposition(text) ?? ENGLISH_KEYS.find(isNear))?.name;
}

function choicesIn(value: string): string[] {
  return withoutBrackets(value)
    .split(CHOICE, DISPOSITIONS.length)
    .map((choice) => choice.trim())
    .filter((choice) => nameKey(choice) !== "");
}

/** Whether the text is one or several known dispositions, and nothing else. */
export function isDispositionText(text: string): boolean {
  const choices = choicesIn(text);
  return choices.length > 0 && choices.every(findDisposition);
}

/** The dispositions on offer: in English where known, otherwise as written. */
export function readDispositions(value: string): string[] {
  return [...new Set(choicesIn(value).map((choice) => englishName(choice) ?? choice))];
}

/** A line that names one disposition states the choice, and outranks a line that offers several. */
export function statedChoice(offers: string[][]): string[] {
  const chosen = offers.filter((offer) => offer.length === 1);
  return [...new Set((chosen.length > 0 ? chosen : offers).flat())];
}
