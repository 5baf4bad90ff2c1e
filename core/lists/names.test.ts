import assert from "node:assert/strict";
import { test } from "node:test";
import { FACTIONS, canonicalFaction } from "./index";

test("every name of a faction leads to its English name, and to no other faction's", () => {
  for (const { name, otherNames } of FACTIONS)
    for (const spelling of [name, ...otherNames]) assert.equal(canonicalFaction(spelling), name);
});

test("case, spaces and apostrophes don't matter", () => {
  for (const spelling of [" t’AU  empire ", "Tau Empire", "EMPIRE T'AU"])
    assert.equal(canonicalFaction(spelling), "T'au Empire");
});

test("an unknown faction is kept as typed", () => {
  assert.equal(canonicalFaction(" Squats "), "Squats");
  assert.equal(canonicalFaction(" "), "");
});
