import type { Registration } from "../../../../core/contracts/registrations";
import { isRegistrationOpen, mayPay } from "../../../../core/events/entry";
import { UNTIL_ROUND_ONE } from "../../../../core/registrations/holds";
import { formatMoney } from "../../../../core/tickets/money";
import {
  awaitsPayment,
  hasSeat,
  isOwedRefund,
  owesTicket,
  paysAtDoor,
  referenceOf,
  ticketPrice,
} from "../../../../core/tickets/price";
import type { TournamentRecord } from "../../../db/tables/tournaments";
import { timeAt } from "../../tournaments/moves";

// The words in which a player hears what somebody else, or the clock, did to their seat.

const sentences = (...parts: string[]) => parts.filter(Boolean).join(" ");

const heldUntil = (tournament: TournamentRecord, { holdExpiresAt: end }: Registration) =>
  end === null || end === UNTIL_ROUND_ONE
    ? "until round 1 is paired"
    : `until ${timeAt(tournament, end)}, or round 1 if that comes first`;

function whatIsOwed(tournament: TournamentRecord, seat: Registration) {
  const price = ticketPrice(tournament);
  if (!price || !owesTicket(seat)) return "You have a seat.";
  const amount = formatMoney(price, "en-GB");
  const isDirect = tournament.payment === "direct";
  return sentences(
    paysAtDoor(seat)
      ? `You have a seat. Pay ${amount} for your ticket to the organizer.`
      : `Pay for your ticket of ${amount} to secure your seat, which is held ${heldUntil(tournament, seat)}.`,
    isDirect ? `Your reference is ${referenceOf(seat)}. The event's page says how to pay.` : "",
  );
}

const refundWords = {
  direct: "The organizer has marked your payment as returned.",
  gateway: "Your payment is being refunded.",
  test: "Your test payment is refunded. No money had moved.",
  coupon: "",
};

/** What becomes of the money, now that a ticket is void. */
export function describeRefund(
  tournament: TournamentRecord,
  before: Registration,
  after: Registration,
) {
  if (after.paymentStatus === "refunded" && before.paymentStatus !== "refunded") {
    return refundWords[after.paidVia ?? "coupon"];
  }
  return isOwedRefund(tournament, after)
    ? "The organizer owes you what you paid for your ticket."
    : "";
}

export const describeOffer = (tournament: TournamentRecord, seat: Registration) => ({
  title: `A seat at ${tournament.name} is held for you`,
  body: sentences(
    `It's your turn on the waitlist. Take the seat on the event's page: it is held ${heldUntil(tournament, seat)}, and then passes on.`,
    tournament.access === "request"
      ? "Unless you were invited, the organizer then approves you."
      : "",
  ),
});

export const describeVoidOffer = ({ name }: TournamentRecord) => ({
  title: `Your seat at ${name} is no longer held`,
  body: "Round 1 has been paired. You can ask for a late entry.",
});

export function describeHoldEnd(tournament: TournamentRecord, seat: Registration, now: string) {
  const next =
    tournament.payment === "direct"
      ? isRegistrationOpen(tournament, now) &&
        "You can join again while there is room. If you have paid, tell the organizer."
      : mayPay(tournament, seat, now) && "You can still pay while there is room.";
  return {
    title: `Your seat at ${tournament.name} is no longer held`,
    body: `It was not paid in time. ${next || "You can ask for a late entry."}`,
  };
}

export const describeNewTerms = (tournament: TournamentRecord, seat: Registration) =>
  awaitsPayment(seat)
    ? { title: `Paying for ${tournament.name} has changed`, body: whatIsOwed(tournament, seat) }
    : undefined;

function describeStatus(tournament: TournamentRecord, before: Registration, after: Registration) {
  const { name } = tournament;
  const refund = describeRefund(tournament, before, after);
  const waited = before.status === "waitlisted";
  if (after.status === "registered") {
    const title = waited
      ? `You have a place at ${name}`
      : `Your request to join ${name} was approved`;
    return { title, body: whatIsOwed(tournament, after) };
  }
  if (after.status === "rejected" || (waited && after.seatLoss === "removed")) {
    const title = waited
      ? `You were taken off the waitlist of ${name}`
      : `Your request to join ${name} was declined`;
    return { title, body: "The organizer has not given you a seat." };
  }
  switch (after.seatLoss) {
    case "removed":
      return {
        title: `You were removed from ${name}`,
        body: sentences("The organizer has freed your seat.", refund),
      };
    case "lapsed":
      return {
        title: `You have lost your seat at ${name}`,
        body: sentences("It was not paid in time.", refund),
      };
    case "passed":
      return {
        title: `The seat at ${name} has passed on`,
        body: "You didn't take it in time, and are off the waitlist.",
      };
  }
}

export function describeSeat(
  tournament: TournamentRecord,
  before: Registration,
  after: Registration,
) {
  const { name } = tournament;
  const news = before.status !== after.status && describeStatus(tournament, before, after);
  if (news) return news;
  if (after.paymentStatus === "refunded" && before.paymentStatus !== "refunded") {
    const isIn = hasSeat(after) && tournament.state !== "cancelled";
    const place = isIn ? "You keep your place and your results." : "You no longer have a seat.";
    const body = sentences(describeRefund(tournament, before, after), place);
    return { title: `Your ticket for ${name} is refunded`, body };
  }
  if (after.paidVia === "direct" && after.paymentStatus === "paid" && owesTicket(before)) {
    return {
      title: `Your ticket for ${name} is paid`,
      body: "The organizer has marked it paid, and the seat is yours.",
    };
  }
  if (before.dropped === after.dropped) return undefined;
  return after.dropped
    ? {
        title: `You were dropped from ${name}`,
        body: "Your results stand. You won't be paired again.",
      }
    : { title: `You're back in ${name}`, body: "You will be paired in the next round." };
}
