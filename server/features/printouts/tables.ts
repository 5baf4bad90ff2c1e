import type { Match } from "../../../core/contracts/matches";
import type { Round } from "../../../core/contracts/rounds";
import type { Standings } from "../../../core/contracts/standings";
import { SIDES, type Side, otherSide, seatOf, vpOf } from "../../../core/matches/sides";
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

const tableOf = (match: Match) => (match.playerBId === null ? null : match.table);

function nameAndFaction(match: Match, side: Side): Cell[] {
  const { playerId, name, faction } = seatOf(match, side);
  return playerId === null ? [BYE, null] : [name, faction];
}

/** Left empty until it is confirmed, which on paper is room to write it in. */
const finalVp = (match: Match, side: Side) =>
  match.state === "confirmed" && seatOf(match, side).playerId !== null ? vpOf(match, side) : null;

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

export const standingsTable = (standings: Standings): Printout => ({
  title: standingsTitle(standings),
  // The record takes three columns, because a spreadsheet would read 3-1-0 as a date.
  columns: [
    ...["Rank", "Player", "Faction", "Points", "W", "L", "D"],
    ...["Schedule", "VP difference", "Average VP", "Status"],
  ],
  rows: standings.items.map((row) => [
    ...[row.rank, row.displayName, row.faction, row.points, row.wins, row.losses, row.draws],
    ...[row.strengthOfSchedule, row.vpDifference, roundAverage(row.averageVp)],
    row.dropped ? "Dropped" : null,
  ]),
});
