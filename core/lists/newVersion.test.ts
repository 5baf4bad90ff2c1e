import fc from "fast-check";
import assert from "node:assert/strict";
import { test } from "node:test";
import {
  type ListContent,
  asStored,
  compareLists,
  findEarlierVersion,
  hashList,
  listAsText,
  listFromText,
  newVersionOf,
  parseArmyList,
  withUnitLines,
} from "./index";
import { EXPORTS, type Export, UNITS } from "./testing/exports";
import { SEEDED, listWith } from "./testing/lists";

const APP = EXPORTS["official app"].text;
const pasted = (text: string) => listFromText(text, parseArmyList(text), "Untitled");

/** As the builder saves an edit. */
const edited = (list: ListContent, edit: (units: ListContent["units"]) => ListContent["units"]) =>
  asStored({ ...list, units: edit(withUnitLines(list).units) });

function namesOf(before: ListContent, after: ListContent) {
  const { added, removed, changed, warlord, fields } = compareLists(before, after);
  const names = (gear: { name: string }[]) => gear.map(({ name }) => name.replace(/s$/, "")).join();
  return [
    ...added.map(({ name }) => `+${name}`),
    ...removed.map(({ name }) => `-${name}`),
    ...changed.flatMap(({ before, after, lost, gained }) => [
      ...(before.points === after.points ? [] : [`${after.name} costs ${after.points}`]),
      ...(lost.length + gained.length ? [`${after.name}: ${names(lost)} → ${names(gained)}`] : []),
    ]),
    ...(warlord ? [`Warlord: ${warlord.before} → ${warlord.after}`] : []),
    ...fields.map(({ field }) => field),
  ].sort();
}

test("a comparison names exactly the edits made to an export of any format", () => {
  const word = fc.stringMatching(/^[B-H][aeiou][b-d]{2,5}$/);
  const price = fc.integer({ min: 10, max: 290 });
  const maybe = <Value>(value: fc.Arbitrary<Value>) => fc.option(value, { freq: 2 });
  const edits = fc.record({
    weapon: maybe(word),
    points: maybe(price),
    detachment: maybe(word),
    replacement: maybe(word),
  });
  const formats = fc.constantFrom(...Object.values<Export>(EXPORTS));
  fc.assert(
    fc.property(
      formats,
      edits,
      ({ text: original }, { weapon, points, detachment, replacement }) => {
        let text = original;
        const made: string[] = [];
        const edit = (from: RegExp, to: string, ...names: string[]) => {
          text = text.replace(from, to);
          made.push(...names);
        };
        if (weapon) edit(/Crowbar/g, `${weapon} gun`, `Rust Raiders: Crowbar → ${weapon} gun`);
        if (points) edit(/(?<=Scrap Baron.{2,13})295/, `${points}`, `Scrap Baron costs ${points}`);
        if (detachment) edit(/Night Looters/, `${detachment} Mob`, "detachments");
        if (replacement)
          edit(/Gun Wagon/g, `${replacement} Kart`, `+${replacement} Kart`, "-Gun Wagon");
        const before = pasted(original);
        assert.deepEqual(namesOf(before, newVersionOf(before, text).list), made.sort());
      },
    ),
    { ...SEEDED, numRuns: 400 },
  );
});

test("a new Warlord, enhancement or led unit is named", () => {
  const compare = (text: string, ...edits: [string, string][]) =>
    namesOf(pasted(text), pasted(edits.reduce((all, [from, to]) => all.replace(from, to), text)));
  assert.deepEqual(
    compare(APP, ["  • Warlord\n", ""], ["  • 2x Wagon", "  • Warlord\n  • 2x Wagon"]),
    ["Warlord: Scrap Baron → Gun Wagon"],
  );
  assert.deepEqual(compare(APP, ["Lucky Bolt", "Big Hat"]), [
    "Scrap Baron: Enhancements: Lucky Bolt → Enhancements: Big Hat",
  ]);
  const compact = EXPORTS["New Recruit, WTC-compact"].text;
  assert.deepEqual(compare(compact, ["Leading Rust Raiders", "Leading Gun Wagon"]), [
    "Scrap Baron: Leading Rust Raider → Leading Gun Wagon",
  ]);
});

test("a text that differs only in its footer changes nothing", () => {
  const list = pasted(APP);
  const { list: next, isSame } = newVersionOf(
    list,
    `${APP.replace("v900", "v901")}\nhttps://x.example\n`,
  );
  assert.deepEqual([hashList(next), isSame], [hashList(list), true]);
});

test("corrections outlast a new text, unless it changes the same thing", () => {
  const extra = { name: "Grot", count: 1, points: 5 };
  const corrected = edited({ ...pasted(APP), disposition: "Disruption" }, ([baron, raiders]) => [
    { ...baron!, name: "Scrap King", points: 300 },
    { ...raiders!, points: 1 },
    extra,
  ]);
  const text = APP.replace("Raiders (380", "Raiders (390").replace("2x Rivet gun", "2x Zap gun");
  const { list, uncorrected } = newVersionOf(corrected, text);
  assert.deepEqual(namesOf(corrected, list), [
    "Rust Raiders costs 390",
    "Scrap King: Rivet gun → Zap gun",
  ]);
  assert.deepEqual(uncorrected?.units, pasted(text).units);
});

test("of two twins, the one that stays keeps its own wargear", () => {
  const twins = pasted("Orks\nWagon (70 pts)\n• 1x Cannon\nWagon (70 pts)\n• 1x Lobba");
  for (const [stays, kept, gone] of [
    [0, /Cannon/, /Lobba/],
    [1, /Lobba/, /Cannon/],
  ] as const) {
    const { text } = listAsText(edited(twins, (units) => [units[stays]!]));
    assert.match(text, kept);
    assert.doesNotMatch(text, gone);
  }
  const storedWithoutLines = { ...twins, units: twins.units.slice(1) };
  assert.doesNotMatch(listAsText(storedWithoutLines).text, /Cannon|Lobba/);
});

test("a list that is saved as it was read keeps its hash", () => {
  for (const { text } of Object.values<Export>(EXPORTS)) {
    for (const list of [pasted(text), { ...pasted(text), units: UNITS.slice(1) }]) {
      assert.equal(hashList(edited(list, (units) => units)), hashList(list));
    }
  }
});

test("a paste is taken for a list of its faction with its name or half its units", () => {
  const find = (...lists: Partial<ListContent>[]) =>
    findEarlierVersion(lists.map(listWith), pasted(APP))?.name;
  const other = { name: "Mek", count: 1, points: 5 };
  assert.equal(find({ name: "tin  parade", units: [] }), "tin  parade");
  assert.equal(find({ name: "Half", units: [UNITS[0]!, other] }), "Half");
  assert.equal(find({ name: "All" }, { name: "Tin Parade", units: [] }), "Tin Parade");
  assert.equal(find({ name: "Third", units: [UNITS[0]!, other, { ...other }] }), undefined);
  assert.equal(find({ faction: "Necrons" }), undefined);
});
