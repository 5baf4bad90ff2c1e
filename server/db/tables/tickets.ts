import type { Generated } from "kysely";
import type { Payment } from "../../../core/contracts/tickets";
import type { Instant } from "./columns";

export interface TicketTables {
  coupons: {
    id: string;
    tournamentId: string;
    code: string;
    percentOff: number;
    maxUses: number;
    createdAt: Instant;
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
    /** `due` until the gateway has confirmed it. */
    refund: Generated<"none" | "due" | "done">;
    /** Until when it holds its coupon use while it is pending. */
    holdExpiresAt: Instant | null;
    createdAt: Instant;
  };
}
