import assert from "node:assert/strict";
import { test } from "node:test";
import { battlePointsOf, computeStandings, movesUnder, standingsOf } from ".";
import { defaultBattleScale, presets } from "../contracts/formats";
import { bestInFaction } from "./bestInFaction";
import { bye, game, historyH, ledgerOf, rosterOf, standardRules } from "./testing";

const under = (preset: keyof typeof presets) => ({ ...standardRules, ...presets[preset] });
const afterTwo = { number: 2, open: false, matchCount: 3 };

test("one history ranks differently by win path and by 20–0", () => {
  const rows = computeStandings(rosterOf("ABCDEF"), historyH, under("winPath"));
  assert.deepEqual(
    rows.map((row) => [row.playerId, row.opponentWinRate, row.totalVp, row.battlePoints]),
    [
      ["A", 0.25, 155, 29],
      ["E", 0, 125, 22],
      ["C", 0.75, 130, 21],
      ["D", 0.25, 120, 24],
      ["B", 1, 90, 11],
      ["F", 0.75, 85, 13],
    ],
  );
  const ranked = computeStandings(rosterOf("ABCDEF"), historyH, under("twentyNil"));
  assert.equal(ranked.map(({ playerId }) => playerId).join(""), "ADECFB");
});

test("battle points follow the gap, and a narrow win at 10–10 is still a win", () => {
  const shares = [0, 5, 6, 10, 11, 50, 51, 100].map((gap) =>
    (["a", "b"] as const)
      .map((side) => battlePointsOf(game("A", "B", gap, 0), side, defaultBattleScale))
      .join("-"),
  );
  assert.deepEqual(shares, ["10-10", "10-10", "11-9", "11-9", "12-8", "19-1", "20-0", "20-0"]);
  const [first, second] = computeStandings(rosterOf("AB"), [game("A", "B", 63, 60)], standardRules);
  assert.deepEqual([first?.wins, first?.battlePoints, second?.losses], [1, 10, 1]);
});

test("a bye is no meeting of one's own, but counts in an opponent's win rate", () => {
  const results = [
    game("A", "B", 70, 50),
    bye("C"),
    bye("B", 2),
    { ...game("A", "C", 0, 60, 2), forfeit: "a" as const },
    bye("B", 3),
  ];
  const rules = { ...under("twentyNil"), battleScale: { ...defaultBattleScale, bye: 15 } };
  assert.deepEqual(
    computeStandings(rosterOf("ABC"), results, rules).map((row) => [
      row.playerId,
      row.battlePoints,
      row.opponentWinRate,
      row.totalVp,
    ]),
    [
      ["B", 37, 0.5, 170],
      ["C", 30, 0.5, 120],
      ["A", 13, 0.8333, 70],
    ],
  );
});

test("a change of format names who would move", () => {
  const moves = movesUnder(ledgerOf(rosterOf("ABCDEF"), historyH, afterTwo), under("twentyNil"));
  assert.deepEqual(
    moves.map(({ playerId, from, to }) => `${playerId}${from}${to}`),
    ["D42", "E23", "C34", "F65", "B56"],
  );
});

test("the best of a faction is found under any of its names", () => {
  const factions = ["Orks", "Necrons", "orks", "Space Marines (Astartes)", null, "Space Marines"];
  const players = rosterOf("AECDBF").map((each, at) => ({
    ...each,
    faction: factions[at] ?? null,
  }));
  const { items } = standingsOf(ledgerOf(players, historyH, afterTwo));
  assert.deepEqual(
    bestInFaction(items).map(({ names }) => names.join()),
    ["A", "E", "D"],
  );
});
