import type { User } from "../../../core/contracts/accounts";
import { Refusal } from "../../../core/contracts/errors";
import type { Registration } from "../../../core/contracts/registrations";
import type { Order } from "../../../core/contracts/tickets";
import { mayPay } from "../../../core/events/entry";
import { awaitsPayment, hasSeat } from "../../../core/tickets/price";
import type { Context } from "../../context";
import type { Work } from "../../work";
import { changeOwnRegistration } from "../registrations/access";
import { updateRegistration } from "../registrations/changes";
import { registrationClosed } from "../registrations/join";
import { giveSeat } from "../registrations/seats";
import type { TournamentRecord } from "../tournaments/access";
import { confirmPayment, insertPayment, openIntent, paidSeat } from "./payments";
import { loadTicket } from "./queries";
import { countCouponTry, priceTicket } from "./quote";

/** Holds the seat and the coupon use afresh. Returns the payment, if there is anything to pay. */
async function placeOrder(
  work: Work,
  tournament: TournamentRecord,
  registration: Registration,
  order: Order,
) {
  if (!awaitsPayment(registration)) throw new Refusal("conflict", "Get a seat before you pay.");
  if (!mayPay(tournament, registration, work.now)) throw registrationClosed(tournament);
  const held = await giveSeat(work, tournament, registration.userId);
  const priced = await priceTicket(work, tournament, order.couponCode);
  if (order.totalMinor !== undefined && order.totalMinor !== priced.totalMinor) {
    throw new Refusal("stale", "The price has changed. Check the new total, then pay.");
  }
  if (priced.totalMinor > 0) {
    return insertPayment(work, held, priced, { method: order.method, status: "pending" });
  }
  await insertPayment(work, held, priced, { method: "coupon", status: "succeeded" });
  await updateRegistration(work, tournament, held.id, paidSeat);
}

/** A registration has one pending payment at most: a second tap asks about that one. */
export async function payTicket(
  context: Context,
  user: User,
  registrationId: string,
  order: Order,
) {
  await countCouponTry(context, user, order.couponCode);
  const { pending, placed } = await changeOwnRegistration(
    context,
    registrationId,
    user,
    async (work, tournament, registration) => {
      const pending = await work.db
        .selectFrom("payments")
        .selectAll()
        .where("registrationId", "=", registrationId)
        .where("status", "=", "pending")
        .executeTakeFirst();
      if (pending || hasSeat(registration)) return { pending };
      return { placed: await placeOrder(work, tournament, registration, order) };
    },
  );
  const payment = placed ? await openIntent(context, placed) : pending;
  if (payment) await confirmPayment(context, payment, context.demo ? order.demoOutcome : undefined);
  return loadTicket(context.db, registrationId);
}
