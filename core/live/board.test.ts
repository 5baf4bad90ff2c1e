import fc from "fast-check";
import assert from "node:assert/strict";
import { test } from "node:test";
import { aMatch } from "../testing/aMatch";
import { isFindingTables, paginate, seatsByName } from "./board";

test("pages hold every row once, in order, within the room, on as few pages as can be", () => {
  const upTo = (max: number) => fc.integer({ min: 1, max });
  fc.assert(
    fc.property(fc.nat(256), upTo(20), upTo(5), (count, rows, columns) => {
      const items = Array.from({ length: count }, (_, index) => index);
      const pages = paginate(items, { rows, columns });
      assert.deepEqual(pages.flat(2), items);
      assert.equal(pages.length, Math.ceil(count / (rows * columns)));
      assert.ok(pages.every((page) => page.length <= columns));
      assert.ok(pages.flat().every((column) => column.length <= rows));
    }),
    { seed: 1 },
  );
});

test("seats are listed by name, and a bye has no table", () => {
  const seats = seatsByName([
    aMatch({ table: 1, nameA: "Zoe", nameB: "Émile" }),
    aMatch({ table: 2, nameA: "anna", playerBId: null, nameB: null }),
  ]);
  assert.deepEqual(
    seats.map(({ name, table }) => `${name} ${table}`),
    ["anna null", "Émile 1", "Zoe 1"],
  );
});

test("people are finding their tables until half of the games have begun", () => {
  const inPlay = aMatch({ state: "inPlay" });
  assert.equal(isFindingTables([aMatch(), aMatch(), inPlay]), true);
  assert.equal(isFindingTables([aMatch(), inPlay]), false);
});
