import { randomUUID } from "node:crypto";
import type { PayerMethod, Payment, PaymentOutcome } from "../../core/contracts/tickets";

export interface Confirmation {
  method: PayerMethod;
  /** What the payer asked for, in the demo alone. */
  demoOutcome?: PaymentOutcome;
}

/** `confirm` and `refund` may be repeated for an intent, and must move its money at most once. */
export interface PaymentGateway {
  /** Set where no money moves. Its payments then say so, and are never counted as takings. */
  test?: boolean;
  /** Moves no money yet. Returns the intent's id. */
  createIntent(
    registrationId: string,
    amountMinor: number,
    currency: string,
    couponCode: string | null,
  ): Promise<string>;
  confirm(intentId: string, confirmation: Confirmation): Promise<Payment["status"]>;
  refund(intentId: string): Promise<void>;
}

const statusOf = { succeed: "succeeded", fail: "failed", pending: "pending" } as const;

/** Moves no money: every payment ends as `outcome` says. */
export const createLocalPayments = (outcome: PaymentOutcome = "succeed"): PaymentGateway => ({
  test: true,
  createIntent: async () => `local-${randomUUID()}`,
  confirm: async (_intentId, { demoOutcome }) => statusOf[demoOutcome ?? outcome],
  refund: async () => {},
});
