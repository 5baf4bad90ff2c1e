import assert from "node:assert/strict";
import { test } from "node:test";
import { firstCheapestMatching } from ".";
import { COST_KINDS, costMatrix, matchBySubsets } from "../testing/graphs";
import { seededDraw } from "../testing/random";

function assertExact(size: number, costs: Float64Array, reach: number, seed: number) {
  const expected = matchBySubsets(size, costs, reach);
  assert.deepEqual(firstCheapestMatching(size, costs), expected, `seed ${seed}`);
}

for (const [kind, makeCost] of Object.entries(COST_KINDS)) {
  test(`${kind}: complete graphs of up to 18 vertices equal dynamic programming`, () => {
    for (let seed = 0; seed < 200; seed++) {
      const size = 2 * (seed % 10);
      assertExact(size, costMatrix(size, makeCost(size, seededDraw(seed))), size, seed);
    }
  });

  test(`${kind}: banded graphs of up to 96 vertices equal dynamic programming`, () => {
    const reach = 7;
    for (let seed = 0; seed < 20; seed++) {
      const size = 20 + 4 * seed;
      const cost = makeCost(size, seededDraw(seed));
      const costs = costMatrix(size, (v, w) => (v - w <= reach ? cost(v, w) : 2 ** 43));
      assertExact(size, costs, reach, seed);
    }
  });
}
