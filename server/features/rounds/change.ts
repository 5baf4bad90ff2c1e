import type { Updateable } from "kysely";
import type { User } from "../../../core/contracts/accounts";
import { Refusal } from "../../../core/contracts/errors";
import type { Match } from "../../../core/contracts/matches";
import type { RoundSummary } from "../../../core/contracts/rounds";
import { playersAt } from "../../../core/rounds/seating";
import type { Context } from "../../context";
import type { Tables } from "../../db/database";
import type { Work } from "../../work";
import { resultsChanged } from "../standings/resultsChanged";
import { refreshListChanged } from "../submissions/changed";
import {
  type TournamentRecord,
  assertOrganizer,
  changeAsOrganizer,
  changeTournament,
  tournamentIdOf,
} from "../tournaments/access";
import { assertNotCancelled, setTournamentState } from "../tournaments/lifecycle";
import { findVisibleRound, toRoundSummary } from "./queries";

/** One organizer's action, under the tournament's lock. */
export interface OrganizerChange {
  work: Work;
  tournament: TournamentRecord;
  user: User;
}

export interface RoundChange extends OrganizerChange {
  round: RoundSummary;
}

export function assertNotOver(tournament: TournamentRecord) {
  assertNotCancelled(tournament);
  if (tournament.state === "completed") throw new Refusal("conflict", "This tournament is over.");
}

export const changeEvent = <Result>(
  context: Context,
  id: string,
  user: User,
  job: (change: OrganizerChange) => Promise<Result>,
) =>
  changeAsOrganizer(context, id, user, (work, tournament) => {
    assertNotCancelled(tournament);
    return job({ work, tournament, user });
  });

export const changeRound = async <Result>(
  context: Context,
  id: string,
  user: User,
  job: (change: RoundChange) => Promise<Result>,
) =>
  changeTournament(
    context,
    await tournamentIdOf(context.db, "rounds", id),
    async (work, tournament) => {
      const { round } = await findVisibleRound(work.db, id, user);
      await assertOrganizer(work.db, tournament, user);
      assertNotCancelled(tournament);
      return job({ work, tournament, user, round });
    },
  );

export async function saveRound(
  { work, round }: Pick<RoundChange, "work" | "round">,
  change: Updateable<Tables["rounds"]> = {},
) {
  const row = await work.db
    .updateTable("rounds")
    .set((eb) => ({ ...change, version: eb("version", "+", 1) }))
    .where("id", "=", round.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  return toRoundSummary(row);
}

/** Ends each step that changes which rounds count. The state may stay the same. */
export async function moveTournament(
  { work, tournament }: OrganizerChange,
  state: TournamentRecord["state"],
) {
  if (state !== tournament.state) {
    await setTournamentState(work, tournament, state);
    await refreshListChanged(work, tournament.id);
  }
  const moved = { ...tournament, state };
  await resultsChanged(work, moved);
  return moved;
}

/** Reaches the phones that don't follow the tournament yet, whatever their notification settings. */
export function tellPlayers({ work, tournament }: OrganizerChange, matches: Match[]) {
  // Table by table, because the ids of a whole field would not fit in one message.
  for (const userIds of [[tournament.organizerId], ...matches.map(playersAt)]) {
    work.sendTo(userIds, { type: "tournamentChanged" }, tournament.id);
  }
}

/** Of a draft, only the organizer's other devices hear. */
export const announceDraft = (
  { work, tournament }: Omit<OrganizerChange, "user">,
  round: RoundSummary,
) => work.sendTo([tournament.organizerId], { type: "roundChanged", round }, tournament.id);
