import assert from "node:assert/strict";
import { test } from "node:test";
import { type PairingInput, numberTables, pairPlayers } from ".";
import { pairByBacktracking } from "./testing/backtracking";
import { enabled, playEvent, tangledPool } from "./testing/events";
import { seededDraw, shuffled } from "./testing/random";

const smallEvent = (size: number, rounds: number, seed: number, rules = enabled("repeat")) =>
  playEvent(
    { size, rounds, rules, homeNation: 50, topFaction: 50, looksAhead: true },
    seededDraw(seed),
  );

test("a small pool plays everybody once before anybody twice", () => {
  for (const [size, rounds] of [
    [5, 5],
    [6, 5],
    [7, 7],
    [8, 7],
    [10, 9],
    [12, 10],
  ] as const) {
    for (let seed = 0; seed < 25; seed++) {
      for (const input of smallEvent(size, rounds, seed)) {
        assert.equal(pairPlayers(input).penalty, 0, `${size} players, seed ${seed}`);
      }
    }
  }
});

test("looking ahead equals an exhaustive search, also once somebody has dropped", () => {
  let changed = 0;
  for (let seed = 0; seed < 120; seed++) {
    const rules = seed % 3 ? enabled("repeat") : enabled("faction", "repeat", "nationality");
    for (const whole of smallEvent(5 + (seed % 4), 4 + (seed % 3), seed, rules)) {
      for (const input of [whole, { ...whole, players: whole.players.slice(1) }]) {
        const pairing = pairPlayers(input);
        assert.deepEqual(pairing, pairByBacktracking(input), `seed ${seed}`);
        changed += Number(
          pairing.movement > pairPlayers({ ...input, lookAhead: undefined }).movement,
        );
      }
    }
  }
  assert.ok(changed > 0, "some round gave up movement to stay open");
});

test("clubmates are parted after the penalty and before movement, as an exhaustive search parts them", () => {
  const draw = seededDraw(1);
  for (let tries = 0; tries < 200; tries++) {
    const { players, rules } = tangledPool(2 + draw(8), draw);
    const input: PairingInput = {
      rules,
      players: players.map((player) => ({ ...player, club: [null, "a", "a", "b"][draw(4)] })),
    };
    assert.deepEqual(pairPlayers(input), pairByBacktracking(input));
  }
});

const orders = (numbers: number[]): number[][] =>
  numbers.length < 2
    ? [numbers]
    : numbers.flatMap((first, at) =>
        orders(numbers.toSpliced(at, 1)).map((rest) => [first, ...rest]),
      );

test("rotation sends the fewest players back to a table, and otherwise numbers from the top", () => {
  const draw = seededDraw(2);
  for (let tries = 0; tries < 200; tries++) {
    const numbers = [1, 2, 3, 4, 5].slice(0, 1 + draw(5));
    const tables = numbers.map((number) => ({ a: `a${number}`, b: `b${number}` }));
    const playedOn = new Map(
      tables
        .flatMap(({ a, b }) => [a, b])
        .map((id) => [id, shuffled(numbers, draw).slice(0, draw(4))]),
    );
    const returns = (order: number[]) =>
      tables.flatMap(({ a, b }, at) =>
        [a, b].filter((id) => playedOn.get(id)?.includes(order[at]!)),
      ).length;
    assert.deepEqual(
      numberTables(tables, new Map(), { playedOn }).map(({ number }) => number),
      orders(numbers).sort((one, other) => returns(one) - returns(other))[0],
    );
  }
});

test("a fixed table holds under rotation", () => {
  const tables = [
    { a: "A", b: "B" },
    { a: "C", b: "D" },
    { a: "E", b: "F" },
  ];
  const playedOn = new Map([
    ["C", [1]],
    ["A", [2]],
  ]);
  const numbered = numberTables(tables, new Map([["C", 1]]), { playedOn });
  assert.deepEqual(
    numbered.map(({ number }) => number),
    [3, 1, 2],
  );
});
