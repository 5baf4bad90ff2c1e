import assert from "node:assert/strict";
import { test } from "node:test";
import type { Swap } from "../contracts/drafts";
import { aPreview } from "../testing/aPreview";
import { explainTable } from "./explain";
import { type Reviewable, reviewDraft } from "./review";

const swapped = (...swaps: Swap[]) => aPreview({ swaps });

const tablesOf = (draft: Reviewable) =>
  reviewDraft(draft).tables.map(({ table, a, b }) => `${table} ${a.id}${b?.id ?? ""}`);

function reasonsAt(draft: Reviewable, index: number) {
  const review = reviewDraft(draft);
  return explainTable(draft, review, review.tables[index]!);
}

const kindsAt = (draft: Reviewable, index: number) =>
  reasonsAt(draft, index).map(({ kind }) => kind);

const withoutC = (swaps: Swap[] = []) => {
  const { basis } = aPreview();
  const players = basis.players.filter(({ id }) => id !== "C");
  return aPreview({ basis: { ...basis, players }, swaps });
};

test("the best pairing breaks no rule, and says why two players are paired down", () => {
  const review = reviewDraft(aPreview());
  assert.deepEqual(tablesOf(aPreview()), ["1 AE", "2 CF", "3 DB"]);
  assert.deepEqual([review.broken, review.edited, review.penalty], [[], false, 0]);
  assert.deepEqual(kindsAt(aPreview(), 0), ["level"]);
  assert.deepEqual(reasonsAt(aPreview(), 1)[1], {
    kind: "groupBlocked",
    name: "Cleo",
    points: 3,
    peers: ["Dev"],
  });
});

test("a swap is flagged and costed against the best pairing", () => {
  const draft = swapped(["F", "D"]);
  const review = reviewDraft(draft);
  assert.deepEqual(tablesOf(draft), ["1 AE", "2 CD", "3 FB"]);
  assert.deepEqual(review.broken, [{ rule: "repeat", tables: 1 }]);
  assert.deepEqual([review.penalty, review.bestPenalty, review.edited], [10_000, 0, true]);
  assert.deepEqual(reasonsAt(draft, 1), [{ kind: "repeat", rounds: [1] }, { kind: "swapped" }]);
});

test("swaps apply in order, and changing sides changes no game", () => {
  assert.deepEqual(tablesOf(swapped(["A", "C"], ["A", "B"])), ["1 CE", "2 BF", "3 DA"]);
  assert.equal(reviewDraft(swapped(["A", "E"])).edited, false);
  assert.equal(reviewDraft(swapped(["E", "B"])).movesMore, true);
});

test("changing sides changes no reason for a table", () => {
  const basis = { ...aPreview().basis, laterRounds: 1 };
  assert.deepEqual(kindsAt(aPreview({ basis, swaps: [["A", "E"]] }), 0), ["level"]);
});

test("the bye can be swapped, and the review says whose it was", () => {
  assert.deepEqual(kindsAt(withoutC(), 2), ["bye"]);
  assert.deepEqual(reasonsAt(withoutC(), 1)[1], { kind: "oddGroup", players: 3, points: 3 });
  assert.deepEqual(tablesOf(withoutC([["F", "B"]])), ["1 AE", "2 DF", "3 B"]);
  assert.deepEqual(reasonsAt(withoutC([["F", "B"]]), 2), [{ kind: "byeMoved", name: "Finn" }]);
});

test("a fixed table follows its player through a swap", () => {
  const fixedTables = { B: 1, D: 7 };
  assert.deepEqual(tablesOf(aPreview({ fixedTables })), ["1 DB", "2 AE", "3 CF"]);
  assert.deepEqual(kindsAt(aPreview({ fixedTables }), 0).slice(-2), ["fixedElsewhere", "fixed"]);
  assert.deepEqual(tablesOf(aPreview({ fixedTables, swaps: [["B", "F"]] })), [
    "1 CB",
    "2 AE",
    "7 DF",
  ]);
});

test("a bye swapped to somebody who has had one is named as their second", () => {
  const { basis } = aPreview();
  const players = basis.players
    .slice(0, 5)
    .map((player) =>
      player.id === "D" ? { ...player, games: [{ round: 1, opponentId: null }] } : player,
    );
  const draft = aPreview({ basis: { ...basis, players }, swaps: [["B", "D"]] });
  assert.deepEqual(reviewDraft(draft).extraBye, { name: "Dev", count: 2 });
  assert.equal(reviewDraft({ ...draft, swaps: [] }).extraBye, null);
});
