import type { Pairing, PairingInput, PairingPlayer, PairingRule } from "..";

const BREACHES: Record<PairingRule, (a: PairingPlayer, b: PairingPlayer) => number> = {
  repeat: (a, b) => a.opponents.filter((id) => id === b.id).length,
  faction: (a, b) => Number(a.faction !== null && a.faction === b.faction),
  nationality: (a, b) => Number(a.nationality !== null && a.nationality === b.nationality),
};

/** The right pairing by its definition: tries every one from the top. Shares no engine code. */
export function pairByBacktracking({ players, rules }: PairingInput): Pairing {
  const fewestByes = Math.min(...players.map(({ byes }) => byes));
  const bye = players.length % 2 ? players.findLast(({ byes }) => byes === fewestByes)!.id : null;
  const seated = players.filter(({ id }) => id !== bye);
  const totals = [...new Set(seated.map(({ points }) => points))].sort((a, b) => b - a);

  const withTable = (pairing: Pairing, a: PairingPlayer, b: PairingPlayer): Pairing => {
    const counts = rules.map(({ rule, enabled }) => (enabled ? BREACHES[rule](a, b) : 0));
    const violations = rules.filter((_, at) => counts[at]! > 0).map(({ rule }) => rule);
    const groupGap = totals.indexOf(b.points) - totals.indexOf(a.points);
    return {
      tables: [...pairing.tables, { a: a.id, b: b.id, violations, groupGap }],
      bye,
      penalty: counts.reduce((sum, count, at) => sum + count * 100 ** (2 - at), pairing.penalty),
      movement: pairing.movement + groupGap ** 2,
    };
  };

  let best: Pairing = { tables: [], bye, penalty: Infinity, movement: Infinity };
  const search = (pairing: Pairing, [a, ...rest]: PairingPlayer[]) => {
    if ((pairing.penalty - best.penalty || pairing.movement - best.movement) >= 0) return;
    if (!a) best = pairing;
    else rest.forEach((b, at) => search(withTable(pairing, a, b), rest.toSpliced(at, 1)));
  };
  search({ tables: [], bye, penalty: 0, movement: 0 }, seated);
  return best;
}
