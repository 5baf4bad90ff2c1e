import type { User } from "../../../core/contracts/accounts";
import { screenPaths } from "../../../core/screenPaths";
import { assertNeedsList, submissionWindow } from "../../../core/submissions/rules";
import type { Context } from "../../context";
import { notify } from "../notifications/notify";
import { updateRegistration } from "../registrations/changes";
import { changeOwnRegistration } from "./access";

export const requestReopen = (context: Context, user: User, registrationId: string) =>
  changeOwnRegistration(context, user, registrationId, async (work, tournament, registration) => {
    assertNeedsList(tournament, registration);
    const isClosed = submissionWindow(tournament, registration, work.now) === "closed";
    if (!isClosed || registration.reopenRequested) return registration;

    await notify(work, "listChangedAfterSubmit", [
      {
        userId: tournament.organizerId,
        title: `${user.displayName} asks you to reopen their list`,
        body: `The list deadline of ${tournament.name} has passed.`,
        path: screenPaths.eventPage(tournament.id, "review"),
        mentions: [user.id],
      },
    ]);
    return updateRegistration(work, tournament, registrationId, { reopenRequested: 1 });
  });
