import fc from "fast-check";
import assert from "node:assert/strict";
import { createHash } from "node:crypto";
import { test } from "node:test";
import { type ListContent, canonicalListText, hashList } from "./index";
import { SEEDED, anyList, anyUnit, listWith } from "./testing/lists";

function withEveryText(list: ListContent, change: (text: string) => string): ListContent {
  return {
    ...list,
    name: change(list.name),
    faction: change(list.faction),
    detachments: list.detachments.map(change),
    disposition: change(list.disposition),
    units: list.units.map((unit) => ({ ...unit, name: change(unit.name) })),
    rawText: change(list.rawText),
  };
}

test("the canonical form is fixed, because stored hashes depend on it", () => {
  const list = listWith({ units: [{ name: "Baron", count: 1, points: 95 }], rawText: "a \r\nb\n" });
  assert.equal(
    canonicalListText(list),
    '[1,"Tin Parade","Orks",["Iron Stampede","Night Looters"],"Take and Hold",1000,[["Baron",1,95]],"a\\nb"]',
  );
});

test("any SHA-256 of the canonical text agrees, also after a trip through UTF-8", () => {
  const halfPairs = fc.string({ unit: fc.constantFrom("\uD83D", "\uDC80", "a") });
  fc.assert(
    fc.property(anyList, halfPairs, (base, rawText) => {
      const list = { ...base, rawText };
      const stored = withEveryText(list, (text) => Buffer.from(text).toString());
      const digest = createHash("sha256").update(canonicalListText(list)).digest("hex");
      assert.equal(hashList(list), digest);
      assert.equal(hashList(stored), digest);
    }),
    SEEDED,
  );
});

test("line ends, trailing spaces and Unicode composition are not changes", () => {
  const nonChange = fc.constantFrom<(text: string) => string>(
    (text) => text.replaceAll("\n", "\r\n"),
    (text) => text.replaceAll("\n", "\r"),
    (text) => `${text.replaceAll("\n", " \t\n")} \n`,
    (text) => text.normalize("NFD"),
  );
  fc.assert(
    fc.property(anyList, nonChange, (list, change) => {
      assert.equal(hashList(withEveryText(list, change)), hashList(list));
    }),
    SEEDED,
  );
});

test("any real edit changes the hash", () => {
  fc.assert(
    fc.property(anyList, anyUnit, (base, unit) => {
      const other = { ...unit, name: "Other" };
      const list = { ...base, units: [unit, other, ...base.units] };
      const edits: Partial<ListContent>[] = [
        { name: `${list.name}x` },
        { faction: `${list.faction}x` },
        { disposition: `x${list.disposition}` },
        { name: `${list.name}x`, faction: `x${list.faction}` },
        { detachments: [...list.detachments, ""] },
        { pointsLimit: list.pointsLimit + 1 },
        { rawText: `${list.rawText}\nx` },
        { units: list.units.slice(1) },
        { units: [unit, ...list.units] },
        { units: [other, unit, ...base.units] },
        ...[{ name: unit.name.toUpperCase() }, { count: 11 }, { points: 11 }].map((change) => ({
          units: [{ ...unit, ...change }, other, ...base.units],
        })),
      ];
      const hashes = [{}, ...edits].map((edit) => hashList({ ...list, ...edit }));
      assert.equal(new Set(hashes).size, hashes.length);
    }),
    SEEDED,
  );
});

test("text moved from one field to the next is a change", () => {
  assert.notEqual(
    hashList(listWith({ detachments: ['A","B'] })),
    hashList(listWith({ detachments: ["A", "B"] })),
  );
});
