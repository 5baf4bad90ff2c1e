import fc from "fast-check";
import assert from "node:assert/strict";
import { test } from "node:test";
import { type ListUnit, compareListText, compareLists, hashList, totalPoints } from "./index";
import { SEEDED, anyList, anyUnit, listWith } from "./testing/lists";

const raiders = (count: number) => ({ name: "Raiders", count, points: count * 10 });
const wagon = { name: "Wagon", count: 1, points: 70 };
const compareUnits = (before: ListUnit[], after: ListUnit[]) =>
  compareLists(listWith({ units: before }), listWith({ units: after }));

test("names the header fields that changed", () => {
  const { fields } = compareLists(listWith(), listWith({ faction: "Necrons", pointsLimit: 2000 }));
  assert.deepEqual(fields, [
    { field: "faction", before: "Orks", after: "Necrons" },
    { field: "pointsLimit", before: 1000, after: 2000 },
  ]);
});

test("of several alike units, only the edited one has changed", () => {
  assert.deepEqual(compareUnits([raiders(5), raiders(10)], [raiders(10), raiders(20), wagon]), {
    same: false,
    fields: [],
    added: [wagon],
    removed: [],
    changed: [{ before: raiders(5), after: raiders(20), lost: [], gained: [] }],
    warlord: null,
    reordered: false,
    pointsDifference: 220,
    textChanged: false,
  });
});

test("removing one twin is not a reordering, and moving a unit is", () => {
  const removal = compareUnits([raiders(5), wagon, raiders(5)], [wagon, raiders(5)]);
  assert.deepEqual([removal.removed, removal.reordered], [[raiders(5)], false]);
  assert.equal(compareUnits([raiders(5), wagon], [wagon, raiders(5)]).reordered, true);
});

test("a comparison is empty exactly when the hashes agree, and its units add up", () => {
  const units = fc.array(anyUnit, { maxLength: 3 });
  fc.assert(
    fc.property(anyList, anyList, units, fc.nat(3), (before, other, fewUnits, kind) => {
      const edit = [{}, other, { units: fewUnits }, { units: [...before.units].reverse() }][kind];
      const after = { ...before, ...edit };
      const { same, fields, added, removed, changed, ...rest } = compareLists(before, after);
      const listed = fields.length + added.length + removed.length + changed.length;
      assert.equal(same, hashList(before) === hashList(after));
      assert.equal(same, listed === 0 && !rest.reordered && !rest.textChanged);

      const gained = [...added, ...changed.map((change) => change.after)];
      const lost = [...removed, ...changed.map((change) => change.before)];
      assert.equal(
        totalPoints({ units: gained }) - totalPoints({ units: lost }),
        rest.pointsDifference,
      );
    }),
    SEEDED,
  );
});

test("text is compared by line, without line ends and trailing spaces", () => {
  assert.deepEqual(compareListText("a \r\nb\r\n", "a\nc"), [
    { kind: "same", text: "a" },
    { kind: "removed", text: "b" },
    { kind: "added", text: "c" },
  ]);
});

test("long texts with nothing in common are shown as replaced", () => {
  const kinds = compareListText("a\n".repeat(5000), "b\n".repeat(5000)).map((line) => line.kind);
  assert.deepEqual(kinds, [...Array(5000).fill("removed"), ...Array(5000).fill("added")]);
});
