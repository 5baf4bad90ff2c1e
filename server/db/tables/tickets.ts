import type { Generated } from "kysely";
import type { Payment } from "../../../core/contracts/tickets";
import type { Flag, Instant } from "./columns";

export interface TicketTables {
  coupons: {
    id: string;
    tournamentId: string;
    code: string;
    percentOff: number;
    maxUses: number;
    createdAt: Instant;
  };
  /** The coupon of a ticket that is still to be paid to the organizer. */
  couponClaims: {
    registrationId: string;
    couponId: string | null;
    /** These stay when the coupon is removed: the player may have sent the money already. */
    couponCode: string;
    percentOff: number;
  };
  payments: {
    id: string;
    registrationId: string;
    /** Counts a registration's attempts, from 1. */
    attempt: number;
    amountMinor: number;
    currency: string;
    method: Payment["method"];
    couponId: string | null;
    /** Stays when the coupon is removed. */
    couponCode: string | null;
    /** The gateway's id. None for a payment that never reached it. */
    providerRef: string | null;
    status: Payment["status"];
    /** It went to a gateway that moves no money. */
    test: Generated<Flag>;
    /** `due` until the gateway has confirmed it. */
    refund: Generated<"none" | "due" | "done">;
    /** Until when it holds its coupon use while it is pending. */
    holdExpiresAt: Instant | null;
    createdAt: Instant;
  };
}
