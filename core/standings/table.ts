import type { Scoring } from "../contracts/tournaments";
import { type Side, otherSide, vpOf } from "../matches/sides";
import { type Result, countedAs, countedVp, outcomeOf, playerOn, wasPlayed } from "./result";

/** In the order in which they decide a rank. */
export const measures = ["points", "strengthOfSchedule", "vpDifference", "averageVp"] as const;
export type Measure = (typeof measures)[number];

export interface Tally extends Record<Measure, number> {
  rank: number;
  wins: number;
  draws: number;
  losses: number;
  byes: number;
  totalVp: number;
  /** One entry per meeting. */
  opponents: string[];
}

/** The first measure on which two players differ. */
export const decidingMeasure = (a: Record<Measure, number>, b: Record<Measure, number>) =>
  measures.find((measure) => a[measure] !== b[measure]);

function count(tally: Tally | undefined, result: Result, side: Side, scoring: Scoring) {
  if (!tally) return;
  const outcome = outcomeOf(result, side);
  const opponent = playerOn(result, otherSide(side));
  tally[countedAs[outcome]]++;
  tally.points += scoring[outcome];
  if (opponent === null) tally.byes++;
  else tally.opponents.push(opponent);
  tally.totalVp += countedVp(result, side, scoring);
  if (wasPlayed(result)) tally.vpDifference += vpOf(result, side) - vpOf(result, otherSide(side));
}

/** Best first. Players level on every measure share a rank, and keep the order they came in. */
export function computeStandings<Entrant extends { playerId: string }>(
  field: Entrant[],
  results: Result[],
  scoring: Scoring,
): (Entrant & Tally)[] {
  const rows = field.map((entrant): Entrant & Tally => ({
    rank: 0,
    points: 0,
    strengthOfSchedule: 0,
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
    count(byId.get(result.playerAId), result, "a", scoring);
    if (result.playerBId !== null) count(byId.get(result.playerBId), result, "b", scoring);
  }
  for (const row of rows) {
    const games = row.wins + row.draws + row.losses;
    row.averageVp = games > 0 ? row.totalVp / games : 0;
    for (const id of row.opponents) row.strengthOfSchedule += byId.get(id)?.points ?? 0;
  }

  rows.sort((a, b) => {
    const measure = decidingMeasure(a, b);
    return measure ? b[measure] - a[measure] : 0;
  });
  rows.forEach((row, index) => {
    const above = rows[index - 1];
    row.rank = above && !decidingMeasure(above, row) ? above.rank : index + 1;
  });
  return rows;
}
