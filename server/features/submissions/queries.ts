import type { api } from "../../../core/contracts/api";
import { Refusal } from "../../../core/contracts/errors";
import type { EventEntry, SubmittedList } from "../../../core/contracts/submissions";
import { grants } from "../../../core/rights";
import type { Db } from "../../db/database";
import { readCursor, toPage } from "../../db/paging";
import type { Read } from "../access/calls";
import { noSuchPart } from "../access/subjects";
import { storedBytes } from "../lists/sizes";
import { findListRights } from "../registrations/listRights";
import { toRegistration } from "../registrations/queries";
import { loadSnapshots } from "./snapshots";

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
    .select("tournaments.pointsLimit")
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
  const entries = items.map(
    ({ name, state, listDeadline, pointsLimit, bytes, ...row }): EventEntry => ({
      tournament: { id: row.tournamentId, name, state, listDeadline, pointsLimit },
      registration: toRegistration(row),
      submission: snapshot(row.submissionId),
    }),
  );
  return { items: entries, nextCursor };
}

export async function assertMayReadLists(reader: Parameters<typeof findListRights>[0]) {
  const { readsLists, plays } = await findListRights(reader);
  if (readsLists) return;
  throw new Refusal(
    "forbidden",
    plays
      ? "Lists stay private until round 1, or until the organizer publishes them."
      : "This tournament's lists are not published to everyone.",
  );
}

export async function readSubmittedList(
  call: Read<typeof api.getSubmittedList>,
): Promise<SubmittedList> {
  const { db, user, tournament, role, params } = call;
  const seat = await db
    .selectFrom("registrations")
    .innerJoin("users", "users.id", "registrations.userId")
    .select(["displayName", "userId", "status"])
    .select(["submissionId", "reviewedSubmissionId", "wantedSubmissionId"])
    .where("registrations.id", "=", params.id)
    .executeTakeFirst();
  if (!seat) throw noSuchPart("registrations");
  const isInsider = seat.userId === user?.id || grants(role, "listReview");
  if (!isInsider) {
    await assertMayReadLists(call);
    if (seat.status !== "registered") throw noSuchPart("registrations");
  }

  const earlierId =
    isInsider && seat.reviewedSubmissionId !== seat.submissionId ? seat.reviewedSubmissionId : null;
  const wantedId = isInsider ? seat.wantedSubmissionId : null;
  const snapshot = await loadSnapshots(db, [seat.submissionId, earlierId, wantedId]);
  const earlier = snapshot(earlierId);
  return {
    displayName: seat.displayName,
    submission: snapshot(seat.submissionId),
    lastReviewed: earlier?.verdict ? { ...earlier, verdict: earlier.verdict } : null,
    wanted: snapshot(wantedId),
    eventPointsLimit: tournament.pointsLimit,
  };
}
