import { api } from "../../../core/contracts/api";
import { afterRefund } from "../../../core/registrations/paying";
import { type CallerChange, read, write } from "../access/calls";
import { applying } from "../registrations/seats";
import { payTicket } from "./checkout";
import { createCoupon, removeCoupon, selectCoupons } from "./coupons";
import { markTicketPaid } from "./direct";
import { loadTicket, loadTicketsOf } from "./queries";
import { quoteTicket } from "./quote";

const theTicket = ({ work, tournament, params }: CallerChange) =>
  loadTicket(work.db, tournament, params.id);

export const ticketRoutes = [
  read(api.quoteTicket, quoteTicket),
  read(api.payTicket, payTicket),
  read(api.getTicket, ({ db, tournament, params }) => loadTicket(db, tournament, params.id)),
  read(api.listTickets, async ({ db, tournament }) => ({
    items: await loadTicketsOf(db, tournament),
  })),
  write(api.markTicketPaid, markTicketPaid, theTicket),
  write(api.refundTicket, applying(afterRefund, "ticketRefunded"), theTicket),

  read(api.listCoupons, async ({ context, db, tournament }) => {
    const coupons = selectCoupons({ db, now: context.clock.now().toISOString() });
    return {
      items: await coupons.where("tournamentId", "=", tournament.id).orderBy("code").execute(),
    };
  }),
  write(api.createCoupon, createCoupon),
  write(api.removeCoupon, removeCoupon),
];
