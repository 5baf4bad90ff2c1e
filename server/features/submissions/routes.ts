import { api } from "../../../core/contracts/api";
import { handle } from "../../http/route";
import { loadEventEntries, readSubmittedList } from "./queries";
import { requestReopen } from "./reopen";
import { submitList } from "./submit";

export const submissionRoutes = [
  handle(api.submitList, ({ context, user, params, body }) =>
    submitList(context, user, params.id, body),
  ),
  handle(api.requestReopen, ({ context, user, params }) => requestReopen(context, user, params.id)),
  handle(api.getSubmittedList, ({ context, user, params }) =>
    readSubmittedList(context.db, user, params.id),
  ),
  handle(api.listEventEntries, async ({ context, user }) => ({
    items: await loadEventEntries(context.db, user.id),
  })),
];
