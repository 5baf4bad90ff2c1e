import assert from "node:assert/strict";
import { test } from "node:test";
import { type PairingPlayer, pairPlayers, rulesSplittingLeaders } from ".";
import { RULES, enabled } from "./testing/events";
import { afterTwoRounds, player, seating } from "./testing/players";

function blamed(players: PairingPlayer[], rules = enabled(...RULES)) {
  return rulesSplittingLeaders({ players, rules }, pairPlayers({ players, rules }));
}
const leadersShare = (details: Partial<PairingPlayer>) =>
  afterTwoRounds({ A: details, E: details });

test("the rule that splits the only two unbeaten players is named", () => {
  assert.deepEqual(blamed(leadersShare({ nationality: "SE" })), ["nationality"]);
});

test("two rules that would each split the leaders are both named", () => {
  const players = leadersShare({ nationality: "SE", faction: "Orks" });
  assert.deepEqual(blamed(players), ["faction", "nationality"]);
});

test("a rule is named when the leaders' meeting would make another table break it", () => {
  const players = [
    player("A", { points: 3 }),
    player("B", { points: 3 }),
    player("C", { faction: "Orks" }),
    player("D", { faction: "Orks" }),
  ];
  assert.deepEqual(blamed(players), ["faction"]);
});

test("a rule that every pairing breaks equally is not named", () => {
  const players = leadersShare({ faction: "Orks" }).map((each) => ({ ...each, nationality: "SE" }));
  assert.deepEqual(blamed(players), ["faction"]);
});

test("nothing is named when no rule parts the leaders", () => {
  const orks = { faction: "Orks" };
  const cases = {
    "they meet": blamed(afterTwoRounds()),
    "the rule is off": blamed(leadersShare(orks), [{ rule: "faction", enabled: false }]),
    "round 1": blamed([..."ABCDE"].map((id) => player(id, orks))),
    "a lone leader": blamed(afterTwoRounds({ A: { points: 9, ...orks }, E: orks })),
    "an odd group": blamed(afterTwoRounds({ C: { points: 6 } })),
    "a swap by hand": rulesSplittingLeaders(
      { players: afterTwoRounds(), rules: enabled(...RULES) },
      seating("AD EC BF"),
    ),
  };
  for (const [name, rules] of Object.entries(cases)) assert.deepEqual(rules, [], name);
});
