import type { User } from "../../../core/contracts/accounts";
import type { api } from "../../../core/contracts/api";
import { Refusal } from "../../../core/contracts/errors";
import { discountedTotal, isExhausted, ticketPrice } from "../../../core/tickets/price";
import type { Context } from "../../context";
import type { TournamentRecord } from "../../db/tables/tournaments";
import { HOUR_MS } from "../../time";
import { type Work, transact } from "../../work";
import type { Read } from "../access/calls";
import { type Allowance, spendAllowance } from "../accounts/allowances";
import { selectCoupons } from "./coupons";

const couponTries: Allowance = {
  name: "couponTries",
  limit: 60,
  periodMs: HOUR_MS,
  refusal: "You have tried too many coupon codes. Try again in an hour.",
};

/** In a transaction of its own, since the refusal of a wrong code would roll the count back. */
export async function countCouponTry(context: Context, user: User, couponCode?: string) {
  if (couponCode) await transact(context, (work) => spendAllowance(work, couponTries, user.id));
}

async function findUsableCoupon(
  work: Pick<Work, "db" | "now">,
  tournamentId: string,
  code: string,
) {
  const coupon = await selectCoupons(work)
    .where("tournamentId", "=", tournamentId)
    .where("code", "=", code)
    .executeTakeFirst();
  if (!coupon)
    throw new Refusal("couponUnknown", "There is no coupon with this code.", "couponCode");
  if (isExhausted(coupon)) {
    throw new Refusal("couponExhausted", "This coupon has been used up.", "couponCode");
  }
  return coupon;
}

export async function priceTicket(
  work: Pick<Work, "db" | "now">,
  tournament: TournamentRecord,
  couponCode?: string,
) {
  const price = ticketPrice(tournament);
  if (!price) throw new Refusal("conflict", "This tournament is free.");
  const coupon = couponCode ? await findUsableCoupon(work, tournament.id, couponCode) : undefined;
  const percentOff = coupon?.percentOff ?? 0;
  return {
    priceMinor: price.amountMinor,
    totalMinor: discountedTotal(price.amountMinor, percentOff),
    currency: price.currency,
    couponId: coupon?.id ?? null,
    couponCode: coupon?.code ?? null,
    percentOff,
  };
}
export type PricedTicket = Awaited<ReturnType<typeof priceTicket>>;

export async function quoteTicket({
  context,
  db,
  user,
  tournament,
  body,
}: Read<typeof api.quoteTicket>) {
  await countCouponTry(context, user, body.couponCode);
  return priceTicket({ db, now: context.clock.now().toISOString() }, tournament, body.couponCode);
}
