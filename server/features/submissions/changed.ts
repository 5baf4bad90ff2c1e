import type { Registration } from "../../../core/contracts/registrations";
import { screenPaths } from "../../../core/screenPaths";
import { hasListChanged } from "../../../core/submissions/rules";
import { flag } from "../../db/tables/columns";
import type { Work } from "../../work";
import { notify } from "../notifications/notify";
import { updateRegistration } from "../registrations/changes";
import { toRegistration } from "../registrations/queries";
import { type TournamentRecord, findTournament, lockTournament } from "../tournaments/access";

export function announceListChanged(
  work: Work,
  tournament: TournamentRecord,
  { id, userId, listChanged }: Registration,
) {
  work.sendTo(
    [userId, tournament.organizerId],
    { type: "listChanged", registrationId: id, listChanged },
    tournament.id,
  );
}

/**
 * Brings `listChanged` up to date for one player or for all. Call it, under the tournament's lock,
 * after the tournament's state changes or a player leaves or returns.
 */
export async function refreshListChanged(work: Work, tournamentId: string, userId?: string) {
  const tournament = await findTournament(work.db, tournamentId);
  let query = work.db
    .selectFrom("registrations")
    .leftJoin("lists", (join) =>
      join
        .onRef("lists.id", "=", "registrations.listId")
        .onRef("lists.ownerId", "=", "registrations.userId"),
    )
    .selectAll("registrations")
    .select(["lists.contentHash", "lists.name as listName"])
    .where("tournamentId", "=", tournamentId);
  if (userId) query = query.where("userId", "=", userId);

  for (const { contentHash, listName, ...row } of await query.execute()) {
    const registration = toRegistration(row);
    const listChanged = hasListChanged(tournament, registration, contentHash);
    if (listChanged === registration.listChanged) continue;

    const change = { listChanged: flag(listChanged) };
    announceListChanged(
      work,
      tournament,
      await updateRegistration(work, tournament, row.id, change),
    );
    if (!listChanged) continue;
    await notify(work, "listChangedAfterSubmit", [
      {
        userId: row.userId,
        title: `Your list for ${tournament.name} has changed`,
        body: `“${listName}” is no longer the version that you submitted.`,
        path: screenPaths.lists,
      },
    ]);
  }
}

/** Call after a list is written or deleted, under its owner's lock. */
export async function listEdited(
  work: Work,
  ownerId: string,
  listId: string,
  contentHash: string | null,
) {
  work.sendTo([ownerId], { type: "listSaved", listId, contentHash });
  const submittedTo = await work.db
    .selectFrom("registrations")
    .innerJoin("tournaments", "tournaments.id", "registrations.tournamentId")
    .select("tournamentId")
    .where("userId", "=", ownerId)
    .where("listId", "=", listId)
    .where("tournaments.state", "not in", ["completed", "cancelled"])
    .execute();
  for (const tournamentId of submittedTo.map((row) => row.tournamentId).sort()) {
    await lockTournament(work, tournamentId);
    await refreshListChanged(work, tournamentId, ownerId);
  }
}
