import type { User } from "../../../core/contracts/accounts";
import { Refusal } from "../../../core/contracts/errors";
import type { Match, Score } from "../../../core/contracts/matches";
import { type Side, sideOf } from "../../../core/matches/sides";
import type { Context } from "../../context";
import type { Work } from "../../work";
import { syncResult } from "../imports/resultSync";
import { resultsChanged } from "../standings/resultsChanged";
import {
  type TournamentRecord,
  assertVisible,
  changeTournament,
  isOrganizer,
  noSuchPart,
  tournamentIdOf,
} from "../tournaments/access";
import { notifyOfChange } from "./notices";
import { findMatchInRound } from "./queries";

/** A match under its tournament's lock, in the hands of one of its players or the organizer. */
export interface MatchChange {
  work: Work;
  tournament: TournamentRecord;
  match: Match;
  user: User;
  /** Null for an organizer who isn't playing in it. */
  side: Side | null;
}

export async function changeMatch(
  context: Context,
  id: string,
  user: User,
  job: (change: MatchChange) => Promise<Match>,
) {
  const tournamentId = await tournamentIdOf(context.db, "matches", id);
  return changeTournament(context, tournamentId, async (work, tournament) => {
    const { match, roundState } = await findMatchInRound(work.db, id);
    const side = sideOf(match, user.id);
    const organizes = isOrganizer(tournament, user);
    if (roundState === "draft") {
      throw organizes ? new Refusal("conflict", "Publish the round first.") : noSuchPart("matches");
    }
    if (!side && !organizes) {
      await assertVisible(work.db, tournament, user);
      throw new Refusal("forbidden", "Only this table's players and the organizer can do this.");
    }
    if (tournament.state === "cancelled") {
      throw new Refusal("conflict", "This tournament was cancelled.");
    }
    return job({ work, tournament, match, user, side });
  });
}

function messageType(before: Match, after: Match) {
  if (after.state === "confirmed") return "resultConfirmed";
  if (after.state === before.state) return "matchUpdated";
  return after.state === "inPlay" ? "matchStarted" : "matchFinished";
}

const writeReport = (report: Score | null) => report && JSON.stringify(report);

/** Stores what a rule of `core/matches` made of the match, and tells everyone concerned. */
export async function saveMatch(change: MatchChange, changed: Match) {
  const { work, tournament, match: before } = change;
  if (changed === before) return before;

  const match = { ...changed, version: before.version + 1 };
  const { state, vpA, vpB, forfeit, startedAt, finishedAt, version } = match;
  await work.db
    .updateTable("matches")
    .set({ state, vpA, vpB, forfeit, startedAt, finishedAt, version })
    .set({ reportA: writeReport(match.reportA), reportB: writeReport(match.reportB) })
    .where("id", "=", match.id)
    .execute();

  work.broadcast(tournament.id, { type: messageType(before, match), match });
  if (state === "confirmed") {
    const playerIds = [match.playerAId, match.playerBId].filter((id) => id !== null);
    await resultsChanged(work, tournament, playerIds);
    await syncResult(work, match);
  }
  await notifyOfChange(change, match);
  return match;
}
