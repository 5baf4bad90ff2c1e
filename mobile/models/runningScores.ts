import { useMemo } from "react";
import { api } from "../../core/contracts/api";
import type { Match } from "../../core/contracts/matches";
import type { Round } from "../../core/contracts/rounds";
import type { RunningScores } from "../../core/contracts/scorecards";
import {
  asItStands,
  dueBattleRound,
  isBehind,
  runningScoreOf,
} from "../../core/live/runningScores";
import { standingsOf } from "../../core/standings";
import { useServerTime } from "../utils/serverClock";
import { byId } from "./cache";
import { useApi } from "./query";
import { useRound, useRounds } from "./rounds";
import type { LiveStandings } from "./standings";

/**
 * A round's running scores lie beside its matches, since they change ten times as often. A reader
 * is redrawn only when its own pick changes, and fetches nothing by appearing.
 */
const useRunningScores = <Pick>(
  roundId: string | undefined,
  pick: (scores: RunningScores) => Pick,
) =>
  useApi(api.getRunningScores, byId(roundId ?? ""), {
    enabled: !!roundId,
    staleTime: Infinity,
    select: ({ scores }) => pick(scores),
  }).data;

/** The totals of a game that has begun and has no result yet, if it keeps a scorecard. */
export function useRunningScore({ id, roundId, state }: Match) {
  const isOpen = state === "inPlay" || state === "reported";
  return (
    useRunningScores(isOpen ? roundId : undefined, (scores) => runningScoreOf(scores, id)) ?? null
  );
}

const PACE_CHECK_MS = 15_000;
const none: string[] = [];

/** The ids of the tables that are behind the round's clock. */
export function useBehindIds(round: Round | undefined) {
  const due = dueBattleRound(round?.clock ?? null, useServerTime(PACE_CHECK_MS));
  const pick = (scores: RunningScores) =>
    round?.matches
      .filter((match) => isBehind(match, runningScoreOf(scores, match.id), due))
      .map(({ id }) => id);
  return useRunningScores(round?.id, pick) ?? none;
}

/** The standings as if the open round's games ended now, once wanted and at hand. */
export function useAsItStands(
  tournamentId: string,
  standings: LiveStandings | undefined,
  wanted: boolean,
) {
  const open = useRounds(tournamentId).data?.find(({ state }) => state === "published");
  const roundId = wanted ? open?.id : undefined;
  const matches = useRound(roundId).data?.matches;
  const scores = useRunningScores(roundId, (all) => all);
  return useMemo(() => {
    if (!standings || !matches || !scores) return undefined;
    const { ledger, counted } = asItStands(standings.ledger, matches, scores);
    return { ...standings, items: standingsOf(ledger).items, ledger, counted };
  }, [standings, matches, scores]);
}
