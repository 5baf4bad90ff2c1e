import { isRegistrationOpen } from "../events/entry";
import { awaitsPayment, hasSeat, holdsSeat } from "../tickets/price";
import { offerEnd } from "./holds";
import {
  type Applicant,
  type Seat,
  type Situation,
  type Transition,
  afterJoin,
  assertMayEnter,
  hasRoomFor,
  registrationClosed,
  released,
  settled,
} from "./transitions";

/** In line, and not offered a seat yet. */
export const isWaiting = (seat: Pick<Seat, "status" | "holdExpiresAt">) =>
  seat.status === "waitlisted" && seat.holdExpiresAt === null;

/** If a seat has come free since the player was told of none, this is Join. */
export function afterWaitlisting(seat: Seat, situation: Situation, applicant: Applicant): Seat {
  const { tournament, now } = situation;
  if (hasSeat(seat) || holdsSeat(seat, now) || isWaiting(seat)) return seat;
  if (hasRoomFor(seat, situation)) return afterJoin(seat, situation, applicant);
  assertMayEnter(seat, situation, applicant);
  if (!isRegistrationOpen(tournament, now)) throw registrationClosed(situation);
  return { ...settled(seat), status: "waitlisted", seatLoss: null };
}

/** For the first in line, so those who wait behind them don't count. */
export const afterOffer: Transition = (seat, { tournament, seatsTaken, now }) =>
  isWaiting(seat) && tournament.state === "published" && seatsTaken < tournament.playerLimit
    ? { ...seat, holdExpiresAt: offerEnd(now) }
    : seat;

/** An offer that ran out ends the wait. A request stays open, and so does an unpaid ticket. */
export const afterHoldEnd: Transition = (seat, { now }) => {
  if (seat.holdExpiresAt === null || holdsSeat(seat, now) || awaitsPayment(seat)) return seat;
  return seat.status === "waitlisted" ? released(seat, "passed") : { ...seat, holdExpiresAt: null };
};

/** Round 1 or a cancellation ends every hold. The line keeps its order, as a round can be taken back. */
export const afterEntryClosed: Transition = (seat, { now }) =>
  holdsSeat(seat, now) ? { ...seat, holdExpiresAt: awaitsPayment(seat) ? now : null } : seat;
