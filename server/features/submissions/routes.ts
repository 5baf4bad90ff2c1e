import { api } from "../../../core/contracts/api";
import { handle } from "../../http/route";
import { read, write } from "../access/calls";
import { theRegistration } from "../registrations/queries";
import { downloadLists } from "./download";
import { answerReopenRequest, requestReopen, withdrawReopenRequest } from "./lateRequests";
import { pageOfEventEntries, readSubmittedList } from "./queries";
import { remindByHand } from "./reminders";
import { loadReviewQueue } from "./reviewQueue";
import { submitList } from "./submit";
import { closeList, reopenList, reviewList } from "./verdicts";

export const submissionRoutes = [
  write(api.submitList, submitList, theRegistration),
  write(api.requestReopen, requestReopen, theRegistration),
  write(api.withdrawReopenRequest, withdrawReopenRequest, theRegistration),
  read(api.getSubmittedList, readSubmittedList),
  read(api.downloadLists, downloadLists),
  handle(api.listEventEntries, ({ context, user, query }) =>
    pageOfEventEntries(context.db, user.id, query),
  ),

  read(api.listReviewQueue, async ({ db, tournament }) => ({
    items: await loadReviewQueue(db, tournament),
  })),
  write(api.reviewList, reviewList, theRegistration),
  write(api.reopenList, reopenList, theRegistration),
  write(api.closeList, closeList, theRegistration),
  write(api.answerReopenRequest, answerReopenRequest, theRegistration),
  write(api.remindOfLists, remindByHand),
];
