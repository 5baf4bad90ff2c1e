import { api } from "../../../core/contracts/api";
import { handle } from "../../http/route";
import { read, write } from "../access/calls";
import { theRegistration } from "../registrations/queries";
import { pageOfEventEntries, readSubmittedList } from "./queries";
import { loadReviewQueue } from "./reviewQueue";
import { requestReopen, submitList } from "./submit";
import { reopenList, reviewList } from "./verdicts";

export const submissionRoutes = [
  write(api.submitList, submitList, theRegistration),
  write(api.requestReopen, requestReopen, theRegistration),
  read(api.getSubmittedList, readSubmittedList),
  handle(api.listEventEntries, ({ context, user, query }) =>
    pageOfEventEntries(context.db, user.id, query),
  ),

  read(api.listReviewQueue, async ({ db, tournament }) => ({
    items: await loadReviewQueue(db, tournament.id),
  })),
  write(api.reviewList, reviewList, theRegistration),
  write(api.reopenList, reopenList, theRegistration),
];
