import { Refusal } from "../contracts/errors";
import type { Invitation } from "../contracts/invitations";
import type { Registration } from "../contracts/registrations";
import type { Tournament } from "../contracts/tournaments";
import {
  assertNotCancelled,
  assertNotOver,
  isCheckoutOpen,
  isOver,
  isRegistrationOpen,
  isUnstarted,
  mayPay,
} from "../events/entry";
import {
  HOLD_MINUTES,
  awaitsPayment,
  hasSeat,
  holdsSeat,
  owesTicket,
  paysAtDoor,
  ticketPrice,
} from "../tickets/price";

// Every way in which a player gets, pays for or leaves a seat. Each rule returns the seat that it
// was given when there is nothing to change, so that a repeated or late tap is harmless.

export type Seat = Pick<
  Registration,
  "status" | "paymentStatus" | "holdExpiresAt" | "seatLoss" | "dropped" | "fixedTable"
>;

export interface Situation {
  tournament: Pick<
    Tournament,
    "state" | "access" | "registrationDeadline" | "playerLimit" | "priceMinor" | "currency"
  >;
  now: string;
  /** Taken or held by everybody else. */
  seatsTaken: number;
}

export type Transition = (seat: Seat, situation: Situation) => Seat;

/** Where somebody stands who has never entered. */
export const noSeat: Seat = {
  status: "withdrawn",
  paymentStatus: "none",
  holdExpiresAt: null,
  seatLoss: null,
  dropped: false,
  fixedTable: null,
};

export const walkInSeat: Seat = { ...noSeat, status: "registered" };

const conflict = (message: string) => new Refusal("conflict", message);
const notEntered = () => conflict("This player is not in the tournament.");
const notPublished = () => conflict("Registration opens when the tournament is published.");
const requestWithdrawn = () => conflict("The player has withdrawn this request.");
const declined = () => new Refusal("forbidden", "The organizer declined your request.");

const registrationClosed = ({ tournament: { state } }: Situation) =>
  new Refusal(
    "deadline",
    state === "cancelled" ? "This tournament was cancelled." : "Registration has closed.",
  );

const freeSeats = ({ tournament, seatsTaken }: Situation) => tournament.playerLimit - seatsTaken;

export function assertRoom(situation: Situation, wanted = 1) {
  const free = freeSeats(situation);
  if (free <= 0) throw new Refusal("full", "Tournament full.");
  if (free < wanted) {
    throw new Refusal("full", `Tournament full. There is room for ${free} of these ${wanted}.`);
  }
}

export function assertInField(seat: Seat) {
  if (!hasSeat(seat)) throw notEntered();
}

/** With a ticket to pay, the seat is only held, unless it is to be paid at the door. */
function seated(seat: Seat, situation: Situation, paidAt: "checkout" | "door" = "checkout"): Seat {
  assertRoom(situation);
  const priced = ticketPrice(situation.tournament) !== null;
  const holdEnd = new Date(Date.parse(situation.now) + HOLD_MINUTES * 60_000).toISOString();
  return {
    ...seat,
    status: "registered",
    paymentStatus: priced ? "pending" : "none",
    holdExpiresAt: priced && paidAt === "checkout" ? holdEnd : null,
    seatLoss: null,
    dropped: false,
  };
}

const paid = (seat: Seat): Seat => ({ ...seat, paymentStatus: "paid", holdExpiresAt: null });

/** Nothing is owed any more, and what was paid goes back. */
const settled = (seat: Seat): Seat => ({
  ...seat,
  paymentStatus:
    seat.paymentStatus === "paid" || seat.paymentStatus === "refunded" ? "refunded" : "none",
  holdExpiresAt: null,
});

const requested = (seat: Seat): Seat => ({ ...settled(seat), status: "requested", seatLoss: null });

const released = (seat: Seat, seatLoss: Seat["seatLoss"]): Seat => ({
  ...settled(seat),
  status: "withdrawn",
  seatLoss,
  fixedTable: null,
});

interface Guest {
  email: string;
  /** Unless it was revoked. */
  invitation?: Invitation["status"];
  /** Those who decide on requests need not ask. */
  decidesRequests: boolean;
}

/** Takes a seat, or asks for one where the organizer decides. */
export function afterJoin(seat: Seat, situation: Situation, guest: Guest): Seat {
  const { tournament, now } = situation;
  if (tournament.state === "draft") throw notPublished();
  if (hasSeat(seat) || holdsSeat(seat, now)) return seat;

  const welcome = guest.invitation !== undefined || guest.decidesRequests || awaitsPayment(seat);
  if (tournament.access === "invite" && !welcome) {
    const message = `This tournament is invite-only, and ${guest.email} has no invitation.`;
    throw new Refusal("invalidInvite", message);
  }
  if (seat.status === "rejected" && guest.invitation !== "sent") throw declined();
  const mustAsk = tournament.access === "request" && !welcome;
  if (mustAsk && seat.status === "requested") return seat;
  if (!isRegistrationOpen(tournament, now)) throw registrationClosed(situation);
  if (!mustAsk) return seated(seat, situation);
  assertRoom(situation);
  return requested(seat);
}

/** The player asks and an organizer admits, so nobody is entered against their will. */
export function afterLateRequest(seat: Seat, { tournament, now }: Situation, guest: Guest): Seat {
  if (tournament.state === "draft") throw notPublished();
  assertNotOver(tournament);
  if (hasSeat(seat) || seat.status === "requested") return seat;
  if (seat.status === "rejected" && guest.invitation !== "sent") throw declined();
  if (isRegistrationOpen(tournament, now)) throw conflict("Registration has not closed yet.");
  return requested(seat);
}

/** Whatever the deadline, and after a rejection too: an organizer may change their mind. */
export const afterAdmission: Transition = (seat, situation) => {
  if (seat.status === "registered") return seat;
  if (seat.status === "withdrawn") throw requestWithdrawn();
  const { tournament, now } = situation;
  assertNotOver(tournament);
  return seated(seat, situation, isCheckoutOpen(tournament, now) ? "checkout" : "door");
};

export const afterRejection: Transition = (seat) => {
  if (seat.status === "rejected") return seat;
  if (seat.status === "withdrawn") throw requestWithdrawn();
  if (seat.status === "registered") {
    throw conflict("This player already has a seat. Remove them in Roster.");
  }
  return { ...seat, status: "rejected" };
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
  if (seat.status !== "registered") throw notEntered();
  assertNotOver(tournament);
  if (wasPaired) throw conflict("This player is in a published round. Drop them instead.");
  return released(seat, "removed");
}

export const afterDrop: Transition = (seat, { tournament }) => {
  assertInField(seat);
  if (seat.dropped) return seat;
  assertNotOver(tournament);
  return { ...seat, dropped: true };
};

export function afterReinstatement(seat: Seat, situation: Situation, isDeleted: boolean): Seat {
  assertInField(seat);
  if (!seat.dropped) return seat;
  assertNotOver(situation.tournament);
  if (isDeleted) throw conflict("This player has deleted their account.");
  assertRoom(situation);
  return { ...seat, dropped: false };
}

/** Each attempt to pay holds the seat afresh. */
export const afterCheckout: Transition = (seat, situation) => {
  if (!awaitsPayment(seat)) throw conflict("Get a seat before you pay.");
  if (!mayPay(situation.tournament, seat, situation.now)) throw registrationClosed(situation);
  return seated(seat, situation);
};

/** Money can arrive at any time. Unless this makes the seat paid, it has to go back. */
export function afterPayment(seat: Seat, situation: Situation, priceStands: boolean): Seat {
  const { state } = situation.tournament;
  if (paysAtDoor(seat)) return priceStands && state !== "cancelled" ? paid(seat) : seat;
  if (!awaitsPayment(seat)) return seat;
  const honoured = priceStands && state === "published" && freeSeats(situation) > 0;
  return honoured ? paid(seat) : released(paid(seat), "lapsed");
}

/** Once play has begun, a player who still owed joins as a late entry. */
export const afterDoorPayment: Transition = (seat, situation) => {
  if (seat.paymentStatus === "paid") return seat;
  assertNotCancelled(situation.tournament);
  if (seat.status !== "registered") throw notEntered();
  if (awaitsPayment(seat)) {
    if (isOver(situation.tournament)) throw registrationClosed(situation);
    assertRoom(situation);
  }
  return paid(seat);
};

/** Before the start a refund frees the seat. Later, the player keeps their place and results. */
export const afterRefund: Transition = (seat, { tournament }) => {
  if (seat.paymentStatus === "refunded") return seat;
  if (seat.paymentStatus !== "paid") throw conflict("This ticket hasn't been paid.");
  return isUnstarted(tournament) ? released(seat, "refunded") : settled(seat);
};

/** When an event becomes free, held seats are kept. A hold that ran out has no seat to keep. */
export const afterPriceRemoval: Transition = (seat, { tournament, now }) => {
  if (!owesTicket(seat)) return seat;
  const keeps = paysAtDoor(seat) || (tournament.state === "published" && holdsSeat(seat, now));
  return keeps ? settled(seat) : released(seat, "lapsed");
};

export const afterCancellation: Transition = (seat) =>
  seat.paymentStatus === "paid" || paysAtDoor(seat) ? settled(seat) : seat;

/** Leaves an event that hasn't started, and drops from a running one. */
export const afterAccountDeletion: Transition = (seat, situation) => {
  if (seat.status === "withdrawn" || isOver(situation.tournament)) return seat;
  const isPlaying = hasSeat(seat) && !isUnstarted(situation.tournament);
  return isPlaying ? afterDrop(seat, situation) : released(seat, null);
};
