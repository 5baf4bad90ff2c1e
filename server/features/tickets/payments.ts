import { randomUUID } from "node:crypto";
import { Refusal } from "../../../core/contracts/errors";
import type { Registration } from "../../../core/contracts/registrations";
import type { Payment } from "../../../core/contracts/tickets";
import { afterPayment } from "../../../core/registrations/paying";
import { isExhausted } from "../../../core/tickets/price";
import { type Context, instantAfter } from "../../context";
import { countOf } from "../../db/countOf";
import type { Db } from "../../db/database";
import { flag } from "../../db/tables/columns";
import type { Confirmation } from "../../gateways/payment";
import { type EventChange, record } from "../../happenings";
import { cancelJob, enqueue } from "../../jobs/enqueue";
import { defineJob } from "../../jobs/job";
import { MINUTE_MS } from "../../time";
import { type Work, transact } from "../../work";
import { lockTournament } from "../access/records";
import { findRegistration } from "../registrations/queries";
import { moveSeat } from "../registrations/save";
import { selectCoupons } from "./coupons";
import type { PaymentRow } from "./queries";
import type { PricedTicket } from "./quote";
import { refundPayment } from "./refunds";

/** A payment that has no intent after this long was cut off before it reached the gateway. */
const INTENT_PATIENCE_MS = MINUTE_MS;

const MOST_ATTEMPTS = 30;

const findPayment = (db: Db, id: string) =>
  db.selectFrom("payments").selectAll().where("id", "=", id).executeTakeFirst();

/** Follows up a payment that its payer is no longer waiting for. */
const paymentJob = defineJob<{ paymentId: string }>({
  name: "payment",
  patienceMs: Infinity,
  longestPauseMs: MINUTE_MS,
  async run(context, { paymentId }) {
    const payment = await findPayment(context.db, paymentId);
    if (payment?.status !== "pending") return;
    await confirmPayment(context, payment);
    if ((await findPayment(context.db, paymentId))?.status === "pending") {
      throw new Error("The payment is still pending.");
    }
  },
});

export async function insertPayment(
  change: EventChange,
  registration: Registration,
  { totalMinor, currency, couponId, couponCode }: PricedTicket,
  { method, status, test = false }: Pick<Payment, "method" | "status"> & { test?: boolean },
) {
  const { work } = change;
  const { db, now } = work;
  const attempt =
    1 + (await countOf(db.selectFrom("payments").where("registrationId", "=", registration.id)));
  if (attempt > MOST_ATTEMPTS && method !== "door") {
    throw new Refusal(
      "conflict",
      `You have tried to pay ${MOST_ATTEMPTS} times. Pay the organizer instead.`,
    );
  }
  const payment = await db
    .insertInto("payments")
    .values({
      id: randomUUID(),
      registrationId: registration.id,
      attempt,
      method,
      status,
      test: flag(test),
      amountMinor: totalMinor,
      currency,
      couponId,
      couponCode,
      holdExpiresAt: registration.holdExpiresAt,
      createdAt: now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  if (status === "pending") {
    const at = instantAfter(now, INTENT_PATIENCE_MS);
    await enqueue(work, paymentJob, { paymentId: payment.id }, { at, key: payment.id });
  }
  record(change, { type: "tickets", payerId: registration.userId });
  return payment;
}

/** A total of 0 skips payment. */
export async function payByCoupon(change: EventChange, seat: Registration, priced: PricedTicket) {
  await insertPayment(change, seat, priced, { method: "coupon", status: "succeeded" });
  await moveSeat(change, seat, (own, situation) =>
    afterPayment(own, situation, { via: "coupon", priceStands: true }),
  );
}

/** Whether the payment's coupon, if it has one, still has a use for it. */
async function priceStands(work: Work, { couponId, holdExpiresAt }: PaymentRow) {
  if (!couponId || (holdExpiresAt !== null && holdExpiresAt > work.now)) return true;
  return !isExhausted(
    await selectCoupons(work).where("id", "=", couponId).executeTakeFirstOrThrow(),
  );
}

/** Records how a pending payment ended. Only the first report counts. */
const settle = (
  context: Context,
  { id, registrationId }: PaymentRow,
  status: "succeeded" | "failed",
) =>
  transact(context, async (work) => {
    const { tournamentId } = await findRegistration(work.db, registrationId);
    const change = { work, tournament: await lockTournament(work, tournamentId), user: null };
    const payment = await findPayment(work.db, id);
    if (payment?.status !== "pending") return;

    const stands = await priceStands(work, payment);
    const before = await findRegistration(work.db, registrationId);
    await work.db.updateTable("payments").set({ status }).where("id", "=", id).execute();
    await cancelJob(work.db, paymentJob, id);
    record(change, { type: "tickets", payerId: before.userId });
    if (status === "failed") return;

    const after = await moveSeat(change, before, (seat, situation) =>
      afterPayment(seat, situation, {
        via: payment.test ? "test" : "gateway",
        priceStands: stands,
      }),
    );
    const boughtSeat = after !== before && after.paymentStatus === "paid";
    if (!boughtSeat) await refundPayment(work, payment);
  });

/** Opens the gateway's intent for a new payment. A payment that can't get one has failed. */
export async function openIntent(context: Context, payment: PaymentRow): Promise<PaymentRow> {
  const { id, registrationId, amountMinor, currency, couponCode } = payment;
  try {
    const providerRef = await context.payments.createIntent(
      registrationId,
      amountMinor,
      currency,
      couponCode,
    );
    return await context.db
      .updateTable("payments")
      .set({ providerRef })
      .where("id", "=", id)
      .where("status", "=", "pending")
      .returningAll()
      .executeTakeFirstOrThrow();
  } catch (error) {
    context.log.warn(error, "The payment gateway opened no intent");
    await settle(context, payment, "failed");
    return payment;
  }
}

/** Asks the gateway about a pending payment. Without an answer it stays pending: money may have moved. */
export async function confirmPayment(
  context: Context,
  payment: PaymentRow,
  demoOutcome?: Confirmation["demoOutcome"],
) {
  if (!payment.providerRef) {
    const cutOff =
      instantAfter(payment.createdAt, INTENT_PATIENCE_MS) <= context.clock.now().toISOString();
    if (cutOff) await settle(context, payment, "failed");
    return;
  }
  const method = payment.method === "wallet" ? "wallet" : "card";
  const status = await context.payments
    .confirm(payment.providerRef, { method, demoOutcome })
    .catch((error: unknown) => {
      context.log.warn(error, "The payment gateway did not answer");
      return "pending" as const;
    });
  if (status !== "pending") await settle(context, payment, status);
}
