import { nameKey } from "./lists/names";

/** Text as searches compare it: words without case, accents or punctuation. */
export const searchWords = (text: string) => text.split(/\s+/).map(nameKey).filter(Boolean);

/** A test that passes when each typed word is found in one of the texts. */
export function searchFor(typed: string) {
  const words = searchWords(typed);
  return (...texts: (string | null)[]) =>
    words.every((word) => texts.some((text) => text && nameKey(text).includes(word)));
}
