import { BATTLE_SIZES, DISPOSITIONS, FACTIONS, type Named } from "./facts";

const LONGEST_NAME = 200;

/** A name without what people vary when they type it: case, accents, spaces and punctuation. */
export function nameKey(text: string): string {
  return text
    .slice(0, LONGEST_NAME)
    .normalize("NFKD")
    .toLowerCase()
    .replaceAll("&", "and")
    .replace(/[^\p{Ll}\p{Lo}\p{N}]+/gu, "");
}

function finderOf<T extends Named>(known: readonly T[]): (text: string) => T | undefined {
  const byKey = new Map(
    known.flatMap((item) => [item.name, ...item.otherNames].map((name) => [nameKey(name), item])),
  );
  return (text) => byKey.get(nameKey(text));
}

export const findFaction = finderOf(FACTIONS);
export const findDisposition = finderOf(DISPOSITIONS);
export const findBattleSize = finderOf(BATTLE_SIZES);

/** The English name of a known faction, however it is spelled; otherwise the trimmed text. */
export function canonicalFaction(text: string): string {
  return findFaction(text)?.name ?? text.trim();
}
