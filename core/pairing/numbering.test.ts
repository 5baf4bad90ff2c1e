import assert from "node:assert/strict";
import { test } from "node:test";
import { numberTables } from ".";
import { seating, tablesOf } from "./testing/players";

function numbers(fixed: Record<string, number>): number[] {
  const tables = numberTables(seating("AB CD EF GH").tables, new Map(Object.entries(fixed)));
  assert.equal(tablesOf({ tables, bye: null }), "AB CD EF GH");
  return tables.map(({ number }) => number);
}

test("tables are numbered from the top, whatever is fixed for players who aren't seated", () => {
  assert.deepEqual(numbers({}), [1, 2, 3, 4]);
  assert.deepEqual(numbers({ Z: 1 }), [1, 2, 3, 4]);
});

test("a fixed player keeps their table, and two who meet get the lower number", () => {
  assert.deepEqual(numbers({ F: 1 }), [2, 3, 1, 4]);
  assert.deepEqual(numbers({ G: 10, H: 2 }), [1, 3, 4, 2]);
});

test("of two tables that claim one number, the higher keeps it", () => {
  assert.deepEqual(numbers({ C: 1, H: 1 }), [2, 1, 3, 4]);
  assert.deepEqual(numbers({ C: 1, E: 1, F: 2 }), [3, 1, 2, 4]);
  assert.deepEqual(numbers({ C: 1, E: 1, F: 2, G: 2 }), [3, 1, 4, 2]);
});

test("a number above the count of tables is kept", () => {
  assert.deepEqual(numbers({ B: 40 }), [40, 1, 2, 3]);
});
