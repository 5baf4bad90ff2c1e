import { Refusal } from "../contracts/errors";
import type { Registration } from "../contracts/registrations";
import type { Tournament } from "../contracts/tournaments";
import { isOver } from "../events/entry";

type Event = Pick<Tournament, "state" | "listDeadline">;
type Seat = Pick<Registration, "status" | "dropped" | "submittedHash" | "listReopened">;

/** Whether the player still has games to bring a list to. */
export const needsList = (event: Event, seat: Seat) =>
  !isOver(event) && seat.status === "registered" && !seat.dropped;

/** `currentHash` is that of the list which was submitted, or null once it is deleted. */
export const hasListChanged = (event: Event, seat: Seat, currentHash: string | null) =>
  needsList(event, seat) &&
  currentHash !== null &&
  seat.submittedHash !== null &&
  currentHash !== seat.submittedHash;

/** Whether submitting this version would give the organizer something to read. */
export const isNewVersion = (
  seat: Pick<Registration, "submittedHash" | "listStatus">,
  list: { contentHash: string },
) => list.contentHash !== seat.submittedHash || seat.listStatus === "rejected";

export type SubmissionWindow = "open" | "reopened" | "closed";

export function submissionWindow(event: Event, seat: Seat, now: string): SubmissionWindow {
  if (now <= event.listDeadline) return "open";
  return seat.listReopened ? "reopened" : "closed";
}

export function assertNeedsList(event: Event, seat: Seat) {
  if (needsList(event, seat)) return;
  throw new Refusal(
    "conflict",
    isOver(event)
      ? "This tournament is over, so its lists stay as they are."
      : "Lists are only for players who are registered and haven't dropped.",
  );
}

export function assertMaySubmit(event: Event, seat: Seat, now: string) {
  assertNeedsList(event, seat);
  if (submissionWindow(event, seat, now) === "closed") {
    throw new Refusal("deadline", "The list deadline has passed. Ask the organizer to reopen it.");
  }
}
