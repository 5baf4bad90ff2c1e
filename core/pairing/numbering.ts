import type { Seats } from "./types";

/**
 * Gives each table its `number`, keeping their order and who plays whom.
 *
 * A table gets the lowest number fixed for one of its players, even one above the count of
 * tables. Where two tables claim one number, the earlier keeps it, and the later falls back on its
 * other player's number. The rest take the free numbers from 1 upwards.
 */
export function numberTables<Table extends Seats>(
  tables: readonly Table[],
  fixedTables: ReadonlyMap<string, number>,
): (Table & { number: number })[] {
  const claims = tables.map(({ a, b }) =>
    [a, b].flatMap((id) => fixedTables.get(id) ?? []).sort((x, y) => x - y),
  );
  const granted = new Map<number, number>();
  const taken = new Set<number>();
  for (const choice of [0, 1]) {
    claims.forEach((claim, index) => {
      const number = claim[choice];
      if (number === undefined || granted.has(index) || taken.has(number)) return;
      granted.set(index, number);
      taken.add(number);
    });
  }

  let last = 0;
  const nextFree = () => {
    do last++;
    while (taken.has(last));
    return last;
  };
  return tables.map((table, index) => ({ ...table, number: granted.get(index) ?? nextFree() }));
}
