import fc from "fast-check";
import type { ListContent } from "../content";
import { UNITS } from "./exports";

export const SEEDED = { seed: 40_000, numRuns: 300 };

export function listWith(changes: Partial<ListContent> = {}): ListContent {
  return {
    name: "Tin Parade",
    faction: "Orks",
    detachments: ["Iron Stampede", "Night Looters"],
    disposition: "Take and Hold",
    pointsLimit: 1000,
    units: UNITS,
    rawText: "",
    ...changes,
  };
}

/** Few letters, so that values collide, among them the ones that separate fields. */
const anyText = fc.string({ unit: fc.constantFrom(...'aé ,"\\\n💀'), maxLength: 6 });

export const anyUnit = fc.record({
  name: fc.constantFrom("Baron", "Raiders", "Wagon"),
  count: fc.integer({ min: 1, max: 2 }),
  points: fc.integer({ min: 0, max: 2 }),
});

export const anyList: fc.Arbitrary<ListContent> = fc.record({
  name: anyText,
  faction: anyText,
  detachments: fc.array(anyText, { maxLength: 3 }),
  disposition: anyText,
  pointsLimit: fc.integer({ min: 1, max: 3000 }),
  units: fc.array(anyUnit, { maxLength: 6 }),
  rawText: anyText,
});

const AWKWARD = [" ", "\u00A0", "e\u0301", "é", "💀", '"', "\\", "\uFEFF", "\u2028"];
const typedLine = fc
  .string({ unit: fc.constantFrom(...AWKWARD), maxLength: 4 })
  .chain((edge) => fc.constantFrom(`a${edge}`, `${edge}a`));

/** A list that can be saved, with the text that trimming, encoding and databases trip over. */
export const anyTypedList: fc.Arbitrary<ListContent> = fc.record({
  name: typedLine,
  faction: typedLine,
  detachments: fc.array(typedLine, { maxLength: 2 }),
  disposition: typedLine,
  pointsLimit: fc.integer({ min: 1, max: 3000 }),
  units: fc.array(fc.record({ name: typedLine, count: fc.constant(1), points: fc.nat(500) })),
  rawText: fc.string({ unit: fc.constantFrom(...AWKWARD, "\r", "\n", "\0", "\uD83D", "\uDC80") }),
});
