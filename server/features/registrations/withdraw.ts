import type { User } from "../../../core/contracts/accounts";
import { Refusal } from "../../../core/contracts/errors";
import { isOver, isUnstarted } from "../../../core/events/entry";
import { hasSeat } from "../../../core/tickets/price";
import type { Context } from "../../context";
import type { Work } from "../../work";
import { resultsChanged } from "../standings/resultsChanged";
import { lockTournament } from "../tournaments/access";
import { changeOwnRegistration } from "./access";
import { updateRegistration } from "./changes";
import { findRegistration } from "./queries";
import { freeSeat } from "./seats";

export const withdraw = (context: Context, user: User, id: string) =>
  changeOwnRegistration(context, id, user, async (work, tournament, registration) => {
    // A rejection stays, or withdrawing would be a way to ask again.
    if (registration.status === "withdrawn" || registration.status === "rejected")
      return registration;
    if (hasSeat(registration) && !isUnstarted(tournament)) {
      throw new Refusal(
        "conflict",
        isOver(tournament) ? "This tournament is over." : "Play has begun. Drop out instead.",
      );
    }
    return freeSeat(work, tournament, registration);
  });

/**
 * For an account that is being deleted, while it still has its address: leaves events that haven't
 * started, drops from running ones, and erases the invitations to that address.
 */
export async function releaseSeatsOf(work: Work, userId: string) {
  const entries = await work.db
    .selectFrom("registrations")
    .innerJoin("tournaments", "tournaments.id", "registrations.tournamentId")
    .select(["registrations.id", "tournamentId"])
    .where("userId", "=", userId)
    .where("status", "!=", "withdrawn")
    .where("state", "in", ["draft", "published", "running"])
    .orderBy("tournamentId")
    .execute();
  for (const { id, tournamentId } of entries) {
    const tournament = await lockTournament(work, tournamentId);
    const registration = await findRegistration(work.db, id);
    if (isUnstarted(tournament) || !hasSeat(registration)) {
      await freeSeat(work, tournament, registration);
    } else if (!isOver(tournament)) {
      await updateRegistration(work, tournament, id, { dropped: 1 });
      await resultsChanged(work, tournament, [userId]);
    }
  }
  const address = work.db.selectFrom("users").select("email").where("id", "=", userId);
  await work.db.deleteFrom("invitations").where("email", "in", address).execute();
}
