import { randomUUID } from "node:crypto";
import type { Registration } from "../../../core/contracts/registrations";
import type { Payment } from "../../../core/contracts/tickets";
import { awaitsPayment, isExhausted } from "../../../core/tickets/price";
import { type Context, instantAfter } from "../../context";
import type { Confirmation } from "../../gateways/payment";
import type { Work } from "../../work";
import { MINUTE_MS } from "../accounts/allowances";
import { countSeatsTaken, updateRegistration } from "../registrations/changes";
import { findRegistration } from "../registrations/queries";
import { type TournamentRecord, changeTournament, tournamentIdOf } from "../tournaments/access";
import { selectCoupons } from "./coupons";
import type { PaymentRow } from "./queries";
import type { PricedTicket } from "./quote";
import { refundPayment, sendRefund } from "./refunds";

/** A payment that has no intent after this long was cut off before it reached the gateway. */
const INTENT_PATIENCE_MS = MINUTE_MS;

export const paidSeat = { paymentStatus: "paid", holdExpiresAt: null } as const;

export function insertPayment(
  { db, now }: Work,
  registration: Registration,
  { totalMinor, currency, couponId, couponCode }: PricedTicket,
  payment: Pick<Payment, "method" | "status">,
) {
  return db
    .insertInto("payments")
    .values({
      ...payment,
      id: randomUUID(),
      registrationId: registration.id,
      attempt: db
        .selectFrom("payments")
        .select((eb) => eb(eb.fn.countAll<number>(), "+", 1).as("next"))
        .where("registrationId", "=", registration.id),
      amountMinor: totalMinor,
      currency,
      couponId,
      couponCode,
      holdExpiresAt: registration.holdExpiresAt,
      createdAt: now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Whether money that arrives now still buys the seat, at the price that was agreed. */
async function canHonour(
  work: Work,
  tournament: TournamentRecord,
  registration: Registration,
  payment: PaymentRow,
) {
  if (tournament.state !== "published" || !awaitsPayment(registration)) return false;
  const taken = await countSeatsTaken(work, tournament.id, registration.userId);
  if (taken >= tournament.playerLimit) return false;
  const holdsCoupon = payment.holdExpiresAt !== null && payment.holdExpiresAt > work.now;
  if (holdsCoupon || !payment.couponId) return true;
  return !isExhausted(
    await selectCoupons(work).where("id", "=", payment.couponId).executeTakeFirstOrThrow(),
  );
}

/** Records how a pending payment ended. Only the first report counts. */
async function settle(
  context: Context,
  { id, registrationId }: PaymentRow,
  status: "succeeded" | "failed",
) {
  const tournamentId = await tournamentIdOf(context.db, "registrations", registrationId);
  await changeTournament(context, tournamentId, async (work, tournament) => {
    const payment = await work.db
      .selectFrom("payments")
      .selectAll()
      .where("id", "=", id)
      .executeTakeFirstOrThrow();
    if (payment.status !== "pending") return;
    const registration = await findRegistration(work.db, registrationId);
    const honoured =
      status === "succeeded" && (await canHonour(work, tournament, registration, payment));
    await work.db.updateTable("payments").set({ status }).where("id", "=", id).execute();

    if (honoured) return updateRegistration(work, tournament, registrationId, paidSeat);
    if (status === "succeeded") await refundPayment(work, payment);
    if (status === "succeeded" && awaitsPayment(registration)) {
      const lostSeat = {
        status: "withdrawn",
        paymentStatus: "refunded",
        holdExpiresAt: null,
      } as const;
      work.recheckFollowers({ userId: registration.userId });
      return updateRegistration(work, tournament, registrationId, lostSeat);
    }
    const audience = [registration.userId, tournament.organizerId];
    work.sendTo(audience, { type: "registrationChanged", registration }, tournament.id);
  });
}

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
      instantAfter(payment.createdAt, INTENT_PATIENCE_MS) < context.clock.now().toISOString();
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

/** Follows up what nobody is waiting for: payments left pending, and refunds that didn't go out. */
export async function reconcilePayments(context: Context) {
  const open = await context.db
    .selectFrom("payments")
    .selectAll()
    .where((eb) => eb("status", "=", "pending").or("refund", "=", "due"))
    .execute();
  for (const payment of open) {
    const followUp = payment.status === "pending" ? confirmPayment : sendRefund;
    await followUp(context, payment).catch((error: unknown) =>
      context.log.warn(error, "A payment could not be followed up"),
    );
  }
}
