import { randomUUID } from "node:crypto";
import type { api } from "../../../core/contracts/api";
import { Refusal } from "../../../core/contracts/errors";
import { assertNeedsList, isNewVersion, submissionWindow } from "../../../core/submissions/rules";
import type { CallerChange, Write } from "../access/calls";
import { noLateRequest } from "../lists/remove";
import { theRegistration } from "../registrations/queries";
import { saveDetails } from "../registrations/save";
import { findVersion, loadSnapshots, standingColumns, takeSnapshot } from "./snapshots";
import { findReviewable, reopened } from "./verdicts";

/** A second request takes the place of the first. */
export async function requestReopen(change: Write<typeof api.requestReopen>) {
  const { work, tournament, user } = change;
  const { reason, listId, expectedHash } = change.body ?? {};
  const registration = await theRegistration(change);
  assertNeedsList(tournament, registration);
  if (submissionWindow(tournament, registration, work.now) !== "closed") {
    if (!listId) return;
    throw new Refusal("conflict", "Your list is open, so there is no need to ask. Submit it.");
  }
  if (registration.reopenRequested && !listId && !reason) return;

  const list = listId ? await findVersion(work.db, user.id, listId, expectedHash) : null;
  if (list && !isNewVersion(registration, list)) {
    throw new Refusal("conflict", "The organizer already has this version of your list.");
  }
  const { wantedSubmissionId } = registration;
  const earlier = (await loadSnapshots(work.db, [wantedSubmissionId]))(wantedSubmissionId);
  const wanted =
    list && list.contentHash !== earlier?.contentHash
      ? await takeSnapshot(work, registration, list, randomUUID())
      : list && earlier;
  await saveDetails(change, registration, {
    ...noLateRequest,
    reopenRequested: 1,
    reopenReason: reason || null,
    wantedSubmissionId: wanted?.id ?? null,
    wantedListId: list?.id ?? null,
  });
}

export async function withdrawReopenRequest(change: CallerChange) {
  const registration = await theRegistration(change);
  if (registration.reopenAnswer === "accepted") {
    throw new Refusal("conflict", "The organizer has already accepted this version.");
  }
  if (registration.reopenRequested) await saveDetails(change, registration, noLateRequest);
}

export async function answerReopenRequest(change: Write<typeof api.answerReopenRequest>) {
  const { answer, wantedSubmissionId, note } = change.body;
  const { registration } = await findReviewable(change);
  if (!registration.reopenRequested) {
    if (registration.reopenAnswer === answer) return;
    throw new Refusal("stale", "This request has been answered or taken back.");
  }
  if (wantedSubmissionId !== registration.wantedSubmissionId) {
    throw new Refusal("stale", "The player now asks for another version. Read that one first.");
  }

  const answered = { ...noLateRequest, reopenAnswer: answer, answerNote: note || null };
  if (answer === "declined") return saveDetails(change, registration, answered, "lateListDeclined");
  const wanted = (await loadSnapshots(change.work.db, [wantedSubmissionId]))(wantedSubmissionId);
  if (!wanted) {
    return saveDetails(change, registration, { ...reopened, ...answered }, "listReopened");
  }
  return saveDetails(
    change,
    registration,
    { ...standingColumns(wanted, true), ...answered, listId: registration.wantedListId },
    "lateListAccepted",
  );
}
