import fc from "fast-check";
import assert from "node:assert/strict";
import { test } from "node:test";
import { MAX_LIST_TEXT_BYTES, parseArmyList } from "../index";
import { EXPORTS, type Export, UNITS } from "../testing/exports";
import { SEEDED } from "../testing/lists";

const PASTING_ACCIDENTS: Record<string, (text: string) => string> = {
  "Windows line ends and a byte-order mark": (text) => `\uFEFF${text.replaceAll("\n", "\r\n")}`,
  "upper case": (text) => text.toUpperCase(),
  "lower case": (text) => text.toLowerCase(),
  "decomposed accents": (text) => text.normalize("NFD"),
  "no blank lines": (text) => text.replace(/\n+/g, "\n"),
  "double spacing": (text) => text.replaceAll("\n", "\n\n"),
  "stray spaces": (text) => text.replace(/(\S) /g, "$1 \u00A0").replaceAll("\n", "  \n "),
  "a code fence": (text) => `\`\`\`text\n${text}\n\`\`\``,
  "a code fence on the same line": (text) => `\`\`\`${text}\`\`\``,
  "colour codes": (text) => text.replace(/^.+$/gm, "\u001B[1;32m$&\u001B[0m"),
  "a quotation": (text) => text.replace(/^/gm, "> "),
  "a chat message": (text) => `Hi Sam, my list for Saturday (1000 pts) is below!\n${text}\nThanks`,
  "a title": (text) => `Autumn Open\n\n${text}`,
};

const inAnyCase = (text: string) => JSON.stringify(parseArmyList(text)).toLowerCase();

for (const [format, { text, leavesOut = [] }] of Object.entries<Export>(EXPORTS)) {
  test(`reads ${format}`, () => {
    assert.deepEqual(parseArmyList(text), {
      name: leavesOut.includes("name") ? "" : "Tin Parade",
      faction: "Orks",
      detachments: ["Iron Stampede", "Night Looters"],
      disposition: leavesOut.includes("disposition") ? null : "Take and Hold",
      pointsLimit: leavesOut.includes("pointsLimit") ? null : 1000,
      units: UNITS,
      warnings: [],
    });
  });

  test(`reads ${format} the same however it was pasted`, () => {
    for (const [accident, change] of Object.entries(PASTING_ACCIDENTS))
      assert.equal(inAnyCase(change(text)), inAnyCase(text), accident);
  });
}

test("mangled text gives well-formed units, and never an error", () => {
  const texts = Object.values(EXPORTS).map(({ text }) => text);
  const scrap = fc.oneof(
    fc.string({ unit: "binary", maxLength: 5 }),
    fc.constantFrom(...texts.flatMap((text) => text.split(/(?=[\n([])/))),
  );
  const splice = fc.tuple(fc.nat(700), fc.nat(60), scrap);
  fc.assert(
    fc.property(fc.constantFrom(...texts), fc.array(splice), (original, splices) => {
      const mangled = splices.reduce(
        (text, [at, length, insert]) => text.slice(0, at) + insert + text.slice(at + length),
        original,
      );
      for (const { name, count, points } of parseArmyList(mangled).units) {
        assert.notEqual(name, "");
        assert.ok(Number.isInteger(count) && count >= 1);
        assert.ok(Number.isInteger(points) && points >= 0);
      }
    }),
    { ...SEEDED, numRuns: 1000 },
  );
});

test("text is read up to the limit in bytes, and refused past it", () => {
  const full = "Wagon (70 pts)\n".padEnd(MAX_LIST_TEXT_BYTES, "(");
  assert.equal(parseArmyList(full).units.length, 1);
  const { units, warnings } = parseArmyList(`${full.slice(0, -1)}é`);
  assert.deepEqual(units, []);
  assert.deepEqual(warnings, [{ code: "tooLarge", maxBytes: MAX_LIST_TEXT_BYTES }]);
});
