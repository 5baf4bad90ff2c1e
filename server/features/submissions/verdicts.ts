import type { User } from "../../../core/contracts/accounts";
import { Refusal } from "../../../core/contracts/errors";
import type { LogAction } from "../../../core/contracts/log";
import type { Verdict } from "../../../core/contracts/review";
import { screenPaths } from "../../../core/screenPaths";
import { assertNeedsList, submissionWindow } from "../../../core/submissions/rules";
import type { Context } from "../../context";
import { assertSeen } from "../../http/unseenChanges";
import { recordAction } from "../log/recordAction";
import { notify } from "../notifications/notify";
import { updateRegistration } from "../registrations/changes";
import { findRegistration } from "../registrations/queries";
import { changeAsOrganizer, tournamentIdOf } from "../tournaments/access";
import type { RegistrationJob } from "./access";

/** A job that changes nothing returns the registration that it was given, and is not logged. */
async function changeAsReviewer(
  context: Context,
  user: User,
  id: string,
  action: LogAction,
  job: RegistrationJob,
) {
  const tournamentId = await tournamentIdOf(context.db, "registrations", id);
  return changeAsOrganizer(context, tournamentId, user, async (work, tournament) => {
    const registration = await findRegistration(work.db, id);
    assertNeedsList(tournament, registration);
    const changed = await job(work, tournament, registration);
    if (changed === registration) return registration;
    await recordAction(work, tournament, user, {
      action,
      before: { registrations: [registration] },
      after: { registrations: [changed] },
    });
    return changed;
  });
}

const reopened = { listReopened: 1, reopenRequested: 0 } as const;

export const reviewList = (context: Context, user: User, id: string, given: Verdict) =>
  changeAsReviewer(context, user, id, "listReviewed", async (work, tournament, registration) => {
    const { submissionId, verdict } = given;
    if (submissionId !== registration.submissionId) {
      throw new Refusal("stale", "The player has submitted another version. Read that one first.");
    }
    const note = given.note || null;
    assertSeen(given.was, registration, { listStatus: verdict, reviewNote: note });
    const reopens =
      given.reopen && submissionWindow(tournament, registration, work.now) === "closed";
    if (registration.listStatus === verdict && registration.reviewNote === note && !reopens) {
      return registration;
    }

    await work.db
      .updateTable("submissions")
      .set({ verdict, note })
      .where("id", "=", submissionId)
      .execute();
    await notify(work, "listReviewed", [
      {
        userId: registration.userId,
        title: `Your list for ${tournament.name} was ${verdict}`,
        body: note ?? "You're ready to play.",
        path: screenPaths.event(tournament.id),
      },
    ]);
    return updateRegistration(work, tournament, id, {
      listStatus: verdict,
      reviewNote: note,
      reviewedSubmissionId: submissionId,
      ...(reopens && reopened),
    });
  });

export const reopenList = (context: Context, user: User, id: string) =>
  changeAsReviewer(context, user, id, "listReopened", async (work, tournament, registration) => {
    if (submissionWindow(tournament, registration, work.now) !== "closed") return registration;
    await notify(work, "listReviewed", [
      {
        userId: registration.userId,
        title: `Your list for ${tournament.name} is open again`,
        body: "You can submit once more.",
        path: screenPaths.event(tournament.id),
      },
    ]);
    return updateRegistration(work, tournament, id, reopened);
  });
