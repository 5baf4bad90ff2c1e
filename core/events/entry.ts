import { Refusal } from "../contracts/errors";
import type { Tournament } from "../contracts/tournaments";
import { may } from "../rights";
import { awaitsPayment, holdsSeat } from "../tickets/price";

export const isRegistrationOpen = (
  { state, registrationDeadline }: Pick<Tournament, "state" | "registrationDeadline">,
  now: string,
) => state === "published" && now <= registrationDeadline;

export const isUnstarted = ({ state }: Pick<Tournament, "state">) =>
  state === "draft" || state === "published";

export const isOver = ({ state }: Pick<Tournament, "state">) =>
  state === "completed" || state === "cancelled";

export function assertNotCancelled({ state }: Pick<Tournament, "state">) {
  if (state === "cancelled") throw new Refusal("conflict", "This tournament was cancelled.");
}

export function assertNotOver(tournament: Pick<Tournament, "state">) {
  assertNotCancelled(tournament);
  if (isOver(tournament)) throw new Refusal("conflict", "This tournament is over.");
}

/** An approval can come at any hour, so the deadline doesn't bind a player who asked in time. */
export const isCheckoutOpen = (
  tournament: Pick<Tournament, "state" | "registrationDeadline" | "access">,
  now: string,
) =>
  tournament.access === "request"
    ? tournament.state === "published"
    : isRegistrationOpen(tournament, now);

/** Whether a player who owes for their seat may still pay. */
export function mayPay(
  tournament: Pick<Tournament, "state" | "registrationDeadline" | "access">,
  registration: Parameters<typeof holdsSeat>[0],
  now: string,
) {
  return holdsSeat(registration, now)
    ? tournament.state === "published"
    : isCheckoutOpen(tournament, now);
}

export type EntryStatus =
  | "invited"
  | "requested"
  | "rejected"
  | "waitlisted"
  | "offered"
  | "unpaid"
  | "registered"
  | "dropped"
  | "lost";

/** Where the viewer stands with a tournament, if anywhere. */
export function entryStatus({
  myRegistration: own,
  invited,
  invitationWaits,
}: Tournament): EntryStatus | null {
  if (own?.status === "registered") {
    if (awaitsPayment(own)) return "unpaid";
    return own.dropped ? "dropped" : "registered";
  }
  if (own?.status === "requested") return "requested";
  if (own?.status === "waitlisted") return own.holdExpiresAt ? "offered" : "waitlisted";
  if (invited && (invitationWaits || !own)) return "invited";
  if (own?.status === "rejected") return "rejected";
  return own?.seatLoss ? "lost" : null;
}

/** Those who wait have first claim on any seat that looks free. */
export const isFull = ({ playerCount, heldCount, waitingCount, playerLimit }: Tournament) =>
  playerCount + heldCount + waitingCount >= playerLimit;

export type EntryStep = "join" | "request" | "waitlist" | "takeSeat" | "pay" | "lateEntry";

/** What the viewer can do next to get a seat. The server has the last word, as on a full event. */
export function nextEntryStep(
  tournament: Tournament,
  viewerId: string | undefined,
  now: string,
): EntryStep | null {
  const { myRegistration: own, access, invited, organizerId } = tournament;
  const status = entryStatus(tournament);
  if (tournament.state === "draft" || isOver(tournament)) return null;
  if (status === "registered" || status === "dropped") return null;
  if (status === "offered") return "takeSeat";
  if (status === "waitlisted") return isUnstarted(tournament) ? null : "lateEntry";

  const isOpen = isRegistrationOpen(tournament, now);
  const isHeld = !!own && holdsSeat(own, now);
  const isUnheld = !isHeld && (status === "unpaid" || status === "requested");
  if (isUnheld && isOpen && isFull(tournament)) return "waitlist";
  if (own && status === "unpaid") {
    // Nobody should send the organizer money for a seat that isn't reserved.
    if (!isHeld && tournament.payment === "direct") return isOpen ? "join" : "lateEntry";
    return mayPay(tournament, own, now) ? "pay" : "lateEntry";
  }

  const answered = status === "requested" || status === "rejected";
  if (!isOpen) return answered ? null : "lateEntry";
  if (invited || organizerId === viewerId || may(tournament, "requests")) return "join";
  if (access === "request") return answered ? null : "request";
  return status === "rejected" ? null : "join";
}
