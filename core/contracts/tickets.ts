import { z } from "zod";
import { defineEndpoints } from "./endpoint";
import { idParams, itemsOf, line, optionalLine, wholeNumber } from "./fields";
import { registrationSchema } from "./registrations";

const MAX_CODE_LENGTH = 40;
const enteredCode = optionalLine(MAX_CODE_LENGTH).toUpperCase().optional();

export const couponInputSchema = z.object({
  code: line(MAX_CODE_LENGTH).toUpperCase(),
  percentOff: wholeNumber(1, 100),
  maxUses: wholeNumber(1, 10_000),
});
export type CouponInput = z.output<typeof couponInputSchema>;

const couponSchema = z.object({
  id: z.string(),
  code: z.string(),
  percentOff: z.number(),
  maxUses: z.number(),
  uses: z.number().describe("By paid tickets, and by unpaid ones while their seat is held"),
});
export type Coupon = z.output<typeof couponSchema>;

const quoteSchema = z.object({
  priceMinor: z.number(),
  totalMinor: z.number(),
  currency: z.string(),
  couponCode: z.string().nullable(),
  percentOff: z.number(),
});
export type Quote = z.output<typeof quoteSchema>;

export const paymentOutcomeSchema = z.enum(["succeed", "fail", "pending"]);
export type PaymentOutcome = z.output<typeof paymentOutcomeSchema>;

const payerMethodSchema = z.enum(["card", "wallet"]);
export type PayerMethod = z.output<typeof payerMethodSchema>;

const orderSchema = z.object({
  method: payerMethodSchema.default("card"),
  couponCode: enteredCode,
  totalMinor: z.int().optional().describe("The total that the payer saw; another one is refused"),
  demoOutcome: paymentOutcomeSchema.optional().describe("Heeded by the demo alone"),
});
export type Order = z.output<typeof orderSchema>;

const paymentSchema = z.object({
  id: z.string(),
  amountMinor: z.number(),
  currency: z.string(),
  method: z
    .enum([...payerMethodSchema.options, "door", "coupon"])
    .describe("`door` is any payment to the organizer"),
  couponCode: z.string().nullable(),
  status: z.enum(["pending", "succeeded", "failed"]),
  refunded: z.boolean(),
  refundPending: z.boolean().default(false).describe("The gateway has yet to confirm the refund"),
  test: z.boolean().default(false).describe("It moved no money"),
});
export type Payment = z.output<typeof paymentSchema>;

const ticketSchema = z.object({
  registration: registrationSchema,
  displayName: z.string(),
  payment: paymentSchema.nullable().describe("The one that paid for the seat, or else the latest"),
  reference: z.string().default("").describe("To quote when paying the organizer"),
  due: quoteSchema
    .nullable()
    .default(null)
    .describe("What Mark paid would record, after the coupon that the player has applied"),
});
export type Ticket = z.output<typeof ticketSchema>;

export const ticketEndpoints = defineEndpoints({
  quoteTicket: {
    method: "POST",
    path: "/registrations/:id/quote",
    summary: "What your ticket costs, with or without a coupon",
    allowed: ["player"],
    auth: "required",
    params: idParams,
    body: z.object({ couponCode: enteredCode }),
    reply: quoteSchema,
  },
  payTicket: {
    method: "POST",
    path: "/registrations/:id/pay",
    summary:
      "Pay for your seat, or ask again about a pending payment. Where the organizer is paid directly, only apply a coupon",
    allowed: ["player"],
    auth: "required",
    params: idParams,
    body: orderSchema,
    reply: ticketSchema,
  },
  getTicket: {
    method: "GET",
    path: "/registrations/:id/ticket",
    summary: "A registration with its payment",
    allowed: ["player", "tickets"],
    auth: "required",
    params: idParams,
    reply: ticketSchema,
  },
  listTickets: {
    method: "GET",
    path: "/tournaments/:id/tickets",
    summary: "Who has paid and who hasn't",
    allowed: ["tickets"],
    auth: "required",
    params: idParams,
    reply: itemsOf(ticketSchema),
  },
  markTicketPaid: {
    method: "POST",
    path: "/registrations/:id/mark-paid",
    summary: "Record that a ticket was paid to the organizer",
    allowed: ["tickets"],
    auth: "required",
    params: idParams,
    reply: ticketSchema,
  },
  refundTicket: {
    method: "POST",
    path: "/registrations/:id/refund",
    summary:
      "Refund a ticket, or record that the organizer has. Before the start this frees its seat",
    allowed: ["tickets"],
    auth: "required",
    params: idParams,
    reply: ticketSchema,
  },
  listCoupons: {
    method: "GET",
    path: "/tournaments/:id/coupons",
    summary: "The coupons",
    allowed: ["tickets"],
    auth: "required",
    params: idParams,
    reply: itemsOf(couponSchema),
  },
  createCoupon: {
    method: "POST",
    path: "/tournaments/:id/coupons",
    summary: "Add a coupon",
    allowed: ["tickets"],
    auth: "required",
    params: idParams,
    body: couponInputSchema,
    reply: couponSchema,
  },
  removeCoupon: {
    method: "DELETE",
    path: "/coupons/:id",
    summary: "Remove a coupon; tickets bought with it stay",
    allowed: ["tickets"],
    auth: "required",
    params: idParams,
  },
});

export const ticketMessages = [
  // A payment or a coupon: to the staff who handle tickets, and to the payer.
  z.object({ type: z.literal("ticketsChanged") }),
] as const;
