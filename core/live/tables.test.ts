import assert from "node:assert/strict";
import { test } from "node:test";
import { aMatch } from "../testing/aMatch";
import {
  type TableView,
  arrangeTables,
  asOnlookersSee,
  countTables,
  tableStateOf,
  timeInPlayMs,
} from "./tables";

const at = (minutes: number) => new Date(minutes * 60_000).toISOString();

const matches = [
  aMatch({ table: 1, nameA: "Chloé Martin", factionB: "T’au Empire" }),
  aMatch({ table: 2, state: "inPlay", startedAt: at(9), playerBId: "kim" }),
  aMatch({ table: 3, state: "reported", startedAt: at(1), finishedAt: at(20) }),
  aMatch({ table: 4, state: "reported", mismatch: true, finishedAt: at(5) }),
  aMatch({ table: 12, state: "confirmed", startedAt: at(0), finishedAt: at(30), playerAId: "lee" }),
  aMatch({ table: 13, state: "confirmed", finishedAt: at(40), playerBId: null, nameB: null }),
];

const tablesIn = (view: Partial<TableView>) =>
  arrangeTables(matches, { filter: "all", search: "", followedIds: [], ...view }).map(
    ({ table }) => table,
  );

test("each table has one state, and only those concerned see a mismatch", () => {
  const states = ["waiting", "inPlay", "unconfirmed", "mismatch", "confirmed", "bye"];
  assert.deepEqual(matches.map(tableStateOf), states);
  assert.deepEqual(matches.map(asOnlookersSee).map(tableStateOf), states.with(3, "unconfirmed"));
});

test("a bye is listed, but not counted as a table", () => {
  assert.deepEqual(tablesIn({}), [1, 2, 3, 4, 12, 13]);
  assert.equal(countTables(matches, "all"), 5);
  assert.deepEqual(tablesIn({ filter: "finished" }), [3, 4, 12]);
  assert.deepEqual(tablesIn({ filter: "unconfirmed" }), [3, 4]);
});

test("a search finds names and factions however they are typed", () => {
  for (const search of ["chloe", " MARTIN  chloé ", "tau", "t'au emp", "martin tau"]) {
    assert.deepEqual(tablesIn({ search }), [1], search);
  }
  assert.deepEqual(tablesIn({ search: "nobody" }), []);
});

test("a number finds that table alone", () => {
  for (const search of ["12", "Table 12", "#12", "t12", "012"]) {
    assert.deepEqual(tablesIn({ search }), [12], search);
  }
  assert.deepEqual(tablesIn({ search: "1" }), [1]);
});

test("followed players' tables come first, within the filter", () => {
  assert.deepEqual(tablesIn({ followedIds: ["lee", "kim"] }), [2, 12, 1, 3, 4, 13]);
  assert.deepEqual(tablesIn({ followedIds: ["lee", "kim"], filter: "finished" }), [12, 3, 4]);
});

test("time in play runs from Start to Finish, or to now", () => {
  const minutes = matches.map((match) => timeInPlayMs(match, 60 * 60_000));
  assert.deepEqual(
    minutes.map((ms) => ms && ms / 60_000),
    [null, 51, 19, null, 30, null],
  );
});
