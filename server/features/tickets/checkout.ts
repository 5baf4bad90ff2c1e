import type { api } from "../../../core/contracts/api";
import type { Registration } from "../../../core/contracts/registrations";
import type { Order } from "../../../core/contracts/tickets";
import { afterCheckout } from "../../../core/registrations/paying";
import { hasSeat } from "../../../core/tickets/price";
import type { EventChange } from "../../happenings";
import { transact } from "../../work";
import type { Read } from "../access/calls";
import { lockTournament } from "../access/records";
import { findRegistration } from "../registrations/queries";
import { moveSeat } from "../registrations/save";
import { claimCoupon } from "./direct";
import { confirmPayment, insertPayment, openIntent, payByCoupon } from "./payments";
import { loadTicket } from "./queries";
import { assertTotalSeen, countCouponTry, priceTicket } from "./quote";

/** Holds the seat and the coupon use afresh. Returns the payment, if there is anything to pay. */
async function placeOrder(change: EventChange, seat: Registration, order: Order, test?: boolean) {
  const held = await moveSeat(change, seat, afterCheckout);
  const priced = await priceTicket(change.work, change.tournament, order.couponCode);
  assertTotalSeen(order, priced);
  if (priced.totalMinor > 0) {
    return insertPayment(change, held, priced, { method: order.method, status: "pending", test });
  }
  await payByCoupon(change, held, priced);
}

/**
 * Several transactions, since none may wait for the gateway. A registration has one pending
 * payment at most: a second tap asks about that one.
 */
export async function payTicket({
  context,
  user,
  tournament,
  params,
  body: order,
}: Read<typeof api.payTicket>) {
  await countCouponTry(context, user, order.couponCode);
  const { pending, placed } = await transact(context, async (work) => {
    const change = { work, tournament: await lockTournament(work, tournament.id), user };
    const registration = await findRegistration(work.db, params.id);
    const pending = await work.db
      .selectFrom("payments")
      .selectAll()
      .where("registrationId", "=", params.id)
      .where("status", "=", "pending")
      .executeTakeFirst();
    if (pending) return { pending };
    if (change.tournament.payment === "direct") await claimCoupon(change, registration, order);
    else if (!hasSeat(registration)) {
      return { placed: await placeOrder(change, registration, order, context.payments.test) };
    }
    return {};
  });
  const payment = placed ? await openIntent(context, placed) : pending;
  if (payment) await confirmPayment(context, payment, context.demo ? order.demoOutcome : undefined);
  return loadTicket(context.db, tournament, params.id);
}
