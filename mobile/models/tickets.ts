import { api } from "../../core/contracts/api";
import type { Ticket } from "../../core/contracts/tickets";
import { invalidate, setCached, useAction, useApi } from "./query";
import { applyRegistration } from "./tournaments";

export const useTicket = (id: string) => useApi(api.getTicket, { params: { id } });

export const useTickets = (id: string) => useApi(api.listTickets, { params: { id } });

function applyTicket(ticket: Ticket) {
  setCached(api.getTicket, { params: { id: ticket.registration.id } }, ticket);
  applyRegistration(ticket.registration);
  return invalidate(api.listTickets);
}

export const useQuote = () => useAction(api.quoteTicket);

export const usePayTicket = () => useAction(api.payTicket, { onSuccess: applyTicket });

export const useMarkTicketPaid = () => useAction(api.markTicketPaid, { onSuccess: applyTicket });

export const useRefundTicket = () => useAction(api.refundTicket, { onSuccess: applyTicket });

const refreshCoupons = { onSuccess: () => invalidate(api.listCoupons) };

export const useCoupons = (id: string) => useApi(api.listCoupons, { params: { id } });

export const useCreateCoupon = () => useAction(api.createCoupon, refreshCoupons);

export const useRemoveCoupon = () => useAction(api.removeCoupon, refreshCoupons);
