import type { api } from "../../../core/contracts/api";
import { Refusal } from "../../../core/contracts/errors";
import type { RoundSummary } from "../../../core/contracts/rounds";
import { assertNotCancelled } from "../../../core/events/entry";
import { type EventChange, record } from "../../happenings";
import type { Write } from "../access/calls";
import { loadRoundMatches } from "../matches/queries";
import { saveTournament } from "../tournaments/save";
import { loadRounds } from "./queries";

/** Deletes a round with its matches, which live on in the log. */
export async function removeRound(change: EventChange, round: RoundSummary) {
  const { db } = change.work;
  const matches = { before: await loadRoundMatches(db, round.id) };
  await db.deleteFrom("rounds").where("id", "=", round.id).execute();
  const action = round.state === "draft" ? "draftDiscarded" : "roundTakenBack";
  record(change, { type: "round", id: round.id, before: round, matches }, action);
}

/** The round is named by id, so that a second tap can't take the one before it as well. */
export async function takeBackRound(change: Write<typeof api.takeBackRound>) {
  const { work, tournament, params } = change;
  assertNotCancelled(tournament);
  const rounds = await loadRounds(work.db, tournament.id);
  const round = rounds.find(({ id }) => id === params.roundId);
  if (!round) return;
  const next = rounds.find(({ number }) => number === round.number + 1);
  if (next && next.state !== "draft") {
    throw new Refusal("conflict", "Only the latest round can be taken back.");
  }

  if (next) await removeRound(change, next);
  await removeRound(change, round);
  if (round.state === "draft") return;
  await saveTournament(change, { state: round.number === 1 ? "published" : "running" });
}
