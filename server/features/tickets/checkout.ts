import type { api } from "../../../core/contracts/api";
import { Refusal } from "../../../core/contracts/errors";
import type { Registration } from "../../../core/contracts/registrations";
import type { Order } from "../../../core/contracts/tickets";
import {
  afterCheckout,
  afterDoorPayment,
  afterPayment,
} from "../../../core/registrations/transitions";
import { hasSeat } from "../../../core/tickets/price";
import type { EventChange } from "../../happenings";
import { transact } from "../../work";
import type { CallerChange, Read } from "../access/calls";
import { lockTournament } from "../access/records";
import { findRegistration, theRegistration } from "../registrations/queries";
import { moveSeat } from "../registrations/save";
import { confirmPayment, insertPayment, openIntent } from "./payments";
import { loadTicket } from "./queries";
import { countCouponTry, priceTicket } from "./quote";

/** Holds the seat and the coupon use afresh. Returns the payment, if there is anything to pay. */
async function placeOrder(change: EventChange, registration: Registration, order: Order) {
  const held = await moveSeat(change, registration, afterCheckout);
  const priced = await priceTicket(change.work, change.tournament, order.couponCode);
  if (order.totalMinor !== undefined && order.totalMinor !== priced.totalMinor) {
    throw new Refusal("stale", "The price has changed. Check the new total, then pay.");
  }
  if (priced.totalMinor > 0) {
    return insertPayment(change, held, priced, { method: order.method, status: "pending" });
  }
  await insertPayment(change, held, priced, { method: "coupon", status: "succeeded" });
  await moveSeat(change, held, (seat, situation) => afterPayment(seat, situation, true));
}

/**
 * Several transactions, since none may wait for the gateway. A registration has one pending
 * payment at most: a second tap asks about that one.
 */
export async function payTicket({
  context,
  user,
  tournament: { id },
  params,
  body: order,
}: Read<typeof api.payTicket>) {
  await countCouponTry(context, user, order.couponCode);
  const { pending, placed } = await transact(context, async (work) => {
    const change = { work, tournament: await lockTournament(work, id), user };
    const registration = await findRegistration(work.db, params.id);
    const pending = await work.db
      .selectFrom("payments")
      .selectAll()
      .where("registrationId", "=", params.id)
      .where("status", "=", "pending")
      .executeTakeFirst();
    if (pending || hasSeat(registration)) return { pending };
    return { placed: await placeOrder(change, registration, order) };
  });
  const payment = placed ? await openIntent(context, placed) : pending;
  if (payment) await confirmPayment(context, payment, context.demo ? order.demoOutcome : undefined);
  return loadTicket(context.db, params.id);
}

export async function markTicketPaid(change: CallerChange) {
  const before = await theRegistration(change);
  if ((await moveSeat(change, before, afterDoorPayment, "ticketMarkedPaid")) === before) return;
  const priced = await priceTicket(change.work, change.tournament);
  await insertPayment(change, before, priced, { method: "door", status: "succeeded" });
}
