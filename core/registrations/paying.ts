import { assertNotCancelled, isOver, isUnstarted, mayPay } from "../events/entry";
import { awaitsPayment, holdsSeat, owesTicket, paysAtDoor } from "../tickets/price";
import { checkoutEnd, offerEnd, reservationEnd } from "./holds";
import {
  type Seat,
  type Situation,
  type Transition,
  assertRoomFor,
  conflict,
  hasRoomFor,
  notEntered,
  registrationClosed,
  released,
  seated,
  settled,
} from "./transitions";

type Via = NonNullable<Seat["paidVia"]>;

const paid = (seat: Seat, paidVia: Via): Seat => ({
  ...seat,
  paymentStatus: "paid",
  paidVia,
  holdExpiresAt: null,
});

/** Each attempt to pay holds the seat afresh. */
export const afterCheckout: Transition = (seat, situation) => {
  const { tournament, now } = situation;
  if (!awaitsPayment(seat)) throw conflict("Get a seat before you pay.");
  if (!mayPay(tournament, seat, now)) throw registrationClosed(situation);
  return seated(seat, situation, checkoutEnd(now));
};

/** Money can arrive at any time. Unless this makes the seat paid, it has to go back. */
export function afterPayment(
  seat: Seat,
  situation: Situation,
  { via, priceStands }: { via: Exclude<Via, "direct">; priceStands: boolean },
): Seat {
  const { state } = situation.tournament;
  if (paysAtDoor(seat)) return priceStands && state !== "cancelled" ? paid(seat, via) : seat;
  if (!awaitsPayment(seat)) return seat;
  const honoured = priceStands && state === "published" && hasRoomFor(seat, situation);
  return honoured ? paid(seat, via) : released(paid(seat, via), "lapsed");
}

/** The organizer has the money. Once play has begun, a player who still owed joins as a late entry. */
export const afterDirectPayment: Transition = (seat, situation) => {
  if (seat.paymentStatus === "paid") return seat;
  assertNotCancelled(situation.tournament);
  if (seat.status !== "registered") throw notEntered();
  if (awaitsPayment(seat)) {
    if (isOver(situation.tournament)) throw registrationClosed(situation);
    assertRoomFor(seat, situation);
  }
  return paid(seat, "direct");
};

/** Before the start a refund frees the seat. Later, the player keeps their place and results. */
export const afterRefund: Transition = (seat, { tournament }) => {
  if (seat.paymentStatus === "refunded") return seat;
  if (seat.paymentStatus !== "paid") throw conflict("This ticket hasn't been paid.");
  const refunded: Seat = { ...seat, paymentStatus: "refunded" };
  const freesSeat = seat.status === "registered" && isUnstarted(tournament);
  return freesSeat ? released(refunded, "refunded") : refunded;
};

/** When an event becomes free, held seats are kept. A hold that ran out has no seat to keep. */
export const afterPriceRemoval: Transition = (seat, { tournament, now }) => {
  if (!owesTicket(seat)) return seat;
  const keeps = paysAtDoor(seat) || (tournament.state === "published" && holdsSeat(seat, now));
  return keeps ? settled(seat) : released(seat, "lapsed");
};

/** Unpaid seats follow a new day to pay by. With no such day ahead, they last no longer than an offer. */
export const afterNewTerms: Transition = (seat, { tournament, now }) => {
  if (!awaitsPayment(seat) || !holdsSeat(seat, now)) return seat;
  const { payment, payBy } = tournament;
  const isReserved = payment === "direct" && (payBy === null || payBy > now);
  if (!isReserved && !holdsSeat(seat, offerEnd(now))) return seat;
  const holdExpiresAt = isReserved ? reservationEnd(tournament, now) : offerEnd(now);
  return holdExpiresAt === seat.holdExpiresAt ? seat : { ...seat, holdExpiresAt };
};
