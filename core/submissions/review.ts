import type { Registration } from "../contracts/registrations";
import type { ListProblem } from "../contracts/review";
import type { Tournament } from "../contracts/tournaments";

type Seat = Pick<Registration, "listStatus" | "listChanged" | "reopenRequested">;

/** A list is in one of the four states, and may be changed or asked to reopen besides. */
const belongsTo = {
  toReview: (seat: Seat) => seat.listStatus === "submitted",
  reopenRequested: (seat: Seat) => seat.reopenRequested,
  changed: (seat: Seat) => seat.listChanged,
  missing: (seat: Seat) => seat.listStatus === "none",
  approved: (seat: Seat) => seat.listStatus === "approved",
  rejected: (seat: Seat) => seat.listStatus === "rejected",
};

export type ReviewFilter = keyof typeof belongsTo;
export const REVIEW_FILTERS = Object.keys(belongsTo) as ReviewFilter[];

export const filterQueue = <Item extends { registration: Seat }>(
  queue: Item[],
  filter: ReviewFilter,
) => queue.filter(({ registration }) => belongsTo[filter](registration));

/** Whether the next step is the staff's: a verdict, or the answer to a request. */
export const awaitsStaff = (seat: Seat) =>
  belongsTo.toReview(seat) || belongsTo.reopenRequested(seat);

/** Whether the next step is the player's. */
export const isListWanting = (seat: Seat) => belongsTo.missing(seat) || belongsTo.rejected(seat);

/** Whether the player is among those who are reminded. */
export const isListUnready = (seat: Seat) => isListWanting(seat) || belongsTo.changed(seat);

/** Before the list deadline, the earliest first. */
export const REMINDER_HOURS = [48, 6];

export const takesLists = (
  { state, listDeadline }: Pick<Tournament, "state" | "listDeadline">,
  now: string,
) => (state === "published" || state === "running") && now <= listDeadline;

/** Requests first, then the unreviewed lists that fail a check. The rest keep their order. */
export function inReviewOrder<Item extends { registration: Seat; problems: ListProblem[] }>(
  queue: Item[],
) {
  const urgency = ({ registration, problems }: Item) =>
    2 * Number(registration.reopenRequested) +
    Number(belongsTo.toReview(registration) && problems.length > 0);
  return [...queue].sort((a, b) => urgency(b) - urgency(a));
}

/** The list that waits for a verdict after this one, going round to the top. */
export function nextToReview<Item extends { registration: Seat & { id: string } }>(
  queue: Item[],
  registrationId: string,
): Item | undefined {
  const at = queue.findIndex(({ registration }) => registration.id === registrationId);
  const others = [...queue.slice(at + 1), ...queue.slice(0, Math.max(at, 0))];
  return filterQueue(others, "toReview")[0];
}
