import type { Measure } from "../contracts/formats";
import type { WinLossDraw } from "../contracts/standings";
import type { Tournament } from "../contracts/tournaments";
import { type Side, otherSide, vpOf } from "../matches/sides";
import {
  type Result,
  battlePointsOf,
  countedAs,
  countedVp,
  outcomeOf,
  playerOn,
  wasPlayed,
} from "./result";

export type RankingRules = Pick<Tournament, "scoring" | "ranking" | "battleScale">;

type Figures = Record<Measure, number>;

export interface Tally extends Figures {
  rank: number;
  wins: number;
  draws: number;
  losses: number;
  byes: number;
  /** One entry per meeting. */
  opponents: string[];
}

/** The first measure on which two players differ. */
export const decidingMeasure = (ranking: readonly Measure[], a: Figures, b: Figures) =>
  ranking.find((measure) => a[measure] !== b[measure]);

function count(tally: Tally | undefined, result: Result, side: Side, rules: RankingRules) {
  if (!tally) return;
  const { scoring, battleScale } = rules;
  const outcome = outcomeOf(result, side);
  const opponent = playerOn(result, otherSide(side));
  tally[countedAs[outcome]]++;
  tally.points += scoring[outcome];
  tally.battlePoints += battlePointsOf(result, side, battleScale);
  if (opponent === null) tally.byes++;
  else tally.opponents.push(opponent);
  tally.totalVp += countedVp(result, side, scoring);
  if (wasPlayed(result)) tally.vpDifference += vpOf(result, side) - vpOf(result, otherSide(side));
}

export const gameCount = ({ wins, draws, losses }: WinLossDraw) => wins + draws + losses;

/** As `opponentWinRate` counts it, with a draw as half a win. In season stats a draw is no win. */
export const winRateOf = (record: WinLossDraw) =>
  (record.wins + record.draws / 2) / (gameCount(record) || 1);

/** Any win rate of up to ten games is a whole number of these, so a mean of them rounds exactly. */
const RATE_UNITS = 5040;

function meanWinRate(opponents: (Tally | undefined)[]) {
  let units = 0;
  for (const each of opponents) {
    if (each) units += Math.round(RATE_UNITS * winRateOf(each));
  }
  return Math.round((units * 10_000) / (RATE_UNITS * (opponents.length || 1))) / 10_000;
}

/** Best first. Players level on every measure share a rank, and keep the order they came in. */
export function computeStandings<Entrant extends { playerId: string }>(
  entrants: Entrant[],
  results: Result[],
  rules: RankingRules,
): (Entrant & Tally)[] {
  const rows = entrants.map((entrant): Entrant & Tally => ({
    rank: 0,
    points: 0,
    strengthOfSchedule: 0,
    battlePoints: 0,
    opponentWinRate: 0,
    vpDifference: 0,
    averageVp: 0,
    wins: 0,
    draws: 0,
    losses: 0,
    byes: 0,
    totalVp: 0,
    opponents: [],
    ...entrant,
  }));
  const byId = new Map(rows.map((row) => [row.playerId, row]));

  for (const result of results) {
    count(byId.get(result.playerAId), result, "a", rules);
    if (result.playerBId !== null) count(byId.get(result.playerBId), result, "b", rules);
  }
  for (const row of rows) {
    const games = gameCount(row);
    row.averageVp = games > 0 ? row.totalVp / games : 0;
    const opponents = row.opponents.map((id) => byId.get(id));
    for (const each of opponents) row.strengthOfSchedule += each?.points ?? 0;
    row.opponentWinRate = meanWinRate(opponents);
  }

  rows.sort((a, b) => {
    const measure = decidingMeasure(rules.ranking, a, b);
    return measure ? b[measure] - a[measure] : 0;
  });
  rows.forEach((row, index) => {
    const above = rows[index - 1];
    row.rank = above && !decidingMeasure(rules.ranking, above, row) ? above.rank : index + 1;
  });
  return rows;
}
