import type { Standing } from "../contracts/standings";
import { factionKey } from "../rounds/pairingInput";
import { gameCount } from "./table";

/** Each faction's highest-ranked players among those who have a result, in order of rank. */
export function bestInFaction(standings: readonly Standing[]) {
  const factions = new Map<string, { faction: string; rank: number; names: string[] }>();
  for (const { faction, rank, displayName } of standings.filter((row) => gameCount(row) > 0)) {
    const key = factionKey(faction);
    if (!faction || !key) continue;
    const best = factions.get(key) ?? { faction, rank, names: [] };
    if (best.rank === rank) best.names.push(displayName);
    factions.set(key, best);
  }
  return [...factions.values()];
}
