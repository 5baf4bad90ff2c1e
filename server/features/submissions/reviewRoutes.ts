import { api } from "../../../core/contracts/api";
import { handle } from "../../http/route";
import { findOwnTournament } from "../tournaments/access";
import { loadReviewQueue } from "./reviewQueue";
import { reopenList, reviewList } from "./verdicts";

export const reviewRoutes = [
  handle(api.listReviewQueue, async ({ context: { db }, user, params }) => {
    await findOwnTournament(db, params.id, user);
    return { items: await loadReviewQueue(db, params.id) };
  }),
  handle(api.reviewList, ({ context, user, params, body }) =>
    reviewList(context, user, params.id, body),
  ),
  handle(api.reopenList, ({ context, user, params }) => reopenList(context, user, params.id)),
];
