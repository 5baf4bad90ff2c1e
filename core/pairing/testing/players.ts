import type { PairingPlayer, Seating } from "..";

export const player = (id: string, details: Partial<PairingPlayer> = {}): PairingPlayer => ({
  id,
  points: 0,
  faction: null,
  nationality: null,
  opponents: [],
  byes: 0,
  ...details,
});

/** Six players after two rounds, in which A and E won both games. */
export const afterTwoRounds = (details: Record<string, Partial<PairingPlayer>> = {}) =>
  [
    player("A", { points: 6, opponents: ["B", "C"] }),
    player("E", { points: 6, opponents: ["F", "B"] }),
    player("C", { points: 3, opponents: ["D", "A"] }),
    player("D", { points: 3, opponents: ["C", "F"] }),
    player("B", { points: 0, opponents: ["A", "E"] }),
    player("F", { points: 0, opponents: ["E", "D"] }),
  ].map((entry) => ({ ...entry, ...details[entry.id] }));

/** Tables of players with one-letter ids, from and to the form "AE CF". */
export const seating = (tables: string, bye: string | null = null): Seating => ({
  tables: tables.split(" ").map((table) => ({ a: table[0]!, b: table[1]! })),
  bye,
});

export const tablesOf = ({ tables }: Seating) => tables.map(({ a, b }) => a + b).join(" ");
