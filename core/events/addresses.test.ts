import assert from "node:assert/strict";
import { test } from "node:test";
import { readAddresses } from "./addresses";

const pastes = {
  "one a line": "ann@example.com\nbob@example.org",
  "blank lines and Windows line ends": "\r\n  ann@example.com \r\n\r\nbob@example.org\r\n",
  "commas, semicolons and spaces":
    "ann@example.com, bob@example.org; ann@example.com bob@example.org",
  "a mail program's To line": 'To: "Smith, Ann" <ann@example.com>, bob.jones <bob@example.org>',
  "capitals and duplicates": "ANN@Example.com\nBob@example.org\nann@example.com",
  "spreadsheet rows": 'Ann\tSmith\tann@example.com\n"Bob","Jones","bob@example.org"',
  "a numbered list": "1. ann@example.com\n2) Bob (bob@example.org)",
  "links, quotes and invisible marks": "mailto:ann@example.com\n\u200e'bob@example.org'",
};

for (const [shape, text] of Object.entries(pastes)) {
  test(`reads ${shape}`, () => {
    assert.deepEqual(readAddresses(text), {
      addresses: ["ann@example.com", "bob@example.org"],
      unreadable: [],
    });
  });
}

test("names each line that is not an address, and guesses at none", () => {
  const broken = [
    "Players",
    "bob at example.org",
    "cat@",
    "dan@ example.com",
    "eve@example.com, fay.example.com",
  ];
  assert.deepEqual(readAddresses([...broken, "o'neil@example.com"].join("\n")), {
    addresses: ["o'neil@example.com"],
    unreadable: broken,
  });
});
