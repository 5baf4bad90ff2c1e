import type { User } from "../../../core/contracts/accounts";
import type { api } from "../../../core/contracts/api";
import { Refusal } from "../../../core/contracts/errors";
import type { Order } from "../../../core/contracts/tickets";
import type { Money } from "../../../core/tickets/money";
import { discountedTotal, isExhausted, ticketPrice } from "../../../core/tickets/price";
import type { Context } from "../../context";
import type { Row } from "../../db/database";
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

type Discount = Omit<Row<"couponClaims">, "registrationId">;

export const priceWith = (price: Money, discount?: Discount) => ({
  priceMinor: price.amountMinor,
  totalMinor: discountedTotal(price.amountMinor, discount?.percentOff ?? 0),
  currency: price.currency,
  couponId: discount?.couponId ?? null,
  couponCode: discount?.couponCode ?? null,
  percentOff: discount?.percentOff ?? 0,
});
export type PricedTicket = ReturnType<typeof priceWith>;

export function priceOf(tournament: TournamentRecord) {
  const price = ticketPrice(tournament);
  if (!price) throw new Refusal("conflict", "This tournament is free.");
  return price;
}

export async function priceTicket(
  work: Pick<Work, "db" | "now">,
  tournament: TournamentRecord,
  couponCode?: string,
) {
  const price = priceOf(tournament);
  if (!couponCode) return priceWith(price);
  const { id, code, percentOff } = await findUsableCoupon(work, tournament.id, couponCode);
  return priceWith(price, { couponId: id, couponCode: code, percentOff });
}

export function assertTotalSeen({ totalMinor: seen }: Order, { totalMinor }: PricedTicket) {
  if (seen !== undefined && seen !== totalMinor) {
    throw new Refusal("stale", "The price has changed. Check the new total, then pay.");
  }
}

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
