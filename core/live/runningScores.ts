import type { Match, Score } from "../contracts/matches";
import type { RoundClock } from "../contracts/roundClock";
import type { RunningScores, Scorecard } from "../contracts/scorecards";
import type { Ledger } from "../contracts/standings";
import { BATTLE_ROUNDS } from "../matches/scorecard";
import { scoreOf } from "../matches/sides";
import { MINUTE_MS, lengthOf, timeLeftMs } from "../rounds/clock";
import { toEntries } from "../standings";

export interface RunningScore extends Score {
  battleRound: number;
  version: number;
}

const tagOf = (matchId: string) => matchId.slice(-12);

export const asRunningScores = (
  cards: (RunningScore & Pick<Scorecard, "matchId">)[],
): RunningScores =>
  Object.fromEntries(
    cards.map(({ matchId, battleRound, vpA, vpB, version }) => [
      tagOf(matchId),
      [battleRound, vpA, vpB, version],
    ]),
  );

/** Null for a table that keeps no scorecard. */
export function runningScoreOf(scores: RunningScores, matchId: string): RunningScore | null {
  const found = scores[tagOf(matchId)];
  if (!found) return null;
  const [battleRound, vpA, vpB, version] = found;
  return { battleRound, vpA, vpB, version };
}

/** Keeps each table's latest, in whatever order they come. */
export function mergeRunningScores(kept: RunningScores, incoming: RunningScores) {
  const newer = Object.entries(incoming).filter(([tag, score]) => score[3] > (kept[tag]?.[3] ?? 0));
  return newer.length > 0 ? { ...kept, ...Object.fromEntries(newer) } : kept;
}

const SET_UP_MS = 20 * MINUTE_MS;

/** The battle round that a table should have reached by now: 0 while it may still be setting up. */
export function dueBattleRound(clock: RoundClock | null, nowMs: number) {
  if (!clock) return 0;
  const playMs = lengthOf(clock) - SET_UP_MS;
  const playedMs = playMs - timeLeftMs(clock, nowMs);
  const last = BATTLE_ROUNDS.length;
  if (playedMs >= playMs) return last;
  return playedMs < 0 ? 0 : 1 + Math.floor((last * playedMs) / playMs);
}

/** Of a game in play without a scorecard, nobody can tell. */
export function isBehind({ state }: Match, running: RunningScore | null, due: number) {
  if (state === "waiting") return due > 0;
  return state === "inPlay" && running !== null && running.battleRound < due;
}

/** The ledger as if the open games ended now: on their only report, or else on their scorecard. */
export function asItStands(ledger: Ledger, matches: Match[], scores: RunningScores) {
  const isEntered = new Set(ledger.results.map(({ roundNumber, a }) => `${roundNumber} ${a}`));
  const open = matches.flatMap((match) => {
    const score = scoreOf(match) ?? runningScoreOf(scores, match.id);
    return match.state !== "confirmed" && score ? { ...match, vpA: score.vpA, vpB: score.vpB } : [];
  });
  const added = toEntries(ledger.players, open).filter(
    ({ roundNumber, a }) => !isEntered.has(`${roundNumber} ${a}`),
  );
  return { ledger: { ...ledger, results: [...ledger.results, ...added] }, counted: added.length };
}
