import type { Match } from "../contracts/matches";
import type { Performance } from "../contracts/stats";
import type { Scoring } from "../contracts/tournaments";
import { SIDES } from "../matches/sides";
import { type Result, countedAs, countedVp, outcomeOf, playerOn, wasPlayed } from "../standings";

/** Each is a plain sum over games, so a game can be added to a total or taken out again. */
export const counters = ["games", "wins", "draws", "losses", "points", "totalVp"] as const;
export type Counts = Record<(typeof counters)[number], number>;

export const noCounts: Counts = { games: 0, wins: 0, draws: 0, losses: 0, points: 0, totalVp: 0 };

/** The same in every event, so that events are comparable. */
const seasonPoints = { win: 3, draw: 1, loss: 0 };

/** Stands for the faction of a bye, a forfeit, or a game played without a list. */
export const NO_FACTION = "";

/** What a result adds for each of its players. */
export const countsOf = (result: Result & Pick<Match, "factionA" | "factionB">, scoring: Scoring) =>
  SIDES.flatMap((side) => {
    const playerId = playerOn(result, side);
    if (playerId === null) return [];
    const outcome = outcomeOf(result, side);
    const faction = side === "a" ? result.factionA : result.factionB;
    return {
      playerId,
      faction: (wasPlayed(result) && faction) || NO_FACTION,
      ...noCounts,
      games: 1,
      [countedAs[outcome]]: 1,
      points: seasonPoints[outcome],
      totalVp: countedVp(result, side, scoring),
    };
  });

export function negated<Row extends Counts>(row: Row) {
  const opposite: Counts = { ...row };
  for (const counter of counters) opposite[counter] = -row[counter];
  return opposite as Row;
}

/** One total for each combination of `keys`, leaving out those that come to nothing. */
export function sumBy<Key extends string>(rows: (Counts & Record<Key, string>)[], keys: Key[]) {
  const totals = new Map<string, Counts>();
  for (const row of rows) {
    const name = keys.map((key) => row[key]).join("\n");
    const total = totals.get(name) ?? {
      ...noCounts,
      ...Object.fromEntries(keys.map((key) => [key, row[key]])),
    };
    for (const counter of counters) total[counter] += row[counter];
    totals.set(name, total);
  }
  return [...totals.values()].filter((total): total is Counts & Record<Key, string> =>
    counters.some((counter) => total[counter] !== 0),
  );
}

export const withRates = <Row extends Counts>(row: Row): Row & Performance => ({
  ...row,
  winRate: row.games && row.wins / row.games,
  averageVp: row.games && row.totalVp / row.games,
});
