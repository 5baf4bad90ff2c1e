import type { User } from "../../../core/contracts/accounts";
import { Refusal } from "../../../core/contracts/errors";
import { isOver, isUnstarted } from "../../../core/events/entry";
import { awaitsPayment } from "../../../core/tickets/price";
import type { Context } from "../../context";
import { changeRegistrationAsOrganizer } from "../registrations/access";
import { assertSeatFor, updateRegistration } from "../registrations/changes";
import { registrationClosed } from "../registrations/join";
import { logChange } from "../registrations/logChange";
import { freeSeat } from "../registrations/seats";
import { resultsChanged } from "../standings/resultsChanged";
import { assertNotCancelled } from "../tournaments/lifecycle";
import { insertPayment, paidSeat } from "./payments";
import { loadTicket } from "./queries";
import { priceTicket } from "./quote";
import { returnPayments } from "./refunds";

/** Once play has begun, a player who still owed joins as a late entry. */
export const markTicketPaid = (context: Context, user: User, id: string) =>
  changeRegistrationAsOrganizer(context, id, user, async (work, tournament, registration) => {
    if (registration.paymentStatus === "paid") return loadTicket(work.db, id);
    assertNotCancelled(tournament);
    if (registration.status !== "registered") {
      throw new Refusal("conflict", "This player is not in the tournament.");
    }
    const entersField = awaitsPayment(registration);
    if (entersField) {
      if (isOver(tournament)) throw registrationClosed(tournament);
      await assertSeatFor(work, tournament, registration.userId);
    }
    const priced = await priceTicket(work, tournament);
    await insertPayment(work, registration, priced, { method: "door", status: "succeeded" });
    await updateRegistration(work, tournament, id, paidSeat);
    await logChange(work, user, "ticketMarkedPaid", registration);
    if (entersField) await resultsChanged(work, tournament, [registration.userId]);
    return loadTicket(work.db, id);
  });

/** Before the start a refund frees the seat. Later, the player keeps their place and results. */
export const refundTicket = (context: Context, user: User, id: string) =>
  changeRegistrationAsOrganizer(context, id, user, async (work, tournament, registration) => {
    if (registration.paymentStatus === "refunded") return loadTicket(work.db, id);
    if (registration.paymentStatus !== "paid") {
      throw new Refusal("conflict", "This ticket hasn't been paid.");
    }
    if (isUnstarted(tournament)) await freeSeat(work, tournament, registration);
    else await updateRegistration(work, tournament, id, await returnPayments(work, registration));
    await logChange(work, user, "ticketRefunded", registration);
    return loadTicket(work.db, id);
  });
