import type { Basis, Contender } from "../contracts/drafts";
import { Refusal } from "../contracts/errors";
import type { Match } from "../contracts/matches";
import type { RepairRequest } from "../contracts/repairs";
import { type Seating, numberTables, pairPlayers } from "../pairing";
import { tablesPlayedOn, toPairingPlayer } from "./pairingInput";
import { type PlannedMatch, applySwaps, playersAt } from "./seating";

const isBye = ({ playerBId }: PlannedMatch) => playerBId === null;

/** A table with a report or a result is never dissolved. A bye is neither. */
export const canBeDissolved = (match: Match) =>
  isBye(match) || match.state === "waiting" || match.state === "inPlay";

/** A seat that nobody will fill: a dropped player's bye, or their game that has not begun. */
export const isAbandoned = (match: Match, isActive: (playerId: string) => boolean) =>
  (isBye(match) || match.state === "waiting") && !playersAt(match).every(isActive);

function assertDissolvable(match: Match | undefined, field: string) {
  if (!match) throw new Refusal("conflict", "That seat is not in this round any more.", field);
  if (canBeDissolved(match)) return match;
  const has = match.state === "confirmed" ? "has a result" : "has finished its game";
  throw new Refusal("conflict", `Table ${match.table} ${has}, so it stays as it is.`, field);
}

function exchanged({ players }: Basis, matches: Match[], pair: [string, string]) {
  if (!pair.every((id) => players.some((player) => player.id === id))) {
    throw new Refusal("conflict", "Exchange only players who are still playing.", "exchange");
  }
  const opened = pair.map((id) =>
    assertDissolvable(
      matches.find((match) => playersAt(match).includes(id)),
      "exchange",
    ),
  );
  if (opened[0] === opened[1]) {
    throw new Refusal("invalid", "Choose players from two different tables.", "exchange");
  }
  opened.sort((one, other) => one.table - other.table);
  const before = {
    tables: opened.flatMap(({ playerAId: a, playerBId: b }) => (b ? { a, b } : [])),
    bye: opened.find(isBye)?.playerAId ?? null,
  };
  return { opened, seating: applySwaps(before, [pair]) };
}

function pairedAgain({ players, rules, laterRounds }: Basis, matches: Match[], ids: string[]) {
  for (const id of ids)
    assertDissolvable(
      matches.find((match) => match.id === id),
      "matchIds",
    );
  const active = new Set(players.map(({ id }) => id));
  const opened = matches.filter(
    (match) => isBye(match) || ids.includes(match.id) || isAbandoned(match, (id) => active.has(id)),
  );
  const opponents = new Map(
    matches.flatMap((match) => {
      const { playerAId: a, playerBId: b } = match;
      return b && !opened.includes(match)
        ? ([
            [a, b],
            [b, a],
          ] as const)
        : [];
    }),
  );
  const withThisRound = (player: Contender) => {
    const before = toPairingPlayer(player);
    return { ...before, opponents: [...before.opponents, opponents.get(player.id)!] };
  };
  const seating: Seating = pairPlayers({
    rules,
    players: players.filter(({ id }) => !opponents.has(id)).map(toPairingPlayer),
    lookAhead: {
      rounds: laterRounds,
      seatedElsewhere: players.filter(({ id }) => opponents.has(id)).map(withThisRound),
    },
  });
  return { opened, seating };
}

/**
 * The matches that a repair dissolves, and those that it makes. `basis` is the round's own, with
 * today's players. A game or a bye that comes out as it was is in neither list.
 */
export function planRepair(
  basis: Basis,
  matches: Match[],
  fixedTables: Record<string, number>,
  { matchIds = [], exchange }: RepairRequest,
) {
  const { opened, seating } = exchange
    ? exchanged(basis, matches, exchange)
    : pairedAgain(basis, matches, matchIds);
  const seats = (match: Match, a: string, b: string | null) =>
    playersAt(match).includes(a) && (b ? playersAt(match).includes(b) : isBye(match));
  const dissolved = opened.filter(
    (match) =>
      !seating.tables.some(({ a, b }) => seats(match, a, b)) &&
      !(seating.bye && seats(match, seating.bye, null)),
  );
  const kept = matches.filter((match) => !dissolved.includes(match));
  const numbersOf = (some: PlannedMatch[]) =>
    some.flatMap((each) => (isBye(each) ? [] : each.table));

  const games = numberTables(
    seating.tables.filter(({ a, b }) => !opened.some((match) => seats(match, a, b))),
    new Map(Object.entries(fixedTables)),
    {
      // In an exchange, the two who stay keep their tables.
      playedOn: exchange ? undefined : tablesPlayedOn(basis),
      occupied: numbersOf(kept),
      freed: numbersOf(dissolved),
    },
  )
    .map(({ number, a, b }): PlannedMatch => ({ table: number, playerAId: a, playerBId: b }))
    .sort((one, other) => one.table - other.table);

  const byeTable = Math.max(0, ...numbersOf([...kept, ...games])) + 1;
  const newBye = kept.some(isBye) ? null : seating.bye;
  const made = newBye ? [...games, { table: byeTable, playerAId: newBye, playerBId: null }] : games;
  if (kept.length + made.length === 0) {
    throw new Refusal("conflict", "Nobody is left to play this round. Take it back instead.");
  }
  return { dissolved, made, byeTable };
}
