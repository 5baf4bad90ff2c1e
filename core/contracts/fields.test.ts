import assert from "node:assert/strict";
import { test } from "node:test";
import { displayName } from "./accounts";
import { instant } from "./fields";

test("an instant is read in its usual forms, and stored in one", () => {
  const forms = ["10:00Z", "10:00:00Z", "12:00+02:00", "05:00:00.000000-05:00"];
  for (const time of forms) {
    assert.equal(instant.parse(`2027-05-01T${time}`), "2027-05-01T10:00:00.000Z");
  }
  assert.equal(instant.parse(new Date(0).toISOString()), "1970-01-01T00:00:00.000Z");
});

test("what names no instant, or a mistyped year, is refused", () => {
  const faults = [
    "2027-05-01",
    "2027-05-01T10:00",
    "2027-02-30T10:00Z",
    "0027-05-01T10:00Z",
    "9999-12-31T23:59-05:00",
  ];
  for (const fault of faults) assert.equal(instant.safeParse(fault).success, false, fault);
});

test("a name must show, and can't pass for a deleted account's", () => {
  const blank = ["\u200b", "\u3164", "\u2800", "\u2060 \u00ad", "\u0301"];
  const reserved = [
    "Deleted player",
    " deleted  PLAYER",
    "Deleted\u200b player.",
    "Ｄeleted player",
  ];
  for (const name of [...blank, ...reserved]) assert.ok(!displayName.safeParse(name).success, name);
  for (const name of ["李", "Zoë O'Neil", "👩‍🚀", "می‌خواهم", "Deleted"])
    assert.equal(displayName.parse(name), name);
});
