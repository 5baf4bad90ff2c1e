import type { User } from "../../../core/contracts/accounts";
import type { api } from "../../../core/contracts/api";
import { Refusal } from "../../../core/contracts/errors";
import type { EventEntry, SubmittedList } from "../../../core/contracts/submissions";
import { grants } from "../../../core/rights";
import { hasSeat } from "../../../core/tickets/price";
import type { Db } from "../../db/database";
import { readCursor, toPage } from "../../db/paging";
import type { TournamentRecord } from "../../db/tables/tournaments";
import type { Read } from "../access/calls";
import { noSuchPart } from "../access/subjects";
import { readContentColumns } from "../lists/queries";
import { storedBytes } from "../lists/sizes";
import { findRegistrationOf, toRegistration } from "../registrations/queries";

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

export async function pageOfEventEntries(
  db: Db,
  userId: string,
  { cursor, limit }: { cursor?: string; limit: number },
) {
  const after = readCursor(cursor);
  let query = db
    .selectFrom("registrations")
    .innerJoin("tournaments", "tournaments.id", "registrations.tournamentId")
    .leftJoin("submissions", "submissions.id", "registrations.submissionId")
    .selectAll("registrations")
    .select(["tournaments.name", "tournaments.state", "tournaments.listDeadline"])
    .select(storedBytes("submissions").as("bytes"))
    .where("userId", "=", userId)
    .where("status", "=", "registered")
    .where("dropped", "=", 0)
    .where("tournaments.state", "not in", ["completed", "cancelled"])
    .orderBy("tournaments.listDeadline")
    .orderBy("registrations.id");
  if (after) {
    query = query.where((eb) =>
      eb(eb.refTuple("listDeadline", "registrations.id"), ">", eb.tuple(after.key, after.id)),
    );
  }
  const { items, nextCursor } = toPage(
    await query.limit(limit + 1).execute(),
    limit,
    ({ listDeadline }) => listDeadline,
    ({ bytes }) => bytes,
  );
  const snapshot = await loadSnapshots(
    db,
    items.map((row) => row.submissionId),
  );
  const entries = items.map(({ name, state, listDeadline, bytes, ...row }): EventEntry => ({
    tournament: { id: row.tournamentId, name, state, listDeadline },
    registration: toRegistration(row),
    submission: snapshot(row.submissionId),
  }));
  return { items: entries, nextCursor };
}

async function assertMayReadOthersLists(db: Db, tournament: TournamentRecord, user: User) {
  const seat = await findRegistrationOf(db, tournament.id, user.id);
  if (!seat || !hasSeat(seat)) {
    throw new Refusal("forbidden", "Only this tournament's players can read its lists.");
  }
  const published = await db
    .selectFrom("rounds")
    .select("id")
    .where("tournamentId", "=", tournament.id)
    .where("state", "!=", "draft")
    .executeTakeFirst();
  if (!published) throw new Refusal("forbidden", "Lists stay private until round 1 is published.");
}

export async function readSubmittedList({
  db,
  user,
  tournament,
  role,
  params,
}: Read<typeof api.getSubmittedList>): Promise<SubmittedList> {
  const seat = await db
    .selectFrom("registrations")
    .innerJoin("users", "users.id", "registrations.userId")
    .select(["displayName", "userId", "status"])
    .select(["submissionId", "reviewedSubmissionId"])
    .where("registrations.id", "=", params.id)
    .executeTakeFirst();
  if (!seat) throw noSuchPart("registrations");
  const isInsider = seat.userId === user.id || grants(role, "listReview");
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
