import assert from "node:assert/strict";
import { test } from "node:test";
import { pairPlayers } from ".";
import { pairByBacktracking } from "./testing/backtracking";
import { RULES, enabled, playEvent, tangledPool } from "./testing/events";
import { afterTwoRounds, player, tablesOf } from "./testing/players";
import { seededDraw, shuffled } from "./testing/random";

const rules = enabled(...RULES);
const event = { rules, homeNation: 60, topFaction: 40 };

test("players who have met are both paired down", () => {
  const pairing = pairPlayers({ players: afterTwoRounds(), rules });
  assert.equal(tablesOf(pairing), "AE CF DB");
  assert.deepEqual(
    pairing.tables.map(({ groupGap }) => groupGap),
    [0, 1, 1],
  );
  assert.deepEqual([pairing.penalty, pairing.movement], [0, 2]);
});

test("a round that must repeat is paired, and its repeats are flagged", () => {
  const rounds = playEvent(
    { ...event, size: 4, rounds: 4, rules: enabled("repeat") },
    seededDraw(1),
  );
  assert.deepEqual(
    rounds.map((round) => pairPlayers(round).tables.flatMap(({ violations }) => violations)),
    [[], [], [], ["repeat", "repeat"]],
  );
});

test("byes go round evenly", () => {
  const byes = (size: number, rounds: number) =>
    playEvent({ ...event, size, rounds }, seededDraw(2))
      .map((round) => pairPlayers(round).bye)
      .sort();
  assert.deepEqual(byes(5, 5), ["p0", "p1", "p2", "p3", "p4"]);
  assert.deepEqual(byes(3, 6), ["p0", "p0", "p1", "p1", "p2", "p2"]);
});

test("an unknown faction or nationality matches nothing", () => {
  for (const unknown of [null, ""]) {
    const players = ["A", "B"].map((id) => player(id, { faction: unknown, nationality: unknown }));
    assert.deepEqual(pairPlayers({ players, rules }).tables[0]?.violations, []);
  }
});

test("a rule that is off keeps its position, and every earlier meeting counts", () => {
  const players = [
    player("A", { faction: "Orks", opponents: ["B", "B", "dropped"] }),
    player("B", { faction: "Orks", opponents: ["A", "A"] }),
  ];
  const pairing = pairPlayers({
    players,
    rules: [{ rule: "faction", enabled: false }, ...enabled("repeat", "nationality")],
  });
  assert.equal(pairing.penalty, 200);
  assert.deepEqual(pairing.tables[0]?.violations, ["repeat"]);
});

test("a game that only one of its players lists is still a repeat", () => {
  const players = [player("A"), player("B", { opponents: ["A"] }), player("C"), player("D")];
  assert.equal(tablesOf(pairPlayers({ players, rules })), "AC BD");
});

test("a pool too small for a table gives none, and a player listed twice is refused", () => {
  assert.deepEqual(pairPlayers({ players: [], rules }).tables, []);
  assert.equal(pairPlayers({ players: [player("A")], rules }).bye, "A");
  assert.throws(() => pairPlayers({ players: [player("A"), player("A")], rules }), /A .* twice/);
});

test("the largest penalties on 256 distinct totals don't blur the least movement", () => {
  const ids = Array.from({ length: 256 }, (_, rank) => `p${rank}`);
  const players = ids.map((id, rank) =>
    player(id, {
      points: 1000 - rank,
      faction: "Orks",
      nationality: "GB",
      opponents: ids.flatMap((other) => (other === id ? [] : Array<string>(10).fill(other))),
    }),
  );
  const { penalty, movement } = pairPlayers({ players, rules });
  assert.deepEqual([penalty, movement], [128 * 100_101, 128]);
});

test("every round of small events equals exhaustive backtracking", () => {
  for (let seed = 0; seed < 100; seed++) {
    const draw = seededDraw(seed);
    const shape = {
      ...event,
      size: 2 + draw(10),
      rounds: 10,
      rules: shuffled(rules, draw),
      fineScoring: seed % 4 === 0,
    };
    for (const round of playEvent(shape, draw)) {
      assert.deepEqual(pairPlayers(round), pairByBacktracking(round), `seed ${seed}`);
    }
  }
});

test("pools with tangled histories equal exhaustive backtracking", () => {
  for (let seed = 0; seed < 600; seed++) {
    const input = tangledPool(2 + (seed % 11), seededDraw(seed));
    assert.deepEqual(pairPlayers(input), pairByBacktracking(input), `seed ${seed}`);
  }
});
