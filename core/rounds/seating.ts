import type { Draft, Swap } from "../contracts/drafts";
import { type Seating, numberTables } from "../pairing";
import { tablesPlayedOn } from "./pairingInput";

/** Each swap exchanges two players' seats. The bye is a seat like any other. */
export function applySwaps({ tables, bye }: Seating, swaps: readonly Swap[]): Seating {
  const moved = (player: string) =>
    swaps.reduce((id, [one, other]) => (id === one ? other : id === other ? one : id), player);
  return {
    tables: tables.map(({ a, b }) => ({ a: moved(a), b: moved(b) })),
    bye: bye && moved(bye),
  };
}

export interface PlannedMatch {
  table: number;
  playerAId: string;
  playerBId: string | null;
}

/** Who sits where, by table number. The server stores this and the preview shows it. */
export function planMatches(
  { basis, best, swaps }: Draft,
  fixedTables: Record<string, number>,
): PlannedMatch[] {
  const { tables, bye } = applySwaps(best, swaps);
  const games = numberTables(tables, new Map(Object.entries(fixedTables)), {
    playedOn: tablesPlayedOn(basis),
  })
    .map(({ number, a, b }) => ({ table: number, playerAId: a, playerBId: b }))
    .sort((one, other) => one.table - other.table);
  const lastTable = games.at(-1)?.table ?? 0;
  return bye ? [...games, { table: lastTable + 1, playerAId: bye, playerBId: null }] : games;
}

export const playersAt = ({ playerAId, playerBId }: Omit<PlannedMatch, "table">) =>
  playerBId ? [playerAId, playerBId] : [playerAId];

/** The matches whose table and players none of the others has. */
export function matchesNotIn<Seats extends PlannedMatch>(others: PlannedMatch[], matches: Seats[]) {
  const seats = ({ table, playerAId, playerBId }: PlannedMatch) =>
    [table, playerAId, playerBId].join();
  const known = new Set(others.map(seats));
  return matches.filter((match) => !known.has(seats(match)));
}
