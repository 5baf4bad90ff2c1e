import { record } from "../../happenings";
import type { Work } from "../../work";
import { lockTournament } from "../access/records";

/** Tells a user's own devices, and finds the events to which an edited list is submitted. */
export async function followAccounts(work: Work) {
  const concerned: { tournamentId: string; userId: string }[] = [];
  for (const each of work.happenings) {
    if (each.type === "account") work.sendTo([each.userId], { type: "accountChanged" });
    if (each.type !== "list") continue;

    const { userId, listId, contentHash } = each;
    work.sendTo([userId], { type: "listSaved", listId, contentHash });
    const seats = await work.db
      .selectFrom("registrations")
      .innerJoin("tournaments", "tournaments.id", "registrations.tournamentId")
      .select(["tournamentId", "userId"])
      .where("userId", "=", userId)
      .where("listId", "=", listId)
      .where("tournaments.state", "not in", ["completed", "cancelled"])
      .execute();
    concerned.push(...seats);
  }

  concerned.sort((one, other) => (one.tournamentId < other.tournamentId ? -1 : 1));
  for (const { tournamentId, userId } of concerned) {
    const tournament = await lockTournament(work, tournamentId);
    record({ work, tournament, user: null }, { type: "listEdited", userId });
  }
}
