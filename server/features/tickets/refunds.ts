import type { Registration } from "../../../core/contracts/registrations";
import { type EventChange, record } from "../../happenings";
import { enqueue } from "../../jobs/enqueue";
import { defineJob } from "../../jobs/job";
import type { Work } from "../../work";
import type { PaymentRow } from "./queries";

const refundJob = defineJob<{ paymentId: string }>({
  name: "refund",
  patienceMs: Infinity,
  async run({ db, payments }, { paymentId }) {
    const due = await db
      .selectFrom("payments")
      .select("providerRef")
      .where("id", "=", paymentId)
      .where("refund", "=", "due")
      .executeTakeFirst();
    if (!due?.providerRef) return;
    await payments.refund(due.providerRef);
    await db.updateTable("payments").set({ refund: "done" }).where("id", "=", paymentId).execute();
  },
});

export async function refundPayment(work: Work, { id, providerRef }: PaymentRow) {
  const refund = providerRef ? "due" : "done";
  await work.db.updateTable("payments").set({ refund }).where("id", "=", id).execute();
  if (refund === "due") await enqueue(work, refundJob, { paymentId: id }, { key: id });
}

/** Lets go of the coupon use that a registration holds, and refunds it unless the organizer has to. */
export async function returnPayments(
  change: EventChange,
  { id, userId, paymentStatus }: Registration,
) {
  const { work } = change;
  const payments = await work.db
    .updateTable("payments")
    .set({ holdExpiresAt: null })
    .where("registrationId", "=", id)
    .where("refund", "=", "none")
    .returningAll()
    .execute();
  for (const payment of payments) {
    const organizerHasIt = payment.method === "door" && paymentStatus === "paid";
    if (payment.status === "succeeded" && !organizerHasIt) await refundPayment(work, payment);
  }
  if (payments.length > 0) record(change, { type: "tickets", payerId: userId });
}
