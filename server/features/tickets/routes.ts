import { api } from "../../../core/contracts/api";
import { handle } from "../../http/route";
import { findReadableRegistration } from "../registrations/access";
import { findOwnTournament } from "../tournaments/access";
import { payTicket } from "./checkout";
import { createCoupon, removeCoupon, selectCoupons } from "./coupons";
import { markTicketPaid, refundTicket } from "./door";
import { loadTicket, loadTicketsOf } from "./queries";
import { quoteTicket } from "./quote";

export const ticketRoutes = [
  handle(api.quoteTicket, ({ context, user, params, body }) =>
    quoteTicket(context, user, params.id, body.couponCode),
  ),
  handle(api.payTicket, ({ context, user, params, body }) =>
    payTicket(context, user, params.id, body),
  ),
  handle(api.getTicket, async ({ context: { db }, user, params }) => {
    await findReadableRegistration(db, params.id, user);
    return loadTicket(db, params.id);
  }),
  handle(api.listTickets, async ({ context: { db }, user, params }) => {
    await findOwnTournament(db, params.id, user);
    return { items: await loadTicketsOf(db, params.id) };
  }),
  handle(api.markTicketPaid, ({ context, user, params }) =>
    markTicketPaid(context, user, params.id),
  ),
  handle(api.refundTicket, ({ context, user, params }) => refundTicket(context, user, params.id)),
  handle(api.listCoupons, async ({ context: { db, clock }, user, params }) => {
    await findOwnTournament(db, params.id, user);
    const coupons = selectCoupons({ db, now: clock.now().toISOString() });
    return { items: await coupons.where("tournamentId", "=", params.id).orderBy("code").execute() };
  }),
  handle(api.createCoupon, ({ context, user, params, body }) =>
    createCoupon(context, user, params.id, body),
  ),
  handle(api.removeCoupon, ({ context, user, params }) => removeCoupon(context, user, params.id)),
];
