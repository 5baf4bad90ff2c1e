import { defaultBattleScale, presets } from "../../contracts/formats";
import type { Ledger } from "../../contracts/standings";
import { defaultScoring } from "../../contracts/tournaments";
import { toEntries } from "../ledger";
import type { RankingRules } from "../table";

/** Each name is its player's id too. */
export const rosterOf = (names: Iterable<string>): Ledger["players"] =>
  [...names].map((name) => ({ playerId: name, displayName: name, faction: null, dropped: false }));

type RoundResult = Parameters<typeof toEntries>[1][number];

export const game = (
  playerAId: string,
  playerBId: string | null,
  vpA: number,
  vpB: number | null,
  roundNumber = 1,
): RoundResult => ({ playerAId, playerBId, vpA, vpB, roundNumber, forfeit: null, version: 1 });

export const bye = (name: string, roundNumber = 1) => game(name, null, 60, null, roundNumber);

/** Two rounds, after which the order is A, E, C, D, B, F. */
export const historyH = [
  game("A", "B", 80, 40),
  game("C", "D", 70, 50),
  game("E", "F", 60, 55),
  game("A", "C", 75, 60, 2),
  game("E", "B", 65, 50, 2),
  game("D", "F", 70, 30, 2),
];

export const standardRules: RankingRules = {
  scoring: defaultScoring,
  ranking: presets.standard.ranking,
  battleScale: defaultBattleScale,
};

export const ledgerOf = (
  players: Ledger["players"],
  results: RoundResult[],
  round: Ledger["round"],
): Ledger => ({ ...standardRules, players, round, results: toEntries(players, results) });
