import type { Measure } from "../../../core/contracts/formats";
import type { Match } from "../../../core/contracts/matches";
import type { Round } from "../../../core/contracts/rounds";
import type { Standings } from "../../../core/contracts/standings";
import { SIDES, type Side, otherSide, seatOf, vpOf } from "../../../core/matches/sides";
import { outcomeOf } from "../../../core/standings";
import { roundAverage } from "../../../core/standings/figures";

export type Cell = string | number | null;

/** A table, before it becomes a page or a CSV file. */
export interface Printout {
  title: string;
  columns: string[];
  rows: Cell[][];
}

const BYE = "Bye";
const alphabet = new Intl.Collator("en", { numeric: true });

const titleOf = ({ number, state }: Round, order: string) =>
  `Round ${number} ${state === "draft" ? "draft " : ""}pairings by ${order}`;

export const tableOf = (match: Match) => (match.playerBId === null ? null : match.table);

function nameAndFaction(match: Match, side: Side): Cell[] {
  const { playerId, name, faction } = seatOf(match, side);
  return playerId === null ? [BYE, null] : [name, faction];
}

/** Left empty until it is confirmed, which on paper is room to write it in. A forfeit has no score. */
function finalVp(match: Match, side: Side): Cell {
  if (match.state !== "confirmed" || seatOf(match, side).playerId === null) return null;
  if (!match.forfeit) return vpOf(match, side);
  return outcomeOf(match, side) === "win" ? "Won" : "Forfeit";
}

export const pairingsByTable = (round: Round): Printout => ({
  title: titleOf(round, "table"),
  columns: ["Table", "Player A", "Faction A", "VP A", "Player B", "Faction B", "VP B"],
  rows: round.matches.map((match) => [
    tableOf(match),
    ...SIDES.flatMap((side) => [...nameAndFaction(match, side), finalVp(match, side)]),
  ]),
});

export const pairingsByName = (round: Round): Printout => ({
  title: titleOf(round, "name"),
  columns: ["Player", "Table", "Opponent", "Opponent's faction"],
  rows: round.matches
    .flatMap((match) => SIDES.map((side) => ({ match, side, ...seatOf(match, side) })))
    .filter(({ playerId }) => playerId !== null)
    .sort((one, other) => alphabet.compare(one.name, other.name))
    .map(({ match, side, name }) => [
      name,
      tableOf(match),
      ...nameAndFaction(match, otherSide(side)),
    ]),
});

function standingsTitle({ round }: Standings) {
  if (!round) return "Standings before round 1";
  return round.open
    ? `Provisional standings in round ${round.number}`
    : `Standings after round ${round.number}`;
}

const MEASURE_TITLES: Record<Measure, string> = {
  points: "Points",
  battlePoints: "Battle points",
  strengthOfSchedule: "Schedule",
  opponentWinRate: "Opponents' win rate",
  vpDifference: "VP difference",
  totalVp: "Total VP",
  averageVp: "Average VP",
};

export function standingsTable(standings: Standings): Printout {
  const [first = "", ...tieBreaks] = standings.ranking.map((measure) => MEASURE_TITLES[measure]);
  return {
    title: standingsTitle(standings),
    // The record takes three columns, because a spreadsheet would read 3-1-0 as a date.
    columns: ["Rank", "Player", "Faction", first, "W", "L", "D", ...tieBreaks, "Status"],
    rows: standings.items.map((row) => {
      const [score = 0, ...figures] = standings.ranking.map((measure) =>
        measure === "averageVp" ? roundAverage(row[measure]) : row[measure],
      );
      return [
        ...[row.rank, row.displayName, row.faction, score, row.wins, row.losses, row.draws],
        ...figures,
        row.dropped ? "Dropped" : null,
      ];
    }),
  };
}
