import type { User } from "../../../core/contracts/accounts";
import type { Context } from "../../context";
import { type Work, transact } from "../../work";
import { lockTournament } from "../tournaments/access";
import { type ProfileChange, lockAccount, updateProfile } from "./users";

/**
 * Call before changing how a user shows to others. It takes the locks in the order that every
 * writer does, and makes what servers and phones have cached of their tournaments out of date.
 */
export async function touchTournamentsOf(work: Work, userId: string) {
  await lockAccount(work, userId);
  const entered = await work.db
    .selectFrom("registrations")
    .select("tournamentId")
    .where("userId", "=", userId)
    .orderBy("tournamentId")
    .execute();
  for (const { tournamentId } of entered) {
    await lockTournament(work, tournamentId);
    work.broadcast(tournamentId, { type: "playersChanged" });
  }
}

export const changeProfile = (context: Context, user: User, change: ProfileChange) =>
  transact(context, async (work) => {
    if (change.displayName || change.nationality) await touchTournamentsOf(work, user.id);
    return updateProfile(work.db, user, change);
  });
