import { pairPlayers } from "./pair";
import type { PairingInput, PairingRule, Seating } from "./types";

/**
 * The enabled rules that keep the top score group from playing among itself, in priority order.
 * A rule is named if switching it off, alone or with others that are needed as well, would bring
 * more leaders together. Empty when the leaders meet, and when only a swap by hand parted them.
 */
export function rulesSplittingLeaders(input: PairingInput, pairing: Seating): PairingRule[] {
  if (lostLeaderTables(input, pairing) === 0) return [];
  const lostWithout = (off: PairingRule[]) => {
    const rules = input.rules.map(({ rule, enabled }) => ({
      rule,
      enabled: enabled && !off.includes(rule),
    }));
    return lostLeaderTables(input, pairPlayers({ ...input, rules }));
  };
  const lost = lostWithout([]);
  if (lost === 0) return [];

  const enabled = input.rules.filter(({ enabled }) => enabled).map(({ rule }) => rule);
  const causes: PairingRule[][] = [];
  for (const off of subsets(enabled).slice(1)) {
    const holdsKnownCause = causes.some((cause) => cause.every((rule) => off.includes(rule)));
    if (!holdsKnownCause && lostWithout(off) < lost) causes.push(off);
  }
  return enabled.filter((rule) => causes.flat().includes(rule));
}

/** How many more tables of two leaders there could be. */
function lostLeaderTables({ players }: PairingInput, { tables, bye }: Seating): number {
  const seated = players.filter(({ id }) => id !== bye);
  const topPoints = Math.max(...seated.map(({ points }) => points));
  const leaders = new Set(seated.filter(({ points }) => points === topPoints).map(({ id }) => id));
  const leaderTables = tables.filter(({ a, b }) => leaders.has(a) && leaders.has(b));
  return Math.floor(leaders.size / 2) - leaderTables.length;
}

/** Every subset, each after all of its own subsets; so the empty one is first. */
function subsets<T>(items: T[]): T[][] {
  return items.reduce<T[][]>((all, item) => [...all, ...all.map((set) => [...set, item])], [[]]);
}
