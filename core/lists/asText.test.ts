import fc from "fast-check";
import assert from "node:assert/strict";
import { test } from "node:test";
import { type ListContent, listAsText, parseArmyList } from "./index";
import { EXPORTS, UNITS } from "./testing/exports";
import { SEEDED, listWith } from "./testing/lists";

const rawText = EXPORTS["official app"].text;

test("a list from the builder is written so that it reads back", () => {
  const awkward = fc.constantFrom(
    ...["Raiders", "Orks", "Infantry", "Incursion", "Saga and Song", "A, B", "Boss (big)"],
    ...["Total: war", "2nd Squad x3", "Wagon [red]", "Team - Deathwatch"],
  );
  const unit = fc.record({
    name: awkward,
    count: fc.integer({ min: 1, max: 30 }),
    points: fc.nat(3500),
  });
  const content = fc.record({
    name: awkward,
    faction: fc.constantFrom("Orks", "Space Wolves", "Squats"),
    detachments: fc.uniqueArray(awkward, { maxLength: 3 }),
    units: fc.array(unit, { maxLength: 5 }),
  });
  fc.assert(
    fc.property(content, (changes) => {
      const list = listWith({ ...changes, units: changes.units.map((each) => ({ ...each })) });
      const { text, originalOutdated } = listAsText(list);
      const { warnings, ...readBack } = parseArmyList(text);
      assert.equal(originalOutdated, false);
      assert.deepEqual({ ...readBack, rawText: "" }, list);
    }),
    SEEDED,
  );
});

test("a pasted list shows its original while nothing contradicts it", () => {
  const harmless: Partial<ListContent>[] = [
    {},
    { name: "Renamed" },
    { units: [...UNITS].reverse() },
    { rawText: EXPORTS.WarOrgan.text, disposition: "Disruption" },
    { rawText: "I will bring some orks", units: [] },
  ];
  for (const change of harmless) {
    const list = listWith({ rawText, ...change });
    assert.deepEqual(listAsText(list), { text: list.rawText, originalOutdated: false });
  }
});

test("an edit that contradicts the original replaces it, and keeps the wargear", () => {
  const edits: Partial<ListContent>[] = [
    { units: UNITS.slice(1) },
    { units: UNITS.map((unit) => ({ ...unit, count: 5 })) },
    { units: UNITS.map((unit) => ({ ...unit, points: 5 })) },
    { faction: "Necrons" },
    { detachments: ["Iron Stampede"] },
    { disposition: "Disruption" },
  ];
  for (const edit of edits) {
    const list = listWith({ rawText, ...edit });
    const { text, originalOutdated } = listAsText(list);
    const { warnings, ...readBack } = parseArmyList(text);
    assert.deepEqual([{ ...readBack, rawText }, originalOutdated], [list, true]);
    assert.match(text, /Rust Raiders .*\n.*Gaffer\n.*Big wrench/);
  }
});
