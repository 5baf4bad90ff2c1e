import type { Forfeit } from "../../core/contracts/matches";
import type { PairingRules, Tournament } from "../../core/contracts/tournaments";

// What the simulation knows of an event, written down as it acts. It shares no code with the
// standings, so that the two can be compared.

export interface RecordedPlayer {
  id: string;
  registrationId: string;
  faction: string | null;
  nationality: string | null;
  club: string | null;
  fixedTable?: number;
  dropped: boolean;
}

export interface RecordedGame {
  id: string;
  a: string;
  b: string | null;
  table: number;
  result?: { vpA: number; vpB: number } | Forfeit | "bye";
}

type Settings =
  "scoring" | "ranking" | "pairingOrder" | "battleScale" | "rotateTables" | "roundCount";

export interface EventRecord extends Pick<Tournament, Settings> {
  rules: PairingRules;
  players: RecordedPlayer[];
  rounds: { id: string; games: RecordedGame[] }[];
}

/** Walks up the scale a step at a time, as a printed table of battle points does. */
function battlePointsFor(margin: number, { drawWithin, step }: EventRecord["battleScale"]) {
  let winner = 10;
  for (let upTo = drawWithin; Math.abs(margin) > upTo && winner < 20; upTo += step) winner++;
  return margin < 0 ? 20 - winner : winner;
}

/** A player's decided games, each from their own side. `halves` is 2 for a win and 1 for a draw. */
export function gamesOf({ rounds, scoring, battleScale }: EventRecord, id: string) {
  return rounds.flatMap(({ games }, round) =>
    games.flatMap(({ a, b, table, result }) => {
      if (!result || (a !== id && b !== id)) return [];
      const seat = { round, table, opponent: a === id ? b : a };
      if (typeof result === "string") {
        const won = result === "bye" || result === (a === id ? "b" : "a");
        return won
          ? { ...seat, halves: 2, vp: scoring.byeVp, margin: 0, battlePoints: battleScale.bye }
          : { ...seat, halves: 0, vp: 0, margin: 0, battlePoints: 0 };
      }
      const [vp, against] = a === id ? [result.vpA, result.vpB] : [result.vpB, result.vpA];
      const margin = vp - against;
      const battlePoints = battlePointsFor(margin, battleScale);
      return { ...seat, halves: 1 + Math.sign(margin), vp, margin, battlePoints };
    }),
  );
}

const sum = (numbers: number[]) => numbers.reduce((total, each) => total + each, 0);

/** The mean of some fractions to four places, a half rounding up, without a rounding error on the way. */
function meanOf(fractions: [number, number][]) {
  const [top, bottom] = fractions.reduce(
    ([a, b], [c, d]) => [a * BigInt(d) + BigInt(c) * b, b * BigInt(d)],
    [0n, 1n],
  );
  const divisor = bottom * BigInt(fractions.length || 1);
  return Number((20_000n * top + divisor) / (2n * divisor)) / 10_000;
}

/** Each player's rank and every measure, by id. */
export function recount(record: EventRecord) {
  const { win, draw, loss } = record.scoring;
  const games = new Map(record.players.map(({ id }) => [id, gamesOf(record, id)]));
  const pointsOf = (own: { halves: number }[]) =>
    sum(own.map(({ halves }) => [loss, draw, win][halves]!));
  const rows = [...games].map(([id, own]) => {
    const opponents = own.flatMap(({ opponent }) => (opponent ? [games.get(opponent)!] : []));
    const totalVp = sum(own.map(({ vp }) => vp));
    const figures = {
      points: pointsOf(own),
      battlePoints: sum(own.map(({ battlePoints }) => battlePoints)),
      strengthOfSchedule: sum(opponents.map(pointsOf)),
      opponentWinRate: meanOf(
        opponents.map((theirs) => [sum(theirs.map(({ halves }) => halves)), 2 * theirs.length]),
      ),
      vpDifference: sum(own.map(({ margin }) => margin)),
      totalVp,
      averageVp: totalVp / (own.length || 1),
    };
    return { id, figures, deciding: record.ranking.map((measure) => figures[measure]) };
  });
  const beats = (one: number[], other: number[]) =>
    (one.map((figure, at) => figure - other[at]!).find((lead) => lead !== 0) ?? 0) > 0;
  return new Map(
    rows.map(({ id, figures, deciding }) => [
      id,
      { rank: 1 + rows.filter((rival) => beats(rival.deciding, deciding)).length, ...figures },
    ]),
  );
}
