import type { User } from "../../../core/contracts/accounts";
import type { EventEntry, SubmittedList } from "../../../core/contracts/submissions";
import type { Db } from "../../db/database";
import { readContentColumns } from "../lists/queries";
import { toRegistration } from "../registrations/queries";
import { findTournament, isOrganizer, noSuchPart } from "../tournaments/access";
import { assertMayReadOthersLists } from "./access";

/** Returns a look-up of these snapshots. */
async function loadSnapshots(db: Db, ids: (string | null)[]) {
  const wanted = ids.filter((id) => id !== null);
  const rows =
    wanted.length === 0
      ? []
      : await db.selectFrom("submissions").selectAll().where("id", "in", wanted).execute();
  const byId = new Map(rows.map((row) => [row.id, readContentColumns(row)]));
  return (id: string | null) => byId.get(id ?? "") ?? null;
}

export async function loadEventEntries(db: Db, userId: string): Promise<EventEntry[]> {
  const rows = await db
    .selectFrom("registrations")
    .innerJoin("tournaments", "tournaments.id", "registrations.tournamentId")
    .selectAll("registrations")
    .select(["tournaments.name", "tournaments.state", "tournaments.listDeadline"])
    .where("userId", "=", userId)
    .where("status", "=", "registered")
    .where("dropped", "=", 0)
    .where("tournaments.state", "not in", ["completed", "cancelled"])
    .orderBy("tournaments.listDeadline")
    .orderBy("tournaments.id")
    .execute();
  const snapshot = await loadSnapshots(
    db,
    rows.map((row) => row.submissionId),
  );
  return rows.map(({ name, state, listDeadline, ...row }) => ({
    tournament: { id: row.tournamentId, name, state, listDeadline },
    registration: toRegistration(row),
    submission: snapshot(row.submissionId),
  }));
}

export async function readSubmittedList(
  db: Db,
  user: User,
  registrationId: string,
): Promise<SubmittedList> {
  const seat = await db
    .selectFrom("registrations")
    .innerJoin("users", "users.id", "registrations.userId")
    .select(["displayName", "userId", "tournamentId", "status"])
    .select(["submissionId", "reviewedSubmissionId"])
    .where("registrations.id", "=", registrationId)
    .executeTakeFirst();
  if (!seat) throw noSuchPart("registrations");
  const tournament = await findTournament(db, seat.tournamentId);
  const isInsider = seat.userId === user.id || isOrganizer(tournament, user);
  if (!isInsider) {
    await assertMayReadOthersLists(db, tournament, user);
    if (seat.status !== "registered") throw noSuchPart("registrations");
  }

  const earlierId =
    isInsider && seat.reviewedSubmissionId !== seat.submissionId ? seat.reviewedSubmissionId : null;
  const snapshot = await loadSnapshots(db, [seat.submissionId, earlierId]);
  const earlier = snapshot(earlierId);
  return {
    displayName: seat.displayName,
    submission: snapshot(seat.submissionId),
    lastReviewed: earlier?.verdict ? { ...earlier, verdict: earlier.verdict } : null,
  };
}
