import type { Registration } from "../contracts/registrations";
import type { Coupon } from "../contracts/tickets";
import type { Tournament } from "../contracts/tournaments";
import type { Money } from "./money";

export const HOLD_MINUTES = 15;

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

/** A late entrant can't use the checkout any more. They play, and owe the organizer. */
export const paysAtDoor = (seat: Seat) => owesTicket(seat) && seat.holdExpiresAt === null;

/** Outside the field until the ticket is paid. */
export const awaitsPayment = (seat: Seat) => owesTicket(seat) && !paysAtDoor(seat);

export const holdsSeat = (seat: Seat, now: string) =>
  awaitsPayment(seat) && seat.holdExpiresAt !== null && seat.holdExpiresAt > now;

/** In the field: admitted, and not waiting for a checkout. */
export const hasSeat = (seat: Seat) => seat.status === "registered" && !awaitsPayment(seat);
