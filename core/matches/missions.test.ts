import assert from "node:assert/strict";
import { test } from "node:test";
import { DISPOSITIONS } from "../lists/facts";
import { missionOf } from "./missions";

test("each player's mission follows from their own disposition against the other's", () => {
  assert.equal(missionOf("Take and Hold", "Purge the Foe"), "Immovable Object");
  assert.equal(missionOf("Purge the Foe", "Take and Hold"), "Unstoppable Force");
  assert.equal(missionOf("priority  assets", "Aufklärung"), "Vanguard Operation");
});

test("the 25 pairs of dispositions have 25 missions", () => {
  const missions = DISPOSITIONS.flatMap((own) =>
    DISPOSITIONS.map((opposing) => missionOf(own.name, opposing.name)),
  );
  assert.equal(new Set(missions.filter(Boolean)).size, 25);
});

test("with a disposition unknown there is no mission", () => {
  assert.equal(missionOf("Disruption", null), null);
  assert.equal(missionOf("Hold the Line", "Disruption"), null);
});
