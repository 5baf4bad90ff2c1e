import type { api } from "../../../core/contracts/api";
import { Refusal } from "../../../core/contracts/errors";
import { assertNeedsList, submissionWindow } from "../../../core/submissions/rules";
import { assertSeen } from "../../http/unseenChanges";
import type { CallerChange, Write } from "../access/calls";
import { assertNotOwnCase } from "../access/rights";
import { noLateRequest } from "../lists/remove";
import { theRegistration } from "../registrations/queries";
import { saveDetails } from "../registrations/save";

export async function findReviewable(change: CallerChange) {
  const { work, tournament } = change;
  const registration = await theRegistration(change);
  assertNotOwnCase(change, registration.userId);
  assertNeedsList(tournament, registration);
  return {
    registration,
    isClosed: submissionWindow(tournament, registration, work.now) === "closed",
  };
}

export const reopened = { ...noLateRequest, listReopened: 1 } as const;

export async function reviewList(change: Write<typeof api.reviewList>) {
  const { work, body } = change;
  const { submissionId, verdict } = body;
  const { registration, isClosed } = await findReviewable(change);
  if (submissionId !== registration.submissionId) {
    throw new Refusal("stale", "The player has submitted another version. Read that one first.");
  }
  const note = body.note || null;
  assertSeen(body.was, registration, { listStatus: verdict, reviewNote: note });
  const reopens = body.reopen && isClosed;
  if (registration.listStatus === verdict && registration.reviewNote === note && !reopens) return;

  await work.db
    .updateTable("submissions")
    .set({ verdict, note })
    .where("id", "=", submissionId)
    .execute();
  const reviewed = { listStatus: verdict, reviewNote: note, reviewedSubmissionId: submissionId };
  await saveDetails(
    change,
    registration,
    { ...reviewed, ...(reopens && reopened) },
    "listReviewed",
  );
}

export async function reopenList(change: CallerChange) {
  const { registration, isClosed } = await findReviewable(change);
  if (isClosed) await saveDetails(change, registration, reopened, "listReopened");
}

export async function closeList(change: CallerChange) {
  const { registration } = await findReviewable(change);
  if (!registration.listReopened) return;
  await saveDetails(change, registration, { ...noLateRequest, listReopened: 0 }, "listClosed");
}
