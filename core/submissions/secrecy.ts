import type { Tournament } from "../contracts/tournaments";

export interface ListReader {
  reviewsLists: boolean;
  /** Has a seat in the event. */
  plays: boolean;
}

/** What somebody who can see an event may know of another player's list, beyond its faction. */
export function listRights(
  { listsPublishedTo }: Pick<Tournament, "listsPublishedTo">,
  isRoundOneOut: boolean,
  { reviewsLists, plays }: ListReader,
) {
  const readsLists =
    reviewsLists ||
    listsPublishedTo === "everyone" ||
    (plays && (listsPublishedTo === "players" || isRoundOneOut));
  return { readsLists, seesDetachments: readsLists || isRoundOneOut };
}
