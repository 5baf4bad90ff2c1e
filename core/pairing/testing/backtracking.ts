import type { Pairing, PairingInput, PairingPlayer, PairingRule, Seating, Seats } from "..";

const BREACHES: Record<PairingRule, (a: PairingPlayer, b: PairingPlayer) => number> = {
  repeat: (a, b) => a.opponents.filter((id) => id === b.id).length,
  faction: (a, b) => Number(a.faction !== null && a.faction === b.faction),
  nationality: (a, b) => Number(a.nationality !== null && a.nationality === b.nationality),
};

const withFewestByes = (players: readonly PairingPlayer[]) =>
  players.filter(({ byes }) => players.every((other) => other.byes >= byes));

/** The players once these tables are played and this bye is had. */
const afterRound = (players: readonly PairingPlayer[], { tables, bye }: Seating) =>
  players.map((player) => ({
    ...player,
    byes: player.byes + Number(player.id === bye),
    opponents: [
      ...player.opponents,
      ...tables.flatMap(({ a, b }) => (a === player.id ? b : b === player.id ? a : [])),
    ],
  }));

/** Tries every round after every other, and remembers the histories that led nowhere. */
function canPlay(players: PairingPlayer[], rounds: number, failed: Set<string>): boolean {
  if (rounds === 0) return true;
  const history = players.map(({ opponents, byes }) => [byes, opponents.toSorted()]).join(";");
  if (failed.has(history)) return false;
  const left = players.map(
    ({ id, opponents }) =>
      players.filter((other) => other.id !== id && !opponents.includes(other.id)).length,
  );
  const seatsPerRound = players.length - (players.length % 2);
  if (left.reduce((sum, count) => sum + Math.min(count, rounds), 0) < rounds * seatsPerRound)
    return false;

  const seat = (tables: Seats[], bye: string | null, [a, ...rest]: PairingPlayer[]): boolean =>
    a
      ? rest.some(
          (b, at) =>
            !a.opponents.includes(b.id) &&
            seat([...tables, { a: a.id, b: b.id }], bye, rest.toSpliced(at, 1)),
        )
      : canPlay(afterRound(players, { tables, bye }), rounds - 1, failed);
  const byes = players.length % 2 ? withFewestByes(players).map(({ id }) => id) : [null];
  if (
    byes.some((bye) =>
      seat(
        [],
        bye,
        players.filter(({ id }) => id !== bye),
      ),
    )
  )
    return true;
  failed.add(history);
  return false;
}

/** The right pairing by its definition: tries every one from the top. Shares no engine code. */
export function pairByBacktracking({ players, rules, lookAhead }: PairingInput): Pairing {
  const bye = players.length % 2 ? withFewestByes(players).at(-1)!.id : null;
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

  const everyone = [...players, ...(lookAhead?.seatedElsewhere ?? [])];
  const avoidsRepeats = rules.some(({ rule, enabled }) => enabled && rule === "repeat");
  const laterRounds = avoidsRepeats && everyone.length <= 12 ? (lookAhead?.rounds ?? 0) : 0;
  const failed = new Set<string>();

  let best: Pairing = { tables: [], bye, penalty: 0, movement: 0 };
  let bestCosts = [Infinity];
  const beatsBest = (costs: number[]) =>
    (costs.map((cost, at) => cost - bestCosts[at]!).find((gap) => gap !== 0) ?? 0) < 0;
  const search = (pairing: Pairing, clubmates: number, [a, ...rest]: PairingPlayer[]) => {
    const costs = (deadEnd: boolean) => [
      pairing.penalty,
      Number(deadEnd),
      clubmates,
      pairing.movement,
    ];
    if (!beatsBest(costs(false))) return;
    if (a) {
      return rest.forEach((b, at) =>
        search(
          withTable(pairing, a, b),
          clubmates + Number(!!a.club && a.club === b.club),
          rest.toSpliced(at, 1),
        ),
      );
    }
    const final = costs(!canPlay(afterRound(everyone, pairing), laterRounds, failed));
    if (beatsBest(final)) [best, bestCosts] = [pairing, final];
  };
  search(best, 0, seated);
  return best;
}
