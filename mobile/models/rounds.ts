import { api } from "../../core/contracts/api";
import type { Match } from "../../core/contracts/matches";
import type { Round, RoundSummary } from "../../core/contracts/rounds";
import { liveResource } from "./liveResource";
import {
  type LiveHandlers,
  getCached,
  invalidateSoon,
  keyOf,
  queryClient,
  setCached,
  useApi,
} from "./query";

const roundList = liveResource(api.listRounds);
const roundDetail = liveResource(api.getRound);

/** A tournament's rounds in order, without their matches. */
export const useRounds = roundList.useReply;
/** Always read a round through this hook: it is what keeps a late reply from undoing a message. */
export const useRound = roundDetail.useReply;

export const useRunningEvents = () => useApi(api.listRunningEvents);

const newer = <Item extends { version: number }>(kept: Item | undefined, incoming: Item) =>
  kept && kept.version > incoming.version ? kept : incoming;

/** Puts a match from a reply or a message into its round, unless the round has a newer copy. */
export const applyMatch = (match: Match) =>
  roundDetail.update(match.roundId, (round) => ({
    ...round,
    matches: round.matches.map((kept) => (kept.id === match.id ? newer(kept, match) : kept)),
  }));

function mergeRound(kept: Round, incoming: RoundSummary | Round): Round {
  if (kept.version > incoming.version) return kept;
  if (!("matches" in incoming)) return { ...kept, ...incoming };
  const keptMatches = new Map(kept.matches.map((match) => [match.id, match]));
  const matches = incoming.matches.map((match) => newer(keptMatches.get(match.id), match));
  return { ...incoming, matches };
}

/** Puts a round from a reply or a message wherever it is cached, unless that copy is newer. */
export function applyRound(round: RoundSummary | Round) {
  const { id, tournamentId, number, state, clock, version } = round;
  const summary = { id, tournamentId, number, state, clock, version };
  roundList.update(tournamentId, ({ items }) => {
    const kept = items.find((each) => each.id === id);
    const others = items.filter((each) => each.number !== number);
    return { items: [...others, newer(kept, summary)].sort((a, b) => a.number - b.number) };
  });
  const request = { params: { id } };
  if ("matches" in round && !getCached(api.getRound, request)) {
    setCached(api.getRound, request, round);
  }
  roundDetail.update(id, (kept) => mergeRound(kept, round));
}

/** Forgets a round that was taken back. A screen that still shows it learns that it is gone. */
export function removeRound(tournamentId: string, roundId: string) {
  roundList.update(tournamentId, ({ items }) => ({
    items: items.filter(({ id }) => id !== roundId),
  }));
  invalidateSoon(api.listRounds, { params: { id: tournamentId } });
  void queryClient.resetQueries({ queryKey: keyOf(api.getRound, { params: { id: roundId } }) });
}

const onlyClockMoved = (kept: Round, round: RoundSummary) =>
  round.version === kept.version + 1 &&
  round.state === kept.state &&
  (round.clock?.remainingMs !== kept.clock?.remainingMs ||
    round.clock?.runningSince !== kept.clock?.runningSince);

/** A message carries no seating, so any change but the clock's is followed by a fetch. */
function hearRound({ round }: { round: RoundSummary }) {
  const request = { params: { id: round.id } };
  const kept = getCached(api.getRound, request);
  const knowsSeating = kept && onlyClockMoved(kept, round);
  applyRound(round);
  if (!knowsSeating) invalidateSoon(api.getRound, request);
}

const hearMatch = ({ match }: { match: Match }) => applyMatch(match);

export const roundHandlers: LiveHandlers = {
  matchStarted: hearMatch,
  matchFinished: hearMatch,
  matchUpdated: hearMatch,
  resultConfirmed: hearMatch,
  roundPublished: hearRound,
  roundChanged: hearRound,
  tournamentChanged: () => invalidateSoon(api.listRunningEvents),
  roundTakenBack: ({ tournamentId, roundId }) => tournamentId && removeRound(tournamentId, roundId),
};
