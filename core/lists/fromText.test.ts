import fc from "fast-check";
import assert from "node:assert/strict";
import { test } from "node:test";
import { listInputSchema } from "../contracts/lists";
import { listFromText } from "./fromText";
import { parseArmyList } from "./parse/parseArmyList";
import { EXPORTS, UNITS } from "./testing/exports";
import { SEEDED } from "./testing/lists";

const read = (text: string) => listFromText(text, parseArmyList(text), "Untitled");

test("keeps what was read, and the text as it came", () => {
  const { text } = EXPORTS["official app"];
  assert.deepEqual(read(text).units, UNITS);
  assert.equal(read(text).rawText, text);
});

test("any text at all can be saved", () => {
  const line = fc.oneof(
    fc.string({ unit: "binary" }),
    fc.constantFrom(
      `${"Long ".repeat(60)}(90 points)`,
      "0x Ghost (0 points)",
      "5000x Swarm (999999 points)",
      "Bell\u0007 (10 points)\n".repeat(600),
      "Points limit: 0",
      "Detachment: \uD83D",
    ),
  );
  fc.assert(
    fc.property(fc.array(line), (lines) => void listInputSchema.parse(read(lines.join("\n")))),
    { ...SEEDED, numRuns: 100 },
  );
});
