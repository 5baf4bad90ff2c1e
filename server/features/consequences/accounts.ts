import { record } from "../../happenings";
import type { Work } from "../../work";
import { defineSweep } from "../access/sweep";

const followListEdit = defineSweep<{ userId: string; listId: string }>({
  name: "listEdited",
  async eventsOf(db, { userId, listId }) {
    const seats = await db
      .selectFrom("registrations")
      .innerJoin("tournaments", "tournaments.id", "registrations.tournamentId")
      .select("tournamentId")
      .where("userId", "=", userId)
      .where("listId", "=", listId)
      .where("tournaments.state", "not in", ["completed", "cancelled"])
      .orderBy("registrations.createdAt", "desc")
      .execute();
    return seats.map(({ tournamentId }) => tournamentId);
  },
  visit: (work, tournament, { userId }) =>
    record({ work, tournament, user: null }, { type: "listEdited", userId }),
});

/** Tells a user's own devices, and finds the events to which an edited list is submitted. */
export async function followAccounts(work: Work) {
  for (const each of [...work.happenings]) {
    if (each.type === "account") work.sendTo([each.userId], { type: "accountChanged" });
    if (each.type !== "list") continue;
    const { userId, listId, contentHash } = each;
    work.sendTo([userId], { type: "listSaved", listId, contentHash });
    await followListEdit(work, { userId, listId });
  }
}
