import { Refusal } from "../../../core/contracts/errors";
import type { Registration } from "../../../core/contracts/registrations";
import type { Order } from "../../../core/contracts/tickets";
import { assertNotCancelled } from "../../../core/events/entry";
import { afterDirectPayment } from "../../../core/registrations/paying";
import { holdsSeat, owesTicket, paysAtDoor } from "../../../core/tickets/price";
import type { Db } from "../../db/database";
import { type EventChange, record } from "../../happenings";
import type { CallerChange } from "../access/calls";
import { theRegistration } from "../registrations/queries";
import { moveSeat } from "../registrations/save";
import { insertPayment, payByCoupon } from "./payments";
import { assertTotalSeen, priceOf, priceTicket, priceWith } from "./quote";

// Tickets that are paid to the organizer. The app moves none of that money, and only keeps count.

export async function dropCouponClaim(db: Db, registrationId: string) {
  await db.deleteFrom("couponClaims").where("registrationId", "=", registrationId).execute();
}

/** Keeps a coupon for an unpaid ticket, in place of any other. An empty code gives it back. */
export async function claimCoupon(change: EventChange, seat: Registration, order: Order) {
  const { work, tournament } = change;
  if (seat.paymentStatus === "paid") return;
  assertNotCancelled(tournament);
  if (!owesTicket(seat) || !(paysAtDoor(seat) || holdsSeat(seat, work.now))) {
    throw new Refusal("conflict", "Get a seat before you pay.");
  }
  if (order.couponCode === undefined) {
    throw new Refusal("conflict", "This ticket is paid to the organizer, not by card or wallet.");
  }
  await dropCouponClaim(work.db, seat.id);
  const priced = await priceTicket(work, tournament, order.couponCode);
  assertTotalSeen(order, priced);
  if (priced.totalMinor === 0) return payByCoupon(change, seat, priced);

  const { couponId, couponCode, percentOff } = priced;
  if (couponCode) {
    const claim = { registrationId: seat.id, couponId, couponCode, percentOff };
    await work.db.insertInto("couponClaims").values(claim).execute();
  }
  record(change, { type: "tickets", payerId: seat.userId });
}

/** At a checkout the payer enters their coupon anew. */
export async function dropCouponClaimsOf(db: Db, tournamentId: string) {
  const seats = db
    .selectFrom("registrations")
    .select("id")
    .where("tournamentId", "=", tournamentId);
  await db.deleteFrom("couponClaims").where("registrationId", "in", seats).execute();
}

export async function markTicketPaid(change: CallerChange) {
  const before = await theRegistration(change);
  if ((await moveSeat(change, before, afterDirectPayment, "ticketMarkedPaid")) === before) return;
  const claim = await change.work.db
    .selectFrom("couponClaims")
    .selectAll()
    .where("registrationId", "=", before.id)
    .executeTakeFirst();
  const priced = priceWith(priceOf(change.tournament), claim);
  await insertPayment(change, before, priced, { method: "door", status: "succeeded" });
}
