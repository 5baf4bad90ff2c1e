import type { Match } from "../contracts/matches";
import type { Ledger, Standings } from "../contracts/standings";
import { otherSide, sideOf } from "../matches/sides";
import { type Result, battlePointsOf, countedVp, outcomeOf, playerOn } from "./result";
import { type RankingRules, computeStandings, gameCount } from "./table";

// A ledger holds all that the standings rest on. A phone fetches it once and enters each result
// that it hears of, so a full hall follows the standings without asking the server again.

type Entry = Ledger["results"][number];
type RoundResult = Result & Pick<Match, "roundNumber" | "version">;

/** Places in `players` stand in for ids, which would more than double the ledger's size. */
export function toEntries(players: Ledger["players"], results: RoundResult[]): Entry[] {
  const places = new Map(players.map(({ playerId }, place) => [playerId, place]));
  const placeOf = (playerId: string) => places.get(playerId) ?? -1;
  return results.map(({ roundNumber, playerAId, playerBId, vpA, vpB, forfeit, version }) => {
    const b = playerBId === null ? null : placeOf(playerBId);
    return { roundNumber, a: placeOf(playerAId), b, vpA, vpB, forfeit, version };
  });
}

function resultsIn({ players, results }: Ledger): RoundResult[] {
  const idAt = (place: number) => players[place]?.playerId ?? "";
  return results.map(({ roundNumber, a, b, vpA, vpB, forfeit, version }) => {
    const playerBId = b === null ? null : idAt(b);
    return { roundNumber, playerAId: idAt(a), playerBId, vpA, vpB, forfeit, version };
  });
}

/** Enters a result or its correction. A ledger that has it, or a newer copy, is left alone. */
export function withResult(ledger: Ledger, result: RoundResult): Ledger {
  const [entry] = toEntries(ledger.players, [result]);
  if (!entry) return ledger;
  const kept = ledger.results.find(
    ({ roundNumber, a, b }) => roundNumber === entry.roundNumber && a === entry.a && b === entry.b,
  );
  if (kept && kept.version >= entry.version) return ledger;
  return { ...ledger, results: [...ledger.results.filter((other) => other !== kept), entry] };
}

export function standingsOf(ledger: Ledger): Standings {
  const { players, ranking, round } = ledger;
  const results = resultsIn(ledger);
  const earlier = results.filter(({ roundNumber }) => round && roundNumber < round.number);
  // Someone who had no game yet had no place to move from.
  const earlierRanks = new Map(
    computeStandings(players, earlier, ledger)
      .filter((row) => gameCount(row) > 0)
      .map(({ playerId, rank }) => [playerId, rank]),
  );
  const confirmedCount = results.filter(
    ({ roundNumber, playerBId }) => roundNumber === round?.number && playerBId !== null,
  ).length;
  return {
    items: computeStandings(players, results, ledger).map((row) =>
      Object.assign(row, { movement: (earlierRanks.get(row.playerId) ?? row.rank) - row.rank }),
    ),
    ranking,
    round: round && { ...round, confirmedCount },
  };
}

/** One player's results from their own side, in the order of the rounds. */
export const gamesOf = (ledger: Ledger, playerId: string) =>
  resultsIn(ledger)
    .flatMap((result) => {
      const side = sideOf(result, playerId);
      if (!side) return [];
      return {
        roundNumber: result.roundNumber,
        opponentId: playerOn(result, otherSide(side)),
        forfeited: result.forfeit !== null,
        outcome: outcomeOf(result, side),
        vp: countedVp(result, side, ledger.scoring),
        battlePoints: battlePointsOf(result, side, ledger.battleScale),
        opponentVp: countedVp(result, otherSide(side), ledger.scoring),
      };
    })
    .sort((one, other) => one.roundNumber - other.roundNumber);

export type Game = ReturnType<typeof gamesOf>[number];

/** Whose rank would differ under other rules, best new rank first. */
export function movesUnder(ledger: Ledger, rules: RankingRules) {
  const results = resultsIn(ledger);
  const now = computeStandings(ledger.players, results, ledger);
  const ranks = new Map(now.map(({ playerId, rank }) => [playerId, rank]));
  return computeStandings(ledger.players, results, rules)
    .map(({ playerId, displayName, rank }) => ({
      playerId,
      displayName,
      from: ranks.get(playerId) ?? rank,
      to: rank,
    }))
    .filter(({ from, to }) => from !== to);
}
