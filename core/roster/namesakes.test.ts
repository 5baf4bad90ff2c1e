import assert from "node:assert/strict";
import { test } from "node:test";
import { findNamesakes } from "./namesakes";

const namesakesAmong = (...names: string[]) => [
  ...findNamesakes(names.map((displayName) => ({ registrationId: displayName, displayName }))),
];

test("names that differ in case, accents, punctuation or order are namesakes", () => {
  const alike = ["José García", "garcia, jose", "JOSE  GARCIA"];
  assert.deepEqual(namesakesAmong("Jose", ...alike, "Jose Garcia B."), alike);
});

test("names without Latin letters are told apart", () => {
  assert.deepEqual(namesakesAmong("田中", "佐藤", "Иван", "Пётр", "🎲", "💀"), []);
});
