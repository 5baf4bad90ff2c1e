import { api } from "../../core/contracts/api";
import { type Preview, previewSchema } from "../../core/contracts/drafts";
import type { Endpoint, ReplyOf } from "../../core/contracts/endpoint";
import { type Match, matchSchema } from "../../core/contracts/matches";
import {
  type Round,
  type RoundSummary,
  roundSchema,
  roundSummarySchema,
} from "../../core/contracts/rounds";
import {
  type RunningScores,
  type Scorecard,
  scorecardSchema,
} from "../../core/contracts/scorecards";
import { asRunningScores, mergeRunningScores } from "../../core/live/runningScores";
import { withResult } from "../../core/standings";
import type { HeardMessage } from "../utils/liveChannel";
import { byId, getCached, patchCache, seedCache } from "./cache";
import { type Change, messageChanges } from "./changes";

// Matches, rounds, scorecards and the ledger change too often for a hall to fetch them each time. They carry
// versions, so they are patched in place, in whatever order replies and messages come.

const newer = <Item extends { version: number }>(kept: Item | null | undefined, incoming: Item) =>
  kept && kept.version > incoming.version ? kept : incoming;

export function applyMatch(match: Match) {
  patchCache(api.getRound, match.roundId, (round) => ({
    ...round,
    matches: round.matches.map((kept) => (kept.id === match.id ? newer(kept, match) : kept)),
  }));
  if (match.state !== "confirmed") return;
  patchCache(api.getLedger, match.tournamentId, (ledger) => withResult(ledger, match));
}

function applyRunningScores(roundId: string, scores: RunningScores) {
  patchCache(api.getRunningScores, roundId, (kept) => ({
    ...kept,
    scores: mergeRunningScores(kept.scores, scores),
  }));
}

function applyScorecard(card: Scorecard) {
  seedCache(api.getScorecard, byId(card.matchId), card);
  patchCache(api.getScorecard, card.matchId, (kept) => newer(kept, card));
  applyRunningScores(card.roundId, asRunningScores([card]));
}

function mergeRound(kept: Round, incoming: RoundSummary | Round): Round {
  if (kept.version > incoming.version) return kept;
  if (!("matches" in incoming)) return { ...kept, ...incoming };
  const keptMatches = new Map(kept.matches.map((match) => [match.id, match]));
  const matches = incoming.matches.map((match) => newer(keptMatches.get(match.id), match));
  return { ...incoming, matches };
}

export function applyRound(round: RoundSummary | Round) {
  const summary = roundSummarySchema.parse(round);
  patchCache(api.listRounds, round.tournamentId, ({ items }) => {
    const kept = items.find(({ id }) => id === round.id);
    const others = items.filter(({ number }) => number !== round.number);
    return { items: [...others, newer(kept, summary)].sort((a, b) => a.number - b.number) };
  });
  if ("matches" in round) seedCache(api.getRound, byId(round.id), round);
  patchCache(api.getRound, round.id, (kept) => mergeRound(kept, round));
}

function applyPreview(preview: Preview) {
  seedCache(api.getPreview, byId(preview.roundId), { preview });
  patchCache(api.getPreview, preview.roundId, (kept) => ({
    preview: newer(kept.preview, preview),
  }));
}

/** A screen that still shows one of its matches finds that it is gone. */
function removeRound(tournamentId: string, roundId: string) {
  patchCache(api.listRounds, tournamentId, ({ items }) => ({
    items: items.filter(({ id }) => id !== roundId),
  }));
  patchCache(api.getRound, roundId, (round) => ({ ...round, matches: [] }));
}

export function applyReply(endpoint: Endpoint, reply: unknown) {
  const schema = endpoint.reply;
  if (schema === matchSchema) applyMatch(reply as Match);
  if (schema === roundSchema || schema === roundSummarySchema) applyRound(reply as Round);
  if (schema === scorecardSchema) applyScorecard(reply as Scorecard);
  if (schema === previewSchema) applyPreview(reply as Preview);
  if (endpoint === api.pairNextRound) {
    const { round, preview } = reply as ReplyOf<typeof api.pairNextRound>;
    if (preview) applyPreview(preview);
    applyRound(round);
  }
}

function onlyClockMoved(round: RoundSummary) {
  const kept = getCached(api.getRound, byId(round.id));
  return (
    kept?.version === round.version - 1 &&
    round.state === kept.state &&
    (round.clock?.remainingMs !== kept.clock?.remainingMs ||
      round.clock?.runningSince !== kept.clock?.runningSince)
  );
}

/** Patches in what the message carries, and returns the changes that remain to be fetched. */
export function applyMessage(message: HeardMessage): Change[] {
  const toldInFull =
    (message.type === "roundChanged" && onlyClockMoved(message.round)) ||
    (message.type === "standingsUpdated" && message.playerIds !== undefined);
  if ("match" in message) applyMatch(message.match);
  if (message.type === "scorecardChanged") applyScorecard(message.scorecard);
  if (message.type === "runningScores") applyRunningScores(message.roundId, message.scores);
  if ("round" in message) applyRound(message.round);
  if (message.type === "roundTakenBack" && message.tournamentId) {
    removeRound(message.tournamentId, message.roundId);
  }
  return toldInFull ? ["history"] : messageChanges[message.type];
}
