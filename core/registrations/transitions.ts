import { Refusal } from "../contracts/errors";
import type { Invitation } from "../contracts/invitations";
import type { Registration } from "../contracts/registrations";
import type { Tournament } from "../contracts/tournaments";
import {
  assertNotOver,
  isCheckoutOpen,
  isOver,
  isRegistrationOpen,
  isUnstarted,
} from "../events/entry";
import { awaitsPayment, hasSeat, holdsSeat, paysAtDoor, ticketPrice } from "../tickets/price";
import { checkoutEnd, offerEnd, reservationEnd } from "./holds";

// Every way in which a player gets or leaves a seat; `paying.ts` and `waitlist.ts` have the rest. Each
// rule returns the seat that it was given when there is nothing to change, so a repeat is harmless.

export type Seat = Pick<
  Registration,
  "status" | "paymentStatus" | "paidVia" | "holdExpiresAt" | "seatLoss" | "dropped" | "fixedTable"
>;

export interface Situation {
  tournament: Pick<
    Tournament,
    | "state"
    | "access"
    | "registrationDeadline"
    | "playerLimit"
    | "priceMinor"
    | "currency"
    | "payment"
    | "payBy"
  >;
  now: string;
  /** Taken or held by everybody else. */
  seatsTaken: number;
  /** Others on the waitlist who are still to be offered a seat. They come first. */
  waiting: number;
}

export type Transition = (seat: Seat, situation: Situation) => Seat;

/** Where somebody stands who has never entered. */
export const noSeat: Seat = {
  status: "withdrawn",
  paymentStatus: "none",
  paidVia: null,
  holdExpiresAt: null,
  seatLoss: null,
  dropped: false,
  fixedTable: null,
};

export const walkInSeat: Seat = { ...noSeat, status: "registered" };

export const conflict = (message: string) => new Refusal("conflict", message);
export const notEntered = () => conflict("This player is not in the tournament.");
const notPublished = () => conflict("Registration opens when the tournament is published.");
const requestWithdrawn = () => conflict("The player has withdrawn this request.");
const declined = () => new Refusal("forbidden", "The organizer declined your request.");

export const registrationClosed = ({ tournament: { state } }: Situation) =>
  new Refusal(
    "deadline",
    state === "cancelled" ? "This tournament was cancelled." : "Registration has closed.",
  );

const freeSeats = ({ tournament, seatsTaken, waiting }: Situation) =>
  tournament.playerLimit - seatsTaken - waiting;

/** A held seat comes before the waitlist. It is still counted, in case it passed on a moment ago. */
const asSeenFrom = (seat: Seat, situation: Situation) =>
  holdsSeat(seat, situation.now) ? { ...situation, waiting: 0 } : situation;

export const hasRoomFor = (seat: Seat, situation: Situation) =>
  freeSeats(asSeenFrom(seat, situation)) > 0;

export function assertRoom(situation: Situation, wanted = 1) {
  const free = freeSeats(situation);
  if (free <= 0) throw new Refusal("full", "Tournament full.");
  if (free < wanted) {
    throw new Refusal("full", `Tournament full. There is room for ${free} of these ${wanted}.`);
  }
}

export const assertRoomFor = (seat: Seat, situation: Situation) =>
  assertRoom(asSeenFrom(seat, situation));

export function assertOnRoster(seat: Seat) {
  if (!hasSeat(seat)) throw notEntered();
}

/** With a ticket to pay, the seat is held until `atLeast` or longer. With null it is paid at the door. */
export function seated(seat: Seat, situation: Situation, atLeast: string | null): Seat {
  assertRoomFor(seat, situation);
  const { tournament, now } = situation;
  const taken: Seat = {
    ...seat,
    status: "registered",
    holdExpiresAt: null,
    seatLoss: null,
    dropped: false,
  };
  // They left and came back before the organizer had returned their money.
  if (seat.paymentStatus === "paid") return taken;
  if (!ticketPrice(tournament)) return { ...taken, paymentStatus: "none", paidVia: null };

  const reserved = tournament.payment === "direct" ? reservationEnd(tournament, now) : null;
  const holdExpiresAt =
    atLeast &&
    [seat.holdExpiresAt, reserved].reduce<string>(
      (latest, end) => (end && end > latest ? end : latest),
      atLeast,
    );
  return { ...taken, paymentStatus: "pending", paidVia: null, holdExpiresAt };
}

/** Nothing is owed any more, and what the gateway took goes back. Only the organizer can return the rest. */
export function settled(seat: Seat): Seat {
  const unheld = { ...seat, holdExpiresAt: null };
  if (seat.paymentStatus === "refunded" || seat.paidVia === "direct") return unheld;
  return seat.paymentStatus === "paid" && seat.paidVia !== "coupon"
    ? { ...unheld, paymentStatus: "refunded" }
    : { ...unheld, paymentStatus: "none", paidVia: null };
}

const requested = (seat: Seat): Seat => ({ ...settled(seat), status: "requested", seatLoss: null });

export const released = (seat: Seat, seatLoss: Seat["seatLoss"]): Seat => ({
  ...settled(seat),
  status: "withdrawn",
  seatLoss,
  fixedTable: null,
});

export interface Applicant {
  email: string;
  /** Unless it was revoked. */
  invitation?: Invitation["status"];
  /** Those who decide on requests need not ask. */
  decidesRequests: boolean;
}

const isWelcome = (seat: Seat, applicant: Applicant) =>
  applicant.invitation !== undefined || applicant.decidesRequests || awaitsPayment(seat);

/** Refuses those for whom the event has no place, however much room it has. */
export function assertMayEnter(seat: Seat, { tournament }: Situation, applicant: Applicant) {
  if (tournament.state === "draft") throw notPublished();
  if (
    tournament.access === "invite" &&
    !isWelcome(seat, applicant) &&
    seat.status !== "waitlisted"
  ) {
    const message = `This tournament is invite-only, and ${applicant.email} has no invitation.`;
    throw new Refusal("invalidInvite", message);
  }
  if (seat.status === "rejected" && applicant.invitation !== "sent") throw declined();
}

/** Takes a seat, or asks for one where the organizer decides. An offered seat outlasts the deadline. */
export function afterJoin(seat: Seat, situation: Situation, applicant: Applicant): Seat {
  const { tournament, now } = situation;
  const isHeld = holdsSeat(seat, now);
  if (hasSeat(seat) || (isHeld && awaitsPayment(seat))) return seat;
  assertMayEnter(seat, situation, applicant);

  const mustAsk = tournament.access === "request" && !isWelcome(seat, applicant);
  if (mustAsk && seat.status === "requested") return seat;
  const isOpen = isHeld ? tournament.state === "published" : isRegistrationOpen(tournament, now);
  if (!isOpen) throw registrationClosed(situation);
  if (!mustAsk) return seated(seat, situation, checkoutEnd(now));
  assertRoomFor(seat, situation);
  // An offered seat waits for the organizer's answer.
  return { ...requested(seat), holdExpiresAt: isHeld ? offerEnd(now) : null };
}

/** Somebody who stands at the open door plays, and owes the organizer for any ticket. */
export const afterDoorEntry: Transition = (seat, situation) => {
  if (hasSeat(seat)) return seat;
  if (situation.tournament.state === "draft") throw notPublished();
  assertNotOver(situation.tournament);
  if (seat.status === "rejected") throw declined();
  return seated(seat, situation, null);
};

/** The player asks and an organizer admits, so nobody is entered against their will. */
export function afterLateRequest(
  seat: Seat,
  { tournament, now }: Situation,
  applicant: Applicant,
): Seat {
  if (tournament.state === "draft") throw notPublished();
  assertNotOver(tournament);
  if (hasSeat(seat) || seat.status === "requested") return seat;
  if (seat.status === "waitlisted" && isUnstarted(tournament)) return seat;
  if (seat.status === "rejected" && applicant.invitation !== "sent") throw declined();
  if (isRegistrationOpen(tournament, now)) throw conflict("Registration has not closed yet.");
  return requested(seat);
}

/** Whatever the deadline, and after a rejection too: an organizer may change their mind. */
export const afterAdmission: Transition = (seat, situation) => {
  if (seat.status === "registered") return seat;
  if (seat.status === "withdrawn") throw requestWithdrawn();
  const { tournament, now } = situation;
  assertNotOver(tournament);
  return seated(seat, situation, isCheckoutOpen(tournament, now) ? offerEnd(now) : null);
};

export const afterRejection: Transition = (seat) => {
  if (seat.status === "rejected") return seat;
  if (seat.status === "withdrawn") throw requestWithdrawn();
  if (seat.status === "registered") {
    throw conflict("This player already has a seat. Remove them in Roster.");
  }
  return { ...seat, status: "rejected", holdExpiresAt: null };
};

export const afterWithdrawal: Transition = (seat, { tournament }) => {
  // A rejection stays, or withdrawing would be a way to ask again.
  if (seat.status === "withdrawn" || seat.status === "rejected") return seat;
  if (hasSeat(seat) && !isUnstarted(tournament)) {
    throw conflict(
      isOver(tournament) ? "This tournament is over." : "Play has begun. Drop out instead.",
    );
  }
  return released(seat, null);
};

export function afterRemoval(seat: Seat, { tournament }: Situation, wasPaired: boolean): Seat {
  if (seat.status === "withdrawn") return seat;
  if (seat.status !== "registered" && seat.status !== "waitlisted") throw notEntered();
  assertNotOver(tournament);
  if (wasPaired) throw conflict("This player is in a published round. Drop them instead.");
  return released(seat, "removed");
}

export const afterDrop: Transition = (seat, { tournament }) => {
  assertOnRoster(seat);
  if (seat.dropped) return seat;
  assertNotOver(tournament);
  return { ...seat, dropped: true };
};

export function afterReinstatement(seat: Seat, situation: Situation, isDeleted: boolean): Seat {
  assertOnRoster(seat);
  if (!seat.dropped) return seat;
  assertNotOver(situation.tournament);
  if (isDeleted) throw conflict("This player has deleted their account.");
  assertRoom(situation);
  return { ...seat, dropped: false };
}

export const afterCancellation: Transition = (seat) =>
  (seat.paymentStatus === "paid" && seat.paidVia !== "direct") || paysAtDoor(seat)
    ? settled(seat)
    : seat;

/** Leaves an event that hasn't started, and drops from a running one. */
export const afterAccountDeletion: Transition = (seat, situation) => {
  if (seat.status === "withdrawn" || isOver(situation.tournament)) return seat;
  const isPlaying = hasSeat(seat) && !isUnstarted(situation.tournament);
  return isPlaying ? afterDrop(seat, situation) : released(seat, null);
};
