import { compareNames } from "../compareNames";
import type { Match } from "../contracts/matches";
import { SIDES, seatOf } from "../matches/sides";
import { countTables } from "./tables";

export interface Seat {
  playerId: string;
  name: string;
  /** Null for a bye. */
  table: number | null;
}

export const seatsByName = (matches: Match[]): Seat[] =>
  matches
    .flatMap((match) =>
      SIDES.flatMap((side) => {
        const { playerId, name } = seatOf(match, side);
        return playerId ? [{ playerId, name, table: match.playerBId ? match.table : null }] : [];
      }),
    )
    .sort((a, b) => compareNames(a.name, b.name));

/** Until most games have begun, people come to the board to find their own name. */
export const isFindingTables = (matches: Match[]) =>
  countTables(matches, "waiting") * 2 > countTables(matches, "all");

function chunk<Item>(items: Item[], size: number) {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

/** Pages of columns, read downwards. They fill evenly, so that no page holds a lone straggler. */
export function paginate<Item>(items: Item[], room: { rows: number; columns: number }) {
  if (items.length === 0) return [];
  const columns = Math.min(room.columns, Math.ceil(items.length / room.rows));
  const pages = Math.ceil(items.length / (room.rows * columns));
  return chunk(chunk(items, Math.ceil(items.length / (pages * columns))), columns);
}
