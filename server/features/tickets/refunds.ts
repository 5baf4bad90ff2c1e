import type { Registration } from "../../../core/contracts/registrations";
import type { Context } from "../../context";
import type { Work } from "../../work";
import type { PaymentRow } from "./queries";

export async function sendRefund({ db, payments }: Context, { id, providerRef }: PaymentRow) {
  if (providerRef) await payments.refund(providerRef);
  await db.updateTable("payments").set({ refund: "done" }).where("id", "=", id).execute();
}

/** Noted as due first, so that a refund which the gateway misses is sent again later. */
export async function refundPayment(work: Work, payment: PaymentRow) {
  const refund = payment.providerRef ? "due" : "done";
  await work.db.updateTable("payments").set({ refund }).where("id", "=", payment.id).execute();
  if (refund === "due") work.afterCommit((context) => sendRefund(context, payment));
}

/**
 * Refunds what a registration has paid, and lets go of what it holds. Returns the change that the
 * registration needs.
 */
export async function returnPayments(
  work: Work,
  { id, paymentStatus }: Pick<Registration, "id" | "paymentStatus">,
) {
  const payments = await work.db
    .updateTable("payments")
    .set({ holdExpiresAt: null })
    .where("registrationId", "=", id)
    .where("refund", "=", "none")
    .returningAll()
    .execute();
  for (const payment of payments) {
    if (payment.status === "succeeded") await refundPayment(work, payment);
  }
  const hadPaid = paymentStatus === "paid" || paymentStatus === "refunded";
  return { paymentStatus: hadPaid ? "refunded" : "none", holdExpiresAt: null } as const;
}
