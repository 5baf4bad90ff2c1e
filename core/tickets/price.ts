import type { Registration } from "../contracts/registrations";
import type { Coupon } from "../contracts/tickets";
import type { Tournament } from "../contracts/tournaments";
import type { Money } from "./money";

/** Null for a free event. */
export const ticketPrice = ({
  priceMinor,
  currency,
}: Pick<Tournament, "priceMinor" | "currency">): Money | null =>
  priceMinor && currency ? { amountMinor: priceMinor, currency } : null;

/** A half rounds up. */
export const discountedTotal = (priceMinor: number, percentOff: number) =>
  Math.round((priceMinor * (100 - percentOff)) / 100);

export const isExhausted = ({ uses, maxUses }: Coupon) => uses >= maxUses;

type Seat = Pick<Registration, "status" | "paymentStatus" | "holdExpiresAt">;

export const owesTicket = (seat: Seat) =>
  seat.status === "registered" && seat.paymentStatus === "pending";

/** Let in late or at the door. They play, and owe the organizer. */
export const paysAtDoor = (seat: Seat) => owesTicket(seat) && seat.holdExpiresAt === null;

/** Off the roster until the ticket is paid. */
export const awaitsPayment = (seat: Seat) => owesTicket(seat) && !paysAtDoor(seat);

/** A seat is kept for them: to pay for, to take from the waitlist, or to be approved for. */
export const holdsSeat = (seat: Seat, now: string) =>
  seat.holdExpiresAt !== null && seat.holdExpiresAt > now;

/** On the roster: admitted, and not waiting for a checkout. */
export const hasSeat = (seat: Seat) => seat.status === "registered" && !awaitsPayment(seat);

/** The app can't return what was paid to the organizer, so that ticket stays paid until they do. */
export const isOwedRefund = (
  { state }: Pick<Tournament, "state">,
  seat: Pick<Registration, "status" | "paymentStatus" | "paidVia">,
) =>
  seat.paymentStatus === "paid" &&
  seat.paidVia === "direct" &&
  (seat.status !== "registered" || state === "cancelled");

/** What a player quotes with a transfer, so that the organizer can tell whose it is. */
export const referenceOf = ({ id }: Pick<Registration, "id">) => id.slice(0, 8).toUpperCase();
